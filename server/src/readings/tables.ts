import { sql } from 'kysely';
import { required } from '../database/migrate';
import type { Migration } from '../database/types';

declare module '../database/types' {
  interface Tables {
    readings: {
      sensorKey: number;
      kind: number;
      at: number;
      /** In thousandths. */
      value: number;
      /** 0 where the reading has none. */
      intervalSec: number;
      extra: string | null;
    };
    rollups: { sensorKey: number; kind: number; block: number; summaries: Buffer };
  }
}

// Neither table references `sensors`: a cascade through millions of rows would stall the server.
export const createReadingTables: Migration = async (db, engine) => {
  await db.schema
    .createTable('readings')
    .addColumn('at', 'bigint', required)
    .addColumn('sensorKey', 'integer', required)
    .addColumn('kind', 'integer', required)
    .addColumn('value', 'integer', required)
    .addColumn('intervalSec', 'integer', required)
    .addColumn('extra', 'text')
    .addPrimaryKeyConstraint('readingsInOrder', ['sensorKey', 'kind', 'at'])
    .$call(table => (engine === 'sqlite' ? table.modifyEnd(sql`without rowid`) : table))
    .execute();
  await db.schema
    .createTable('rollups')
    .addColumn('sensorKey', 'integer', required)
    .addColumn('kind', 'integer', required)
    .addColumn('block', 'bigint', required)
    .addColumn('summaries', engine === 'sqlite' ? 'blob' : 'bytea', required)
    .addPrimaryKeyConstraint('rollupsInOrder', ['sensorKey', 'kind', 'block'])
    .execute();
};
