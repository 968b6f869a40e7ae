import { ActivityIndicator } from 'react-native';
import { corner, raised, size, space, themedStyles, usePalette } from '../Theme';
import { AppText, type Tone } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const labelTone = {
  main: 'onAccent',
  floating: 'onAccent',
  outlined: 'text',
  danger: 'onFill',
  link: 'link',
} satisfies Record<string, Tone>;

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `main` button at most. */
  look?: keyof typeof labelTone;
  icon?: string;
  busy?: boolean;
  disabled?: boolean;
}

export function ActionButton({
  label,
  onPress,
  look = 'main',
  icon,
  busy = false,
  disabled,
}: ActionButtonProps) {
  const styles = useStyles();
  const tone = labelTone[look];
  const color = usePalette()[tone];
  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[look]]}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {!busy && icon !== undefined && <Icon name={icon} tone={tone} />}
      <AppText centered tone={tone} style={[styles.label, look === 'link' && styles.underlined]}>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: corner.control,
  },
  main: { backgroundColor: palette.accent },
  floating: {
    ...raised,
    minHeight: size.row,
    paddingRight: space.l,
    borderRadius: corner.round,
    backgroundColor: palette.accent,
  },
  outlined: { borderWidth: 1, borderColor: palette.outline },
  danger: { backgroundColor: palette.bad },
  link: { minHeight: size.touch },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
}));
