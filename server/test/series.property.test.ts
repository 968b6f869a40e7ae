import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getExcursions } from '@sensor-companion/core/api';
import { joinSeries, seriesOf } from '@sensor-companion/core/series';
import { DAY, HOUR, MINUTE, SECOND } from '@sensor-companion/core/time';
import { serverForTest } from './support';
import { addSensorWithHistory } from './support/history';
import { plainBucketName, plainGaps, plainOutside, plainStatistics } from './support/plainSeries';

/** Each zone with a moment at which its clocks change, if they do. */
const places = [
  ['UTC', '2026-06-01T00:00Z'],
  ['Europe/Helsinki', '2026-03-29T01:00Z'],
  ['Europe/Helsinki', '2026-10-25T01:00Z'],
  ['America/Santiago', '2026-09-06T04:00Z'],
  ['America/Santiago', '2026-04-05T03:00Z'],
  ['America/St_Johns', '2026-11-01T04:30Z'],
  ['Asia/Kathmandu', '2026-06-01T00:00Z'],
];

const stretch = fc.record({
  silenceMs: fc.constantFrom(1, 5 * MINUTE, 5 * MINUTE + 1, 90 * MINUTE, 5 * HOUR + 7, 20 * DAY),
  intervalSec: fc.constantFrom(10, 60, 300, 3600),
  pace: fc.constantFrom(1, 1, 0.37, 1.5, 1.6),
  thousandths: fc.array(fc.integer({ min: -30_000, max: 60_000 }), { minLength: 1, maxLength: 4 }),
  length: fc.integer({ min: 1, max: 150 }),
});

function rowsAround(moment, stretches) {
  let at = 0;
  const rows = stretches.flatMap(({ silenceMs, intervalSec, pace, thousandths, length }) =>
    Array.from({ length }, (_, index) => {
      at += index === 0 ? silenceMs : Math.round(intervalSec * SECOND * pace);
      return { at, intervalSec, value: thousandths[index % thousandths.length] / 1000 };
    }),
  );
  const shift = moment - rows[rows.length >> 1].at;
  return rows.map(row => ({ ...row, at: row.at + shift }));
}

const edge = fc.record({ row: fc.nat(), nudge: fc.constantFrom(0, 1, -1, 77 * SECOND, -3 * DAY) });
const scenario = fc.record({
  place: fc.constantFrom(...places),
  stretches: fc.array(stretch, { minLength: 1, maxLength: 8 }),
  /** The zone of the phone that sends each batch, where it is not the chart's. */
  sentFrom: fc.array(fc.constantFrom(null, null, 'UTC', 'Asia/Kolkata', 'Mars/Olympus'), {
    minLength: 4,
    maxLength: 4,
  }),
  batchOf: fc.array(fc.nat(3), { minLength: 1, maxLength: 40 }),
  views: fc.array(
    fc.record({
      ends: fc.tuple(edge, edge),
      points: fc.constantFrom(2, 7, 30, 120, 2000),
      cut: fc.nat(),
    }),
    { minLength: 4, maxLength: 4 },
  ),
});

const near = figures => ({ ...figures, mean: expect.closeTo(figures.mean, 5) });
const nearSeries = ({ buckets, gaps, statistics, stepMs }) => ({
  stepMs,
  gaps,
  buckets: buckets.map(({ counts: _counts, ...bucket }) => near(bucket)),
  statistics: statistics && near(statistics),
});

function expectPlainResult(series, rows, { from, to, points, timeZone }) {
  const inRange = rows.filter(({ at }) => at >= from && at < to);
  const nameOf = at => (series.stepMs ? plainBucketName(at, series.stepMs, timeZone) : at);
  const groups = new Map();
  inRange.forEach(row => groups.set(nameOf(row.at), [...(groups.get(nameOf(row.at)) ?? []), row]));

  expect(series.gaps).toEqual(plainGaps(rows, { from, to }));
  expect(series.statistics).toEqual(inRange.length ? near(plainStatistics(inRange, to)) : null);
  expect(series.buckets.length).toBeLessThanOrEqual(points);
  expect(series.buckets.map(({ at }) => nameOf(at))).toEqual([...groups.keys()]);
  for (const bucket of series.buckets) {
    const name = nameOf(bucket.at);
    const group = groups.get(name);
    const last = group.at(-1);
    let [inside, end] = [last.at, Math.min(to, last.at + last.intervalSec * SECOND)];
    while (series.stepMs && end - inside > 1) {
      const middle = Math.floor((inside + end) / 2);
      [inside, end] = nameOf(middle) === name ? [middle, end] : [inside, middle];
    }
    expect(nameOf(bucket.at - 1)).not.toBe(name);
    expect(bucket).toMatchObject({
      ...near(plainStatistics(group, end)),
      firstAt: group[0].at,
      lastAt: last.at,
      last: last.value,
    });
  }
}

test('series, gaps and statistics equal a plain computation for any range, zone and upload order', async () => {
  const server = await serverForTest();
  let runs = 0;
  await fc.assert(
    fc.asyncProperty(
      scenario,
      async ({ place: [timeZone, moment], stretches, sentFrom, batchOf, views }) => {
        const owner = await server.signIn(`owner${++runs}@example.org`);
        const rows = rowsAround(Date.parse(moment), stretches).filter(
          ({ at }) => at < server.clock.now(),
        );
        const sensor = await addSensorWithHistory(owner);
        for (const batch of [2, 0, 3, 1, 2]) {
          await sensor.upload(
            rows.filter((_, index) => batchOf[index % batchOf.length] === batch).reverse(),
            sentFrom[batch] ?? timeZone,
          );
        }

        for (const { ends, points, cut } of views) {
          const times = ends.map(({ row, nudge }) => rows[row % rows.length].at + nudge);
          const range = { from: Math.min(...times), to: Math.max(...times) + 1 };
          const request = { ...range, kind: 'temperature', points, timeZone };
          const served = await sensor.series(request);
          expectPlainResult(served, rows, request);

          expect(seriesOf(rows, request)).toMatchObject(nearSeries(served));
          const cached = seriesOf(rows.slice(0, cut % rows.length), request);
          expect(joinSeries(cached, rows)).toMatchObject(nearSeries(served));
          // As when a sensor's log fills a gap, or brings what came before the first reading.
          const filled = served.buckets[cut % served.buckets.length];
          const holed = rows.filter(({ at }) => !(at >= filled?.firstAt && at <= filled?.lastAt));
          for (const known of [holed, rows.slice(cut % rows.length)]) {
            expect(joinSeries(seriesOf(known, request), rows)).toMatchObject(nearSeries(served));
          }

          const outside = await owner.call(
            getExcursions,
            sensor.queryFor({ ...range, low: 0, high: 25 }),
          );
          const inRange = rows.filter(({ at }) => at >= range.from && at < range.to);
          expect(outside.seconds).toBe(
            plainOutside(inRange, range.to, ({ value }) => value <= -0.05 || value >= 25.05),
          );
        }
      },
    ),
    { seed: 20270104, numRuns: 80, endOnFailure: true },
  );
});
