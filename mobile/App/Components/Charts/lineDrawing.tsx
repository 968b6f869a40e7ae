import type { TFunction } from 'i18next';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { extentOf, type Plot } from '../../Helpers/Charts/plot';
import { disc, point as place } from '../../Helpers/Charts/shapes';
import { tracePaths, type Trace, type TracePoint } from '../../Helpers/Charts/trace';
import type { ValueAxis } from '../../Helpers/Charts/valueAxis';
import { nearestIndex } from '../../Helpers/Charts/zoom';
import type { AppFormat } from '../../Localization/appFormat';
import { timeWords } from '../../Localization/timeWords';
import type { Palette } from '../../Theme';
import type { Tone } from '../AppText';
import { drawShade } from './shading';
import type { CursorStop, Drawing, Guide, Readout } from './types';

export interface Limit {
  value: number;
  label: string;
  tone: Tone;
}

export interface Comparison extends Trace {
  name: string;
}

/** Each differs in its dashes too. */
export const comparisonLooks = [
  { tone: 'muted', dash: '5 3' },
  { tone: 'good', dash: '1.5 2.5' },
  { tone: 'text', dash: '9 3 2 3' },
] as const;

interface LineScene {
  /** Unique among the charts on a page. */
  id: string;
  trace: Trace;
  comparisons: Comparison[];
  high?: Limit;
  low?: Limit;
  axis: ValueAxis;
  /** Points of the highest and the lowest reading. */
  extremes: { at: number; mean: number; value: number }[];
  now: number;
  valueText(value: number): string;
  palette: Palette;
  format: AppFormat;
  t: TFunction;
}

const RING = 2.5;
/** The last point is marked as the current value for this long. */
const CURRENT_MS = 5 * 60_000;

function readoutOf(point: TracePoint, scene: LineScene): Readout {
  const { high, low, valueText, t } = scene;
  const words = timeWords(scene.format, scene.now);
  const [min, max] = [valueText(point.min), valueText(point.max)];
  const others = scene.comparisons.map(({ name, points, gaps }) => {
    const times = points.map(other => other.at);
    const silent = gaps.some(({ from, to }) => point.at > from && point.at < to);
    const other = silent ? undefined : points[nearestIndex(times, point.at)];
    return `${name} ${other ? valueText(other.mean) : '–'}`;
  });
  // Compared as shown, so that a value that reads as the limit itself is not outside it.
  const beyond = (limit: Limit | undefined, side: number) =>
    limit && side * (point.mean - limit.value) >= 0.05 ? limit.tone : undefined;
  return {
    value: valueText(point.mean),
    tone: beyond(high, 1) ?? beyond(low, -1),
    details: [
      point.count === 1 ? words.exactMoment(point.at) : words.span(point),
      ...(min === max ? [] : [t('charts.fromTo', { min, max })]),
      ...others,
    ],
  };
}

function guidesOf({ high, low, axis }: LineScene, yOf: (value: number) => number): Guide[] {
  const guide = (limit: Limit, side: Guide['labelSide']): Guide => {
    const shown = Math.max(axis.min, Math.min(limit.value, axis.max));
    const arrow = limit.value > shown ? ' ↑' : ' ↓';
    const beyondAxis = shown !== limit.value;
    const label = beyondAxis ? limit.label + arrow : limit.label;
    return { y: yOf(shown), label, tone: limit.tone, labelSide: side, beyondAxis };
  };
  const guides = [high && guide(high, 'above'), low && guide(low, 'below')];
  // With both limits off the same end, only the nearer one is named.
  const allAbove = low && low.value > axis.max;
  const allBelow = high && high.value < axis.min;
  return guides.filter((each, index): each is Guide => !!each && !(index ? allBelow : allAbove));
}

