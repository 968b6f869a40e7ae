import type { Sensor } from '@sensor-companion/core/model';
import type { TimeRange } from '@sensor-companion/core/time';
import type { ListRowProps } from '../../Components/ListRow';
import type { Pages } from '../../Stores/Events';

/** A row of History's list. One that has no length starts and ends at the same time. */
export interface HistoryEvent extends TimeRange {
  key: string;
  /** Called only for the rows that are on screen. */
  describe(): Pick<ListRowProps, 'icon' | 'title' | 'detail' | 'tone'>;
}

/** Newest first. */
export type UseEvents = (sensor: Sensor, range: TimeRange) => Pages<HistoryEvent>;

/** Mixes a whole list into a paged one, holding back what belongs after the pages so far. */
export function interleaved(
  { items, more }: Pick<Pages<HistoryEvent>, 'items' | 'more'>,
  others: HistoryEvent[],
): HistoryEvent[] {
  const oldest = (more && items.at(-1)?.from) ?? -Infinity;
  return items.concat(others.filter(({ from }) => from >= oldest)).sort((a, b) => b.from - a.from);
}
