import { createManualClock } from '../../../core/test/support/manualClock';
import { startServer } from '../../src/server';
import { createClient } from './client';
import { createTestDatabase } from './database';
import { signIn } from './signIn';
import { createSwitches } from './switches';

/**
 * The real server on a free loopback port, with an empty database and a manual clock unless others
 * are given. The caller closes it.
 */
export async function startTestServer({
  clock = createManualClock(),
  settings = {},
  extraFeatures = [],
} = {}) {
  const printed = [];
  const { switches, feature } = createSwitches();
  const server = await startServer({
    clock,
    print: line => printed.push(line),
    extraFeatures: [feature, ...extraFeatures],
    settings: {
      host: '127.0.0.1',
      port: 0,
      secretKey: 'a key for tests only, long enough to pass',
      // A manual clock would never refill the bucket.
      requestBurst: Infinity,
      logLevel: process.env.LOG_LEVEL ?? 'error',
      database: settings.database ?? (await createTestDatabase()),
      ...settings,
    },
  });
  return Object.assign(server, {
    printed,
    switches,
    anonymous: createClient(server.url),
    signIn: (email = 'owner@example.org', options = {}) => signIn(server, email, options),
  });
}
