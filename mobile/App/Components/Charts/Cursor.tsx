import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Plot } from '../../Helpers/Charts/plot';
import { nearestIndex } from '../../Helpers/Charts/zoom';
import { corner, space, themedStyles } from '../../Theme';
import { AppText } from '../AppText';
import type { CursorStop } from './types';
import type { ChartControl } from './useChartControl';
import { useMouseAndKeys } from './useMouseAndKeys';
import type { useTouch } from './useTouch';

const DOT = 12;
const NOWHERE = -1;

interface Props {
  plot: Plot;
  gutter: number;
  readoutRoom: { width: number; height: number };
  stops: CursorStop[];
  summary: string;
  control: ChartControl;
  touch: ReturnType<typeof useTouch>;
}

/** The surface that takes all input, with the cursor and its readout. Only this renders while reading. */
export function Cursor({ plot, gutter, readoutRoom, stops, summary, control, touch }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const surface = useMouseAndKeys(control);
  const { pointerX, stopXs } = control;
  const stopYs = useMemo(() => stops.map(stop => stop.y ?? NOWHERE), [stops]);
  const [index, setIndex] = useState(NOWHERE);
  const bubbleWidth = useSharedValue(0);
  const fullWidth = readoutRoom.width;

  const selected = useDerivedValue(() => {
    const x = pointerX.get();
    return x === null ? NOWHERE : nearestIndex(stopXs, x);
  });
  useAnimatedReaction(
    () => selected.get(),
    (now, before) => {
      if (now !== before) {
        scheduleOnRN(setIndex, now);
      }
    },
  );
  const line = useAnimatedStyle(() => ({
    opacity: selected.get() === NOWHERE ? 0 : 1,
    transform: [{ translateX: stopXs[selected.get()] ?? 0 }],
  }));
  const dot = useAnimatedStyle(() => {
    const y = stopYs[selected.get()] ?? NOWHERE;
    return { opacity: y === NOWHERE ? 0 : 1, transform: [{ translateY: y }] };
  });
  const bubble = useAnimatedStyle(() => {
    const centred = gutter + (stopXs[selected.get()] ?? 0) - bubbleWidth.get() / 2;
    const translateX = Math.max(0, Math.min(centred, fullWidth - bubbleWidth.get()));
    return { transform: [{ translateX }] };
  });

  const readout = stops[index]?.read();
  const act = ({ nativeEvent: { actionName } }: AccessibilityActionEvent) => {
    if (actionName === 'zoomIn' || actionName === 'zoomOut') {
      control.zoomAtOnce(actionName === 'zoomIn' ? 4 : 1 / 4);
    } else {
      control.step(actionName === 'increment' ? 1 : -1);
    }
  };

  return (
    <>
      <View
        aria-hidden
        style={[
          styles.cover,
          { left: -gutter, top: -readoutRoom.height, ...readoutRoom },
          !readout && styles.unseen,
        ]}
      >
        <Animated.View
          testID="chart-readout"
          onLayout={event => bubbleWidth.set(event.nativeEvent.layout.width)}
          style={[styles.bubble, { maxWidth: fullWidth }, bubble]}
        >
          <AppText centered variant="strong" tone={readout?.tone}>
            {readout?.value}
          </AppText>
          <AppText centered variant="caption" tone="muted">
            {readout?.details.join(' · ')}
          </AppText>
        </Animated.View>
      </View>
      <Animated.View style={[styles.line, { height: plot.height }, line]}>
        <Animated.View style={[styles.dot, dot]} />
      </Animated.View>
      <GestureDetector gesture={touch} touchAction="pan-y">
        <View
          ref={surface}
          accessible
          role="slider"
          // TalkBack announces a new value only for this older form of the role.
          accessibilityRole="adjustable"
          tabIndex={0}
          aria-label={summary}
          aria-valuemin={0}
          aria-valuemax={stops.length}
          aria-valuenow={index + 1}
          aria-valuetext={
            readout ? [readout.value, ...readout.details].join(', ') : t('charts.stepHint')
          }
          accessibilityActions={[
            { name: 'increment' },
            { name: 'decrement' },
            { name: 'zoomIn', label: t('charts.zoomIn') },
            { name: 'zoomOut', label: t('charts.zoomOut') },
          ]}
          onAccessibilityAction={act}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
    </>
  );
}

const useStyles = themedStyles(palette => ({
  cover: { position: 'absolute', backgroundColor: palette.page },
  unseen: { opacity: 0, pointerEvents: 'none' },
  bubble: {
    position: 'absolute',
    bottom: space.xs,
    paddingHorizontal: space.s + space.xs,
    paddingVertical: space.xs,
    borderRadius: corner.card,
    backgroundColor: palette.well,
  },
  line: {
    position: 'absolute',
    top: 0,
    left: -0.5,
    width: 1,
    backgroundColor: palette.text,
    pointerEvents: 'none',
  },
  dot: {
    position: 'absolute',
    left: 0.5 - DOT / 2,
    top: -DOT / 2,
    width: DOT,
    height: DOT,
    borderRadius: corner.round,
    borderWidth: 2,
    borderColor: palette.page,
    backgroundColor: palette.text,
  },
}));
