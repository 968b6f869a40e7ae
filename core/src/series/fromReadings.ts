import { SECOND, type TimeRange } from '../time';
import { bucketFinder, firstIndex, gridFor, gridOf, type Grid } from './grid';
import {
  createSeriesBuilder,
  isCountedByValue,
  showsSingleReadings,
  type Bucket,
  type Piece,
  type Series,
  type SeriesRequest,
} from './series';
import { holdUntilEnd, summarize, summaryOf, type Point } from './summary';

const indexFrom = (points: readonly Point[], at: number) =>
  firstIndex(points, point => point.at >= at);

function piecesOf(points: readonly Point[], { kind }: SeriesRequest, grid: Grid | null): Piece[] {
  if (!grid || isCountedByValue(kind)) {
    return points.map(summaryOf);
  }
  const bucketAt = bucketFinder(grid);
  return summarize(points, at => bucketAt(at).to);
}

const gridForCount = (request: SeriesRequest, count: number) =>
  showsSingleReadings(request, count)
    ? null
    : gridFor(request, request.points, request.timeZone, request.minStepMs);

/** The series that the server would give for these readings of one kind, oldest first. */
export function seriesOf(points: readonly Point[], request: SeriesRequest): Series {
  const [start, end] = [indexFrom(points, request.from), indexFrom(points, request.to)];
  const grid = gridForCount(request, end - start);
  const neighbours = { before: points[start - 1] ?? null, after: points[end] ?? null };
  const builder = createSeriesBuilder(request, grid, neighbours);
  piecesOf(points.slice(start, end), request, grid).forEach(builder.add);
  return builder.finish();
}

/** Undoes the closing of each bucket, so that later readings can follow on. */
function reopen(series: Series): Piece[] {
  const bucketAt =
    series.stepMs > 0 && bucketFinder(gridOf(series, series.stepMs, series.timeZone));
  return series.buckets.map((bucket: Bucket) => {
    const end = Math.min(bucketAt ? bucketAt(bucket.at).to : Infinity, series.to);
    const lastHeld = holdUntilEnd(bucket, end);
    const held = Math.round(bucket.seconds * SECOND);
    const weightedSum = bucket.mean * held - lastHeld * bucket.last;
    const { min, max, count, firstAt, lastAt, last, intervalSec, counts } = bucket;
    const heldMs = held - lastHeld;
    return {
      min,
      max,
      count,
      firstAt,
      lastAt,
      last,
      intervalSec,
      heldMs,
      weightedSum,
      gaps: 0,
      counts,
    };
  });
}

/**
 * Adds live or queued readings, oldest first, to a series from the server. Those no newer than its
 * last reading are taken to be in it already. A later `to` lengthens the range at the same step.
 */
export function joinSeries(series: Series, points: readonly Point[], to = series.to): Series {
  const lastAt = series.buckets.at(-1)?.lastAt ?? series.before?.at ?? -Infinity;
  const start = indexFrom(points, Math.max(lastAt + 1, series.from));
  const end = indexFrom(points, to);
  if ((points.at(-1)?.at ?? lastAt) <= lastAt && to === series.to) {
    return series;
  }

  const newer = points.slice(start, end);
  const request = { ...series, to };
  const grid =
    series.stepMs > 0
      ? gridOf(request, series.stepMs, series.timeZone)
      : gridForCount(request, series.buckets.length + newer.length);
  const justBefore = points[start - 1];
  const builder = createSeriesBuilder(request, grid, {
    before: justBefore && justBefore.at > lastAt ? justBefore : series.before,
    after: series.after && series.after.at >= to ? series.after : (points[end] ?? null),
  });
  [...reopen(series), ...piecesOf(newer, request, grid)].forEach(builder.add);
  const joined = builder.finish();

  // A reopened bucket no longer shows the gaps inside it.
  const isNew = (gap: TimeRange) => gap.to > lastAt;
  return {
    ...joined,
    gaps: [...series.gaps.filter(gap => !isNew(gap)), ...joined.gaps.filter(isNew)],
  };
}
