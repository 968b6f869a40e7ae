import {
  gridOf,
  isGap,
  joinSeries,
  seriesOf,
  type Bucket,
  type Point,
  type Series,
  type SeriesRequest,
  type Statistics,
} from '@sensor-companion/core/series';
import { DAY, type TimeRange } from '@sensor-companion/core/time';
import { contains, overlaps } from './plot';
import type { Trace } from './trace';

type SpanningBucket = Omit<Bucket, 'at' | 'last'> & TimeRange;

/** The readings of a range, as far as this phone knows them. */
export interface Reduced extends Pick<
  Series,
  'to' | 'stepMs' | 'gaps' | 'statistics' | 'before' | 'after'
> {
  buckets: SpanningBucket[];
  /** False when it was pieced together from other ranges. */
  exact: boolean;
}

/**
 * Up to a day or two, about a bucket for each point of a phone's width. Longer ranges get half, so
 * that a fridge's cycling becomes the band and does not blacken the line.
 */
export const linePoints = ({ from, to }: TimeRange): number => (to - from <= 2 * DAY ? 360 : 190);

// Written out field by field: with no JIT, a spread here costs a tenth of the chart's mount.
function spanning({ buckets, stepMs, timeZone, from, to }: Series): SpanningBucket[] {
  const edges = stepMs > 0 ? gridOf({ from, to }, stepMs, timeZone).edges : [];
  let next = 0;
  return buckets.map(
    ({ at, min, mean, max, count, seconds, firstAt, lastAt, intervalSec, counts }) => {
      while ((edges[next] ?? Infinity) <= at) {
        next++;
      }
      const end = edges[next] ?? at + 1;
      return {
        from: at,
        to: end,
        min,
        mean,
        max,
        count,
        seconds,
        firstAt,
        lastAt,
        intervalSec,
        counts,
      };
    },
  );
}

/** The server's answer, with the readings that this phone has heard since. */
export function exactSeries(series: Series, own: readonly Point[] = []): Reduced {
  const joined = joinSeries(series, own);
  return { ...joined, buckets: spanning(joined), exact: true };
}

function statisticsOver(buckets: Statistics[]): Statistics | null {
  const sum = (part: (bucket: Statistics) => number) =>
    buckets.reduce((total, bucket) => total + part(bucket), 0);
  const seconds = sum(bucket => bucket.seconds);
  return buckets.length === 0
    ? null
    : {
        min: buckets.reduce((least, { min }) => Math.min(least, min), Infinity),
        max: buckets.reduce((most, { max }) => Math.max(most, max), -Infinity),
        mean: sum(bucket => bucket.mean * bucket.seconds) / seconds,
        count: sum(bucket => bucket.count),
        seconds,
      };
}

const heardIn = ({ firstAt, lastAt }: SpanningBucket): TimeRange => ({
  from: firstAt,
  to: lastAt + 1,
});

const sharedMs = (one: TimeRange, other: TimeRange) =>
  Math.min(one.to, other.to) - Math.max(one.from, other.from);

/** Much pinching leaves many small series in the cache, which would add little but time. */
const MOST_PATCHES = 12;

/**
 * Stands in while a range loads or cannot be fetched. It takes the cached series that shows most of
 * the range, the finest of equals, fills the rest from the others, and adds this phone's readings.
 */
export function patchedSeries(
  request: SeriesRequest,
  cached: readonly Series[],
  own: readonly Point[],
): Reduced {
  const parts = cached
    .filter(part => overlaps(part, request))
    .sort((a, b) => sharedMs(b, request) - sharedMs(a, request) || a.stepMs - b.stepMs)
    .slice(0, MOST_PATCHES)
    .map(part => joinSeries(part, own));
  const covered: TimeRange[] = [];
  const isFree = (span: TimeRange) => !covered.some(taken => overlaps(taken, span));
  let buckets: SpanningBucket[] = [];
  let gaps: TimeRange[] = [];

  function add(part: Series) {
    buckets = buckets.concat(spanning(part).filter(bucket => isFree(heardIn(bucket))));
    // Gaps that its edges cut are found again below, between the buckets.
    gaps = gaps.concat(
      part.gaps.filter(gap => gap.from > part.from && gap.to < part.to && isFree(gap)),
    );
    // A cached series says nothing of the time after its last reading.
    covered.push({ from: part.from, to: (part.buckets.at(-1)?.lastAt ?? part.from - 1) + 1 });
  }
  for (const part of parts) {
    if (!covered.some(taken => contains(taken, request))) {
      add(part);
    }
  }
  const unseen = own.filter(({ at }) => isFree({ from: at, to: at + 1 }));
  const ownPart = seriesOf(unseen, request);
  add(ownPart);

  buckets.sort((a, b) => a.firstAt - b.firstAt);
  const gapStarts = new Set(gaps.map(gap => gap.from));
  buckets.forEach(({ lastAt, intervalSec }, index) => {
    const nextAt = buckets[index + 1]?.firstAt ?? lastAt;
    if (isGap(nextAt - lastAt, intervalSec) && !gapStarts.has(lastAt)) {
      gaps.push({ from: lastAt, to: nextAt });
    }
  });
  return {
    to: request.to,
    stepMs: (parts[0] ?? ownPart).stepMs,
    buckets,
    gaps: gaps.sort((a, b) => a.from + a.to - b.from - b.to),
    statistics: statisticsOver(buckets.filter(bucket => overlaps(heardIn(bucket), request))),
    before: null,
    after: null,
    exact: false,
  };
}

/** Its gaps, and the silence since its last reading if that has become one. */
export function gapsUntil({ buckets, gaps, before, after, to }: Reduced, now: number): TimeRange[] {
  const last = buckets.at(-1);
  const lastAt = last?.lastAt ?? before?.at ?? now;
  const isSilent = !after && isGap(Math.min(now, to) - lastAt, (last ?? before)?.intervalSec);
  return isSilent ? [...gaps.filter(gap => gap.from < lastAt), { from: lastAt, to: now }] : gaps;
}

interface TraceOptions {
  now: number;
  /** From a raw value to the one that is shown. */
  convert(raw: number): number;
  /** Moves it later, to lay an earlier period over this one. */
  shiftMs?: number;
}

export function traceOf(reduced: Reduced, { now, convert, shiftMs = 0 }: TraceOptions): Trace {
  const neighbour = (point: Point | null) => {
    if (!point) {
      return [];
    }
    const [at, value] = [point.at + shiftMs, convert(point.value)];
    return [
      { at, lastAt: at, from: at, to: at + 1, min: value, mean: value, max: value, count: 1 },
    ];
  };
  const inside = reduced.buckets.map(bucket => ({
    at: (bucket.firstAt + bucket.lastAt) / 2 + shiftMs,
    lastAt: bucket.lastAt + shiftMs,
    from: bucket.from + shiftMs,
    to: bucket.to + shiftMs,
    min: convert(bucket.min),
    mean: convert(bucket.mean),
    max: convert(bucket.max),
    count: bucket.count,
  }));
  return {
    points: neighbour(reduced.before).concat(inside, neighbour(reduced.after)),
    gaps: (reduced.exact ? gapsUntil(reduced, now) : reduced.gaps).map(({ from, to }) => ({
      from: from + shiftMs,
      to: to + shiftMs,
    })),
  };
}
