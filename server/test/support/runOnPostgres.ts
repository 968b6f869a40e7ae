// npm run test:postgres [file…]: the server's tests on a throwaway PostgreSQL cluster.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgresCluster } from './postgresCluster';

const files = process.argv.length > 2 ? process.argv.slice(2) : ['server/test'];
// No test cuts the power, so the cluster need not wait for the disk.
const cluster = await startPostgresCluster({ fsync: 'off', max_connections: 300 });
const tests = spawn('npx', ['vitest', 'run', '--project', 'unit', ...files], {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: cluster.url },
});
process.on('SIGINT', () => tests.kill('SIGINT'));
const [code] = await once(tests, 'exit');
await cluster.stop();
process.exitCode = code ?? 1;
