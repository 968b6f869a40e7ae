import type { TimeRange } from '@sensor-companion/core/time';

// These run on the UI thread during a gesture, so they use nothing from other files.

const CLOSEST_SPAN_MS = 120_000;

/** Moves a range inside the bounds, shortening it only if it cannot fit. */
export function keepWithin(range: TimeRange, bounds: TimeRange): TimeRange {
  'worklet';
  const span = Math.min(range.to - range.from, bounds.to - bounds.from);
  const from = Math.round(Math.max(bounds.from, Math.min(range.from, bounds.to - span)));
  return { from, to: Math.min(bounds.to, from + Math.round(span)) };
}

/** Magnifies by `scale`, holding still the moment at `anchor`: 0 is the left edge, 1 the right. */
export function zoomed(
  range: TimeRange,
  scale: number,
  anchor: number,
  bounds: TimeRange,
): TimeRange {
  'worklet';
  const span = range.to - range.from;
  const next = Math.max(span / scale, CLOSEST_SPAN_MS);
  const from = range.from + (span - next) * anchor;
  return keepWithin({ from, to: from + next }, bounds);
}

/** Moves later by a share of the range's own length. */
export function panned(range: TimeRange, share: number, bounds: TimeRange): TimeRange {
  'worklet';
  const shift = (range.to - range.from) * share;
  return keepWithin({ from: range.from + shift, to: range.to + shift }, bounds);
}

/** Makes a picture of `drawn` look like one of `wanted`, when applied about its centre. */
export function stretch(drawn: TimeRange, wanted: TimeRange, width: number) {
  'worklet';
  const span = wanted.to - wanted.from;
  const centreShift = (drawn.from - wanted.from + (drawn.to - wanted.to)) / 2;
  return { translateX: (centreShift / span) * width, scaleX: (drawn.to - drawn.from) / span };
}

/** The index of the ascending position that is closest to `x`, or −1 if there are none. */
export function nearestIndex(positions: readonly number[], x: number): number {
  'worklet';
  let low = 0;
  let high = positions.length - 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (x > ((positions[middle] ?? 0) + (positions[middle + 1] ?? 0)) / 2) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return high;
}

export function isSameRange(one: TimeRange, other: TimeRange): boolean {
  'worklet';
  return one.from === other.from && one.to === other.to;
}
