import fc from 'fast-check';
import { SECOND } from '@sensor-companion/core/time';

const tenths = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map(value => value / 10);

const settings = fc.record({
  preset: fc.constantFrom(null, 'custom'),
  calibrationOffset: tenths(-1, 1),
  rules: fc.tuple(
    fc.record({
      event: fc.constant('temperature'),
      thresholdLow: fc.option(tenths(1, 3)),
      thresholdHigh: fc.option(tenths(4, 7)),
      thresholdUnit: fc.constantFrom('celsius', 'fahrenheit'),
      delayMin: fc.constantFrom(0, 0, 1, 10),
    }),
  ),
});

const step = fc.tuple(
  fc.constantFrom(10, 60, 60, 60, 400, 4000),
  fc.oneof(
    { weight: 5, arbitrary: fc.record({ kind: fc.constant('temperature'), value: tenths(-1, 9) }) },
    fc.record({ kind: fc.constant('battery'), value: fc.integer({ min: 10, max: 30 }) }),
  ),
);

/** A thermometer's settings, what it reports after `start`, and sizes to batch that by. */
export const streams = start =>
  fc.record({
    settings,
    readings: fc.array(step, { minLength: 10, maxLength: 60, size: 'max' }).map(steps => {
      let at = start;
      return steps.map(([seconds, reading]) => ({ ...reading, at: (at += seconds * SECOND) }));
    }),
    sizes: fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 1 }),
  });

export function chunksOf(items, sizes) {
  const rest = [...items];
  const chunks = [];
  while (rest.length > 0) {
    chunks.push(rest.splice(0, sizes[chunks.length % sizes.length]));
  }
  return chunks;
}
