import { StyleSheet, Text, type TextProps } from 'react-native';
import { typeScale, usePalette, type Palette, type TextVariant } from '../Theme';

export type Tone = keyof Palette;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
}

export function AppText({ variant = 'body', tone = 'text', centered, style, ...rest }: Props) {
  const color = usePalette()[tone];
  const step = typeScale[variant];
  return (
    <Text
      maxFontSizeMultiplier={step.maxScale}
      style={[step.style, { color }, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
