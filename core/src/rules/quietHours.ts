import type { AlertRule } from '../model';
import { DAY, MINUTE, minutesIntoDay, zoneOffset } from '../time';

/** From the start up to the end, on the receiving phone's clock. They may cross midnight. */
export function isQuietAt(
  { quietStart, quietEnd }: Pick<AlertRule, 'quietStart' | 'quietEnd'>,
  at: number,
  timeZone: string,
): boolean {
  if (quietStart === null || quietEnd === null) {
    return false;
  }
  const [start, end] = [minutesIntoDay(quietStart), minutesIntoDay(quietEnd)];
  const minute = ((at + zoneOffset(at, timeZone)) % DAY) / MINUTE;
  return start < end ? start <= minute && minute < end : start <= minute || minute < end;
}
