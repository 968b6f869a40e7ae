import type { FastifyBaseLogger } from 'fastify';
import { Kysely } from 'kysely';
import type { DatabaseLocation } from '../settings';
import type { AccountEvent, Published } from './accountEvents';
import { lockName, openRelay, postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Database, Tables } from './types';

/** A listener that throws must not fail the request whose change is already committed. */
function createListeners<Args extends unknown[]>(log: FastifyBaseLogger) {
  const listeners = new Set<(...args: Args) => void>();
  return {
    add(listener: (...args: Args) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    call(...args: Args) {
      for (const listener of listeners) {
        try {
          listener(...args);
        } catch (err) {
          log.error({ err }, 'A listener failed');
        }
      }
    },
  };
}

export async function openDatabase(
  location: DatabaseLocation,
  log: FastifyBaseLogger,
): Promise<Database> {
  const subscribers = createListeners<[string, AccountEvent]>(log);
  const missed = createListeners<[]>(log);
  const received = ({ accountId, event }: Published) => subscribers.call(accountId, event);

  const shared = 'url' in location;
  const engine = shared ? 'postgres' : 'sqlite';
  const relay = shared && (await openRelay(location.url, { received, missed: missed.call }, log));
  const db = new Kysely<Tables>({
    dialect: shared ? postgresDialect(location.url, log) : sqliteDialect(location.file),
  });

  return {
    db,
    engine,
    subscribe: subscribers.add,
    onEventsMissed: missed.add,
    async transaction(work) {
      const events: Published[] = [];
      const committed = createListeners<[]>(log);
      const result = await db.transaction().execute(async inside => {
        const outcome = await work({
          db: inside,
          engine,
          locking: query => (shared ? query.forUpdate() : query),
          exclusive: async name => (shared ? lockName(inside, name) : undefined),
          publish: (accountId, event) => void events.push({ accountId, event }),
          afterCommit: committed.add,
        });
        if (relay && events.length > 0) {
          await relay.send(inside, events);
        }
        return outcome;
      });
      committed.call();
      events.forEach(received);
      return result;
    },
    async close() {
      await Promise.all([relay && relay.close(), db.destroy()]);
    },
  };
}
