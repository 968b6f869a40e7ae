import { belongsTo, required } from '../database/migrate';
import type { Migration } from '../database/types';

declare module '../database/types' {
  interface Tables {
    passkeys: {
      id: string;
      userId: string;
      credentialId: string;
      /** COSE, in base64url. */
      publicKey: string;
      counter: number;
      name: string;
      createdAt: number;
    };
    /** Challenges that await an answer. A registration's names its user. */
    passkeyCeremonies: { id: string; challenge: string; userId: string | null; expiresAt: number };
  }
}

export const createPasskeyTables: Migration = async ({ schema }) => {
  await schema
    .createTable('passkeys')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('credentialId', 'text', column => column.notNull().unique())
    .addColumn('publicKey', 'text', required)
    .addColumn('counter', 'bigint', required)
    .addColumn('name', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('passkeysByUser').on('passkeys').column('userId').execute();
  await schema
    .createTable('passkeyCeremonies')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('challenge', 'text', required)
    .addColumn('userId', 'text')
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('passkeyCeremoniesByExpiry')
    .on('passkeyCeremonies')
    .column('expiresAt')
    .execute();
};
