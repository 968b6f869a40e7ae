import { getExcursions, getFirstReading } from '@sensor-companion/core/api';
import type { ReadingKind, Sensor } from '@sensor-companion/core/model';
import type { Limits } from '@sensor-companion/core/sensorTypes';
import type { Series, SeriesRequest } from '@sensor-companion/core/series';
import type { TimeRange } from '@sensor-companion/core/time';
import { keepPreviousData, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { linePoints } from '../Helpers/Charts/reduced';
import { useFormat } from '../Localization/FormatContext';
import { keptOffline } from '../Services/Cache';
import { bestKnown, historyKey, rangeQuery, seriesQuery } from '../Services/History/historyCache';
import { useLoad } from './Load';
import { useOwnReadings } from './OwnReadings';
import { useRuntime } from './RuntimeProvider';

interface SeriesOptions {
  points?: number;
  minStepMs?: number;
  /** Not kept for use offline. */
  zoomed?: boolean;
}

function useRequest(kind: ReadingKind, { from, to }: TimeRange, options: SeriesOptions) {
  const { points = linePoints({ from, to }), minStepMs } = options;
  const { timeZone } = useFormat().reader;
  return useMemo(
    (): SeriesRequest => ({ kind, from, to, points, timeZone, minStepMs }),
    [kind, from, to, points, timeZone, minStepMs],
  );
}

/** Always has something to draw at once: the server's series, or what the phone already holds. */
export function useSeries(
  sensorId: string,
  kind: ReadingKind,
  range: TimeRange,
  options: SeriesOptions = {},
) {
  const { api, queryClient } = useRuntime();
  const request = useRequest(kind, range, options);
  const query = useQuery(seriesQuery(api, sensorId, request, !options.zoomed));
  const own = useOwnReadings(sensorId, kind, request);
  const { data } = query;
  const series = useMemo(
    () => bestKnown(queryClient, sensorId, request, data, own),
    [data, own, request, queryClient, sensorId],
  );
  return { series, load: useLoad(query) };
}

const dataOf = (results: UseQueryResult<Series>[]) => results.map(result => result.data);

/** Another sensor's series over the same range, or any sensor's from `shiftMs` earlier. */
interface Counterpart {
  sensorId: string;
  shiftMs: number;
}

/** Gives each its `series`. Keep `counterparts` the same array while they are the same. */
export function useCounterparts<Each extends Counterpart>(
  counterparts: Each[],
  kind: ReadingKind,
  range: TimeRange,
) {
  const { api, queryClient } = useRuntime();
  const request = useRequest(kind, range, {});
  const wanted = useMemo(
    () =>
      counterparts.map(each => ({
        ...each,
        request: { ...request, from: request.from - each.shiftMs, to: request.to - each.shiftMs },
      })),
    [counterparts, request],
  );
  const fetched = useQueries({
    queries: wanted.map(each => seriesQuery(api, each.sensorId, each.request, false)),
    combine: dataOf,
  });
  return useMemo(
    () =>
      wanted.map((each, index) => ({
        ...each,
        series: bestKnown(queryClient, each.sensorId, each.request, fetched[index]),
      })),
    [wanted, fetched, queryClient],
  );
}

export const hasLimits = (limits: Limits | undefined): limits is Limits =>
  limits !== undefined && (limits.thresholdLow !== null || limits.thresholdHigh !== null);

export const limitsQuery = (limits: Limits | undefined) => ({
  low: limits?.thresholdLow ?? undefined,
  high: limits?.thresholdHigh ?? undefined,
  thresholdUnit: limits?.thresholdUnit,
});

/** A route of its own, so the chart never waits for it. */
export function useTimeOutside(sensorId: string, range: TimeRange, limits: Limits | undefined) {
  const { api } = useRuntime();
  const query = { ...rangeQuery(sensorId, range), ...limitsQuery(limits), limit: 0 };
  const { data, isPlaceholderData } = useQuery({
    queryKey: [...historyKey(sensorId), 'outside', query],
    queryFn: ({ signal }) => api.call(getExcursions, { query }, { signal }),
    enabled: hasLimits(limits),
    placeholderData: keepPreviousData,
  });
  return data && { seconds: data.seconds, exact: !isPlaceholderData };
}

/** Where "all time" starts: a sensor may bring a log from before it was added. */
export function useHistoryStart({ id: sensorId, createdAt }: Sensor): number {
  const { api } = useRuntime();
  const addedAt = Date.parse(createdAt);
  const { data } = useQuery({
    ...keptOffline,
    queryKey: [...historyKey(sensorId), 'first'],
    queryFn: ({ signal }) => api.call(getFirstReading, { query: { sensorId } }, { signal }),
    select: ({ at }) => (at && Date.parse(at) < addedAt ? Date.parse(at) : undefined),
  });
  return data ?? addedAt;
}
