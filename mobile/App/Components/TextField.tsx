import { TextInput, View, type TextInputProps } from 'react-native';
import { corner, size, space, themedStyles, typeScale, usePalette } from '../Theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string | null;
}

export function TextField({ label, hint, error, ...input }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="small" tone="muted">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={typeScale.body.maxScale}
        placeholderTextColor={palette.muted}
        selectionColor={palette.accent}
        style={[styles.input, error ? styles.invalid : null]}
        {...input}
      />
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <AppText variant="small" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const { fontFamily, fontSize } = typeScale.body.style;

const useStyles = themedStyles(palette => ({
  field: { gap: space.xs },
  input: {
    fontFamily,
    fontSize,
    minHeight: size.button,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: corner.control,
    color: palette.text,
    outlineColor: palette.accentLine,
  },
  invalid: { borderColor: palette.bad },
}));
