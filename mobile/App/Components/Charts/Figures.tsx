import { StyleSheet, View } from 'react-native';
import { space } from '../../Theme';
import { AppText, type Tone } from '../AppText';

export interface Figure {
  label: string;
  /** Absent while it is not known exactly. */
  value?: string;
  tone?: Tone;
}

export const spoken = (figures: Figure[]): string =>
  figures.flatMap(({ label, value }) => (value ? [`${label} ${value}.`] : [])).join(' ');

/** The numbers under a chart. They wrap when the text is large. */
export function Figures({ figures }: { figures: Figure[] }) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, tone }) => (
        <View key={label} accessible testID={`figure-${label}`} style={styles.figure}>
          <AppText variant="caption" tone="muted">
            {label}
          </AppText>
          <AppText variant="strong" tone={value === undefined ? 'muted' : tone}>
            {value ?? '–'}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.m,
    rowGap: space.s,
    paddingTop: space.s + space.xs,
  },
  figure: { flexGrow: 1, alignItems: 'center' },
});
