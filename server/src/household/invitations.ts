import type { Invitation } from '@sensor-companion/core/model';
import { toIso } from '@sensor-companion/core/time';
import { issueLink } from '../auth/emailLinks';
import { spendEmailQuota } from '../auth/emailQuota';
import { deliverLink } from '../auth/mailer';
import type { Queries } from '../database/types';
import type { Server } from '../feature';
import { invalid } from '../http/errors';
import type { Caller } from '../http/handle';
import { assertRoomForOneMore, findMembers } from './members';

const toWire = ({ id, email, expiresAt }: { id: string; email: string; expiresAt: number }) => ({
  id,
  email,
  expiresAt: toIso(expiresAt),
});

export async function findInvitations(db: Queries, accountId: string, now: number) {
  const rows = await db
    .selectFrom('emailLinks')
    .innerJoin('users', 'users.id', 'emailLinks.inviterId')
    .select(['emailLinks.id', 'emailLinks.email', 'expiresAt'])
    .where('accountId', '=', accountId)
    .where('expiresAt', '>', now)
    .orderBy('emailLinks.email')
    .execute();
  return rows.map(toWire);
}

export async function deleteInvitation(db: Queries, id: string) {
  await db.deleteFrom('emailLinks').where('id', '=', id).execute();
}

/** The reply is the same whether or not the address has an account elsewhere. */
export async function invite(
  server: Server,
  caller: Caller,
  email: string,
  ip: string,
): Promise<Invitation> {
  const { database, clock } = server;
  const { accountId } = caller;
  const link = await database.transaction(async tx => {
    await tx.exclusive(accountId);
    const members = await findMembers(tx.db, accountId);
    if (members.some(member => member.email === email)) {
      throw invalid('They are in this household already.', 'email');
    }
    const open = await findInvitations(tx.db, accountId, clock.now());
    const earlier = open.find(invitation => invitation.email === email);
    if (earlier) {
      await deleteInvitation(tx.db, earlier.id);
    } else {
      assertRoomForOneMore(members.length + open.length);
    }
    await spendEmailQuota(server, tx, email, ip);
    return issueLink(server, tx.db, email, caller.userId);
  });
  try {
    await deliverLink(server, link, caller.email);
  } catch (error) {
    await deleteInvitation(database.db, link.id);
    throw error;
  }
  return toWire(link);
}
