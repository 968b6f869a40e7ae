import {
  presenceValue,
  readingKinds,
  type ReadingKind,
  type Sample,
} from '@sensor-companion/core/model';
import { HOUR, SECOND, toIso } from '@sensor-companion/core/time';
import type { Transaction } from '../database/types';
import { updateRollups } from '../rollups/update';
import type { StoredSensor } from '../sensors/store';
import { withoutDuplicates } from './duplicates';
import { insertRows } from './rows';
import { trackOf } from './track';

const byTime = (a: Sample, b: Sample) => a.at - b.at;

function newestAt({ latest }: StoredSensor, kind: ReadingKind): number {
  return latest[kind] ? Date.parse(latest[kind].at) : -Infinity;
}

function usualIntervalSec({ settings }: StoredSensor, kind: ReadingKind): number | undefined {
  if (kind === 'battery') {
    return HOUR / SECOND;
  }
  return readingKinds[kind].nature === 'measurement' ? settings.reportIntervalSec : undefined;
}

/** Stores a locked sensor's samples with their rollups. Gives those that were new, oldest first. */
export async function storeSamples(tx: Transaction, sensor: StoredSensor, samples: Sample[]) {
  let stored: Sample[] = [];
  for (const kind of new Set(samples.map(sample => sample.kind))) {
    const track = trackOf(tx, sensor, kind);
    const ofKind = samples.filter(sample => sample.kind === kind).sort(byTime);
    const fresh = await withoutDuplicates(track, ofKind, newestAt(sensor, kind));
    if (fresh.length > 0) {
      const intervalSec = usualIntervalSec(sensor, kind);
      fresh.forEach(sample => (sample.intervalSec ??= intervalSec));
      await insertRows(track, fresh);
      await updateRollups(track, fresh);
      stored = stored.length > 0 ? stored.concat(fresh).sort(byTime) : fresh;
    }
  }
  return stored;
}

const wasHeard = ({ kind, value }: Sample) =>
  kind !== 'presence' || value !== presenceValue.outOfRange;

/** Moves the sensor's headline on to newly stored samples, unless they came late. */
export function noteLatest(sensor: StoredSensor, stored: Sample[]) {
  const lastOfKind = new Map<ReadingKind, Sample>();
  stored.forEach(sample => lastOfKind.set(sample.kind, sample));
  for (const { kind, at, value, extra } of lastOfKind.values()) {
    if (at > newestAt(sensor, kind)) {
      sensor.latest[kind] = { at: toIso(at), value, extra };
      sensor.batteryPct = kind === 'battery' ? Math.round(value) : sensor.batteryPct;
    }
  }
  const heardAt = stored.findLast(wasHeard)?.at;
  if (heardAt !== undefined) {
    sensor.lastSeenAt = Math.max(heardAt, sensor.lastSeenAt ?? heardAt);
  }
}
