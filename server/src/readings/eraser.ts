import { setImmediate as letOthersRun } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Transaction } from '../database/types';
import type { Server } from '../feature';

const erasable = [
  { table: 'readings', order: 'at', rowsAtOnce: 4000 },
  { table: 'rollups', order: 'block', rowsAtOnce: 500 },
];

/** Gives false once nothing is left to erase. */
async function eraseSome(tx: Transaction): Promise<boolean> {
  const next = tx.db.selectFrom('removedSensors').select('key').orderBy('key').limit(1);
  const removed = await tx.locking(next).executeTakeFirst();
  if (!removed) {
    return false;
  }
  for (const { table, order, rowsAtOnce } of erasable) {
    const ofSensor = sql`${sql.table(table)} where "sensorKey" = ${removed.key}`;
    const key = sql`kind, ${sql.ref(order)}`;
    const { numAffectedRows } = await sql`
      delete from ${ofSensor} and (${key}) in (
        select ${key} from ${ofSensor} order by ${key} limit ${rowsAtOnce}
      )`.execute(tx.db);
    if (numAffectedRows) {
      return true;
    }
  }
  await tx.db.deleteFrom('removedSensors').where('key', '=', removed.key).execute();
  return true;
}

/** Erases removed sensors' readings in short transactions, and carries on after a restart. */
export function startEraser({ database, log, onClose }: Server) {
  let stopped = false;
  let running = Promise.resolve();
  const eraseAll = async () => {
    while (!stopped && (await database.transaction(eraseSome))) {
      await letOthersRun();
    }
  };
  const wake = () => {
    running = running.then(eraseAll).catch(err => log.error({ err }, 'Erasing readings failed'));
  };

  database.subscribe((_accountId, event) => event.type === 'sensorRemoved' && wake());
  onClose(() => {
    stopped = true;
    return running;
  });
  wake();
}
