import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../Components/Notice';
import { useIntegrations } from '../../Stores/Integrations';
import { OfflineBanner } from '../Status/OfflineBanner';
import { LoadState } from './LoadState';

/** Shows its children once the server is known to have a provider. */
export function WithProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const integrations = useIntegrations();
  return (
    <>
      <OfflineBanner />
      <LoadState query={integrations} failure={t('integrations.failed')} />
      {integrations.data?.available && children}
      {integrations.data?.available === false && (
        <Notice
          icon="puzzle-outline"
          title={t('integrations.noProviderTitle')}
          message={t('integrations.noProviderMessage')}
        />
      )}
    </>
  );
}
