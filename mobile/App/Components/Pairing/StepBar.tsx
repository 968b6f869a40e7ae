import { View } from 'react-native';
import { corner, size, space, themedStyles } from '../../Theme';

/** `step` counts from 1. */
export function StepBar({ label, step, steps }: { label: string; step: number; steps: number }) {
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={steps}
      aria-valuenow={step}
      style={styles.bar}
    >
      {Array.from({ length: steps }, (_, index) => (
        <View key={index} style={[styles.segment, index < step && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    width: '100%',
    maxWidth: size.formWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  segment: { flex: 1, height: 4, borderRadius: corner.round, backgroundColor: palette.hairline },
  reached: { backgroundColor: palette.accentLine },
}));
