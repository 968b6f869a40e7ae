import { View } from 'react-native';
import { corner, themedStyles } from '../Theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: { height: 4, borderRadius: corner.round, backgroundColor: palette.hairline },
  done: { height: 4, borderRadius: corner.round, backgroundColor: palette.accentLine },
}));
