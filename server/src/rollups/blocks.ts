import type { Summary } from '@sensor-companion/core/series';
import { DAY, HOUR, type TimeRange } from '@sensor-companion/core/time';
import { putRows, rowsAt, rowsBetween, type PackedRow } from '../readings/historyRows';
import { SLOT_MS } from '../readings/slots';
import { fromThousandths, toThousandths, type Track } from '../readings/track';

/**
 * Rollups form a tree. A block is one row that packs the summaries of one span of the tier above:
 * the five-minute slots of an hour, the hours of a day, or the days of 32 days, all in UTC.
 */
export interface Tier {
  level: number;
  slotMs: number;
  blockMs: number;
}

export const tiers = [
  { level: 0, slotMs: SLOT_MS, blockMs: HOUR },
  { level: 1, slotMs: HOUR, blockMs: DAY },
  { level: 2, slotMs: DAY, blockMs: 32 * DAY },
] as const satisfies Tier[];

/** Summaries, oldest first, by block id. */
export type Blocks = Map<number, Summary[]>;

const IDS_PER_TIER = 2 ** 40;

export const blockOf = (tier: Tier, at: number) =>
  tier.level * IDS_PER_TIER + Math.floor(at / tier.blockMs);

function startOf(block: number): number {
  const level = Math.round(block / IDS_PER_TIER);
  return (block - level * IDS_PER_TIER) * (tiers[level]?.blockMs ?? NaN);
}

// The stored layout, little-endian, with times counted from the block's start.
const SUMMARY_BYTES = 44;

function pack(block: number, summaries: Summary[]): Buffer {
  const start = startOf(block);
  const bytes = Buffer.allocUnsafe(summaries.length * SUMMARY_BYTES);
  summaries.forEach((summary, index) => {
    let offset = index * SUMMARY_BYTES;
    offset = bytes.writeInt32LE(toThousandths(summary.min), offset);
    offset = bytes.writeInt32LE(toThousandths(summary.max), offset);
    offset = bytes.writeUInt32LE(summary.count, offset);
    offset = bytes.writeUInt32LE(summary.firstAt - start, offset);
    offset = bytes.writeUInt32LE(summary.lastAt - start, offset);
    offset = bytes.writeInt32LE(toThousandths(summary.last), offset);
    offset = bytes.writeUInt32LE(summary.intervalSec, offset);
    offset = bytes.writeUInt32LE(summary.heldMs, offset);
    offset = bytes.writeDoubleLE(summary.weightedSum, offset);
    bytes.writeUInt32LE(summary.gaps, offset);
  });
  return bytes;
}

export function unpackBlock({ position, content: bytes }: PackedRow): Summary[] {
  const start = startOf(position);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const summaries: Summary[] = [];
  for (let offset = 0; offset < bytes.length; offset += SUMMARY_BYTES) {
    summaries.push({
      min: fromThousandths(view.getInt32(offset, true)),
      max: fromThousandths(view.getInt32(offset + 4, true)),
      count: view.getUint32(offset + 8, true),
      firstAt: start + view.getUint32(offset + 12, true),
      lastAt: start + view.getUint32(offset + 16, true),
      last: fromThousandths(view.getInt32(offset + 20, true)),
      intervalSec: view.getUint32(offset + 24, true),
      heldMs: view.getUint32(offset + 28, true),
      weightedSum: view.getFloat64(offset + 32, true),
      gaps: view.getUint32(offset + 40, true),
    });
  }
  return summaries;
}

export async function readBlocks(track: Track, ids: number[]): Promise<Blocks> {
  const rows = await rowsAt(track, 'rollups', ids);
  return new Map(rows.map(row => [row.position, unpackBlock(row)]));
}

/** The summaries of a tier's blocks that touch the range, oldest first. */
export async function readTier(track: Track, tier: Tier, { from, to }: TimeRange) {
  const ids = { from: blockOf(tier, from), to: blockOf(tier, to - 1) + 1 };
  const rows = await rowsBetween(track, 'rollups', ids);
  return ([] as Summary[]).concat(...rows.map(unpackBlock));
}

export const writeBlocks = (track: Track, blocks: Blocks) =>
  putRows(
    track,
    'rollups',
    [...blocks].map(([position, summaries]) => ({ position, content: pack(position, summaries) })),
  );
