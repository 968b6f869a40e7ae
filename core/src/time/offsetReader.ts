import { DAY, MINUTE } from './durations';
import { zoneOffset } from './zoneOffset';

const WEEK = 7 * DAY;
const CACHED_WEEKS = 5000;
const CACHED_ZONES = 100;

interface WeekOffsets {
  before: number;
  after: number;
  changesAt: number;
}

const weeksByZone = new Map<string, Map<number, WeekOffsets>>();

function offsetsOfWeek(week: number, timeZone: string): WeekOffsets {
  const offsetAt = (at: number) => Math.round(zoneOffset(at, timeZone) / MINUTE) * MINUTE;
  let [earlier, later] = [week * WEEK, (week + 1) * WEEK];
  const [before, after] = [offsetAt(earlier), offsetAt(later)];
  while (before !== after && later - earlier > MINUTE) {
    const middle = Math.floor((earlier + later) / 2 / MINUTE) * MINUTE;
    [earlier, later] = offsetAt(middle) === before ? [middle, later] : [earlier, middle];
  }
  return { before, after, changesAt: later };
}

/** `zoneOffset` for many moments: it asks the slow calendar about each week only once. */
export function offsetReader(timeZone: string): (at: number) => number {
  const weeks = weeksByZone.get(timeZone) ?? new Map<number, WeekOffsets>();
  if (weeksByZone.size > CACHED_ZONES) {
    weeksByZone.clear();
  }
  weeksByZone.set(timeZone, weeks);
  return at => {
    const week = Math.floor(Math.max(at, 0) / WEEK);
    let offsets = weeks.get(week);
    if (!offsets) {
      if (weeks.size === CACHED_WEEKS) {
        weeks.clear();
      }
      offsets = offsetsOfWeek(week, timeZone);
      weeks.set(week, offsets);
    }
    return at < offsets.changesAt ? offsets.before : offsets.after;
  };
}
