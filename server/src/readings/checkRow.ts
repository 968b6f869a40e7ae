import { TIME_FORMAT } from '@sensor-companion/core/api';
import {
  limits,
  readingKinds,
  type JsonObject,
  ReadingKind,
  type ReadingKindTraits,
  type SensorSample,
} from '@sensor-companion/core/model';
import { DAY, MINUTE, SECOND } from '@sensor-companion/core/time';
import { fromThousandths, toThousandths } from './track';

const LONGEST_INTERVAL_SEC = (7 * DAY) / SECOND;

const isObject = (value: unknown): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const kinds = new Map<unknown, ReadingKindTraits & { kind: ReadingKind }>(
  ReadingKind.options.map(kind => [kind, { kind, ...readingKinds[kind] }]),
);

function fitsExtra(extra: unknown): extra is JsonObject {
  try {
    return isObject(extra) && Buffer.byteLength(JSON.stringify(extra)) <= limits.extraBytes;
  } catch {
    // Nested too deep to be written at all.
    return false;
  }
}

/**
 * An uploaded row as a sample, or the reason why it is rejected. Checked by hand, since a schema
 * costs more per row than storing it does.
 */
export function checkRow(
  row: unknown,
  now: number,
  readTime: (text: string) => number,
): SensorSample | string {
  if (!isObject(row)) {
    return 'A reading is an object with sensorId, at, kind and value.';
  }
  const { sensorId, value } = row;
  const intervalSec = row.intervalSec ?? undefined;
  const extra = row.extra ?? undefined;
  if (typeof sensorId !== 'string' || sensorId.length > 128 || sensorId.includes('\0')) {
    return "sensorId: Give the sensor's id.";
  }
  const at = typeof row.at === 'string' ? readTime(row.at) : NaN;
  if (Number.isNaN(at)) {
    return `at: ${TIME_FORMAT}`;
  }
  if (at > now + limits.aheadOfServerMs) {
    return `at: The time is over ${limits.aheadOfServerMs / MINUTE} minutes ahead of the server.`;
  }
  const traits = kinds.get(row.kind);
  if (!traits) {
    return `kind: The kinds are ${ReadingKind.options.join(', ')}.`;
  }
  const { kind, min, max, nature } = traits;
  if (typeof value !== 'number' || !(value >= min && value <= max)) {
    return `value: A ${kind} reading is a number from ${min} to ${max}.`;
  }
  if (nature !== 'measurement' && !Number.isInteger(value)) {
    return `value: A ${kind} reading is a whole number.`;
  }
  if (
    intervalSec !== undefined &&
    (typeof intervalSec !== 'number' || !(intervalSec > 0 && intervalSec <= LONGEST_INTERVAL_SEC))
  ) {
    return `intervalSec: The interval is above 0 and at most ${LONGEST_INTERVAL_SEC} seconds.`;
  }
  if (extra !== undefined && !fitsExtra(extra)) {
    return `extra: It is an object of at most ${limits.extraBytes} bytes.`;
  }
  return {
    sensorId,
    at,
    kind,
    value: fromThousandths(toThousandths(value)),
    intervalSec: intervalSec && nature !== 'event' ? Math.ceil(intervalSec) : undefined,
    extra,
  };
}
