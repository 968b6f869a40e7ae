import { expect, onTestFinished } from 'vitest';
import { listIntegrations } from '@sensor-companion/core/api';
import { startStub } from '../../src/integrations/stub';
import { serverForTest } from '../support';
import { addSensorWithHistory } from '../support/history';
import { connect } from '../support/providerSignIn';

export const PATIENT = { timeout: 30_000 };

export async function stubForTest(unit = undefined) {
  const stub = await startStub(unit);
  onTestFinished(stub.close);
  return stub;
}

/** A signed-in household whose server has the stub as its provider, with `kinds` connected. */
export async function connectedHousehold(kinds, { unit = undefined, settings = {} } = {}) {
  const stub = await stubForTest(unit);
  const server = await serverForTest({ settings: { homeAssistantUrl: stub.url, ...settings } });
  const owner = await server.signIn();
  for (const kind of kinds) {
    expect((await connect(owner, kind)).status).toBe(200);
  }
  stub.fired.length = 0;
  const rowsOf = table => server.database.db.selectFrom(table).selectAll().execute();

  return {
    stub,
    server,
    owner,
    rowsOf,
    clock: server.clock,
    add: fields => addSensorWithHistory(owner, fields),
    integration: async kind =>
      (await owner.call(listIntegrations)).integrations.find(each => each.kind === kind),
    firedNames: () => stub.fired.map(({ name }) => name.replace('sensor_companion_', '')),
    /** Waits until each delivery is done or put off, for less than a lease or for over a minute. */
    settled: () =>
      expect
        .poll(async () => {
          const waits = (await rowsOf('deliveries')).map(row => row.dueAt - server.clock.now());
          return waits.filter(waitMs => waitMs <= 0 || waitMs === 30_000);
        }, PATIENT)
        .toEqual([]),
  };
}
