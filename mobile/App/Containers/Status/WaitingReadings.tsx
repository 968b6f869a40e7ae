import { useTranslation } from 'react-i18next';
import { AppText } from '../../Components/AppText';
import { useFormat } from '../../Localization/FormatContext';
import { useWaitingReadings } from '../../Stores/Queue';

/** Apart from its banner, so that a new reading re-renders this line alone. */
export function WaitingReadings() {
  const { t } = useTranslation();
  const format = useFormat();
  const count = useWaitingReadings();
  return count > 0 ? (
    <AppText variant="small" aria-live="off">
      {t('connection.waiting', { count, amount: format.number(count) })}
    </AppText>
  ) : null;
}
