import { sql } from 'kysely';
import { checkHealth } from '@sensor-companion/core/api';
import { toIso } from '@sensor-companion/core/time';
import type { Feature } from '../feature';

export const statusFeature: Feature = {
  register({ handle, database, clock }) {
    handle(checkHealth, async () => {
      await sql`select 1`.execute(database.db);
      return { status: 'ok' as const, time: toIso(clock.now()) };
    });
  },
};
