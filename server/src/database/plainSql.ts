import { CompiledQuery } from 'kysely';
import type { Database } from './types';

export type Source = Pick<Database, 'db' | 'engine'>;

/** Plain SQL with `?` for each parameter, for paths on which the query builder costs too much. */
export async function runSql<Row>({ db, engine }: Source, text: string, parameters: unknown[]) {
  let position = 0;
  const numbered = engine === 'sqlite' ? text : text.replaceAll('?', () => `$${++position}`);
  return (await db.executeQuery<Row>(CompiledQuery.raw(numbered, parameters))).rows;
}

/** A condition on a column of whole numbers, with the whole list as its one parameter. */
export const isAnyOf = ({ engine }: Source, numbers: number[]) =>
  engine === 'sqlite'
    ? { condition: 'in (select value from json_each(?))', parameter: JSON.stringify(numbers) }
    : { condition: '= any(?)', parameter: numbers };

export function* inChunks<Item>(items: readonly Item[], size: number): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
  }
}
