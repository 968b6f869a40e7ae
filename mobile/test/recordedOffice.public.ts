import { readFileSync } from 'node:fs';
import { HOUR } from '@sensor-companion/core/time';
import { toCelsius } from '@sensor-companion/core/units';
import { expect, test } from 'vitest';
import { serverForTest } from '../../server/test/support';
import { addSensorWithHistory } from '../../server/test/support/history';
import { fetchAndDraw } from './support/drawnSeries';
import { startSignedInApp } from './support/testApp';

const recording = new URL(
  '../../../shared/data/recordings/ambient_temperature_system_failure.csv',
  import.meta.url,
);

test("an office's year of hourly readings is drawn with its ten gaps and its extremes", async () => {
  const readings = readFileSync(recording, 'utf8')
    .trim()
    .split('\n')
    .slice(1)
    .map(line => line.split(','))
    .map(([time, fahrenheit]) => ({
      at: Date.parse(`${time.replace(' ', 'T')}Z`),
      value: toCelsius(Number(fahrenheit), 'fahrenheit'),
      intervalSec: 3600,
    }));
  const silences = readings
    .slice(1)
    .map(({ at }, index) => ({ from: readings[index].at, to: at }))
    .filter(({ from, to }) => to - from > HOUR);
  expect([readings.length, silences.length]).toEqual([7267, 10]);

  const server = await serverForTest();
  const sensor = await addSensorWithHistory(await server.signIn());
  await sensor.upload(readings);
  const { runtime } = await startSignedInApp(server);

  const whole = { from: readings[0].at, to: readings.at(-1).at + HOUR };
  const year = await fetchAndDraw(runtime, sensor.id, whole);
  expect(year.gaps).toEqual(silences);
  const values = readings.map(({ value }) => value);
  expect(Math.max(...year.points.map(({ max }) => max))).toBeCloseTo(Math.max(...values), 2);
  expect(Math.min(...year.points.map(({ min }) => min))).toBeCloseTo(Math.min(...values), 2);
  for (const run of year.runs) {
    const crossed = silences.filter(({ from, to }) => run[0].at <= from && run.at(-1).at >= to);
    expect(crossed).toEqual([]);
  }

  for (const gap of silences) {
    const around = { from: gap.from - 2 * HOUR, to: gap.to + 2 * HOUR };
    const { runs } = await fetchAndDraw(runtime, sensor.id, around);
    expect(runs.map(run => run.at(-1).at)).toContain(gap.from);
    expect(runs.map(run => run[0].at)).toContain(gap.to);
  }
});
