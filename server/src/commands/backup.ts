import {
  copyFileSync,
  chmodSync,
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join, resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import { DATABASE_FILE, KEY_FILE, parseEnvironment, SetupError } from '../settings';

// A backup is one SQLite file: the database, and a table that holds the generated key.

function dataFiles() {
  const { DATABASE_URL, DATA_DIR } = parseEnvironment(process.env);
  if (DATABASE_URL) {
    throw new SetupError(
      'This server uses PostgreSQL. Use pg_dump and pg_restore, and keep SECRET_KEY.',
    );
  }
  return {
    folder: DATA_DIR,
    database: join(DATA_DIR, DATABASE_FILE),
    key: join(DATA_DIR, KEY_FILE),
  };
}

function withDatabase<Result>(file: string, work: (db: Sqlite.Database) => Result): Result {
  const db = new Sqlite(file, { fileMustExist: true });
  try {
    return work(db);
  } finally {
    db.close();
  }
}

/** The file appears whole or not at all, and only its owner can read it. */
function createWhole(file: string, fill: (draft: string) => void) {
  const draft = `${file}.partial`;
  writeFileSync(draft, '', { mode: 0o600 });
  try {
    fill(draft);
    renameSync(draft, file);
  } finally {
    rmSync(draft, { force: true });
  }
}

/** Reads one snapshot, so it is safe while the server runs and does not hold it up. */
export function backup(
  path = `sensors-${new Date().toISOString().replace(/:|\.\d+/g, '')}.backup`,
) {
  const [files, target] = [dataFiles(), resolve(path)];
  if (!existsSync(files.database)) {
    throw new SetupError(
      `There is no database in ${files.folder}. Set DATA_DIR as for the server.`,
    );
  }
  if (existsSync(target)) {
    throw new SetupError(`${target} exists already. Name a new file.`);
  }
  const key = existsSync(files.key) ? readFileSync(files.key, 'utf8') : null;
  createWhole(target, draft => {
    withDatabase(files.database, db => db.prepare('vacuum into ?').run(draft));
    withDatabase(draft, db => {
      db.exec('create table backup (secretKey text)')
        .prepare('insert into backup values (?)')
        .run(key);
    });
  });
  console.log(`Backed up to ${target}`);
}

function takeKey(db: Sqlite.Database, source: string): string | null {
  try {
    const kept = db.prepare<[], { secretKey: string | null }>('select secretKey from backup').get();
    if (kept && db.pragma('quick_check', { simple: true }) === 'ok') {
      db.exec('drop table backup');
      return kept.secretKey;
    }
  } catch (error) {
    if (!(error instanceof Sqlite.SqliteError) || /FULL|IOERR/.test(error.code)) {
      throw error;
    }
  }
  throw new SetupError(`${source} is damaged, or is not a backup made by this command.`);
}

export function restore(source?: string) {
  const files = dataFiles();
  if (!source || !existsSync(source)) {
    throw new SetupError('Name a backup file that exists: restore FILE');
  }
  if (existsSync(files.database) || existsSync(`${files.database}-wal`)) {
    throw new SetupError(
      `${files.folder} holds a database. Move it away, or set another DATA_DIR.`,
    );
  }
  mkdirSync(files.folder, { recursive: true, mode: 0o700 });
  createWhole(files.database, draft => {
    copyFileSync(source, draft);
    chmodSync(draft, 0o600);
    const key = withDatabase(draft, db => takeKey(db, source));
    if (key !== null) {
      writeFileSync(files.key, key, { mode: 0o600, flush: true });
    }
  });
  console.log(`Restored into ${files.folder}`);
}
