import type { Rule } from '@sensor-companion/core/rules';
import type { SensorType } from '@sensor-companion/core/sensorTypes';
import { HOUR } from '@sensor-companion/core/time';
import * as v from 'valibot';

const MailboxConfig = v.object({ restHours: v.optional(v.number(), 1) });
type MailboxConfig = v.InferOutput<typeof MailboxConfig>;

/** Tells of the first opening, then rests, so that fetching the mail is no news. */
const mailRule: Rule<{ restsUntil: number }, MailboxConfig> = {
  event: 'mail',
  kinds: ['motion'],
  messages: { arrived: 'Mail arrived at {{at, time}}.' },
  start: () => ({ restsUntil: 0 }),
  onReading: ({ restsUntil }, { at }, { config }) =>
    at < restsUntil
      ? undefined
      : {
          state: { restsUntil: at + config.restHours * HOUR },
          alerts: [{ episode: `mail:${at}`, at, message: 'arrived' }],
        },
};

export const mailboxType: SensorType<MailboxConfig> = {
  id: 'mailbox',
  icon: 'mailbox-outline',
  signals: { opening: 'motion' },
  config: MailboxConfig,
  rules: [mailRule],
  presets: [
    { id: 'daily', icon: 'calendar-today', settings: () => ({ config: { restHours: 12 } }) },
  ],
};
