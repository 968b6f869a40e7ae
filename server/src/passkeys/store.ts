import { randomUUID } from 'node:crypto';
import type { Passkey } from '@sensor-companion/core/model';
import { MINUTE, toIso } from '@sensor-companion/core/time';
import type { Context } from '../auth/secrets';
import type { Queries } from '../database/types';
import { invalid } from '../http/errors';

export const CEREMONY_MS = 5 * MINUTE;

export const passkeysOf = (db: Queries, userId: string) =>
  db.selectFrom('passkeys').selectAll().where('userId', '=', userId).orderBy('createdAt').execute();

export const findPasskeys = async (db: Queries, userId: string): Promise<Passkey[]> =>
  (await passkeysOf(db, userId)).map(({ id, name, createdAt }) => ({
    id,
    name,
    createdAt: toIso(createdAt),
  }));

export async function openCeremony(
  { database, clock }: Context,
  options: { challenge: string },
  userId: string | null,
) {
  const now = clock.now();
  const id = randomUUID();
  await database.transaction(async ({ db }) => {
    await db.deleteFrom('passkeyCeremonies').where('expiresAt', '<=', now).execute();
    await db
      .insertInto('passkeyCeremonies')
      .values({ id, challenge: options.challenge, userId, expiresAt: now + CEREMONY_MS })
      .execute();
  });
  return { ceremonyId: id, options: { ...options } };
}

/** Gives the challenge once, so that an answer cannot be played again. */
export async function closeCeremony(
  { database, clock }: Context,
  id: string,
  userId: string | null,
) {
  const ceremony = await database.db
    .deleteFrom('passkeyCeremonies')
    .where('id', '=', id)
    .where('userId', userId ? '=' : 'is', userId)
    .returningAll()
    .executeTakeFirst();
  if (!ceremony || ceremony.expiresAt <= clock.now()) {
    throw invalid('That took too long. Try the passkey again.', 'ceremonyId');
  }
  return ceremony.challenge;
}
