import { timingSafeEqual } from 'node:crypto';
import type { Grant } from '@sensor-companion/core/api';
import { limits, type Identity } from '@sensor-companion/core/model';
import { MINUTE } from '@sensor-companion/core/time';
import type { Queries } from '../database/types';
import { unauthorized } from '../http/errors';
import { digest, type Context } from './secrets';

const lifetimeMs = { access: limits.accessTokenMs, refresh: limits.refreshTokenMs };
type Purpose = keyof typeof lifetimeMs;

/** `lastActiveAt` is written this seldom, so that a request is usually one read and no write. */
const ACTIVITY_STEP_MS = 5 * MINUTE;

export interface Holder extends Identity {
  tokenSalt: string;
  generation: number;
}

// A token reads `device.generation.expiry.signature`.
function mint(context: Context, purpose: Purpose, holder: Holder, expiresAt: number): string {
  const claim = [holder.deviceId, holder.generation, expiresAt].join('.');
  return `${claim}.${digest(context, purpose, claim, holder.tokenSalt)}`;
}

export function grantTo(context: Context, holder: Holder): Grant {
  const { accountId, userId, deviceId, role, email } = holder;
  const tokenFor = (purpose: Purpose) =>
    mint(context, purpose, holder, context.clock.now() + lifetimeMs[purpose]);
  return {
    accessToken: tokenFor('access'),
    refreshToken: tokenFor('refresh'),
    identity: { accountId, userId, deviceId, role, email },
  };
}

const findDevice = (db: Queries, deviceId: string) =>
  db
    .selectFrom('devices')
    .innerJoin('users', 'users.id', 'devices.userId')
    .select(['devices.id as deviceId', 'userId', 'accountId', 'role', 'email'])
    .select(['tokenSalt', 'generation', 'generationUsedAt', 'lastActiveAt'])
    .where('devices.id', '=', deviceId)
    .executeTakeFirst();

/** The device's row is read every time, which is what makes its removal take effect at once. */
async function verify(context: Context, db: Queries, purpose: Purpose, token: string) {
  const [, deviceId, generationText, expiresAt] =
    /^([\w-]+)\.(\d+)\.(\d+)\.[\w-]+$/.exec(token) ?? [];
  const device =
    deviceId && Number(expiresAt) > context.clock.now() && (await findDevice(db, deviceId));
  if (device) {
    const generation = Number(generationText);
    const given = Buffer.from(token);
    const right = Buffer.from(mint(context, purpose, { ...device, generation }, Number(expiresAt)));
    if (given.length === right.length && timingSafeEqual(given, right)) {
      return { device, generationsBehind: device.generation - generation };
    }
  }
  return undefined;
}

async function check(context: Context, db: Queries, purpose: Purpose, token: string) {
  const verified = await verify(context, db, purpose, token);
  if (!verified) {
    throw unauthorized();
  }
  return verified;
}

/** Whose it is. The token before the newest counts too, since a refresh may have been under way. */
export async function holderOfRefreshToken(context: Context, db: Queries, token: string) {
  const verified = await verify(context, db, 'refresh', token);
  return verified && verified.generationsBehind <= 1 ? verified.device : undefined;
}

/** Names the holder of an access token, or refuses with 401. */
export async function identify(context: Context, accessToken: string): Promise<Identity> {
  const { db } = context.database;
  const { device, generationsBehind } = await check(context, db, 'access', accessToken);
  const { accountId, userId, deviceId, role, email } = device;
  const now = context.clock.now();
  const isFirstUse = generationsBehind === 0 && device.generationUsedAt === null;
  if (isFirstUse || now - device.lastActiveAt > ACTIVITY_STEP_MS) {
    await db
      .updateTable('devices')
      .set({ lastActiveAt: now, ...(isFirstUse && { generationUsedAt: now }) })
      .where('id', '=', deviceId)
      .where('generation', '=', device.generation)
      .execute();
  }
  return { accountId, userId, deviceId, role, email };
}

/**
 * A replaced token works until a minute after its successor is first used. Counting from the
 * refresh itself would sign out a phone that lost the reply and then stayed offline.
 */
export function rotate(context: Context, refreshToken: string): Promise<Grant> {
  return context.database.transaction(async ({ db }) => {
    const { device, generationsBehind } = await check(context, db, 'refresh', refreshToken);
    const now = context.clock.now();
    const inGrace = now - (device.generationUsedAt ?? now) <= limits.refreshGraceMs;
    if (generationsBehind === 1 && inGrace) {
      return grantTo(context, device);
    }
    if (generationsBehind > 0) {
      throw unauthorized();
    }
    // A token from ahead of the row is genuine: the database was restored from a backup.
    const generation = device.generation - generationsBehind + 1;
    await db
      .updateTable('devices')
      .set({ generation, generationUsedAt: null, lastActiveAt: now })
      .where('id', '=', device.deviceId)
      .where('generation', '=', device.generation)
      .execute();
    return grantTo(context, { ...device, generation });
  });
}
