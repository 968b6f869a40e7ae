import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { DAY } from '@sensor-companion/core/time';
import { createClient, createTestDatabase, onPostgres, serverForTest } from './support';
import { addSensorWithHistory, historyOf, samplesEvery } from './support/history';
import { plainStatistics } from './support/plainSeries';

const PATIENT = { timeout: 30_000 };

async function twoServers() {
  const settings = { database: await createTestDatabase(), logLevel: 'silent' };
  return Promise.all([serverForTest({ settings }), serverForTest({ settings })]);
}

describe.runIf(onPostgres)('two servers that start together on one database', () => {
  test('store overlapping uploads once, with true rollups', async () => {
    const servers = await twoServers();
    const owner = await servers[0].signIn();
    const sensor = await addSensorWithHistory(owner);
    const range = { from: servers[0].clock.now() - DAY, to: servers[0].clock.now() };
    const rows = samplesEvery(30, range, at => (at / 30_000) % 17);

    const receipts = await Promise.all(
      [2, 3, 5, 1].flatMap(every =>
        servers.map(({ url }) =>
          historyOf(createClient(url, owner.accessToken), sensor).upload(
            rows.filter((_, index) => index % every === 0),
          ),
        ),
      ),
    );
    expect(receipts.reduce((sum, { stored }) => sum + stored, 0)).toBe(rows.length);
    const plain = plainStatistics(rows, range.to);
    expect((await sensor.series(range)).statistics).toEqual({
      ...plain,
      mean: expect.closeTo(plain.mean, 5),
    });
  });

  test('hear only committed events, and again after losing their connections', async () => {
    const [first, second] = await twoServers();
    const [heard, missed] = [vi.fn(), vi.fn()];
    second.database.subscribe(heard);
    second.database.onEventsMissed(missed);
    const publish = (sensorId, then = () => {}) =>
      first.database.transaction(async tx => {
        tx.publish('account', { type: 'sensorChanged', sensorId });
        return then();
      });

    await expect(publish('undone', () => Promise.reject(new Error('Undone')))).rejects.toThrow(
      'Undone',
    );
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`.execute(first.database.db);
    await expect.poll(() => missed.mock.calls.length, PATIENT).toBe(1);
    await publish('kept');
    await expect
      .poll(() => heard.mock.calls, PATIENT)
      .toEqual([['account', { type: 'sensorChanged', sensorId: 'kept' }]]);
  });
});
