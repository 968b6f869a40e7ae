import { DAY, MINUTE, SECOND, type TimeRange } from './durations';

const formats = new Map<string, Intl.DateTimeFormat>();

function formatIn(timeZone: string): Intl.DateTimeFormat {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  formats.set(timeZone, format);
  return format;
}

/**
 * Milliseconds ahead of UTC. Read from plain digits, because `@date-fns/tz` needs the `longOffset`
 * zone names that Hermes lacks.
 */
export function zoneOffset(at: number, timeZone: string): number {
  const digits = formatIn(timeZone).format(at).match(/\d+/g) ?? [];
  const [month = 1, day, year = 0, hour = 0, minute, second] = digits.map(Number);
  return (
    Date.UTC(year, month - 1, day, hour % 24, minute, second) - Math.floor(at / SECOND) * SECOND
  );
}

/** The calendar day in a zone, counted from 1 January 1970. */
export const dayNumberAt = (at: number, timeZone: string): number =>
  Math.floor((at + zoneOffset(at, timeZone)) / DAY);

/** Sunday is 0. */
export const weekdayOf = (dayNumber: number): number => new Date(dayNumber * DAY).getUTCDay();

export function minutesIntoDay(timeOfDay: string): number {
  const [hours = 0, minutes = 0] = timeOfDay.split(':').map(Number);
  return hours * 60 + minutes;
}

/** When a zone's clocks show HH:MM on a day. A skipped time moves forward; a repeated one is its first. */
export function instantOf(dayNumber: number, timeOfDay: string, timeZone: string): number {
  const wall = dayNumber * DAY + minutesIntoDay(timeOfDay) * MINUTE;
  const byOldOffset = wall - zoneOffset(wall - DAY, timeZone);
  const byNewOffset = wall - zoneOffset(wall + DAY, timeZone);
  const showsWall = (at: number) => at + zoneOffset(at, timeZone) === wall;
  return byOldOffset === byNewOffset || showsWall(byOldOffset) || !showsWall(byNewOffset)
    ? byOldOffset
    : byNewOffset;
}

/** The calendar day that holds a moment: 23 or 25 hours long when the clocks change. */
export function dayAround(at: number, timeZone: string): TimeRange {
  const day = dayNumberAt(at, timeZone);
  return { from: instantOf(day, '00:00', timeZone), to: instantOf(day + 1, '00:00', timeZone) };
}
