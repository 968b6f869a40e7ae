import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, isoReader, isoWriter, offsetReader, parseIsoTime, toIso } from '../src/time';

const moments = fc
  .tuple(fc.integer({ min: -20_000 * DAY, max: 40_000 * DAY }), fc.array(fc.nat(DAY / 8)))
  .map(([start, steps]) => steps.map(step => start + step));

test('the fast reader and writers agree with Date, in any zone', () => {
  fc.assert(
    fc.property(moments, fc.constantFrom('America/St_Johns', 'Europe/Helsinki'), (times, zone) => {
      expect(times.map(isoWriter())).toEqual(times.map(toIso));
      expect(times.map(toIso).map(isoReader())).toEqual(times);
      expect(times.map(isoWriter(offsetReader(zone))).map(parseIsoTime)).toEqual(times);
    }),
    { seed: 8601 },
  );
});

test.each([
  '2026-02-29T00:00:00.000Z',
  '2026-13-01T00:00:00.000Z',
  '2026-01-01T25:00:00.000Z',
  '2026-01-01T24:30:00.000Z',
  '2026-01-01T00:60:00.000Z',
  '2026-01-01T00:00:00',
  '01/02/2026',
])('%s is no time', text => {
  expect(isoReader()(text)).toBeNaN();
});
