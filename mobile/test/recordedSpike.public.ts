import { readFileSync } from 'node:fs';
import { hex } from '@scure/base';
import { bytesLE } from '@sensor-companion/core/protocols';
import { DAY, SECOND } from '@sensor-companion/core/time';
import { expect, test } from 'vitest';
import { fetchAndDraw } from './support/drawnSeries';
import { createSensorHome } from './support/sensorHome';

const recording = new URL(
  '../../../shared/data/recordings/singlehop_indoor_moteid1_data.txt',
  import.meta.url,
);

/** Flags, then BTHome service data with a packet id and a temperature. */
const advertisement = (packetId, celsius) =>
  `0201060916d2fc4000${hex.encode(bytesLE(packetId % 256, 1))}02${hex.encode(bytesLE(Math.round(celsius * 100), 2))}`;

test('a recording of one reading every 5 s keeps its spike through link, driver, queue and server, to the chart', async () => {
  const lines = readFileSync(recording, 'utf8').trim().split('\n').slice(1);
  const recorded = lines.map(line => Number(line.split('\t')[3]));
  expect([recorded.length, Math.max(...recorded)]).toEqual([4417, 56.56]);

  const home = await createSensorHome();
  const phone = await home.phone();
  const node = home.world.add({ model: 'raw' });
  home.clock.after(SECOND, () => node.advertise(advertisement(255, recorded[0])));
  const sensor = await phone.add(node);
  expect(sensor).toMatchObject({ protocol: 'bthome', type: 'temperature', reportIntervalSec: 60 });
  for (const [index, celsius] of recorded.entries()) {
    node.advertise(advertisement(index, celsius));
    await home.pass(5 * SECOND, 5 * SECOND);
  }

  const rows = await home.stored(phone, sensor, 'temperature');
  const minutes = (recorded.length * 5) / 60;
  expect(rows.length).toBeGreaterThanOrEqual(minutes);
  expect(rows.length).toBeLessThan(minutes * 1.1);

  const now = home.clock.now();
  const day = await fetchAndDraw(phone.runtime, sensor.id, { from: now - DAY, to: now });
  expect(day.statistics.max).toBe(56.56);
  expect(day.runs).toHaveLength(1);
  expect(day.paths.band).toContain(' 56.6L');
  expect(Math.max(...day.points.map(({ max }) => max))).toBe(56.56);
  expect(Math.min(...day.points.map(({ min }) => min)) - Math.min(...recorded)).toBeLessThan(0.5);
});
