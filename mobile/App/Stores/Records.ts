import { editRecord, listRecords } from '@sensor-companion/core/api';
import { readingKinds, type JsonObject, type Sensor } from '@sensor-companion/core/model';
import { nightRecords, type RecordKind } from '@sensor-companion/core/sensorTypes';
import { DAY, MINUTE, SECOND, type TimeRange } from '@sensor-companion/core/time';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import * as v from 'valibot';
import { keptOffline } from '../Services/Cache';
import { historyKey, rangeQuery } from '../Services/History/historyCache';
import { useLoad } from './Load';
import { useOwnReadings } from './OwnReadings';
import { useRuntime } from './RuntimeProvider';
import { useNow } from './useNow';

type Readable<Item> = Pick<RecordKind<never, Item>, 'readingKind' | 'fromWire' | 'extend'>;

const RECENT = { back: 3 * DAY, ahead: 7 * DAY };
/** A reading this much older than a fetch may still have been on its way to the server. */
const UPLOAD_LAG = 10 * SECOND;

const recordsKey = (sensorId: string) => [...historyKey(sensorId), 'records'];

function useFetchedRecords<Item>(
  sensorId: string,
  kind: Readable<Item>,
  key: TimeRange | 'recent' | 'aroundNow',
  range: TimeRange,
) {
  const { api, clock } = useRuntime();
  const query = useQuery({
    ...keptOffline,
    queryKey: [...recordsKey(sensorId), key],
    placeholderData: keepPreviousData,
    async queryFn({ signal }) {
      const knownUntil = clock.now() - UPLOAD_LAG;
      const reply = await api.call(listRecords, { query: rangeQuery(sensorId, range) }, { signal });
      return { knownUntil, items: v.parse(v.array(kind.fromWire), reply.records) };
    },
  });
  const { data } = query;
  // A sensor's log can bring an event from before the fetch, and one that is given twice counts once.
  const isEvent = kind.readingKind && readingKinds[kind.readingKind].nature === 'event';
  const ownFrom = isEvent ? range.from : data?.knownUntil;
  const own = useOwnReadings(sensorId, kind.readingKind, {
    from: (kind.extend && ownFrom) ?? range.to,
    to: range.to,
  });
  const minute = Math.floor(useNow() / MINUTE) * MINUTE;
  const records = useMemo(() => {
    const items = data?.items ?? [];
    // The server may have seen a grace end within the minute that this phone is still counting.
    const now = Math.max(minute, (data?.knownUntil ?? 0) + UPLOAD_LAG);
    return kind.extend?.(items, own, now) ?? items;
  }, [data, kind, minute, own]);
  return { records, isKnown: data !== undefined, load: useLoad(query) };
}

/** Nights, doses and so on in a range, with what this phone has heard since they were fetched. */
export const useRecords = <Item>(sensor: Sensor, kind: Readable<Item>, { from, to }: TimeRange) =>
  useFetchedRecords(sensor.id, kind, { from, to }, { from, to });

/** For a chart: a little more than its range, so that a moving or zoomed one seldom needs a fetch. */
export function useRecordsAround<Item>(sensor: Sensor, kind: Readable<Item>, shown: TimeRange) {
  const today = Math.floor(useRuntime().clock.now() / DAY) * DAY;
  const aroundNow = { from: today - RECENT.back, to: today + RECENT.ahead };
  const days = { from: Math.floor(shown.from / DAY) * DAY, to: Math.ceil(shown.to / DAY) * DAY };
  const isAroundNow = days.from >= aroundNow.from && days.to <= aroundNow.to;
  const range = isAroundNow ? aroundNow : days;
  return useFetchedRecords(sensor.id, kind, isAroundNow ? 'aroundNow' : days, range);
}

/** The last few days and the week ahead, under one key, so that they outlast midnight offline. */
export function useRecentRecords<Item>(sensor: Sensor, kind: Readable<Item>, since = Infinity) {
  const today = Math.floor(useRuntime().clock.now() / DAY) * DAY;
  const range = { from: Math.min(today, since) - RECENT.back, to: today + RECENT.ahead };
  return useFetchedRecords(sensor.id, kind, 'recent', range);
}

/** However long ago the sensor last reported. */
export function useLatestNight(sensor: Sensor) {
  const heardAt = sensor.latest.sleepPhase?.at;
  const since = heardAt === undefined ? undefined : Date.parse(heardAt);
  const { records, ...rest } = useRecentRecords(sensor, nightRecords, since);
  return { night: records.at(-1), ...rest };
}

export function useEditRecord(sensorId: string, recordId: string) {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (body: JsonObject) =>
      api.call(editRecord, { params: { sensorId, recordId }, body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: recordsKey(sensorId) }),
  });
}
