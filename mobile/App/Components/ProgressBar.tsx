import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { corner, usePalette } from '../Theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const palette = usePalette();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * Math.min(1, Math.max(0, fraction)))}
    >
      <Bar
        progress={fraction}
        width={null}
        height={4}
        borderWidth={0}
        borderRadius={corner.round}
        color={palette.accentLine}
        unfilledColor={palette.hairline}
      />
    </View>
  );
}
