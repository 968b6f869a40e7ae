import { View } from 'react-native';
import { corner, size, space, themedStyles } from '../Theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
  /** Two on each line, so that none is left alone on the last. */
  paired?: boolean;
}

/** One choice among a few short ones. It wraps when the text is large. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
  paired,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, paired && styles.paired, chosen && styles.chosen]}
          >
            <AppText variant={chosen ? 'smallStrong' : 'small'} tone={chosen ? 'onAccent' : 'text'}>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: corner.control,
    backgroundColor: palette.well,
  },
  segment: {
    flexGrow: 1,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: corner.control,
  },
  paired: { minWidth: '50%' },
  chosen: { backgroundColor: palette.accent },
}));
