import { signInDirectly } from '../../src/auth/operator';
import { grantTo } from '../../src/auth/tokens';
import { createClient } from './client';

/**
 * Signs a new device in and gives its client, with `caller` and `grant`. A new address owns a new
 * household, unless `invitedBy` is the client of someone whose household it joins.
 */
export async function signIn(server, email, { invitedBy = undefined } = {}) {
  const grant = await signInDirectly(server, email, invitedBy?.caller.userId);
  const device = await server.database.db
    .selectFrom('devices')
    .selectAll()
    .where('id', '=', grant.identity.deviceId)
    .executeTakeFirstOrThrow();
  // The client's own token is dated far ahead, so that a test may move the clock as it likes.
  const farAhead = { ...server, clock: { now: () => Date.parse('2100-01-01') } };
  const { accessToken } = grantTo(farAhead, { ...device, ...grant.identity });
  return { ...createClient(server.url, accessToken), caller: grant.identity, grant };
}

/** The link, token and code in a printed line or an email. */
export function readLink(text) {
  const [url, token] = /http\S+token=([\w-]+)/.exec(text);
  return { url, token, code: /\b[A-Z\d]{4}-[A-Z\d]{4}\b/.exec(text.replace(url, ''))[0] };
}
