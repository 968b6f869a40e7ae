import { extend, summarize, type Point, type Summary } from '@sensor-companion/core/series';
import { readSpans, SLOT_MS, slotOf } from '../readings/rows';
import type { Track } from '../readings/track';
import { blockOf, readBlocks, tiers, writeBlocks, type Blocks, type Tier } from './blocks';

const summarizeSlots = (points: Point[]) => summarize(points, at => slotOf(at) + SLOT_MS);

/** Where a run's slot is, or belongs, in its block. */
function locate(blocks: Blocks, tier: Tier, { firstAt }: Summary) {
  const id = blockOf(tier, firstAt);
  const block = blocks.get(id) ?? [];
  blocks.set(id, block);
  const slotStart = Math.floor(firstAt / tier.slotMs) * tier.slotMs;
  const index = block.findLastIndex(summary => summary.firstAt < slotStart) + 1;
  const next = block[index];
  return { block, index, held: next && next.firstAt < slotStart + tier.slotMs ? next : undefined };
}

/** Replaces the runs' slots, and gives one summary of each block that changed. */
function replaceSlots(blocks: Blocks, tier: Tier, runs: Summary[]): Summary[] {
  const changed = new Set<Summary[]>();
  for (const run of runs) {
    const { block, index, held } = locate(blocks, tier, run);
    block.splice(index, held ? 1 : 0, run);
    changed.add(block);
  }
  return [...changed].flatMap(block => block.reduce<Summary | undefined>(extend, undefined) ?? []);
}

/** Brings the rollups up to date with rows, oldest first, that were just inserted. */
export async function updateRollups(track: Track, inserted: Point[]) {
  const added = summarizeSlots(inserted);
  const ids = tiers.flatMap(tier => added.map(run => blockOf(tier, run.firstAt)));
  const blocks = await readBlocks(track, [...new Set(ids)]);

  // A run that follows what its slot holds joins it. One that falls among older rows changes how
  // long those stand, so its slot is summed again.
  const joined: Summary[] = [];
  const interleaved: number[] = [];
  for (const run of added) {
    const { held } = locate(blocks, tiers[0], run);
    if (held && held.lastAt > run.firstAt) {
      interleaved.push(slotOf(run.firstAt));
    } else {
      joined.push(extend(held, run));
    }
  }

  let runs = joined.concat(summarizeSlots(await readSpans(track, interleaved, SLOT_MS)));
  for (const tier of tiers) {
    runs = replaceSlots(blocks, tier, runs);
  }
  await writeBlocks(track, blocks);
}
