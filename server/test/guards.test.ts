import * as v from 'valibot';
import { expect, test } from 'vitest';
import * as api from '@sensor-companion/core/api';
import { DAY, toIso } from '@sensor-companion/core/time';
import { createClient, serverForTest } from './support';
import { createAuthenticator } from './support/authenticator';
import { addSensorWithHistory } from './support/history';
import { connectPhone, openSocket } from './support/socket';

const declared = Object.values(api).filter(value => value?.method && value.path);
const nameOf = route => `${route.method} ${route.path}`;
const guarded = declared.filter(route => !route.open);
const NOW = Date.parse('2027-01-04T12:00:00Z');
const isIdField = key => /^id$|Id$/.test(key);

/** Strings for the fields whose schema is too particular for "text". */
const texts = {
  email: 'someone@example.org',
  from: toIso(NOW - DAY),
  since: toIso(NOW - DAY),
  to: toIso(NOW + DAY),
};

/** A valid input for a schema, with `id` in every field that names something. */
function sampleOf(schema, key, id) {
  if (key === 'readings') {
    return [{ sensorId: id, at: toIso(NOW - 1000), kind: 'temperature', value: 99 }];
  }
  if (schema.wrapped) {
    const whenLeftOut = schema.type === 'nullable' ? null : undefined;
    return key === 'sensorId' ? id : whenLeftOut;
  }
  if (schema.entries) {
    const entries = Object.entries(schema.entries);
    return Object.fromEntries(entries.map(([name, field]) => [name, sampleOf(field, name, id)]));
  }
  const byType = {
    string: () => (isIdField(key) ? id : (texts[key] ?? 'text')),
    number: () => 1,
    boolean: () => true,
    record: () => ({}),
    literal: () => schema.literal,
    picklist: () => schema.options[0],
    array: () => [sampleOf(schema.item, key, id)],
  };
  return byType[schema.type]?.() ?? sampleOf(schema.options[0], key, id);
}

function inputFor(route, id) {
  const parts = ['params', 'query', 'body'].filter(part => route[part]);
  const input = Object.fromEntries(parts.map(part => [part, sampleOf(route[part], part, id)]));
  // Otherwise a refusal would prove nothing. A new route may need an entry in `texts`.
  parts.forEach(part => v.parse(route[part], input[part]));
  return input;
}

/** A household with one of everything, and the id of each. */
async function furnish(server) {
  const owner = await server.signIn('secret.owner@example.org');
  const member = await server.signIn('secret.member@example.org', { invitedBy: owner });
  const rules = [{ event: 'temperature', enabled: true, thresholdHigh: 7 }];
  const fridge = await addSensorWithHistory(owner, { name: 'secret fridge', rules });
  const bed = await addSensorWithHistory(owner, { name: 'secret bed', type: 'sleep' });
  await fridge.upload([{ at: NOW, value: 20 }]);
  await owner.call(api.inviteMember, { body: { email: 'secret.guest@example.org' } });
  await createAuthenticator(server).register(owner);
  const { invitations, passkeys } = await owner.call(api.getAccount);
  const { notifications } = await owner.call(api.listNotifications);
  const { accountId, userId, deviceId } = member.caller;
  const things = [fridge, bed, invitations[0], passkeys[0], notifications[0]];
  return { owner, fridge, ids: [accountId, userId, deviceId, ...things.map(({ id }) => id)] };
}

async function everyRow({ database: { db } }) {
  const rows = [];
  for (const { name } of await db.introspection.getTables()) {
    const table = await db.selectFrom(name).selectAll().execute();
    rows.push(...table.map(row => `${name} ${JSON.stringify(row)}`));
  }
  return rows;
}

test('every declared route is served, and only the ways in are open', async () => {
  const { routes } = await serverForTest();
  expect(routes.map(nameOf).sort()).toEqual(declared.map(nameOf).sort());
  const mayBeOpen = /^\/(auth\/|\.well-known\/|(health|sign-in|openapi\.json)$)|\/callback$/;
  expect(routes.filter(route => route.open && !mayBeOpen.test(route.path))).toEqual([]);
});

