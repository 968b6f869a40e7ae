// What a real type does with one line in each of the three lists.
import { sensorTypes } from '@sensor-companion/core/sensorTypes';
import { sensorPanels } from '../../mobile/App/Containers/SensorPanels';
import { i18n } from '../../mobile/App/Localization/i18n';
import { mailboxType } from './definition';
import { mailboxPanel, mailboxText } from './panel';

sensorTypes.push(mailboxType);
sensorPanels.set(mailboxType.id, mailboxPanel);
i18n.addResourceBundle('en', 'translation', mailboxText, true);
