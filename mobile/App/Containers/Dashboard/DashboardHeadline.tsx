import type { Sensor } from '@sensor-companion/core/model';
import { View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { useIsTextLarge } from '../../Theme';
import { useHeadline } from '../SensorPanels/useHeadline';
import { useWording } from '../SensorPanels/useWording';
import { batteryText, seenText } from '../SensorPanels/vitals';

/** Longer than this, a headline is a phrase and would wrap at the largest size. */
const SHORT_HEADLINE = 10;

export function DashboardHeadline({ sensor }: { sensor: Sensor }) {
  const wording = useWording();
  const { text, tone, status } = useHeadline(sensor, wording);
  const isTextLarge = useIsTextLarge();
  const isShort = text.length <= SHORT_HEADLINE && !isTextLarge;
  const separator = isTextLarge ? '\n' : ' · ';
  const vitals = [seenText(sensor, wording), batteryText(sensor, wording)];
  return (
    <View testID="headline">
      <AppText centered tone={tone} variant={isShort ? 'headline' : 'value'}>
        {text}
      </AppText>
      <AppText centered variant="small" tone="muted">
        {status && (
          <AppText variant="small" tone={status.tone}>
            {status.text}
          </AppText>
        )}
        {status && separator}
        {vitals.filter(vital => vital && vital !== text).join(separator)}
      </AppText>
    </View>
  );
}
