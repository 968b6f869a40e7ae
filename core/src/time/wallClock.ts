import { DAY, MINUTE, toIso, type TimeRange } from './durations';
import { offsetReader } from './offsetReader';

/** The calendar day in a zone, counted from 1 January 1970. */
export const dayNumberAt = (at: number, timeZone: string): number =>
  Math.floor((at + offsetReader(timeZone)(at)) / DAY);

/** Sunday is 0. */
export const weekdayOf = (dayNumber: number): number => new Date(dayNumber * DAY).getUTCDay();

export function minutesIntoDay(timeOfDay: string): number {
  const [hours = 0, minutes = 0] = timeOfDay.split(':').map(Number);
  return hours * 60 + minutes;
}

/** When a zone's clocks show HH:MM on a day. A skipped time moves forward; a repeated one is its first. */
export function instantOf(dayNumber: number, timeOfDay: string, timeZone: string): number {
  const offsetAt = offsetReader(timeZone);
  const wall = dayNumber * DAY + minutesIntoDay(timeOfDay) * MINUTE;
  const byOldOffset = wall - offsetAt(wall - DAY);
  const byNewOffset = wall - offsetAt(wall + DAY);
  const showsWall = (at: number) => at + offsetAt(at) === wall;
  return byOldOffset === byNewOffset || showsWall(byOldOffset) || !showsWall(byNewOffset)
    ? byOldOffset
    : byNewOffset;
}

/** The calendar day that holds a moment: 23 or 25 hours long when the clocks change. */
export function dayAround(at: number, timeZone: string): TimeRange {
  const day = dayNumberAt(at, timeZone);
  return { from: instantOf(day, '00:00', timeZone), to: instantOf(day + 1, '00:00', timeZone) };
}

/** What a zone's clocks show at a moment, as HH:MM. */
export const timeOfDayAt = (at: number, timeZone: string): string =>
  toIso(at + offsetReader(timeZone)(at)).slice(11, 16);

/** The moment closest to `near`, before or after, at which a zone's clocks show HH:MM. */
export function nearestInstantOf(timeOfDay: string, near: number, timeZone: string): number {
  const day = dayNumberAt(near, timeZone);
  return [day - 1, day, day + 1]
    .map(each => instantOf(each, timeOfDay, timeZone))
    .reduce((best, at) => (Math.abs(at - near) < Math.abs(best - near) ? at : best));
}
