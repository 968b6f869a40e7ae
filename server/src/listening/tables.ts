import type { Standing } from '@sensor-companion/core/api';
import { required } from '../database/migrate';
import type { Migration } from '../database/types';

export interface Listener {
  sensorId: string;
  deviceId: string;
  accountId: string;
  standing: Standing;
  expiresAt: number;
}

declare module '../database/types' {
  interface Tables {
    listeners: Listener;
  }
}

export const createListeningTables: Migration = async db => {
  await db.schema
    .createTable('listeners')
    .addColumn('sensorId', 'text', column => column.references('sensors.id').onDelete('cascade'))
    .addColumn('deviceId', 'text', required)
    .addColumn('accountId', 'text', required)
    .addColumn('standing', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('listenersBySensor', ['sensorId', 'deviceId'])
    .execute();
  await db.schema.createIndex('listenersByAccount').on('listeners').column('accountId').execute();
};
