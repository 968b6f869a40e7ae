import { extend, type Summary } from '@sensor-companion/core/series';
import type { Track } from '../readings/track';
import { blockOf, readBlocks, tiers, writeBlocks, type Blocks, type Tier } from './blocks';

/** Puts each run in the place of its slot, and gives one summary of each block that changed. */
function replaceSlots(blocks: Blocks, tier: Tier, runs: Summary[]): Summary[] {
  const changed = new Set<Summary[]>();
  for (const run of runs) {
    const id = blockOf(tier, run.firstAt);
    const block = blocks.get(id) ?? [];
    const slotStart = Math.floor(run.firstAt / tier.slotMs) * tier.slotMs;
    const index = block.findLastIndex(summary => summary.firstAt < slotStart) + 1;
    const isTaken = (block[index]?.firstAt ?? Infinity) < slotStart + tier.slotMs;
    block.splice(index, isTaken ? 1 : 0, run);
    blocks.set(id, block);
    changed.add(block);
  }
  return [...changed].flatMap(block => block.reduce<Summary | undefined>(extend, undefined) ?? []);
}

/** Carries new summaries of five-minute slots up through the tiers. */
export async function updateRollups(track: Track, slots: Summary[]) {
  const ids = new Set<number>();
  tiers.forEach(tier => slots.forEach(slot => ids.add(blockOf(tier, slot.firstAt))));
  const blocks = await readBlocks(track, [...ids]);
  tiers.reduce((runs, tier) => replaceSlots(blocks, tier, runs), slots);
  await writeBlocks(track, blocks);
}
