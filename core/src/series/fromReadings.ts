import { readingKinds } from '../model';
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

/** Undoes the closing of each bucket, so that more readings can join it. */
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

const isInsideBucket = ({ buckets }: Series, { from, to }: TimeRange) =>
  (buckets[firstIndex(buckets, ({ lastAt }) => lastAt >= to)]?.firstAt ?? Infinity) <= from;

/** The readings that the series lacks before each of its buckets, and after the last. */
function missingAround({ buckets, kind, from, to }: Series, points: readonly Point[]): Point[][] {
  // The server may have dropped an earlier event as another phone's repeat.
  const fillsHoles = readingKinds[kind].nature !== 'event';
  return [...buckets, undefined].map((next, index) => {
    const start = indexFrom(points, (buckets[index - 1]?.lastAt ?? from - 1) + 1);
    return next && !fillsHoles ? [] : points.slice(start, indexFrom(points, next?.firstAt ?? to));
  });
}

/**
 * Adds live or queued readings, oldest first, to a series from the server. Those between the first
 * and last reading of a bucket are taken to be in it already.
 */
export function joinSeries(series: Series, points: readonly Point[]): Series {
  if (points.length === 0) {
    return series;
  }
  const missing = missingAround(series, points);
  const count = missing.reduce((sum, { length }) => sum + length, series.buckets.length);
  const grid =
    series.stepMs > 0
      ? gridOf(series, series.stepMs, series.timeZone)
      : gridForCount(series, count);
  const before = points[indexFrom(points, series.from) - 1];
  const after = points[indexFrom(points, series.to)];
  const builder = createSeriesBuilder(series, grid, {
    before: before && before.at > (series.before?.at ?? -Infinity) ? before : series.before,
    after: after && after.at < (series.after?.at ?? Infinity) ? after : series.after,
  });
  const known = reopen(series);
  missing
    .flatMap((run, index) => piecesOf(run, series, grid).concat(known[index] ?? []))
    .forEach(builder.add);
  const joined = builder.finish();

  // A reopened bucket no longer shows the gaps inside it.
  const hidden = series.gaps.filter(gap => isInsideBucket(series, gap));
  return { ...joined, gaps: hidden.concat(joined.gaps).sort((a, b) => a.from - b.from) };
}
