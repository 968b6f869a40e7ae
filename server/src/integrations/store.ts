import type { Integration, IntegrationKind } from '@sensor-companion/core/api';
import type { Queries, Transaction } from '../database/types';
import type { StoredIntegration } from './tables';

declare module '../database/accountEvents' {
  interface AccountEvents {
    integrationsChanged: object;
  }
}

const ofAccount = (db: Queries, accountId: string) =>
  db.selectFrom('integrations').selectAll().where('accountId', '=', accountId);

export const findIntegrations = (db: Queries, accountId: string) =>
  ofAccount(db, accountId).orderBy('kind', 'desc').execute();

export const findIntegration = (db: Queries, accountId: string, kind: IntegrationKind) =>
  ofAccount(db, accountId).where('kind', '=', kind).executeTakeFirst();

/** Whoever changes an integration starts here. Uploads only read it, so they never wait. */
export async function lockIntegration(tx: Transaction, accountId: string, kind: IntegrationKind) {
  await tx.exclusive(accountId);
  return findIntegration(tx.db, accountId, kind);
}

/** Writes only `change` to a row that exists, since removing a sensor clears its link unlocked. */
export async function saveIntegration(
  tx: Transaction,
  integration: StoredIntegration,
  change: Partial<StoredIntegration>,
) {
  tx.publish(integration.accountId, { type: 'integrationsChanged' });
  return tx.db
    .insertInto('integrations')
    .values({ ...integration, ...change })
    .onConflict(conflict => conflict.column('id').doUpdateSet(change))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export const toWireIntegration = (stored: StoredIntegration): Integration => ({
  id: stored.id,
  accountId: stored.accountId,
  kind: stored.kind,
  status: stored.status,
  linkedSensorId: stored.linkedSensorId,
  // Removing the sensor ends the link.
  externalId: stored.linkedSensorId && stored.externalId,
});
