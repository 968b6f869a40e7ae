import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Set by `npm run test:postgres` to its throwaway cluster. */
const clusterUrl = process.env.TEST_DATABASE_URL;
export const onPostgres = Boolean(clusterUrl);

/** An empty database: in memory, or a new one in the throwaway cluster. */
export async function createTestDatabase() {
  if (!clusterUrl) {
    return { file: ':memory:' };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(clusterUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return { url: new URL(`/${name}`, clusterUrl).href };
}
