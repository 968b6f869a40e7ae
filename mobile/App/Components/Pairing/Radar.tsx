import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { corner, usePalette } from '../../Theme';
import { IconDisc } from '../IconDisc';

const DIAMETER = 128;
const WAVE_MS = 2400;

const spreading = {
  from: { opacity: 0.55, transform: [{ scale: 0.45 }] },
  to: { opacity: 0, transform: [{ scale: 1 }] },
};
const waves = [0, 1].map(index => ({
  animationName: spreading,
  animationDuration: WAVE_MS,
  animationDelay: (index * WAVE_MS) / 2,
  animationIterationCount: 'infinite' as const,
  animationTimingFunction: 'ease-out' as const,
}));

/** An icon that sends out waves while the phone is at work. */
export function Radar({ icon, active }: { icon: string; active: boolean }) {
  const { accent, accentWash, accentBand } = usePalette();
  const moves = !useReducedMotion() && active;
  return (
    <View aria-hidden style={[styles.radar, { backgroundColor: accentWash }]}>
      <View style={[styles.ring, styles.inner, { backgroundColor: accentBand }]} />
      {moves &&
        waves.map(wave => (
          <Animated.View
            key={wave.animationDelay}
            style={[styles.ring, styles.wave, { backgroundColor: accent }, wave]}
          />
        ))}
      <IconDisc icon={icon} diameter={60} fill="accent" tone="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  radar: {
    width: DIAMETER,
    height: DIAMETER,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
  },
  ring: { position: 'absolute', borderRadius: corner.round },
  inner: { width: DIAMETER * 0.72, height: DIAMETER * 0.72 },
  wave: { width: DIAMETER, height: DIAMETER, opacity: 0 },
});
