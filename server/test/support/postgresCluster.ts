import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { freePort, startProcess, temporaryFolder } from './processes';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH. */
function program(name) {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const newest = versions.sort((a, b) => b - a)[0];
  return newest ? join(DEBIAN_VERSIONS, newest, 'bin', name) : name;
}

/** PostgreSQL does not run as root, so root starts it as the user that its package made. */
function owner() {
  const idOf = flag => Number(execFileSync('id', [flag, 'postgres']));
  return process.getuid() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : {};
}

/** A new cluster on loopback, which `stop` deletes. */
export async function startPostgresCluster(settings = {}) {
  const folder = temporaryFolder();
  const options = { ...owner(), cwd: folder.path };
  const password = randomUUID();
  writeFileSync(join(folder.path, 'password'), password);
  if (options.uid) {
    chownSync(folder.path, options.uid, options.gid);
  }
  const init =
    '-D data -U postgres -E UTF8 --no-locale --no-sync -A scram-sha-256 --pwfile=password';
  execFileSync(program('initdb'), init.split(' '), options);

  const port = await freePort();
  const all = { port, listen_addresses: '127.0.0.1', unix_socket_directories: '', ...settings };
  const flags = Object.entries(all).map(([name, value]) => `--${name}=${value}`);
  const server = startProcess(program('postgres'), ['-D', 'data', ...flags], options);
  const url = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
  await server.until(async () => {
    const client = new pg.Client(url);
    await client.connect();
    await client.end();
    return true;
  });
  return { url, stop: () => server.stop('SIGINT').then(folder.remove) };
}
