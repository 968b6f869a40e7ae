import { useEffect, useRef, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { corner, size, themedStyles } from '../Theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Tappable } from './Tappable';

const TRACK = { width: 52, height: 32, inset: 3 };
const KNOB = TRACK.height - 2 * TRACK.inset;

function Track({ on }: { on: boolean }) {
  const styles = useStyles();
  const target = on ? TRACK.width - TRACK.height : 0;
  const [translateX] = useState(() => new Animated.Value(target));
  const slidTo = useRef(target);
  useEffect(() => {
    if (slidTo.current === target) {
      return;
    }
    slidTo.current = target;
    const slide = Animated.timing(translateX, {
      toValue: target,
      duration: 140,
      useNativeDriver: Platform.OS !== 'web',
    });
    slide.start();
    return () => slide.stop();
  }, [target, translateX]);
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <Animated.View style={[styles.knob, on && styles.knobOn, { transform: [{ translateX }] }]} />
    </View>
  );
}

interface Switchable {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A switch by itself, for a row that holds other controls too. */
export function Toggle({ label, value, onChange, disabled }: Switchable & { label: string }) {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <Track on={value} />
    </Tappable>
  );
}

export function ToggleRow({
  value,
  onChange,
  ...row
}: Switchable & Pick<ListRowProps, 'title' | 'detail' | 'icon'>) {
  return (
    <ListRow
      {...row}
      checked={value}
      onPress={() => onChange(!value)}
      trailing={<Track on={value} />}
    />
  );
}

const useStyles = themedStyles(palette => ({
  target: { minHeight: size.touch, justifyContent: 'center' },
  track: {
    width: TRACK.width,
    height: TRACK.height,
    padding: TRACK.inset,
    borderRadius: corner.round,
    backgroundColor: palette.outline,
  },
  trackOn: { backgroundColor: palette.accent },
  knob: { width: KNOB, height: KNOB, borderRadius: corner.round, backgroundColor: palette.knob },
  knobOn: { boxShadow: '0 1px 3px #00000059' },
}));
