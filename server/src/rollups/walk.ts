import { setImmediate as letOthersRun } from 'node:timers/promises';
import { summaryOf, type Summary } from '@sensor-companion/core/series';
import type { TimeRange } from '@sensor-companion/core/time';
import { readSlots, slotOf } from '../readings/slots';
import type { Track } from '../readings/track';
import { blockOf, readBlocks, readTier, tiers } from './blocks';

/** Bounds the memory of a walk, and how long it keeps other requests waiting. */
const OPENED_AT_ONCE = 400;

/** The finer runs inside each of `runs`: summaries of the tier below, or single readings. */
async function open(track: Track, level: number, runs: Summary[]): Promise<Summary[][]> {
  const tier = tiers[level - 1];
  if (tier) {
    const ids = runs.map(run => blockOf(tier, run.firstAt));
    const blocks = await readBlocks(track, ids);
    return ids.map(id => blocks.get(id) ?? []);
  }
  const starts = runs.map(run => slotOf(run.firstAt));
  const slots = await readSlots(track, starts);
  return starts.map(start => slots.get(start)?.map(summaryOf) ?? []);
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
  async function descend(level: number, runs: Summary[]) {
    let closed: Summary[] = [];
    let waiting: Summary[] = [];

    const openWaiting = async () => {
      const inside = await open(track, level, closed);
      const finer: Summary[] = [];
      let index = 0;
      for (const run of waiting) {
        if (run === closed[index]) {
          inside[index++]?.forEach(part => finer.push(part));
        } else {
          finer.push(run);
        }
      }
      [closed, waiting] = [[], []];
      await descend(level - 1, finer);
    };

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
      if (closed.length === OPENED_AT_ONCE) {
        await openWaiting();
        await letOthersRun();
      }
    }
    if (closed.length > 0) {
      await openWaiting();
    }
  }

  await descend(tiers[2].level, await readTier(track, tiers[2], { from, to }));
}
