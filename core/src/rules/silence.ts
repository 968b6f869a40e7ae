import type { SensorSettings } from '../model';
import { MINUTE, SECOND } from '../time';
import type { Rule, RuleContext } from './rule';

export const silenceLimitMs = ({ reportIntervalSec }: Pick<SensorSettings, 'reportIntervalSec'>) =>
  Math.max(3 * reportIntervalSec * SECOND, 15 * MINUTE);

const lastReadingAt = ({ newest }: RuleContext) =>
  Math.max(0, ...Object.values(newest).map(({ at }) => at));

/** For types that report all the time. One silence alerts once, however often phones come and go. */
export const silenceRule: Rule<{ toldAt: number | null }> = {
  event: 'silence',
  defaults: { enabled: false },
  messages: { silent: 'Not heard since {{since, dateTime}}. Check its battery and its distance.' },
  start: () => ({ toldAt: null }),
  deadline({ toldAt }, context) {
    const { rule, settings, unheardSince } = context;
    const heardAt = lastReadingAt(context);
    const alreadyTold = toldAt !== null && heardAt <= toldAt;
    return !rule.enabled || unheardSince === null || alreadyTold
      ? null
      : Math.max(unheardSince, heardAt) + silenceLimitMs(settings);
  },
  onDeadline(_, at, context) {
    const since = lastReadingAt(context) || at - silenceLimitMs(context.settings);
    return {
      state: { toldAt: at },
      alerts: [{ episode: `${since}`, at, message: 'silent', values: { since } }],
    };
  },
};
