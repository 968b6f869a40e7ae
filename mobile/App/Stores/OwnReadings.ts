import type { ReadingKind, Sample } from '@sensor-companion/core/model';
import type { TimeRange } from '@sensor-companion/core/time';
import { useEffect, useState } from 'react';
import { useHousehold } from './RuntimeProvider';

const NONE: Sample[] = [];

function merged(samples: Sample[]): Sample[] {
  const byTime = new Map(samples.map(sample => [sample.at, sample]));
  return [...byTime.values()].sort((a, b) => a.at - b.at);
}

/**
 * What this phone has queued or heard in a range, oldest first. Uploaded ones stay, so that none
 * blinks out between the upload and the next fetch.
 */
export function useOwnReadings(
  sensorId: string,
  kind: ReadingKind | undefined,
  { from, to }: TimeRange,
) {
  const { readings, queue } = useHousehold();
  const source = `${sensorId} ${kind}`;
  const [own, setOwn] = useState({ source, samples: NONE });

  useEffect(() => {
    let isCurrent = true;
    let arrived: Sample[] = [];
    const belongs = (sample: Sample) => sample.kind === kind && sample.at >= from && sample.at < to;

    function show() {
      const batch = arrived;
      arrived = [];
      if (isCurrent) {
        setOwn(before => {
          const kept = before.source === source ? before.samples.filter(belongs) : NONE;
          return { source, samples: merged(kept.concat(batch)) };
        });
      }
    }
    // A sensor's log arrives as thousands of readings in one go, and is sorted once.
    function take(sample: Sample) {
      if (belongs(sample) && arrived.push(sample) === 1) {
        queueMicrotask(show);
      }
    }

    const unsubscribe = readings.subscribe(sample => sample.sensorId === sensorId && take(sample));
    // The queue reports its own storage failures.
    queue.read(sensorId, { from, to }).then(
      queued => queued.forEach(take),
      () => {},
    );
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [readings, queue, source, sensorId, kind, from, to]);

  return own.source === source ? own.samples : NONE;
}
