import type { TimeRange } from '@sensor-companion/core/time';
import { useId, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { overlaps, type Plot } from '../../Helpers/Charts/plot';
import { pointsAround, type Trace, type TracePoint } from '../../Helpers/Charts/trace';
import { valueAxis, type ValueAxis } from '../../Helpers/Charts/valueAxis';
import { useFormat } from '../../Localization/FormatContext';
import { timeWords } from '../../Localization/timeWords';
import { usePalette } from '../../Theme';
import { ChartFrame } from './ChartFrame';
import { comparisonLooks, drawLines, type Comparison, type Limit } from './lineDrawing';
import { lineSwatch } from './swatches';
import type { ChartProps } from './types';

export type { Comparison };

export const MOST_COMPARISONS = comparisonLooks.length;

/** How one quantity is written and scaled. */
export interface Quantity {
  valueText(value: number): string;
  tickText(value: number, decimals: number): string;
  /** The least that the axis spans, or an axis that never changes. */
  scale: { minSpan: number } | ValueAxis;
  high?: Limit;
  low?: Limit;
  /** A limit further than this from the data would flatten the line, and is only named. */
  limitReach?: number;
}

interface Props extends ChartProps {
  trace: Trace;
  quantity: Quantity;
  height: number;
  /** Names the main line in the legend, once there are others. */
  name?: string;
  comparisons?: Comparison[];
  /** Added to the spoken summary. */
  findings?: string;
  children?: ReactNode;
}

const NO_COMPARISONS: Comparison[] = [];

/** Where a line is lowest and highest among the points whose time is on screen. */
function extremesOf(points: TracePoint[], range: TimeRange) {
  let lowest: TracePoint | undefined;
  let highest: TracePoint | undefined;
  for (const point of points) {
    if (overlaps(point, range)) {
      lowest = !lowest || point.min < lowest.min ? point : lowest;
      highest = !highest || point.max > highest.max ? point : highest;
    }
  }
  return lowest && highest && { lowest, highest };
}

/** A line that only passes through, between two readings off screen, still counts. */
function valuesShown({ points, gaps }: Trace, range: TimeRange): number[] {
  const extremes = extremesOf(points, range);
  const joined = points.filter(
    ({ at }) =>
      (at < range.from || at >= range.to) &&
      !gaps.some(gap =>
        overlaps(gap, { from: Math.min(at, range.to - 1), to: Math.max(at, range.from + 1) }),
      ),
  );
  const edges = extremes || joined.length > 1 ? joined.map(({ mean }) => mean) : [];
  return extremes ? [extremes.lowest.min, extremes.highest.max, ...edges] : edges;
}

function axisFor(values: number[], quantity: Quantity, steps: number): ValueAxis {
  const { scale, high, low, limitReach = Infinity } = quantity;
  if ('ticks' in scale) {
    return scale;
  }
  const [least, most] = values.length > 0 ? [Math.min(...values), Math.max(...values)] : [0, 0];
  const reach = Math.max(limitReach, most - least);
  const near = [high?.value, low?.value].filter(
    (limit): limit is number =>
      limit !== undefined && limit > least - reach && limit < most + reach,
  );
  const [bottom, top] = [Math.min(least, ...near), Math.max(most, ...near)];
  // A limit's label stands outside it, and needs a little room there.
  const room = (limit?: Limit) => (limit && near.includes(limit.value) ? (top - bottom) / 12 : 0);
  return valueAxis(
    Math.min(bottom, low && room(low) ? low.value - room(low) : bottom),
    Math.max(top, high && room(high) ? high.value + room(high) : top),
    { steps, minSpan: scale.minSpan },
  );
}

/** A mean line in a band from lowest to highest, with its gaps, limits and comparisons. */
export function LineChart(props: Props) {
  const { trace, quantity, name, comparisons = NO_COMPARISONS, findings, ...frame } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const id = useId().replace(/\W/g, '');
  const { range, now } = frame.view;
  const { height } = frame;

  const chart = useMemo(() => {
    const cut = <Whole extends Trace>(whole: Whole): Whole => ({
      ...whole,
      points: pointsAround(whole, range),
    });
    const shown = cut(trace);
    const others = comparisons.map(cut);
    const values = [shown, ...others].flatMap(each => valuesShown(each, range));
    const axis = axisFor(values, quantity, height < 150 ? 4 : 7);
    const decimals = axis.ticks.every(Number.isInteger) ? 0 : 1;
    const { lowest, highest } = extremesOf(shown.points, range) ?? {};
    const { valueText, high, low } = quantity;
    const words = timeWords(format, now);
    const scene = {
      ...{ id, axis, high, low, now, valueText, palette, format, t },
      trace: shown,
      comparisons: others,
      extremes: [
        ...(highest && highest.max > highest.mean ? [{ ...highest, value: highest.max }] : []),
        ...(lowest && lowest.min < lowest.mean ? [{ ...lowest, value: lowest.min }] : []),
      ],
    };
    const gapCount = shown.gaps.filter(gap => overlaps(gap, range)).length;
    return {
      isEmpty: values.length === 0,
      draw: (plot: Plot) => drawLines(plot, scene),
      axis: axis.ticks.map(tick => ({
        share: (tick - axis.min) / (axis.max - axis.min),
        text: quantity.tickText(tick, decimals),
        gridLine: true,
      })),
      sentences: [
        lowest && t('charts.lowest', { value: valueText(lowest.min), at: words.moment(lowest.at) }),
        highest &&
          t('charts.highest', { value: valueText(highest.max), at: words.moment(highest.at) }),
        gapCount > 0 && t('charts.gaps', { count: gapCount }),
      ],
    };
  }, [trace, comparisons, quantity, range, now, height, id, palette, format, t]);

  const legend = [
    { label: name ?? frame.title, swatch: lineSwatch(palette.accentLine) },
    ...comparisons.map((comparison, index) => {
      const { tone, dash } = comparisonLooks[index] ?? comparisonLooks[0];
      return { label: comparison.name, swatch: lineSwatch(palette[tone], dash) };
    }),
  ];
  return (
    <ChartFrame
      {...frame}
      axis={chart.axis}
      draw={chart.draw}
      summary={[...chart.sentences, findings].filter(Boolean).join(' ')}
      emptyText={chart.isEmpty ? t('charts.noReadings') : undefined}
      legend={comparisons.length > 0 ? legend : undefined}
    />
  );
}
