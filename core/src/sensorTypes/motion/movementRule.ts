import type { Sample } from '../../model';
import type { Rule, RuleContext, RuleOutcome } from '../../rules';
import { MINUTE } from '../../time';
import { armedSince, type MotionConfig } from './arming';

const DEBOUNCE = MINUTE;

/** Shorter than any sensor needs to wrap its sequence number. */
const SEQUENCE_ERA = 10 * MINUTE;

/** Two phones time one movement slightly apart, but share its sequence number. */
const episodeOf = ({ at, extra }: Sample) =>
  typeof extra?.seq === 'number'
    ? `moved:${Math.floor(at / SEQUENCE_ERA)}:${extra.seq}`
    : `moved:${at}`;

interface Debounce {
  alertedAt: number | null;
}

function judgeMovement(
  { alertedAt }: Debounce,
  reading: Sample,
  { configHistory }: RuleContext<MotionConfig>,
): RuleOutcome<Debounce> {
  const { at, value } = reading;
  const armedAt = armedSince(configHistory, at);
  if (value === 0 || armedAt === null) {
    return undefined;
  }
  const isDebounced = alertedAt !== null && alertedAt >= armedAt && at - alertedAt < DEBOUNCE;
  return isDebounced
    ? undefined
    : { state: { alertedAt: at }, alerts: [{ episode: episodeOf(reading), at, message: 'moved' }] };
}

export const movementRule: Rule<Debounce, MotionConfig> = {
  event: 'motion',
  kinds: ['motion'],
  messages: {
    moved: 'Moved at {{at, time}} while armed.',
    moved_late: 'Moved on {{at, dateTime}} while armed.',
  },
  start: () => ({ alertedAt: null }),
  onReading: judgeMovement,
  onLateReading: judgeMovement,
};
