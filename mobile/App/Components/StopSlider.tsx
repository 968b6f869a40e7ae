import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { size, usePalette } from '../Theme';
import { AppText } from './AppText';

interface Props {
  label: string;
  /** In rising order. */
  stops: readonly number[];
  /** May lie between two stops; the thumb then rests on the nearer. */
  value: number;
  nameOf(value: number): string;
  onChange(stop: number): void;
}

export function StopSlider({ label, stops, value, nameOf, onChange }: Props) {
  const palette = usePalette();
  const distances = stops.map(stop => Math.abs(stop - value) || 0);
  // Counted from 1, because the slider takes a value of 0 for none.
  const position = distances.indexOf(Math.min(...distances)) + 1;
  const stopAt = (place: number) => stops[Math.round(place) - 1] ?? value;
  return (
    <View>
      <Slider
        aria-label={label}
        aria-valuemin={1}
        aria-valuemax={stops.length}
        aria-valuenow={position}
        aria-valuetext={nameOf(value)}
        tapToSeek
        step={1}
        minimumValue={1}
        maximumValue={stops.length}
        value={position}
        onValueChange={place => Math.round(place) !== position && onChange(stopAt(place))}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.hairline}
        thumbTintColor={palette.accentLine}
        style={styles.slider}
      />
      <View aria-hidden style={styles.ends}>
        {[1, stops.length].map(place => (
          <AppText key={place} variant="caption" tone="muted">
            {nameOf(stopAt(place))}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: size.touch },
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
});
