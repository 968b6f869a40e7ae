export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A half-open span of epoch milliseconds. */
export interface TimeRange {
  from: number;
  to: number;
}

export const toIso = (at: number): string => new Date(at).toISOString();

/** A silence longer than this between two readings is a gap. */
export const gapAfterMs = (intervalSec: number): number =>
  Math.max(1.5 * intervalSec * SECOND, 5 * MINUTE);
