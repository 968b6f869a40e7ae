import { sql } from 'kysely';
import type { Engine } from './types';

/** A table of whole numbers with one column, `list.value`, sent as a single parameter. */
export const listOf = (engine: Engine, numbers: number[]) =>
  engine === 'sqlite'
    ? sql`json_each(${JSON.stringify(numbers)}) as list`
    : sql`unnest(${numbers}::bigint[]) as list(value)`;

export function* inChunks<Item>(items: readonly Item[], size: number): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
  }
}
