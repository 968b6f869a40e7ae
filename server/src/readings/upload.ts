import type { RouteReply, RouteRequest, uploadReadings } from '@sensor-companion/core/api';
import type { Sample } from '@sensor-companion/core/model';
import { isoReader } from '@sensor-companion/core/time';
import type { Server } from '../feature';
import type { Caller } from '../http/handle';
import { lockSensors, NO_SUCH_SENSOR, saveSensor } from '../sensors/store';
import { checkRow } from './checkRow';
import { noteLatest, storeSamples } from './store';

type Receipt = RouteReply<typeof uploadReadings>;

interface Group {
  sensorId: string;
  samples: Sample[];
  indexes: number[];
}

/** Rows, rollups and whatever the hooks add are on disk together before this returns. */
export async function upload(
  { database, hooks, clock }: Server,
  caller: Caller,
  { readings: rows, timeZone = 'UTC' }: RouteRequest<typeof uploadReadings>['body'],
): Promise<Receipt> {
  const now = clock.now();
  const readTime = isoReader();
  let group: Group | undefined;
  const rejected: Receipt['rejected'] = [];
  const bySensor = new Map<string, Group>();
  rows.forEach((row, index) => {
    const checked = checkRow(row, now, readTime);
    if (typeof checked === 'string') {
      rejected.push({ index, reason: checked });
      return;
    }
    const { sensorId } = checked;
    if (group?.sensorId !== sensorId) {
      group = bySensor.get(sensorId) ?? { sensorId, samples: [], indexes: [] };
      bySensor.set(sensorId, group);
    }
    group.samples.push(checked);
    group.indexes.push(index);
  });

  let stored = 0;
  if (bySensor.size > 0) {
    await database.transaction(async tx => {
      for (const sensor of await lockSensors(tx, caller.accountId, [...bySensor.keys()])) {
        const samples = await storeSamples(
          tx,
          sensor,
          bySensor.get(sensor.id)?.samples ?? [],
          timeZone,
        );
        bySensor.delete(sensor.id);
        if (samples.length > 0) {
          await hooks.readingsStored.run(tx, { sensor, samples, caller });
          noteLatest(sensor, samples);
          await saveSensor(tx, sensor);
          stored += samples.length;
        }
      }
    });
  }

  for (const { indexes } of bySensor.values()) {
    indexes.forEach(index => rejected.push({ index, reason: `sensorId: ${NO_SUCH_SENSOR}` }));
  }
  rejected.sort((a, b) => a.index - b.index);
  return { stored, duplicates: rows.length - stored - rejected.length, rejected };
}
