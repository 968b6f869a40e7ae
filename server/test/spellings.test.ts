import { expect, test } from 'vitest';
import {
  addSensor,
  changeSettings,
  exportReadings,
  listReadings,
} from '@sensor-companion/core/api';
import { serverForTest } from './support';

const shed = { hardwareId: 'AA:BB:CC:DD:EE:FF', type: 'temperature', name: 'Shed' };
const day = { from: '2025-06-01T00:00:00Z', to: '2025-06-02T00:00:00Z' };

async function withShed(body = shed) {
  const owner = await (await serverForTest()).signIn();
  const sensor = await owner.call(addSensor, { body });
  const change = settings =>
    owner.send(changeSettings, { params: { sensorId: sensor.id }, body: settings });
  return { owner, sensor, change };
}

test('a type and a hardware id are read in any letter case', async () => {
  const { owner, sensor } = await withShed({ ...shed, type: ' Temperature' });
  expect(sensor.type).toBe('temperature');
  const again = await owner.call(addSensor, {
    body: { ...shed, hardwareId: 'aa:bb:cc:dd:ee:ff ' },
  });
  expect(again).toMatchObject({ id: sensor.id, hardwareId: shed.hardwareId });
});

test('a query takes a kind in any letter case, and a unit by its letter', async () => {
  const { owner, sensor } = await withShed();
  const reading = { sensorId: sensor.id, at: day.from, kind: 'temperature', value: 20 };
  await owner.request('POST', '/readings/batch', { readings: [reading] });
  const query = { sensorId: sensor.id, ...day };

  const listed = await owner.call(listReadings, { query: { ...query, kind: 'Temperature' } });
  expect(listed.readings).toMatchObject([{ value: 20 }]);
  for (const unit of ['fahrenheit', 'F', 'f', '°F']) {
    const { body } = await owner.send(exportReadings, { query: { ...query, unit } });
    expect(body).toContain('68.0,°F');
  }
  const refused = await owner.send(exportReadings, { query: { ...query, unit: 'K' } });
  expect(refused.body).toMatchObject({
    field: 'unit',
    message: 'Give one of celsius, fahrenheit.',
  });
});

test.each(['7:00', ' 07.00', '07:00:00'])('the time of day "%s" is 07:00', async quietEnd => {
  const { change } = await withShed();
  const { body } = await change({
    rules: [{ event: 'temperature', quietStart: '22:00', quietEnd }],
  });
  expect(body.rules).toContainEqual(expect.objectContaining({ quietEnd: '07:00' }));
});

test.each([
  [{ soundAlert: false }, 'soundAlert', 'There is no such setting.'],
  [{ rules: [{ event: 'temperature', high: 25 }] }, 'rules.0.high', 'There is no such setting.'],
  [{ calibrationOffset: '0,5' }, 'calibrationOffset', 'Give a number, not text.'],
])('%j is refused with its cause', async (settings, field, message) => {
  const { change } = await withShed();
  expect(await change(settings)).toMatchObject({ status: 400, body: { field, message } });
});
