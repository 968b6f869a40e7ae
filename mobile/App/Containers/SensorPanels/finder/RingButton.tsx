import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../Components/ActionButton';
import { AppText } from '../../../Components/AppText';
import { useDropMessage } from '../../../Components/DropMessage';
import { useLinkStatus } from '../../../Stores/Bluetooth';
import { useRinging } from '../../../Stores/Ringing';

export function RingButton({ sensorId }: { sensorId: string }) {
  const { t } = useTranslation();
  const showMessage = useDropMessage();
  const status = useLinkStatus(sensorId);
  const { isRinging, isPending, toggle } = useRinging(sensorId, () =>
    showMessage({ text: t('finder.ringFailed'), failed: true }),
  );

  if (status?.contact === 'elsewhere' || status?.canRing === false) {
    return (
      <AppText centered variant="small" tone="muted">
        {t(status.contact === 'elsewhere' ? 'finder.ringElsewhere' : 'finder.cannotRing')}
      </AppText>
    );
  }
  return (
    <ActionButton
      icon={isRinging ? 'bell-off-outline' : 'bell-ring-outline'}
      label={t(isRinging ? 'finder.stopRinging' : 'finder.ring')}
      busy={isPending}
      onPress={toggle}
    />
  );
}
