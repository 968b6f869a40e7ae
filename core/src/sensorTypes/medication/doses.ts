import * as v from 'valibot';
import type { Sample } from '../../model';
import { DAY, HOUR, MINUTE, toIso } from '../../time';
import { Moment, type RecordKind } from '../records';
import { dosesDue, type DueDose, type MedSchedule } from './schedule';

/** An opening this near to a dose, either side, takes it. */
export const DOSE_WINDOW = HOUR;
const LID_BOUNCE = 2 * MINUTE;
const LISTED_AHEAD = 42 * DAY;

export const isOpening = ({ value }: Pick<Sample, 'value'>): boolean => value > 0;

/** When each dose was taken, by `dueAt`. One opening credits the nearest dose only. Both lists are in order. */
export function creditOpenings(
  doses: readonly DueDose[],
  openings: readonly number[],
): Map<number, number> {
  const takenAt = new Map<number, number>();
  let nearest = 0;
  let lastCounted = -Infinity;
  for (const at of openings) {
    const distanceTo = (index: number) => Math.abs((doses[index]?.dueAt ?? Infinity) - at);
    while (distanceTo(nearest + 1) < distanceTo(nearest)) {
      nearest++;
    }
    const dose = doses[nearest];
    if (dose && distanceTo(nearest) <= DOSE_WINDOW && at - lastCounted > LID_BOUNCE) {
      lastCounted = at;
      takenAt.set(dose.dueAt, takenAt.get(dose.dueAt) ?? at);
    }
  }
  return takenAt;
}

const Dose = v.object({
  id: v.string(),
  dueAt: Moment,
  graceEndsAt: Moment,
  time: v.string(),
  status: v.picklist(['pending', 'taken', 'missed']),
  takenAt: v.nullable(Moment),
  /** Taken after the grace. */
  late: v.boolean(),
});
export type Dose = v.InferOutput<typeof Dose>;

function doseOf({ dueAt, graceEndsAt, time }: DueDose, takenAt: number | null, now: number): Dose {
  const untaken = now >= graceEndsAt ? 'missed' : 'pending';
  return {
    id: String(dueAt),
    dueAt,
    graceEndsAt,
    time,
    status: takenAt === null ? untaken : 'taken',
    takenAt,
    late: takenAt !== null && takenAt > graceEndsAt,
  };
}

function settle(due: readonly DueDose[], openings: number[], now: number): Dose[] {
  const takenAt = creditOpenings(
    due,
    openings.sort((a, b) => a - b),
  );
  return due.map(dose => doseOf(dose, takenAt.get(dose.dueAt) ?? null, now));
}

const openingsIn = (readings: readonly Sample[]) => readings.filter(isOpening).map(({ at }) => at);

// An opening at the edge of a range may be nearer to a dose that lies outside it.
const MARGIN = 2 * DOSE_WINDOW + LID_BOUNCE;

export const doseRecords: RecordKind<MedSchedule, Dose> = {
  readingKind: 'dose',
  marginMs: MARGIN,
  derive({ from, to }, { readings, configHistory, now }) {
    const due = dosesDue(configHistory, {
      from: from - MARGIN,
      to: Math.min(to, now + LISTED_AHEAD) + MARGIN,
    });
    return settle(due, openingsIn(readings), now).filter(
      ({ dueAt }) => dueAt >= from && dueAt < to,
    );
  },
  extend: (doses, unsent, now) =>
    settle(doses, [...doses.flatMap(({ takenAt }) => takenAt ?? []), ...openingsIn(unsent)], now),
  toWire: dose => ({
    ...dose,
    dueAt: toIso(dose.dueAt),
    graceEndsAt: toIso(dose.graceEndsAt),
    takenAt: dose.takenAt === null ? null : toIso(dose.takenAt),
  }),
  fromWire: Dose,
};