test('every guarded route refuses no token, a removed device and a removed member', async () => {
  const server = await serverForTest();
  const { owner, fridge } = await furnish(server);
  const device = await server.signIn(owner.caller.email);
  const member = await server.signIn('former@example.org', { invitedBy: owner });
  await owner.call(api.removeDevice, { params: { id: device.caller.deviceId } });
  await owner.call(api.removeMember, { params: { id: member.caller.userId } });

  const before = await everyRow(server);
  const withRefreshToken = createClient(server.url, owner.grant.refreshToken);
  for (const client of [server.anonymous, device, member, withRefreshToken]) {
    for (const route of guarded) {
      const { status } = await client.send(route, inputFor(route, fridge.id));
      expect([nameOf(route), status]).toEqual([nameOf(route), 401]);
    }
  }
  expect(await everyRow(server)).toEqual(before);
});

test("no route shows or changes another household's things, whatever id it is given", async () => {
  const server = await serverForTest();
  const { ids } = await furnish(server);
  const before = await everyRow(server);

  for (const [index, route] of guarded.entries()) {
    const stranger = await server.signIn(`stranger${index}@example.org`);
    const withMadeUpId = await stranger.send(route, inputFor(route, 'made-up'));
    const namesOneThing = ['params', 'query'].some(part =>
      Object.entries(route[part]?.entries ?? {}).some(
        ([key, field]) => isIdField(key) && field.type !== 'optional',
      ),
    );
    for (const id of route === api.deleteAccount ? [] : ids) {
      const { status, body } = await stranger.send(route, inputFor(route, id));
      // Not even the status tells a real id from a made-up one.
      expect([nameOf(route), status]).toEqual([nameOf(route), withMadeUpId.status]);
      expect([nameOf(route), JSON.stringify(body)]).not.toContainEqual(
        expect.stringContaining('secret'),
      );
      if (namesOneThing) {
        expect([nameOf(route), status]).toEqual([nameOf(route), 404]);
      }
    }
    await stranger.send(api.deleteAccount);
  }

  const ofHousehold = rows =>
    rows.filter(row => !/^(sentEmails|removedSensors|passkeyCeremonies) /.test(row));
  expect(ofHousehold(await everyRow(server)).sort()).toEqual(ofHousehold(before).sort());
});

test('an id that a database cannot hold breaks no route', async () => {
  const owner = await (await serverForTest()).signIn();
  for (const route of guarded.filter(each => each !== api.deleteAccount)) {
    const input = JSON.stringify(inputFor(route, 'odd-id')).replaceAll('odd-id', 'a\\u0000b');
    const { status } = await owner.send(route, JSON.parse(input));
    expect([nameOf(route), status < 500]).toEqual([nameOf(route), true]);
  }
});

test('the socket refuses no token, a made-up one and a removed device', async () => {
  const server = await serverForTest();
  const [owner, removed] = [await server.signIn(), await server.signIn()];
  const { pushToken: itsToken } = await removed.call(api.registerForPush);
  await owner.call(api.removeDevice, { params: { id: removed.caller.deviceId } });
  for (const pushToken of [undefined, 'made-up', itsToken]) {
    const { socket, say, closed } = await openSocket(server.url);
    const messages = [];
    socket.on('message', message => messages.push(message));
    say({ type: 'hello', pushToken });
    await closed;
    expect(messages).toEqual([]);
  }
});

test('a socket hears nothing of another household, and closes at once with its device', async () => {
  const server = await serverForTest();
  const stranger = await server.signIn('stranger@example.org');
  const member = await server.signIn('member@example.org', { invitedBy: stranger });
  const sockets = [
    await connectPhone(server.url, member),
    await connectPhone(server.url, stranger),
  ];
  await furnish(server);

  await stranger.call(api.removeMember, { params: { id: member.caller.userId } });
  await sockets[0].closed;
  await stranger.call(api.deleteAccount);
  await sockets[1].closed;
  expect(sockets[0].messages).toEqual([{ type: 'ready' }]);
  expect(sockets[1].messages.filter(({ type }) => type !== 'event')).toEqual([{ type: 'ready' }]);
});
