import { getExcursions, listNotifications, listReadings } from '@sensor-companion/core/api';
import type { ReadingKind } from '@sensor-companion/core/model';
import type { Limits } from '@sensor-companion/core/sensorTypes';
import type { TimeRange } from '@sensor-companion/core/time';
import { useInfiniteQuery } from '@tanstack/react-query';
import { historyKey, rangeQuery } from '../Services/History/historyCache';
import { useLoad, type Load } from './Load';
import { useOwnReadings } from './OwnReadings';
import { useRuntime } from './RuntimeProvider';
import { hasLimits, limitsQuery } from './Series';

const PAGE_ROWS = 50;

export interface Pages<Item> {
  items: Item[];
  load: Load;
  /** Fetches the next page. Absent after the last. */
  more?: () => void;
}

type FetchPage<Item> = (
  cursor: string | undefined,
  signal: AbortSignal,
) => Promise<{ items: Item[]; next: string | undefined }>;

function usePages<Item>(
  queryKey: unknown[],
  fetchPage: FetchPage<Item>,
  enabled = true,
): Pages<Item> {
  const query = useInfiniteQuery({
    queryKey,
    enabled,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.next,
  });
  const more = () => void query.fetchNextPage({ cancelRefetch: false });
  return {
    items: query.data?.pages.flatMap(page => page.items) ?? [],
    load: useLoad(query),
    more: query.hasNextPage ? more : undefined,
  };
}

/** Newest first, with those that this phone has not uploaded yet on top. */
export function useReadingPages(sensorId: string, kind: ReadingKind, range: TimeRange) {
  const { api } = useRuntime();
  const asked = {
    ...rangeQuery(sensorId, range),
    kind,
    order: 'newest',
    limit: PAGE_ROWS,
  } as const;
  const pages = usePages([...historyKey(sensorId), 'readings', asked], async (cursor, signal) => {
    const page = await api.call(listReadings, { query: { ...asked, cursor } }, { signal });
    const items = page.readings.map(({ at, value }) => ({ at: Date.parse(at), value }));
    return { items, next: page.nextCursor ?? undefined };
  });
  const newestAt = pages.items[0]?.at ?? range.from - 1;
  const unsent = useOwnReadings(sensorId, kind, range).filter(
    ({ at }) => at > newestAt && at < range.to,
  );
  return { ...pages, items: [...unsent.reverse(), ...pages.items] };
}

/** The times that a temperature went outside its limits, newest first. */
export function useExcursions(sensorId: string, range: TimeRange, limits: Limits | undefined) {
  const { api } = useRuntime();
  const asked = { ...rangeQuery(sensorId, range), ...limitsQuery(limits), limit: PAGE_ROWS };
  return usePages([...historyKey(sensorId), 'excursions', asked], async (to = asked.to, signal) => {
    const { count, excursions } = hasLimits(limits)
      ? await api.call(getExcursions, { query: { ...asked, to } }, { signal })
      : { count: 0, excursions: [] };
    return {
      items: excursions.map(each => ({
        ...each,
        from: Date.parse(each.from),
        to: Date.parse(each.to),
      })),
      next: count > excursions.length ? excursions.at(-1)?.from : undefined,
    };
  });
}

/** Every alert that was raised, also those that quiet hours kept from being shown. */
export function useNotificationPages(sensorId: string, range: TimeRange, isShown: boolean) {
  const { api } = useRuntime();
  const asked = rangeQuery(sensorId, range);
  return usePages(
    [...historyKey(sensorId), 'notifications', asked],
    async (cursor, signal) => {
      const page = await api.call(listNotifications, { query: { ...asked, cursor } }, { signal });
      return { items: page.notifications, next: page.nextCursor ?? undefined };
    },
    isShown,
  );
}
