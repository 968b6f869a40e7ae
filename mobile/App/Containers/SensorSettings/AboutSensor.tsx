import type { Sensor } from '@sensor-companion/core/model';
import { StyleSheet } from 'react-native';
import { AppText } from '../../Components/AppText';
import { FieldRow } from '../../Components/FieldRow';
import { useWording } from '../SensorPanels/useWording';

export function AboutSensor({ sensor, rssi }: { sensor: Sensor; rssi?: number | null }) {
  const { t, format } = useWording();
  const facts = [
    ['model', sensor.model],
    ['firmware', sensor.firmware],
    ['id', sensor.hardwareId],
    [
      'signal',
      typeof rssi === 'number'
        ? t('settings.about.dbm', { value: format.number(rssi) })
        : t('settings.about.notHeard'),
    ],
  ] as const;
  return facts.map(([fact, value]) => (
    <FieldRow
      key={fact}
      title={t(`settings.about.${fact}`)}
      control={
        <AppText selectable variant="small" tone="muted" style={styles.value}>
          {value ?? t('settings.about.unknown')}
        </AppText>
      }
    />
  ));
}

const styles = StyleSheet.create({ value: { flexShrink: 1 } });
