import { StyleSheet, View } from 'react-native';
import { corner, usePalette } from '../Theme';
import type { Tone } from './AppText';
import { Icon } from './Icon';

interface Props {
  icon: string;
  diameter?: number;
  fill?: Tone;
  tone?: Tone;
}

export function IconDisc({ icon, diameter = 48, fill = 'accentWash', tone }: Props) {
  const backgroundColor = usePalette()[fill];
  return (
    <View style={[styles.disc, { width: diameter, height: diameter, backgroundColor }]}>
      <Icon name={icon} size={Math.round(diameter * 0.56)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: corner.round, alignItems: 'center', justifyContent: 'center' },
});
