import { expect, test } from 'vitest';
import { changeSettings, removeDevice, removeSensor } from '@sensor-companion/core/api';
import { MINUTE, SECOND } from '@sensor-companion/core/time';
import { limits } from '../../../core/test/support/watchedSensor';
import { createTestDatabase, onPostgres, serverForTest } from '../support';
import { addSensorWithHistory } from '../support/history';
import { connectPhone, openSocket } from '../support/socket';

async function expectHouseholdIsTold(writeTo, listenTo) {
  const owner = await writeTo.signIn();
  const member = await listenTo.signIn('member@example.org', { invitedBy: owner });
  const phone = await connectPhone(listenTo.url, member);
  const stranger = await connectPhone(listenTo.url, await listenTo.signIn('other@example.org'));

  const sensor = await addSensorWithHistory(owner);
  await owner.call(changeSettings, { params: { sensorId: sensor.id }, body: limits(null, 25) });
  await sensor.upload([{ at: writeTo.clock.now(), value: 26 }]);
  await expect
    .poll(() => phone.of('sensor').map(message => message.sensor.latest.temperature?.value))
    .toContain(26);
  await owner.call(removeSensor, { params: sensor });

  await expect.poll(() => phone.of('sensorRemoved')).toMatchObject([{ sensorId: sensor.id }]);
  expect(phone.of('notification')).toMatchObject([{ notification: { event: 'temperature' } }]);
  expect(stranger.messages).toEqual([{ type: 'ready' }]);
}

test("a household's phones, and no others, hear of its sensors, readings and alerts", async () => {
  const server = await serverForTest();
  await expectHouseholdIsTold(server, server);
});

test.runIf(onPostgres)('so they do through another server', async () => {
  const settings = { database: await createTestDatabase() };
  await expectHouseholdIsTold(await serverForTest({ settings }), await serverForTest({ settings }));
});

test('removing a device closes its socket', async () => {
  const server = await serverForTest();
  const [owner, second] = [await server.signIn(), await server.signIn()];
  const phone = await connectPhone(server.url, second);
  await owner.call(removeDevice, { params: { id: second.caller.deviceId } });
  expect(await phone.closed).toBe(1006);
});

test('a used or unknown token, a ping before hello and noise are each turned away', async () => {
  const server = await serverForTest();
  const { pushToken } = await connectPhone(server.url, await server.signIn());
  const hellos = [pushToken, 'unknown'].map(token => ({ type: 'hello', pushToken: token }));
  for (const message of [...hellos, { type: 'ping' }, 'noise']) {
    const { say, closed } = await openSocket(server.url);
    say(message);
    expect(await closed).toBe(1008);
  }
});

test('a socket that never greets is cut, and so is one that stops answering', async () => {
  const server = await serverForTest();
  const silent = await openSocket(server.url);
  await server.clock.advance(10 * SECOND);
  await silent.closed;

  const phone = await connectPhone(server.url, await server.signIn());
  phone.socket.pause();
  await server.clock.advance(2 * MINUTE);
  await expect.poll(() => server.app.websocketServer.clients.size).toBe(0);
  phone.socket.terminate();
});
