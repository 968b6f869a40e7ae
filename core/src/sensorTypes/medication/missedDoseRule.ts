import type { ConfigVersion, Sample } from '../../model';
import type { Alert, Rule, RuleOutcome } from '../../rules';
import { DAY, MINUTE } from '../../time';
import { creditOpenings, DOSE_WINDOW, isOpening } from './doses';
import { dosesDue, LONGEST_GRACE_MIN, type DueDose, type MedSchedule } from './schedule';

export interface DoseWatch {
  /** Every dose whose grace ended by then has been judged. */
  judgedUntil: number;
  /** Those that can still bear on a dose to be judged, in order. */
  openings: number[];
}

type History = readonly ConfigVersion<MedSchedule>[];

const RELEVANT_PAST = LONGEST_GRACE_MIN * MINUTE + 2 * DOSE_WINDOW;

/** The doses still to be judged, soonest first, each marked if it was taken. */
function unjudged({ judgedUntil, openings }: DoseWatch, history: History, aheadMs: number) {
  // A schedule may have stood empty for long, and only the newest one reaches into the future.
  const to = Math.max(judgedUntil, history.at(-1)?.at ?? 0) + aheadMs;
  const due = dosesDue(history, { from: judgedUntil - RELEVANT_PAST, to });
  const takenAt = creditOpenings(due, openings);
  return due
    .filter(({ graceEndsAt }) => graceEndsAt > judgedUntil)
    .map(dose => ({ ...dose, taken: takenAt.has(dose.dueAt) }))
    .sort((a, b) => a.graceEndsAt - b.graceEndsAt);
}

const NEXT_DOSE_WITHIN = 1.25 * DAY;
const REMINDED_AHEAD = 7 * DAY;

/** A box that has not been heard since the dose fell due may have been opened all the same. */
const reminderOf = ({ dueAt, graceEndsAt }: DueDose, heardAt: number): Alert => ({
  episode: `dose:${dueAt}`,
  at: graceEndsAt,
  message: heardAt >= dueAt ? 'missed' : 'unheard',
  values: { dueAt },
});

function noteOpening(state: DoseWatch, reading: Sample): RuleOutcome<DoseWatch> {
  if (!isOpening(reading) || state.openings.includes(reading.at)) {
    return undefined;
  }
  return { state: { ...state, openings: [...state.openings, reading.at].sort((a, b) => a - b) } };
}

export const missedDoseRule: Rule<DoseWatch, MedSchedule> = {
  event: 'missedDose',
  kinds: ['dose'],
  messages: {
    missed_late: 'The dose of {{dueAt, dateTime}} was not taken in time.',
    unheard_late:
      'The dose of {{dueAt, dateTime}} may have been missed. Check before taking another dose.',
    missed: 'The {{dueAt, time}} dose has not been taken.',
    unheard:
      'The {{dueAt, time}} dose may have been missed. The box has not been heard, so check before taking another dose.',
  },
  start: ({ now }) => ({ judgedUntil: now, openings: [] }),
  onReading: noteOpening,
  onLateReading: noteOpening,

  deadline: (state, { configHistory }) =>
    unjudged(state, configHistory, NEXT_DOSE_WITHIN)[0]?.graceEndsAt ?? null,

  // A suspended phone cannot learn that another saw the dose, so these are always the cautious ones.
  upcoming: (state, { configHistory }) =>
    unjudged(state, configHistory, REMINDED_AHEAD)
      .filter(dose => !dose.taken)
      .map(dose => reminderOf(dose, -Infinity)),

  onDeadline: (state, at, { configHistory, newest }) => ({
    state: {
      ...state,
      judgedUntil: at,
      openings: state.openings.filter(openedAt => openedAt >= at - RELEVANT_PAST),
    },
    alerts: unjudged(state, configHistory, NEXT_DOSE_WITHIN)
      .filter(dose => dose.graceEndsAt <= at && !dose.taken)
      .map(dose => reminderOf(dose, Math.max(...Object.values(newest).map(reading => reading.at)))),
  }),
};
