import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
}

/** A button of any shape, which shows that it is pressed or disabled. */
export function Tappable({ style, disabled, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });
