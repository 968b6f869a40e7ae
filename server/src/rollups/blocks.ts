import { sql } from 'kysely';
import type { Summary } from '@sensor-companion/core/series';
import { DAY, HOUR, type TimeRange } from '@sensor-companion/core/time';
import { inChunks, listOf } from '../database/lists';
import { SLOT_MS } from '../readings/rows';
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

function unpack(block: number, bytes: Buffer): Summary[] {
  const start = startOf(block);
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

async function selectBlocks(track: Track, which: ReturnType<typeof sql>): Promise<Blocks> {
  const { rows } = await sql<{ block: number; summaries: Buffer }>`
    select block, summaries from rollups
    where "sensorKey" = ${track.sensorKey} and kind = ${track.code} and block ${which}
    order by block`.execute(track.db);
  return new Map(rows.map(({ block, summaries }) => [block, unpack(block, summaries)]));
}

export const readBlocks = (track: Track, ids: number[]) =>
  selectBlocks(
    track,
    track.engine === 'sqlite'
      ? sql`in (select value from ${listOf(track.engine, ids)})`
      : sql`= any(${ids})`,
  );

/** The summaries of a tier's blocks that touch the range, oldest first. */
export async function readTier(track: Track, tier: Tier, { from, to }: TimeRange) {
  const which = sql`between ${blockOf(tier, from)} and ${blockOf(tier, to - 1)}`;
  return [...(await selectBlocks(track, which)).values()].flat();
}

export async function writeBlocks({ db, sensorKey, code }: Track, blocks: Blocks) {
  for (const chunk of inChunks([...blocks], 50)) {
    const rows = chunk.map(
      ([block, summaries]) => sql`(${sensorKey}, ${code}, ${block}, ${pack(block, summaries)})`,
    );
    await sql`
      insert into rollups ("sensorKey", kind, block, summaries) values ${sql.join(rows)}
      on conflict ("sensorKey", kind, block) do update set summaries = excluded.summaries
    `.execute(db);
  }
}
