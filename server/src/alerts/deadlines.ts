import { MINUTE, SECOND, type Stop } from '@sensor-companion/core/time';
import type { Transaction } from '../database/types';
import type { Server } from '../feature';
import { lockSensors, saveSensor, type StoredSensor } from '../sensors/store';

/** How soon the deadlines of a server that has died are found by another. */
const LOOK_AGAIN_MS = MINUTE;
const RETRY_MS = 5 * SECOND;

/**
 * Deadlines are a column of the sensor, so they outlive a restart. Each is checked again under the
 * row's lock, so of several servers only one acts on it.
 */
export function createDeadlineTimer(
  { database, clock, log }: Server,
  onDue: (tx: Transaction, sensor: StoredSensor) => Promise<void>,
) {
  let timer: { at: number; stop: Stop } | null = null;
  let running = Promise.resolve();
  let stopped = false;

  function wakeAt(deadline: number) {
    const at = Math.min(deadline, clock.now() + LOOK_AGAIN_MS);
    if (!stopped && at < (timer?.at ?? Infinity)) {
      timer?.stop();
      timer = { at, stop: clock.after(at - clock.now(), wake) };
    }
  }

  function retry(err: unknown) {
    log.error({ err }, 'Could not act on a deadline');
    wakeAt(clock.now() + RETRY_MS);
  }

  const actOn = ({ accountId, id }: Pick<StoredSensor, 'accountId' | 'id'>) =>
    database.transaction(async tx => {
      const [sensor] = await lockSensors(tx, accountId, [id]);
      if (sensor && (sensor.deadlineAt ?? Infinity) <= clock.now()) {
        await onDue(tx, sensor);
        await saveSensor(tx, sensor);
      }
    });

  async function actOnAllDue() {
    const now = clock.now();
    const sensors = database.db.selectFrom('sensors');
    const due = sensors.select(['accountId', 'id']).where('deadlineAt', '<=', now);
    for (const sensor of await due.orderBy('deadlineAt').execute()) {
      if (stopped) {
        return;
      }
      await actOn(sensor).catch(retry);
    }
    const { next } = await sensors
      .select(({ fn }) => fn.min('deadlineAt').as('next'))
      .where('deadlineAt', '>', now)
      .executeTakeFirstOrThrow();
    wakeAt(next ?? Infinity);
  }

  function wake() {
    timer = null;
    running = running.then(actOnAllDue).catch(retry);
  }

  return {
    wakeAt,
    start: wake,
    async stop() {
      stopped = true;
      timer?.stop();
      await running;
    },
  };
}
