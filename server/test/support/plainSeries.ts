import { HOUR, zoneOffset } from '@sensor-companion/core/time';

// What the series route must give, worked out the slow way from raw rows, oldest first.

const isGap = (reading, next) =>
  next.at - reading.at > Math.max(5 * 60_000, 1500 * reading.intervalSec);

function heldMs(reading, next, end) {
  if (!next) {
    return Math.min(reading.intervalSec * 1000, end - reading.at);
  }
  return isGap(reading, next) ? reading.intervalSec * 1000 : next.at - reading.at;
}

export function plainStatistics(rows, end) {
  let [min, max, held, sum] = [Infinity, -Infinity, 0, 0];
  rows.forEach((row, index) => {
    const weight = heldMs(row, rows[index + 1], end);
    [min, max] = [Math.min(min, row.value), Math.max(max, row.value)];
    held += weight;
    sum += weight * row.value;
  });
  return { min, mean: sum / held, max, count: rows.length, seconds: held / 1000 };
}

export const plainGaps = (rows, { from, to }) =>
  rows
    .slice(0, -1)
    .flatMap((row, index) => (isGap(row, rows[index + 1]) ? [[row.at, rows[index + 1].at]] : []))
    .map(([start, end]) => ({ from: Math.max(start, from), to: Math.min(end, to) }))
    .filter(gap => gap.from < gap.to);

export function plainOutside(rows, end, isOutside) {
  const held = rows.map((row, index) => (isOutside(row) ? heldMs(row, rows[index + 1], end) : 0));
  return held.reduce((sum, ms) => sum + ms, 0) / 1000;
}

/** Names the bucket of a moment by the zone's wall clock. Weeks start on Monday, 5 January 1970. */
export function plainBucketName(at, stepMs, timeZone) {
  const offset = zoneOffset(at, timeZone);
  const index = Math.floor((at + offset - 96 * HOUR) / stepMs);
  return stepMs > HOUR ? `${index}` : `${index} ${offset}`;
}
