import { TIME_FORMAT } from '@sensor-companion/core/api';
import {
  limits,
  readingKinds,
  type JsonObject,
  type ReadingKind,
  type SensorSample,
} from '@sensor-companion/core/model';
import { DAY, MINUTE, parseIsoTime, SECOND } from '@sensor-companion/core/time';
import { fromThousandths, toThousandths } from './track';

const LONGEST_INTERVAL_SEC = (7 * DAY) / SECOND;

const isObject = (value: unknown): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isKind = (kind: unknown): kind is ReadingKind =>
  typeof kind === 'string' && Object.hasOwn(readingKinds, kind);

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
export function checkRow(row: unknown, now: number): SensorSample | string {
  if (!isObject(row)) {
    return 'A reading is an object with sensorId, at, kind and value.';
  }
  const { sensorId, kind, value } = row;
  const [intervalSec, extra] = [row.intervalSec ?? undefined, row.extra ?? undefined];
  if (typeof sensorId !== 'string' || sensorId.length > 128 || sensorId.includes('\0')) {
    return "sensorId: Give the sensor's id.";
  }
  const at = typeof row.at === 'string' ? parseIsoTime(row.at) : NaN;
  if (Number.isNaN(at)) {
    return `at: ${TIME_FORMAT}`;
  }
  if (at > now + limits.aheadOfServerMs) {
    return `at: The time is over ${limits.aheadOfServerMs / MINUTE} minutes ahead of the server.`;
  }
  if (!isKind(kind)) {
    return `kind: The kinds are ${Object.keys(readingKinds).join(', ')}.`;
  }
  const { min, max, nature } = readingKinds[kind];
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
