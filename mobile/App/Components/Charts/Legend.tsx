import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { space } from '../../Theme';
import { AppText } from '../AppText';
import type { LegendEntry } from './types';

export const SWATCH = { width: 20, height: 16 };

export function Legend({ entries }: { entries: LegendEntry[] }) {
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, swatch }, index) => (
        <View key={index} style={styles.entry}>
          <Svg {...SWATCH}>{swatch}</Svg>
          <AppText variant="caption" tone="muted" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.m,
    paddingTop: space.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
