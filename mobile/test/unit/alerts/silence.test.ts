import { listNotifications } from '@sensor-companion/core/api';
import { MINUTE, SECOND } from '@sensor-companion/core/time';
import { expect, test } from 'vitest';
import { withSensor } from '../../support/sensorHome';

async function watchedForSilence(model = 'xiaomi') {
  const choice = { rules: [{ event: 'silence', enabled: true }] };
  const scene = await withSensor({ model }, { choice });
  const { home, phone } = scene;
  const pass = ms => home.pass(ms, 20 * SECOND);
  await pass(MINUTE);
  return {
    ...scene,
    pass,
    told: () => phone.notices.map(({ body }) => body),
    records: async () => (await home.owner.call(listNotifications)).notifications,
  };
}

const notHeard = expect.stringMatching(/^Not heard since/);

test('with the server down, the main phone tells of a silence, and not again when it is back', async () => {
  const { home, simulated, pass, told, records } = await watchedForSilence();
  home.server.switches.fail = Infinity;
  await pass(3 * MINUTE);
  simulated.setInRange(false);
  await pass(14 * MINUTE);
  expect(told()).toEqual([]);
  await pass(2 * MINUTE);
  expect(told()).toEqual([notHeard]);

  home.server.switches.fail = 0;
  await pass(20 * MINUTE);
  expect(await records()).toHaveLength(1);
  expect(told()).toEqual([notHeard]);
});

test.each([
  ['up', 0],
  ['down', Infinity],
])("with the server %s, the phone's own Bluetooth being off is no silence", async (_, fail) => {
  const { home, phone, pass, told, records } = await watchedForSilence();
  home.server.switches.fail = fail;
  phone.radio.adapter.set('off');
  await pass(20 * MINUTE);
  home.server.switches.fail = 0;
  expect([told(), await records()]).toEqual([[], []]);
});

test('a sensor that is heard throughout an outage of the server was never silent', async () => {
  const { home, pass, told, records } = await watchedForSilence();
  home.server.switches.fail = Infinity;
  await pass(20 * MINUTE);
  home.server.switches.fail = 0;
  await pass(2 * MINUTE);
  expect([told(), await records()]).toEqual([[], []]);
});

test.each([
  ['was reset', 'familyTemperature', sensor => sensor.reset()],
  ['has a new key', 'encrypted', sensor => sensor.update({ key: 'ab'.repeat(16) })],
  ['no longer encrypts', 'encrypted', sensor => sensor.update({ key: null })],
])('a sensor that %s gives no readings, so it is silent', async (_, model, spoil) => {
  const { simulated, contact, pass, told, records } = await watchedForSilence(model);
  spoil(simulated);
  await pass(17 * MINUTE);
  expect(await records()).toHaveLength(1);
  await expect.poll(told).toEqual([notHeard]);
  expect(contact()).toBe('rejected');
});
