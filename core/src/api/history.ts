import * as v from 'valibot';
import { Id, IsoTime, limits, Reading, ReadingKind, TimeZone } from '../model';
import { DAY } from '../time';
import { QueryKind, queryNumber, QueryUnit, sensorRange, wholeNumber } from './query';
import { route } from './route';

export const listReadings = route({
  method: 'GET',
  path: '/readings',
  summary: "List a sensor's raw readings, a page at a time",
  query: v.object({
    ...sensorRange,
    kind: v.optional(QueryKind),
    order: v.optional(v.picklist(['oldest', 'newest']), 'oldest'),
    limit: v.optional(wholeNumber('limit', 1, limits.pageRows), limits.pageRows),
    cursor: v.optional(v.string()),
  }),
  reply: v.object({ readings: v.array(Reading), nextCursor: v.nullable(v.string()) }),
});

export const getFirstReading = route({
  method: 'GET',
  path: '/readings/first',
  summary: "Give the time of a sensor's oldest reading",
  query: v.object({ sensorId: Id, kind: v.optional(QueryKind) }),
  reply: v.object({ at: v.nullable(IsoTime) }),
});

// A reply holds thousands of times, too many for a phone to check one by one against a pattern.
const Time = v.string();
const Span = v.object({ from: Time, to: Time });
const Neighbour = v.nullable(
  v.object({ at: Time, value: v.number(), intervalSec: v.optional(v.number()) }),
);
const Statistics = v.object({
  min: v.number(),
  mean: v.number(),
  max: v.number(),
  count: v.number(),
  seconds: v.number(),
});

export const getSeries = route({
  method: 'GET',
  path: '/series',
  summary: 'Reduce a range of readings to buckets for a chart, with its gaps and exact statistics',
  query: v.object({
    ...sensorRange,
    kind: QueryKind,
    points: v.optional(wholeNumber('points', 2, limits.seriesPoints), 400),
    timeZone: v.optional(TimeZone, 'UTC'),
    minStepMs: v.optional(wholeNumber('minStepMs', 1, 365 * DAY)),
  }),
  reply: v.object({
    ...Span.entries,
    kind: ReadingKind,
    points: v.number(),
    timeZone: v.string(),
    minStepMs: v.optional(v.number()),
    stepMs: v.number(),
    buckets: v.array(
      v.object({
        at: Time,
        ...Statistics.entries,
        firstAt: Time,
        lastAt: Time,
        last: v.number(),
        intervalSec: v.number(),
        counts: v.optional(v.record(v.string(), v.number())),
      }),
    ),
    gaps: v.array(Span),
    statistics: v.nullable(Statistics),
    before: Neighbour,
    after: Neighbour,
  }),
});

const Limit = v.optional(queryNumber('A limit is a number of °C, such as -18.5.'));

export const getExcursions = route({
  method: 'GET',
  path: '/series/excursions',
  summary: 'Add up the time that the calibrated temperature spent outside two limits',
  query: v.object({
    ...sensorRange,
    low: Limit,
    high: Limit,
    /** The unit in which values are rounded and compared, as in the alert rule. */
    thresholdUnit: v.optional(QueryUnit, 'celsius'),
    limit: v.optional(wholeNumber('limit', 0, limits.seriesPoints), 100),
  }),
  reply: v.object({
    seconds: v.number(),
    count: v.number(),
    /** The newest, newest first. For older ones, ask again with the last one's `from` as `to`. */
    excursions: v.array(
      v.object({ ...Span.entries, side: v.picklist(['low', 'high']), peak: v.number() }),
    ),
  }),
});

const exportQuery = {
  ...sensorRange,
  timeZone: v.optional(TimeZone, 'UTC'),
  unit: v.optional(QueryUnit),
};

export const planExport = route({
  method: 'GET',
  path: '/export/plan',
  summary: 'Count the rows of an export and name its files',
  query: v.object(exportQuery),
  reply: v.object({ rows: v.number(), fileNames: v.array(v.string()) }),
});

export const exportReadings = route({
  method: 'GET',
  path: '/export',
  summary: 'Download one part of a range as CSV. X-Export-Parts says how many there are',
  query: v.object({ ...exportQuery, part: v.optional(wholeNumber('part', 1, 1_000_000), 1) }),
});
