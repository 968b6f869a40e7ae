import { TextInput, View } from 'react-native';
import { corner, size, themedStyles, typeScale, usePalette, useTextScale } from '../Theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { signedKeypad } from './signedKeypad';

export interface StepperProps {
  label: string;
  text: string;
  /** Stands after the number: °C, min. */
  unit: string;
  onType(text: string): void;
  onBlur(): void;
  /** Absent at an end of the range. */
  onDown?: () => void;
  onUp?: () => void;
  downLabel: string;
  upLabel: string;
  signed?: boolean;
  invalid?: boolean;
}

const DIGITS_WIDTH = 52;
const noStep = () => {};

/** A number that can be nudged or typed. */
export function Stepper({ label, text, unit, onDown, onUp, ...props }: StepperProps) {
  const styles = useStyles();
  const palette = usePalette();
  const width = DIGITS_WIDTH * Math.min(useTextScale(), typeScale.strong.maxScale);
  const button = (icon: string, name: string, onPress?: () => void) => (
    <IconButton
      icon={icon}
      iconSize={22}
      label={name}
      disabled={!onPress}
      onPress={onPress ?? noStep}
    />
  );
  return (
    <View style={[styles.stepper, props.invalid && styles.invalid]}>
      {button('minus', props.downLabel, onDown)}
      <TextInput
        aria-label={label}
        aria-invalid={props.invalid}
        value={text}
        onChangeText={props.onType}
        onBlur={props.onBlur}
        keyboardType={props.signed ? signedKeypad : 'number-pad'}
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={typeScale.strong.maxScale}
        selectionColor={palette.accent}
        style={[styles.input, { width }]}
      />
      <AppText style={styles.unit}>{unit}</AppText>
      {button('plus', props.upLabel, onUp)}
    </View>
  );
}

const { fontFamily, fontSize } = typeScale.strong.style;

const useStyles = themedStyles(palette => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.control,
    backgroundColor: palette.well,
  },
  unit: { paddingLeft: 2 },
  invalid: { outlineWidth: 1, outlineStyle: 'solid', outlineColor: palette.bad },
  input: {
    fontFamily,
    fontSize,
    minHeight: size.touch,
    paddingVertical: 0,
    paddingHorizontal: 2,
    textAlign: 'right',
    color: palette.text,
    outlineColor: palette.accentLine,
  },
}));
