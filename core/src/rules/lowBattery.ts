import type { Rule } from './rule';

export const LOW_BATTERY_PCT = 15;
/** Well above the limit, because a coin cell's level rises and falls with the temperature. */
const REARM_PCT = 25;

export const isBatteryLow = (batteryPct: number | null): boolean =>
  batteryPct !== null && batteryPct <= LOW_BATTERY_PCT;

export const lowBatteryRule: Rule<{ low: boolean }> = {
  event: 'lowBattery',
  kinds: ['battery'],
  messages: { low: 'The battery is at {{percent}} %. Change it soon.' },
  start: () => ({ low: false }),
  onReading({ low }, { at, value }) {
    if (low) {
      return value >= REARM_PCT ? { state: { low: false } } : undefined;
    }
    const alert = { episode: `${at}`, at, message: 'low', values: { percent: Math.round(value) } };
    return isBatteryLow(value) ? { state: { low: true }, alerts: [alert] } : undefined;
  },
};
