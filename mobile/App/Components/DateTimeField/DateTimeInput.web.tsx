import { useState, type CSSProperties } from 'react';
import { View } from 'react-native';
import { size, typeScale, useIsDark, usePalette } from '../../Theme';
import { useInputStyles } from './inputStyles';
import type { DateTimeInputProps } from './wallClock';

const inputTypes = { time: 'time', date: 'date', dateTime: 'datetime-local' };

// A year passes through 0002, 0020 and 0202 as it is typed. These keep that from the caller.
const widestBounds = {
  time: {},
  date: { min: '1970-01-01', max: '9999-12-31' },
  dateTime: { min: '1970-01-01T00:00', max: '9999-12-31T23:59' },
};

export function DateTimeInput(props: DateTimeInputProps) {
  const { label, mode, value, onChange, min, max, error, disabled } = props;
  const styles = useInputStyles();
  const palette = usePalette();
  const [unfinished, setUnfinished] = useState<string | null>(null);
  const { fontFamily, fontSize } = typeScale.body.style;
  const style: CSSProperties = {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    padding: 0,
    border: 0,
    outline: 0,
    background: 'none',
    fontFamily,
    fontSize,
    color: disabled ? palette.muted : palette.text,
    colorScheme: useIsDark() ? 'dark' : 'light',
  };

  return (
    <View style={[styles.box, error || unfinished !== null ? styles.invalid : null]}>
      <input
        required
        aria-label={label}
        aria-invalid={Boolean(error)}
        type={inputTypes[mode]}
        {...widestBounds[mode]}
        {...(min && { min })}
        {...(max && { max })}
        disabled={disabled}
        value={unfinished ?? value}
        onChange={({ target }) => {
          setUnfinished(target.validity.valid ? null : target.value);
          if (target.validity.valid) {
            onChange(target.value);
          }
        }}
        onBlur={() => setUnfinished(null)}
        style={style}
      />
    </View>
  );
}
