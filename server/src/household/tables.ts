import type { Role } from '@sensor-companion/core/model';
import { belongsTo, required } from '../database/migrate';
import type { Migration } from '../database/types';

export interface User {
  id: string;
  accountId: string;
  email: string;
  role: Role;
  createdAt: number;
}

declare module '../database/types' {
  interface Tables {
    accounts: { id: string; ownerUserId: string; createdAt: number };
    users: User;
    devices: {
      id: string;
      userId: string;
      name: string;
      platform: string;
      pushToken: string | null;
      signedInAt: number;
      lastActiveAt: number;
      /** Part of every token's signature, and new at each sign-in. */
      tokenSalt: string;
      /** Rises with each refresh. */
      generation: number;
      /** When a token of this generation was first used, which proves that the phone received it. */
      generationUsedAt: number | null;
    };
  }
}

export const createHouseholdTables: Migration = async ({ schema }) => {
  await schema
    .createTable('accounts')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('ownerUserId', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createTable('users')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('accountId', 'text', belongsTo('accounts'))
    .addColumn('email', 'text', column => column.notNull().unique())
    .addColumn('role', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('usersByAccount').on('users').column('accountId').execute();
  await schema
    .createTable('devices')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('name', 'text', required)
    .addColumn('platform', 'text', required)
    .addColumn('pushToken', 'text', column => column.unique())
    .addColumn('signedInAt', 'bigint', required)
    .addColumn('lastActiveAt', 'bigint', required)
    .addColumn('tokenSalt', 'text', required)
    .addColumn('generation', 'integer', required)
    .addColumn('generationUsedAt', 'bigint')
    .execute();
  await schema.createIndex('devicesByUser').on('devices').column('userId').execute();
};
