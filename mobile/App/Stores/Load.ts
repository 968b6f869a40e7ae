import { useReadOnly } from './Connection';

interface Fetched {
  data: unknown;
  isError: boolean;
  isFetching: boolean;
  isPlaceholderData: boolean;
  refetch(): unknown;
}

export type Load = ReturnType<typeof useLoad>;

/** How far the queries behind one chart or list have come, taken together. */
export function useLoad(...queries: Fetched[]) {
  const isOffline = useReadOnly();
  const hasFailed = queries.some(query => query.isError && !query.isFetching);
  const isWaiting = queries.some(query => query.data === undefined || query.isPlaceholderData);
  const online = hasFailed ? 'failed' : isWaiting ? 'loading' : 'ready';
  return {
    state: isOffline ? 'offline' : online,
    retry: () => queries.forEach(query => query.refetch()),
  } as const;
}
