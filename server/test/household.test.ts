import { expect, test } from 'vitest';
import {
  addSensor,
  deleteAccount,
  getAccount,
  inviteMember,
  listSensors,
  refreshTokens,
  removeDevice,
  removeMember,
  removeSensor,
  requestEmailLink,
  verifyEmailLink,
  withdrawInvitation,
} from '@sensor-companion/core/api';
import { DAY, HOUR } from '@sensor-companion/core/time';
import { createClient, serverForTest } from './support';
import { addSensorWithHistory } from './support/history';
import { readLink } from './support/signIn';

const email = 'member@example.org';

async function household() {
  const server = await serverForTest();
  const owner = await server.signIn();
  return {
    server,
    owner,
    async invite(address = email, by = owner) {
      const { id } = await by.call(inviteMember, { body: { email: address } });
      return { id, ...readLink(server.printed.at(-1)) };
    },
    accept: ({ token }) => server.anonymous.send(verifyEmailLink, { body: { token } }),
  };
}

test('an invited member can do all but delete the account and remove the owner', async () => {
  const { server, owner, invite, accept } = await household();
  const fridge = await addSensorWithHistory(owner);
  const { body: grant } = await accept(await invite());
  expect(grant.identity).toMatchObject({ accountId: owner.caller.accountId, role: 'member' });

  const member = createClient(server.url, grant.accessToken);
  const bag = await addSensorWithHistory(member, { name: 'Cool bag' });
  expect(await bag.upload([{ at: server.clock.now(), value: 5 }])).toMatchObject({ stored: 1 });
  await member.request('PUT', `/settings/${bag.id}`, { soundAlerts: false });
  await member.call(removeSensor, { params: fridge });
  expect((await owner.call(listSensors)).sensors).toMatchObject([
    { name: 'Cool bag', soundAlerts: false },
  ]);
  const third = (await accept(await invite('third@example.org', member))).body.identity;
  await member.call(removeMember, { params: { id: third.userId } });

  expect((await member.send(deleteAccount)).status).toBe(403);
  const ownerId = { params: { id: owner.caller.userId } };
  expect((await member.send(removeMember, ownerId)).status).toBe(403);
  expect((await owner.send(removeMember, ownerId)).status).toBe(403);
  expect(await member.call(getAccount)).toMatchObject({
    ownerUserId: owner.caller.userId,
    members: [{ role: 'owner' }, { email }],
    invitations: [],
  });
});

test('an invitation can be accepted by its code, for seven days', async () => {
  const { server, invite, accept } = await household();
  const [taken, left] = [await invite(), await invite('late@example.org')];
  await server.clock.advance(7 * DAY - 1);
  const body = { email, code: taken.code };
  expect((await server.anonymous.call(verifyEmailLink, { body })).identity.role).toBe('member');
  await server.clock.advance(1);
  expect((await accept(left)).status).toBe(401);
});

test('an invitation ends when it is withdrawn, sent anew, or its sender leaves', async () => {
  const { server, owner, invite, accept } = await household();
  const member = await server.signIn('leaver@example.org', { invitedBy: owner });
  const [replaced, withdrawn] = [await invite(), await invite()];
  const orphaned = await invite('friend@example.org', member);
  expect((await owner.call(getAccount)).invitations).toHaveLength(2);
  await owner.call(withdrawInvitation, { params: withdrawn });
  await member.call(removeMember, { params: { id: member.caller.userId } });
  for (const invitation of [replaced, withdrawn, orphaned]) {
    expect((await accept(invitation)).status).toBe(401);
  }
});

test('a plain sign-in never joins the household of whoever sent an invitation', async () => {
  const { server, owner, invite, accept } = await household();
  const invitation = await invite();
  await server.anonymous.call(requestEmailLink, { body: { email } });
  const alone = (await accept(readLink(server.printed.at(-1)))).body;
  expect(alone.identity.accountId).not.toBe(owner.caller.accountId);

  // The household that this made is empty, so the invitation can still be accepted.
  expect((await accept(invitation)).body.identity.accountId).toBe(owner.caller.accountId);
  expect((await createClient(server.url, alone.accessToken).send(listSensors)).status).toBe(401);
});

test("accepting never costs the invitee's own sensors", async () => {
  const { server, invite, accept } = await household();
  const invitee = await server.signIn(email);
  await addSensorWithHistory(invitee);
  const invitation = await invite();
  expect(await accept(invitation)).toMatchObject({ status: 409, body: { code: 'hasHousehold' } });
  expect((await invitee.call(listSensors)).sensors).toHaveLength(1);
  await invitee.call(deleteAccount);
  expect((await accept(invitation)).status).toBe(200);
});

test.each([
  ['device', removeDevice, 'deviceId'],
  ['member', removeMember, 'userId'],
])('removing a %s ends its tokens at once', async (_what, route, key) => {
  const { server, owner } = await household();
  const member = await server.signIn(email, { invitedBy: owner });
  await owner.call(route, { params: { id: member.caller[key] } });
  expect((await member.send(listSensors)).status).toBe(401);
  expect((await server.anonymous.send(refreshTokens, { body: member.grant })).status).toBe(401);
  expect((await owner.call(getAccount)).devices).toMatchObject([{ id: owner.caller.deviceId }]);
});

test('a household has at most 25 people and 50 devices', async () => {
  const { server, owner, invite } = await household();
  for (let count = 0; count < 24; count++) {
    await invite(`${count}@example.org`);
  }
  await expect(invite()).rejects.toThrow('at most 25 people');
  for (let count = 0; count < 49; count++) {
    await server.signIn();
  }
  await expect(server.signIn()).rejects.toThrow('at most 50 devices');
  await owner.call(removeDevice, { params: { id: owner.caller.deviceId } });
  expect((await server.signIn()).caller.accountId).toBe(owner.caller.accountId);
});

test("deleting the account leaves nothing of it in any table, and another's untouched", async () => {
  const { server, owner, invite } = await household();
  const neighbour = await server.signIn('neighbour@example.org');
  await addSensorWithHistory(neighbour);
  const member = await server.signIn(email, { invitedBy: owner });
  await invite('invited@example.org');
  await server.anonymous.call(requestEmailLink, { body: { email } });
  const rules = [{ event: 'temperature', enabled: true, thresholdHigh: 7 }];
  const fridge = await addSensorWithHistory(owner, { rules });
  await fridge.upload([{ at: server.clock.now(), value: 20 }]);

  expect((await owner.send(deleteAccount)).status).toBe(204);
  expect((await member.send(addSensor, { body: fridge })).status).toBe(401);
  await server.clock.advance(HOUR);

  const { db } = server.database;
  const traces = [
    fridge.id,
    'invited@',
    ...[owner, member].flatMap(({ caller }) => [
      caller.accountId,
      caller.userId,
      caller.deviceId,
      caller.email,
    ]),
  ];
  for (const { name } of await db.introspection.getTables()) {
    const rows = JSON.stringify(await db.selectFrom(name).selectAll().execute());
    expect([name, traces.filter(trace => rows.includes(trace))]).toEqual([name, []]);
  }
  expect((await neighbour.call(listSensors)).sensors).toHaveLength(1);
  const anew = await server.signIn();
  expect(await anew.call(listSensors)).toEqual({ sensors: [] });
});
