import { SECOND } from './durations';

/** A zone has many spellings, and a request may send any of them. */
const CACHED_FORMATS = 500;

const formats = new Map<string, Intl.DateTimeFormat>();

function formatIn(timeZone: string): Intl.DateTimeFormat {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  if (formats.size > CACHED_FORMATS) {
    formats.clear();
  }
  formats.set(timeZone, format);
  return format;
}

/**
 * Milliseconds ahead of UTC. Read from plain digits, because `@date-fns/tz` needs the `longOffset`
 * zone names that Hermes lacks.
 */
export function zoneOffset(at: number, timeZone: string): number {
  const digits = formatIn(timeZone).format(at).match(/\d+/g) ?? [];
  const [month = 1, day, year = 0, hour = 0, minute, second] = digits.map(Number);
  return (
    Date.UTC(year, month - 1, day, hour % 24, minute, second) - Math.floor(at / SECOND) * SECOND
  );
}
