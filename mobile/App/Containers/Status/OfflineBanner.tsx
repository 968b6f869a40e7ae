import { useTranslation } from 'react-i18next';
import { Banner } from '../../Components/Banner';
import { useReadOnly } from '../../Stores/Connection';
import { WaitingReadings } from './WaitingReadings';

export function OfflineBanner() {
  const { t } = useTranslation();
  return useReadOnly() ? (
    <Banner
      icon="cloud-off-outline"
      title={t('connection.offline')}
      detail={t('connection.offlineDetail')}
    >
      <WaitingReadings />
    </Banner>
  ) : null;
}