export function drawLines(plot: Plot, scene: LineScene): Drawing {
  const { id, trace, axis, high, low, palette, t } = scene;
  const yOf = (value: number) => plot.y((value - axis.min) / (axis.max - axis.min));
  const { line, band, dots } = tracePaths(trace, plot, yOf);
  const isAlone = scene.comparisons.length === 0;
  const label = t(isAlone ? 'charts.noDataStacked' : 'charts.noData');
  const gaps = drawShade(
    plot,
    { spans: trace.gaps, label, color: palette.gap },
    isAlone ? 'middle' : 'top',
  );

  // A gradient with hard edges colours what lies outside the limits, without a clip or a mask.
  const edge = (limit: Limit | undefined, otherwise: number) =>
    limit ? Math.max(0, Math.min(1, yOf(limit.value) / plot.height)) : otherwise;
  const zoned = (name: string, inside: string, outsideOpacity: number) => (
    <LinearGradient
      id={id + name}
      gradientUnits="userSpaceOnUse"
      {...{ x1: 0, y1: 0, x2: 0, y2: plot.height }}
    >
      {[
        { offset: edge(high, 0), outside: high },
        { offset: edge(high, 0) },
        { offset: edge(low, 1) },
        { offset: edge(low, 1), outside: low },
      ].map(({ offset, outside }, index) => (
        <Stop
          key={index}
          offset={offset}
          stopColor={outside ? palette[outside.tone] : inside}
          stopOpacity={outside ? outsideOpacity : 1}
        />
      ))}
    </LinearGradient>
  );
  const [linePaint, bandPaint] = [`url(#${id}line)`, `url(#${id}band)`];

  const last = trace.points.at(-1);
  const current = last && scene.now - last.lastAt < CURRENT_MS && last.lastAt < plot.range.to;
  // A stem ties each ring to the line, since the band is faint where a spike is narrow.
  const rings = scene.extremes
    .map(({ at, mean, value }) => {
      const [x, y] = [plot.x(at), yOf(value)];
      return `M${place(x, yOf(mean))}L${place(x, y + RING * Math.sign(value - mean))}${disc(x, y, RING)}`;
    })
    .join('');

  const marks = (
    <>
      <Defs>
        {zoned('line', palette.accentLine, 1)}
        {zoned('band', palette.accentBand, 0.45)}
      </Defs>
      {gaps.mark}
      <Path testID="band" d={band} fill={bandPaint} stroke={bandPaint} strokeLinejoin="round" />
      {scene.comparisons.map((comparison, index) => {
        const { tone, dash } = comparisonLooks[index] ?? comparisonLooks[0];
        const paths = tracePaths(comparison, plot, yOf);
        return (
          <Path
            key={index}
            testID="comparison"
            d={paths.line + paths.dots}
            fill="none"
            stroke={palette[tone]}
            strokeWidth={1.5}
            strokeDasharray={dash}
          />
        );
      })}
      <Path
        testID="line"
        d={line}
        fill="none"
        stroke={linePaint}
        strokeWidth={1.75}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Path testID="extremes" d={rings} fill={palette.page} stroke={linePaint} strokeWidth={1.25} />
      <Path testID="dots" d={dots} fill={linePaint} />
      {current && <Path d={disc(plot.x(last.lastAt), yOf(last.mean), 4)} fill={linePaint} />}
    </>
  );

  const gapStops = trace.gaps.flatMap((gap): CursorStop[] => {
    const { centre, width } = extentOf(plot, gap);
    const read = () => ({
      value: t('charts.noData'),
      details: [timeWords(scene.format, scene.now).span(gap)],
    });
    return width > 2 ? [{ x: centre, read }] : [];
  });
  const pointStops = trace.points.map(point => ({
    x: plot.x(point.at),
    y: yOf(point.mean),
    read: () => readoutOf(point, scene),
  }));
  return {
    marks,
    stops: [...pointStops, ...gapStops],
    notes: gaps.notes,
    guides: guidesOf(scene, yOf),
  };
}
