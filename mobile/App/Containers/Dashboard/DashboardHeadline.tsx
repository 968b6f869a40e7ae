import type { Sensor } from '@sensor-companion/core/model';
import { View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { useHeadline } from '../SensorPanels/useHeadline';
import { useWording } from '../SensorPanels/useWording';
import { batteryText, lastSeenText } from '../SensorPanels/vitals';

/** Longer than this, a headline is a phrase and would wrap at the largest size. */
const SHORT_HEADLINE = 10;

export function DashboardHeadline({ sensor }: { sensor: Sensor }) {
  const wording = useWording();
  const { text, tone, status } = useHeadline(sensor, wording);
  const vitals = [lastSeenText(sensor, wording), batteryText(sensor, wording)];
  return (
    <View testID="headline">
      <AppText centered tone={tone} variant={text.length > SHORT_HEADLINE ? 'value' : 'headline'}>
        {text}
      </AppText>
      <AppText centered variant="small" tone="muted">
        {status && (
          <AppText variant="small" tone={status.tone}>
            {status.text}
          </AppText>
        )}
        {status && ' · '}
        {vitals.filter(vital => vital && vital !== text).join(' · ')}
      </AppText>
    </View>
  );
}
