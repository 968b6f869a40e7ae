import Sqlite from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect, type Dialect } from 'kysely';

const CACHED_STATEMENTS = 500;
const LONGEST_CACHED_SQL = 2000;

// SQLite can roll back schema changes, so a crash during a migration leaves nothing half made.
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

class TransactionalDialect extends SqliteDialect {
  override createAdapter() {
    return new TransactionalAdapter();
  }
}

export function sqliteDialect(file: string): Dialect {
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');

  const statements = new Map<string, Sqlite.Statement>();
  const prepare = (sql: string) => {
    if (sql.length > LONGEST_CACHED_SQL) {
      return connection.prepare(sql);
    }
    let statement = statements.get(sql);
    if (!statement) {
      if (statements.size === CACHED_STATEMENTS) {
        statements.clear();
      }
      statement = connection.prepare(sql);
      statements.set(sql, statement);
    }
    return statement;
  };
  return new TransactionalDialect({ database: { prepare, close: () => void connection.close() } });
}
