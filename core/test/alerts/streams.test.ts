import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SECOND } from '@sensor-companion/core/time';
import { chunksOf, streams } from '../support/readingStreams';
import { START, watchedSensor } from '../support/watchedSensor';

const withoutLateness = alerts => alerts.map(({ late: _, ...alert }) => alert);

test('a stream gives the same alerts however it is batched, repeated or restarted', () => {
  let alerted = 0;
  const repeats = fc.array(fc.nat(), { minLength: 1 });
  fc.assert(
    fc.property(streams(START), repeats, ({ settings, readings, sizes }, repeated) => {
      const asHeard = watchedSensor(settings);
      for (const reading of readings) {
        asHeard.now = reading.at;
        asHeard.run({ readings: [reading] });
      }

      const asUploaded = watchedSensor(settings);
      const batches = chunksOf(readings, sizes);
      batches.forEach((batch, index) => {
        asUploaded.now = batch.at(-1).at + 30 * SECOND;
        asUploaded.run({ readings: batch });
        asUploaded.run({ readings: batches[repeated[index % repeated.length] % (index + 1)] });
      });

      expect(withoutLateness(asUploaded.alerts)).toEqual(withoutLateness(asHeard.alerts));
      alerted += asHeard.alerts.length;
    }),
    { seed: 5, numRuns: 300 },
  );
  expect(alerted).toBeGreaterThan(500);
});
