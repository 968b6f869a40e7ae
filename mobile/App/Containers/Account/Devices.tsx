import type { Device } from '@sensor-companion/core/model';
import { MINUTE } from '@sensor-companion/core/time';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../Components/ListRow';
import { Section } from '../../Components/Section';
import { useFormat } from '../../Localization/FormatContext';
import type { Account } from '../../Stores/Account';
import { useHousehold } from '../../Stores/RuntimeProvider';
import { useNow } from '../../Stores/useNow';
import { RemoveButton } from './RemoveButton';

/** The server notes activity only every few minutes. */
const ACTIVE_MS = 6 * MINUTE;

export function Devices({ account }: { account: Account }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { deviceId } = useHousehold().session;
  const isThis = (device: Device) => device.id === deviceId;

  function describe({ userId, lastActiveAt }: Device) {
    const at = Date.parse(lastActiveAt);
    return t('account.device', {
      email: account.members.find(member => member.id === userId)?.email,
      when: now - at < ACTIVE_MS ? t('account.activeNow') : format.ago(at, now),
    });
  }

  const thisFirst = [...account.devices].sort((a, b) => Number(isThis(b)) - Number(isThis(a)));
  return (
    <Section title={t('account.devices')}>
      {thisFirst.map(device => (
        <ListRow
          key={device.id}
          icon={['ios', 'android'].includes(device.platform) ? 'cellphone' : 'laptop'}
          title={device.name}
          detail={isThis(device) ? t('account.thisDevice') : describe(device)}
          trailing={
            !isThis(device) && <RemoveButton what="device" id={device.id} name={device.name} />
          }
        />
      ))}
    </Section>
  );
}
