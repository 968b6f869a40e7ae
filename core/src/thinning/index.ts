import type { Sample } from '../model';
import { MINUTE, SECOND } from '../time';

/** One reporting interval of one quantity, as far as it has been heard. */
export interface ThinningWindow {
  endsAt: number;
  intervalSec: number;
  /** The value that stands for the interval. */
  regular: number;
  lastKept: Sample;
  lowest: number;
  highest: number;
  /** Extremes that are kept when the interval ends, unless they are outdone first. */
  heldLow: Sample | null;
  heldHigh: Sample | null;
}

export interface Thinned {
  window: ThinningWindow;
  /** In time order, and each later than all that were kept before. */
  kept: Sample[];
}

export interface ThinningOptions {
  intervalSec: number;
  /** An extreme that is no further than this from the regular reading is let go. */
  tolerance: number;
  /** Keep this sample whatever its value, as when it changes a rule's state. */
  matters: boolean;
}

const floorTo = (at: number, step: number) => Math.floor(at / step) * step;

/** Whole seconds let two phones that heard one broadcast make one row. */
function stamp(sample: Sample, at: number, intervalSec: number, previous?: Sample): Sample {
  const earliest = previous ? previous.at + 1 : -Infinity;
  return { ...sample, intervalSec, at: Math.max(floorTo(at, SECOND), earliest) };
}

/** Gives up the extremes that are being held back. Due when the interval ends or listening stops. */
export function releaseExtremes(window: ThinningWindow): Thinned {
  const held = [window.heldLow, window.heldHigh].filter(sample => sample !== null);
  let { lastKept } = window;
  const kept = held
    .sort((a, b) => a.at - b.at)
    .map(sample => (lastKept = stamp(sample, sample.at, window.intervalSec, lastKept)));
  return { window: { ...window, lastKept, heldLow: null, heldHigh: null }, kept };
}

function openWindow(
  previous: ThinningWindow | null,
  sample: Sample,
  { intervalSec, matters }: ThinningOptions,
): Thinned {
  const released = previous && releaseExtremes(previous);
  const startsAt = floorTo(sample.at, intervalSec * SECOND);
  // A row for the snapped time may exist already, from before a restart or from another phone,
  // and the server would then drop this one. Nor is a reading made to look over a minute older.
  const snaps = previous !== null && !matters;
  const at = snaps ? startsAt + floorTo(sample.at - startsAt, MINUTE) : sample.at;
  const lastKept = stamp(sample, at, intervalSec, released?.window.lastKept);
  return {
    window: {
      endsAt: startsAt + intervalSec * SECOND,
      intervalSec,
      regular: sample.value,
      lastKept,
      lowest: sample.value,
      highest: sample.value,
      heldLow: null,
      heldHigh: null,
    },
    kept: [...(released?.kept ?? []), lastKept],
  };
}

/** Thins a stream of measurements to one per interval, without hiding a spike or a dip. */
export function thin(
  window: ThinningWindow | null,
  sample: Sample,
  options: ThinningOptions,
): Thinned {
  if (window && sample.at < window.lastKept.at - MINUTE) {
    // The clock was set back. Carrying on would date every reading after the last kept one.
    const restarted = openWindow(null, sample, options);
    return { ...restarted, kept: [...releaseExtremes(window).kept, ...restarted.kept] };
  }
  if (!window || sample.at >= window.endsAt || options.intervalSec !== window.intervalSec) {
    return openWindow(window, sample, options);
  }

  const { value } = sample;
  const widened = {
    ...window,
    lowest: Math.min(window.lowest, value),
    highest: Math.max(window.highest, value),
  };
  const standsOut = Math.abs(value - window.regular) > options.tolerance;
  const held = options.matters ? null : sample;
  if (standsOut && value < window.lowest) {
    widened.heldLow = held;
  } else if (standsOut && value > window.highest) {
    widened.heldHigh = held;
  }
  if (!options.matters) {
    return { window: widened, kept: [] };
  }

  const released = releaseExtremes(widened);
  const lastKept = stamp(sample, sample.at, window.intervalSec, released.window.lastKept);
  return { window: { ...released.window, lastKept }, kept: [...released.kept, lastKept] };
}
