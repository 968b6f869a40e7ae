export interface ValueAxis {
  min: number;
  max: number;
  ticks: number[];
}

/** The smallest of 1, 2 or 5 times a power of ten that is at least `rough`. */
function roundStep(rough: number): number {
  const power = 10 ** Math.floor(Math.log10(rough));
  return power * ([1, 2, 5].find(factor => factor * power >= rough) ?? 10);
}

interface AxisOptions {
  /** About how many steps to divide it into. */
  steps: number;
  /** Keeps a flat or barely moving series from being blown up into drama. */
  minSpan: number;
}

/**
 * An axis that holds `low` to `high`, labelled at round values. It ends on a half step: close to the
 * data, and yet unmoved by most new readings.
 */
export function valueAxis(low: number, high: number, { steps, minSpan }: AxisOptions): ValueAxis {
  const margin = Math.max(0, minSpan - (high - low)) / 2;
  const step = roundStep((high - low + 2 * margin) / steps);
  const foot = Math.floor((2 * (low - margin)) / step + 1e-9) / 2;
  const top = Math.ceil((2 * (high + margin)) / step - 1e-9) / 2;
  // Rounding removes binary error, and adding zero removes −0.
  const valueAt = (index: number) => Math.round(index * step * 1e6) / 1e6 + 0;
  const first = Math.ceil(foot);
  return {
    min: valueAt(foot),
    max: valueAt(top),
    ticks: Array.from({ length: Math.floor(top) - first + 1 }, (_, index) =>
      valueAt(first + index),
    ),
  };
}

/** Whole numbers from zero. */
export const countAxis = (highest: number): ValueAxis =>
  valueAxis(0, Math.max(highest, 3), { steps: 4, minSpan: 0 });
