import type { SensorPanel } from '../../mobile/App/Containers/SensorPanels/SensorPanel';
import { unknownCharts } from '../../mobile/App/Containers/SensorPanels/unknown/charts';

export const mailboxPanel: SensorPanel = {
  ...unknownCharts,
  headline: ({ latest: { motion } }, { t, format }) => ({
    text: motion
      ? t('mailbox.opened', { when: format.date(Date.parse(motion.at), 'time') })
      : t('mailbox.empty'),
  }),
  setupSentence: ({ config }, { t }) => t('mailbox.sentence', { hours: config.restHours }),
};

export const mailboxText = {
  sensorTypes: { mailbox: 'Mailbox' },
  setup: { presets: { mailbox: { daily: { title: 'Once a day' } } } },
  settings: { rules: { mail: { title: 'New mail' } } },
  mailbox: {
    empty: 'No mail',
    opened: 'Mail at {{when}}',
    sentence: 'You hear of new mail once in {{hours}} hours.',
  },
};
