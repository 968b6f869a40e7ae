import { onTestFinished } from 'vitest';
import { startTestServer } from './testServer';

export { createClient } from './client';
export { createTestDatabase, onPostgres } from './database';
export { startTestServer };

/** A test server that closes when the current test ends. */
export async function serverForTest(options = {}) {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}
