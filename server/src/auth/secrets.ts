import { createHmac, randomBytes } from 'node:crypto';
import type { Server } from '../feature';

export type Context = Pick<Server, 'database' | 'clock' | 'settings'>;

export const randomSecret = () => randomBytes(32).toString('base64url');

/** Keyed with the server's secret, so that a copy of the database alone signs nobody in. */
export const digest = ({ settings }: Context, ...parts: (string | number)[]): string =>
  createHmac('sha256', settings.secretKey).update(JSON.stringify(parts)).digest('base64url');
