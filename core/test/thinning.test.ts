import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { releaseExtremes, thin } from '../src/thinning';

const START = Date.parse('2027-01-04T12:00:00Z');
const TOLERANCE = 0.5;

function run(samples, intervalSec = 60) {
  let window = null;
  const kept = [];
  samples.forEach(({ at, value, matters = false }, index) => {
    const sample = { at, value, kind: 'temperature', extra: { index } };
    const result = thin(window, sample, { intervalSec, tolerance: TOLERANCE, matters });
    window = result.window;
    kept.push(...result.kept);
  });
  return [...kept, ...releaseExtremes(window).kept];
}

const everyFiveSeconds = (values, from = START) =>
  values.map((value, index) => ({ at: from + index * 5000, value }));

const streams = fc
  .array(
    fc.record({
      waitMs: fc.oneof(fc.integer({ min: 1, max: 9000 }), fc.integer({ min: 1, max: 400_000 })),
      value: fc.integer({ min: -300, max: 300 }).map(hundredths => hundredths / 100),
      matters: fc.integer({ min: 0, max: 9 }).map(draw => draw === 0),
    }),
    { minLength: 1, maxLength: 120, size: 'max' },
  )
  .map(steps => {
    let at = START;
    return steps.map(({ waitMs, ...rest }) => ({ ...rest, at: (at += waitMs) }));
  });

const holds = check =>
  fc.assert(
    fc.property(streams, fc.constantFrom(10, 60, 90, 900), (samples, intervalSec) => {
      const kept = run(samples, intervalSec);
      const intervals = new Map();
      samples.forEach((sample, index) => {
        const slot = Math.floor(sample.at / (intervalSec * 1000));
        const isKept = kept.some(reading => reading.extra.index === index);
        intervals.set(slot, [...(intervals.get(slot) ?? []), { ...sample, isKept }]);
      });
      check({ samples, kept, intervals: [...intervals.values()] });
    }),
    { seed: 7, numRuns: 200 },
  );

describe('thinning', () => {
  test('keeps the first reading at once, then one per interval on the clock', () => {
    const kept = run(everyFiveSeconds(Array(36).fill(21), START + 17_300));
    expect(kept.map(({ at }) => (at - START) / 1000)).toEqual([17, 60, 120, 180]);
    expect(kept.every(({ intervalSec }) => intervalSec === 60)).toBe(true);
  });

  test('keeps a spike and a dip at their own times, and lets a wobble go', () => {
    const kept = run(everyFiveSeconds([21, 21.5, 30, 56.56, 21, 4, 20.5]));
    expect(kept.map(({ at, value }) => [(at - START) / 1000, value])).toEqual([
      [0, 21],
      [15, 56.56],
      [25, 4],
    ]);
    expect(run(everyFiveSeconds([21, 21.5, 20.5]))).toHaveLength(1);
  });

  test('two phones that hear the same sensor give its readings the same times', () => {
    const times = lagMs => run(everyFiveSeconds(Array(60).fill(4), START + lagMs)).map(r => r.at);
    expect(times(2600).slice(1)).toEqual(times(1300).slice(1));
  });

  test('follows a clock that was set back', () => {
    const kept = run([
      { at: START + 3_600_000, value: 4 },
      { at: START, value: 5 },
    ]);
    expect(kept.map(({ at }) => at)).toEqual([START + 3_600_000, START]);
  });

  test('never hides an extreme or a reading that matters', () =>
    holds(({ intervals }) => {
      for (const heard of intervals) {
        const values = heard.map(({ value }) => value);
        const keptValues = heard.filter(({ isKept }) => isKept).map(({ value }) => value);
        expect(heard[0].isKept).toBe(true);
        expect(heard.filter(({ matters, isKept }) => matters && !isKept)).toEqual([]);
        for (const extreme of [Math.min(...values), Math.max(...values)]) {
          if (Math.abs(extreme - heard[0].value) > TOLERANCE) {
            expect(keptValues).toContain(extreme);
          }
        }
      }
    }));

  test('keeps at most three readings of an interval in which none matters', () =>
    holds(({ intervals }) => {
      for (const heard of intervals.filter(all => all.every(({ matters }) => !matters))) {
        expect(heard.filter(({ isKept }) => isKept).length).toBeLessThanOrEqual(3);
      }
    }));

  test('gives distinct, rising times, each within a minute of the true one', () =>
    holds(({ samples, kept }) => {
      kept.forEach((reading, index) => {
        expect(reading.at).toBeGreaterThan(kept[index - 1]?.at ?? 0);
        expect(reading.value).toBe(samples[reading.extra.index].value);
        expect(Math.abs(samples[reading.extra.index].at - reading.at)).toBeLessThan(60_000);
      });
    }));
});
