import { setImmediate as letOthersRun } from 'node:timers/promises';
import { summaryOf, type Summary } from '@sensor-companion/core/series';
import type { TimeRange } from '@sensor-companion/core/time';
import { rowsAt } from '../readings/historyRows';
import { slotOf, unpackSlot } from '../readings/slots';
import type { Track } from '../readings/track';
import { blockOf, readTier, tiers, unpackBlock } from './blocks';

/** Bounds the memory of a walk, and how long it keeps other requests waiting. */
const OPENED_AT_ONCE = 400;

/**
 * Fetches what lies inside `runs`: summaries of the tier below, or single readings. Each is unpacked
 * only when asked for, so that few are in memory at a time.
 */
async function fetchInside(track: Track, level: number, runs: Summary[]) {
  const tier = tiers[level - 1];
  const positionOf = ({ firstAt }: Summary) => (tier ? blockOf(tier, firstAt) : slotOf(firstAt));
  const rows = await rowsAt(track, tier ? 'rollups' : 'readingSlots', runs.map(positionOf));
  const byPosition = new Map(rows.map(row => [row.position, row]));
  return (run: Summary): Summary[] => {
    const row = byPosition.get(positionOf(run));
    if (!row) {
      return [];
    }
    return tier ? unpackBlock(row) : unpackSlot(track, row).map(summaryOf);
  };
}

/** Runs of one tier that wait their turn, behind the first that has to be opened. */
interface Backlog {
  waiting: Summary[];
  closed: Summary[];
}

/**
 * Visits a range's readings, oldest first, as the coarsest runs that will do. A run is opened only
 * where an end of the range cuts it or `needsDetail` asks, so the cost follows the answer's size.
 */
export async function walk(
  track: Track,
  { from, to }: TimeRange,
  needsDetail: (run: Summary) => boolean,
  visit: (run: Summary) => void,
) {
  function take({ waiting, closed }: Backlog, runs: Summary[]) {
    for (const run of runs) {
      if (run.lastAt < from || run.firstAt >= to) {
        continue;
      }
      if (run.count > 1 && (run.firstAt < from || run.lastAt >= to || needsDetail(run))) {
        closed.push(run);
      }
      if (closed.length === 0) {
        visit(run);
      } else {
        waiting.push(run);
      }
    }
  }

  async function drain(level: number, backlog: Backlog) {
    const finer: Backlog = { waiting: [], closed: [] };
    const closed = backlog.closed.splice(0);
    let insideOf = (_run: Summary): Summary[] => [];
    let opened = 0;
    for (const run of backlog.waiting.splice(0)) {
      if (run !== closed[opened]) {
        if (finer.closed.length === 0) {
          visit(run);
        } else {
          finer.waiting.push(run);
        }
        continue;
      }
      if (opened % OPENED_AT_ONCE === 0) {
        if (opened > 0) {
          await letOthersRun();
        }
        insideOf = await fetchInside(track, level, closed.slice(opened, opened + OPENED_AT_ONCE));
      }
      opened += 1;
      take(finer, insideOf(run));
      if (finer.closed.length >= OPENED_AT_ONCE) {
        await drain(level - 1, finer);
        await letOthersRun();
      }
    }
    if (finer.closed.length > 0) {
      await drain(level - 1, finer);
    }
  }

  const days: Backlog = { waiting: [], closed: [] };
  take(days, await readTier(track, tiers[2], { from, to }));
  await drain(tiers[2].level, days);
}
