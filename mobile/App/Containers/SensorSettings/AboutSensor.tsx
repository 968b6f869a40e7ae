import type { Sensor } from '@sensor-companion/core/model';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { FieldRow } from '../../Components/FieldRow';
import { space } from '../../Theme';
import { useWording } from '../SensorPanels/useWording';

export function AboutSensor({ sensor, rssi }: { sensor: Sensor; rssi?: number | null }) {
  const { t, format } = useWording();
  const signal =
    typeof rssi === 'number'
      ? t('settings.about.dbm', { value: format.number(rssi) })
      : t('settings.about.notHeard');
  const facts = [
    ['model', sensor.model],
    ['firmware', sensor.firmware],
    ['id', sensor.hardwareId],
    ['signal', signal],
  ] as const;
  return (
    <FieldRow title={t('settings.about.title')}>
      <View style={styles.facts}>
        {facts.map(([fact, value]) => (
          <View key={fact} accessible style={styles.fact}>
            <AppText variant="small" tone="muted">
              {t(`settings.about.${fact}`)}
            </AppText>
            <AppText selectable variant="small" style={styles.value}>
              {value ?? t('settings.about.unknown')}
            </AppText>
          </View>
        ))}
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.s, paddingBottom: space.m - space.xs },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  value: { flexShrink: 1 },
});
