import { useTranslation } from 'react-i18next';
import { Page } from '../../Components/Page';
import type { ScreenProps } from '../Root/routes';
import { IntegrationCard } from './IntegrationCard';
import { Thermostats } from './Thermostats';
import { TriggerNames } from './TriggerNames';
import { WithProvider } from './WithProvider';

export function IntegrationsScreen({ navigation }: ScreenProps<'Integrations'>) {
  const { t } = useTranslation();
  return (
    <Page title={t('integrations.title')} onBack={navigation.goBack}>
      <WithProvider>
        <IntegrationCard kind="thermostat">
          <Thermostats />
        </IntegrationCard>
        <IntegrationCard kind="automation">
          <TriggerNames />
        </IntegrationCard>
      </WithProvider>
    </Page>
  );
}
