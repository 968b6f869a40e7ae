import * as v from 'valibot';
import { TimeOfDay } from '../../model';
import { DAY, dayNumberAt, instantOf, MINUTE, minutesIntoDay, weekdayOf } from '../../time';
import type { TimeRange } from '../../time';

/** Bit 0 is Sunday and bit 6 Saturday. */
export const wakeDays = { none: 0, weekdays: 0b011_1110, everyDay: 0b111_1111 } as const;

export const wakesOn = (days: number, weekday: number): boolean => (days & (1 << weekday)) !== 0;

const LONGEST_WINDOW_MIN = 180;
const DAY_MIN = DAY / MINUTE;
const DAYS_MESSAGE = 'The days are a mask from 0 to 127, with Sunday as 1.';

const lengthMin = ({ earliest, latest }: { earliest: string; latest: string }) =>
  (minutesIntoDay(latest) - minutesIntoDay(earliest) + DAY_MIN) % DAY_MIN;

export const WakeWindow = v.pipe(
  v.object({
    earliest: v.optional(TimeOfDay, '06:30'),
    latest: v.optional(TimeOfDay, '07:00'),
    days: v.optional(
      v.pipe(
        v.number(DAYS_MESSAGE),
        v.integer(DAYS_MESSAGE),
        v.minValue(wakeDays.none, DAYS_MESSAGE),
        v.maxValue(wakeDays.everyDay, DAYS_MESSAGE),
      ),
      wakeDays.weekdays,
    ),
  }),
  v.forward(
    v.check(
      window => lengthMin(window) <= LONGEST_WINDOW_MIN,
      'The latest time must come after the earliest, by 3 hours at most.',
    ),
    ['latest'],
  ),
);
export type WakeWindow = v.InferOutput<typeof WakeWindow>;

/** The windows whose latest time falls in a range. One that spans midnight belongs to the day it ends on. */
export function wakeWindowsIn(window: WakeWindow, range: TimeRange, timeZone: string): TimeRange[] {
  const windows: TimeRange[] = [];
  const lastDay = dayNumberAt(range.to, timeZone);
  for (let day = dayNumberAt(range.from, timeZone); day <= lastDay; day++) {
    const to = instantOf(day, window.latest, timeZone);
    if (wakesOn(window.days, weekdayOf(day)) && to >= range.from && to < range.to) {
      windows.push({ from: to - lengthMin(window) * MINUTE, to });
    }
  }
  return windows;
}
