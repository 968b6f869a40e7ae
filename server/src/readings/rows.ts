import { CompiledQuery, sql } from 'kysely';
import type { Sample } from '@sensor-companion/core/model';
import { MINUTE, type TimeRange } from '@sensor-companion/core/time';
import { inChunks, listOf } from '../database/lists';
import type { Tables } from '../database/types';
import { fromThousandths, toThousandths, type Track } from './track';

export const SLOT_MS = 5 * MINUTE;
export const slotOf = (at: number) => Math.floor(at / SLOT_MS) * SLOT_MS;

export const ALL_TIME: TimeRange = { from: -8e15, to: 8e15 };

type Row = Pick<Tables['readings'], 'at' | 'value' | 'intervalSec' | 'extra'>;
const COLUMNS = 'at, value, "intervalSec", extra';
const ROWS_PER_INSERT = 100;

const toSample = ({ kind }: Track, row: Row): Sample => ({
  at: row.at,
  kind,
  value: fromThousandths(row.value),
  intervalSec: row.intervalSec || undefined,
  extra: row.extra === null ? undefined : JSON.parse(row.extra),
});

export interface ReadOptions {
  order?: 'oldest' | 'newest';
  limit?: number;
}

export async function readRange(
  track: Track,
  { from, to }: TimeRange,
  { order = 'oldest', limit = Number.MAX_SAFE_INTEGER }: ReadOptions = {},
): Promise<Sample[]> {
  const { rows } = await sql<Row>`
    select ${sql.raw(COLUMNS)} from readings
    where "sensorKey" = ${track.sensorKey} and kind = ${track.code} and at >= ${from} and at < ${to}
    order by at ${sql.raw(order === 'oldest' ? 'asc' : 'desc')} limit ${limit}`.execute(track.db);
  return rows.map(row => toSample(track, row));
}

export async function readBefore(track: Track, to: number): Promise<Sample | null> {
  return (await readRange(track, { ...ALL_TIME, to }, { order: 'newest', limit: 1 }))[0] ?? null;
}

export async function readFirstFrom(track: Track, from: number): Promise<Sample | null> {
  return (await readRange(track, { ...ALL_TIME, from }, { limit: 1 }))[0] ?? null;
}

/** The readings, oldest first, within `widthMs` of each start. The spans must not overlap. */
export async function readSpans(track: Track, starts: number[], widthMs: number) {
  if (starts.length === 0) {
    return [];
  }
  const inSpan = sql`"sensorKey" = ${track.sensorKey} and kind = ${track.code}
    and at >= list.value and at < list.value + ${widthMs}`;
  // Both forms make the engine look each span up, whatever it guesses of the table's size.
  const joined =
    track.engine === 'sqlite'
      ? sql`cross join readings on ${inSpan}`
      : sql`cross join lateral (select * from readings where ${inSpan} offset 0) readings`;
  const { rows } = await sql<Row>`
    select at, readings.value, "intervalSec", extra from ${listOf(track.engine, starts)} ${joined}
    order by at`.execute(track.db);
  return rows.map(row => toSample(track, row));
}

const extraOf = ({ extra }: Sample) => (extra ? JSON.stringify(extra) : null);

/** Written as plain SQL: the query builder would halve the speed of an upload. */
export async function insertRows({ db, engine, sensorKey, code }: Track, samples: Sample[]) {
  const insert = `insert into readings ("sensorKey", kind, ${COLUMNS})`;
  if (engine === 'postgres') {
    const select = 'select $1, $2, * from unnest($3::bigint[], $4::int[], $5::int[], $6::text[])';
    const columns = [
      samples.map(sample => sample.at),
      samples.map(sample => toThousandths(sample.value)),
      samples.map(sample => sample.intervalSec ?? 0),
      samples.map(extraOf),
    ];
    await db.executeQuery(CompiledQuery.raw(`${insert} ${select}`, [sensorKey, code, ...columns]));
    return;
  }
  for (const chunk of inChunks(samples, ROWS_PER_INSERT)) {
    const values: unknown[] = [sensorKey, code];
    for (const sample of chunk) {
      values.push(sample.at, toThousandths(sample.value), sample.intervalSec ?? 0, extraOf(sample));
    }
    const rows = '(?,?,?,?),'.repeat(chunk.length).slice(0, -1);
    await db.executeQuery(
      CompiledQuery.raw(`${insert} select ?, ?, * from (values ${rows})`, values),
    );
  }
}
