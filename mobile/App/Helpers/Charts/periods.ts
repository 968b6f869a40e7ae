import type { TimeRange } from '@sensor-companion/core/time';
import {
  addDays,
  addMonths,
  addWeeks,
  differenceInCalendarDays,
  startOfDay,
  startOfMonth,
  startOfWeek,
  type Day,
} from 'date-fns';

export const periodUnits = ['day', 'week', 'month', 'custom'] as const;
type PeriodUnit = (typeof periodUnits)[number];
type CalendarUnit = Exclude<PeriodUnit, 'custom'>;

/** Whole days of the phone's own time zone. A day is 23 or 25 hours long when the clock changes. */
export interface Period extends TimeRange {
  unit: PeriodUnit;
}

const calendar = {
  day: { start: (at: number) => startOfDay(at), add: addDays },
  week: {
    start: (at: number, weekStartsOn: Day) => startOfWeek(at, { weekStartsOn }),
    add: addWeeks,
  },
  month: { start: (at: number) => startOfMonth(at), add: addMonths },
};

// Where a clock change skips midnight, a day starts at 01:00 and the next one does not.
const dayStart = (date: Date | number) => startOfDay(date).getTime();

export function periodAround(unit: CalendarUnit, at: number, weekStartsOn: Day = 1): Period {
  const { start, add } = calendar[unit];
  const from = start(at, weekStartsOn);
  return { unit, from: from.getTime(), to: dayStart(add(from, 1)) };
}

/** From the start of one day to the end of another, given in either order. */
export const customPeriod = (oneDay: number, otherDay: number): Period => ({
  unit: 'custom',
  from: dayStart(Math.min(oneDay, otherDay)),
  to: dayStart(addDays(Math.max(oneDay, otherDay), 1)),
});

export function steppedPeriod({ unit, from, to }: Period, direction: 1 | -1): Period {
  const count = unit === 'custom' ? differenceInCalendarDays(to, from) : 1;
  const { add } = calendar[unit === 'custom' ? 'day' : unit];
  const move = (at: number) => dayStart(add(at, direction * count));
  return { unit, from: move(from), to: move(to) };
}
