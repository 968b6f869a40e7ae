import type { SensorSettings } from '@sensor-companion/core/model';
import { dayNumberAt } from '@sensor-companion/core/time';
import type { Wording } from '../SensorPanel';

/** 08:12 today, Mon 08:12 within a week, and the date beyond that. */
export function whenText(at: number, { format, now }: Wording): string {
  const { timeZone } = format.reader;
  const days = Math.abs(dayNumberAt(at, timeZone) - dayNumberAt(now, timeZone));
  if (days === 0) {
    return format.date(at, 'time');
  }
  return format.date(at, days < 7 ? 'weekdayTime' : 'dayTime');
}

export const alertsOn = (
  { notifications, rules }: SensorSettings,
  rule: { event: string },
): boolean => notifications && rules.some(({ event, enabled }) => event === rule.event && enabled);
