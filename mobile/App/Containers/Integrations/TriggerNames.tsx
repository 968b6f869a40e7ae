import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Section } from '../../Components/Section';
import { useTriggers } from '../../Stores/Integrations';
import { eventNameOf } from './eventName';
import { LoadState } from './LoadState';
import { useStyles } from './styles';

export function TriggerNames() {
  const { t } = useTranslation();
  const styles = useStyles();
  const triggers = useTriggers();
  return (
    <>
      <AppText variant="small" tone="muted">
        {t('integrations.automation.howTo')}
      </AppText>
      <LoadState query={triggers} />
      <Section>
        {triggers.data?.map(({ event, name, inUse }) => (
          <View key={event} style={styles.trigger}>
            <View style={styles.triggerTitle}>
              <AppText style={styles.fill}>{eventNameOf(t, event)}</AppText>
              {inUse && (
                <AppText variant="smallStrong" tone="good">
                  {t('integrations.automation.inUse')}
                </AppText>
              )}
            </View>
            <AppText selectable variant="small" tone="muted">
              {name}
            </AppText>
          </View>
        ))}
      </Section>
    </>
  );
}
