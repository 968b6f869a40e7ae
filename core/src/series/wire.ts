import type { RouteReply, getSeries } from '../api';
import { isoWriter } from '../time';
import type { Series } from './series';
import type { Point } from './summary';

type WireSeries = RouteReply<typeof getSeries>;

function convertTimes<From, To>(
  series: SeriesWith<From>,
  convert: (time: From) => To,
): SeriesWith<To> {
  const neighbour = (point: PointWith<From> | null) =>
    point && { at: convert(point.at), value: point.value, intervalSec: point.intervalSec };
  return {
    ...series,
    from: convert(series.from),
    to: convert(series.to),
    buckets: series.buckets.map(bucket => ({
      at: convert(bucket.at),
      min: bucket.min,
      mean: bucket.mean,
      max: bucket.max,
      count: bucket.count,
      seconds: bucket.seconds,
      firstAt: convert(bucket.firstAt),
      lastAt: convert(bucket.lastAt),
      last: bucket.last,
      intervalSec: bucket.intervalSec,
      counts: bucket.counts,
    })),
    gaps: series.gaps.map(gap => ({ from: convert(gap.from), to: convert(gap.to) })),
    before: neighbour(series.before),
    after: neighbour(series.after),
  };
}

type Timed<Shape, Fields extends string, Time> = Omit<Shape, Fields> & Record<Fields, Time>;
type PointWith<Time> = Timed<Point, 'at', Time>;
type SeriesWith<Time> = Timed<
  Omit<Series, 'buckets' | 'gaps' | 'before' | 'after'>,
  'from' | 'to',
  Time
> & {
  buckets: Timed<Series['buckets'][number], 'at' | 'firstAt' | 'lastAt', Time>[];
  gaps: { from: Time; to: Time }[];
  before: PointWith<Time> | null;
  after: PointWith<Time> | null;
};

export const toWireSeries = (series: Series): WireSeries => convertTimes(series, isoWriter());
export const fromWireSeries = (series: WireSeries): Series => convertTimes(series, Date.parse);
