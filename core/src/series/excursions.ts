import type { Side } from '../sensorTypes';
import { SECOND, type TimeRange } from '../time';
import { holdUntilEnd, holdUntilNext, type Summary } from './summary';

/** Consecutive readings beyond one limit. A gap ends it. */
export interface Excursion extends TimeRange {
  side: Side;
  /** The raw value furthest out. */
  peak: number;
}

/** Adds up the time outside the limits, from runs (oldest first) that lie wholly on one side. */
export function createExcursionCounter(sideOf: (value: number) => Side | null, keep: number) {
  const recent: Excursion[] = [];
  let [outsideMs, count] = [0, 0];
  let open: { excursion: Excursion; tail: Summary } | undefined;

  function close(heldMs: number) {
    if (open) {
      open.excursion.to = open.tail.lastAt + heldMs;
      outsideMs += open.excursion.to - open.excursion.from;
      count += 1;
      if (recent.push(open.excursion) > keep) {
        recent.shift();
      }
      open = undefined;
    }
  }

  return {
    /** Whether a run has to be split further before it can be added. */
    isMixed: ({ min, max, gaps }: Summary) =>
      sideOf(min) !== sideOf(max) || (gaps > 0 && sideOf(min) !== null),
    add(run: Summary) {
      const side = sideOf(run.min);
      if (open) {
        const held = holdUntilNext(open.tail, run.firstAt);
        if (side !== open.excursion.side || open.tail.lastAt + held < run.firstAt) {
          close(held);
        }
      }
      if (side) {
        const excursion = open?.excursion ?? { from: run.firstAt, to: NaN, side, peak: run.min };
        excursion.peak =
          side === 'low' ? Math.min(excursion.peak, run.min) : Math.max(excursion.peak, run.max);
        open = { excursion, tail: run };
      }
    },
    finish(end: number) {
      close(open ? holdUntilEnd(open.tail, end) : 0);
      return { seconds: outsideMs / SECOND, count, excursions: recent.reverse() };
    },
  };
}
