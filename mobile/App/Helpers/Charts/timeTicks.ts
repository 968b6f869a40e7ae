import { DAY, HOUR, MINUTE, type TimeRange } from '@sensor-companion/core/time';
import { textWidth } from './textWidth';

export type TickStyle = 'time' | 'hour' | 'weekday' | 'day' | 'month' | 'year';

interface TimeTick {
  at: number;
  label: string;
  /** The label's box, which lies wholly inside the axis. */
  left: number;
  width: number;
}

interface Step {
  ms: number;
  /** The moment of the `index`th tick, counted from the start of a larger unit around `origin`. */
  nth(origin: Date, index: number): Date;
  style(tick: Date, spanMs: number): TickStyle;
  /** The label names the whole step, and sits in its middle. */
  centred?: boolean;
}

const isMidnight = (tick: Date) => tick.getHours() === 0 && tick.getMinutes() === 0;

const minutes = (count: number): Step => ({
  ms: count * MINUTE,
  nth: (origin, index) => {
    const intoHour = origin.getMinutes() * MINUTE + (origin.getTime() % MINUTE);
    return new Date(origin.getTime() - intoHour + index * count * MINUTE);
  },
  style: tick => (isMidnight(tick) ? 'weekday' : 'time'),
});

const hours = (count: number): Step => ({
  ms: count * HOUR,
  nth: (origin, index) =>
    new Date(origin.getFullYear(), origin.getMonth(), origin.getDate(), index * count),
  style: tick => (isMidnight(tick) ? 'weekday' : 'hour'),
});

const days = (count: number): Step => ({
  ms: count * DAY,
  nth: (origin, index) => {
    const [year, month, date] = [origin.getFullYear(), origin.getMonth(), origin.getDate()];
    // Counted from a fixed Monday, so that the same days stay labelled while the chart is panned.
    const intoStep = (Date.UTC(year, month, date) / DAY + 3) % count;
    return new Date(year, month, date - intoStep + index * count);
  },
  style: (_, spanMs) => (spanMs < 8 * DAY ? 'weekday' : 'day'),
  centred: true,
});

const months = (count: number): Step => ({
  ms: count * 30.4 * DAY,
  nth: (origin, index) => new Date(origin.getFullYear(), index * count),
  style: tick => (tick.getMonth() === 0 ? 'year' : 'month'),
});

const years = (count: number): Step => ({
  ms: count * 365 * DAY,
  nth: (origin, index) => new Date((Math.floor(origin.getFullYear() / count) + index) * count, 0),
  style: () => 'year',
});

const STEPS = [
  ...[1, 2, 5, 10, 15, 30].map(minutes),
  ...[1, 2, 3, 6, 12].map(hours),
  ...[1, 2, 3, 7, 14].map(days),
  ...[1, 2, 3, 6].map(months),
  ...[1, 2, 5, 10, 20, 50].map(years),
];

interface TickOptions {
  width: number;
  fontSize: number;
  label(at: number, style: TickStyle): string;
  isByDay?: boolean;
}

/** Undefined if this step's labels would touch. */
function ticksAt(step: Step, range: TimeRange, options: TickOptions): TimeTick[] | undefined {
  const { width, fontSize, label } = options;
  const span = range.to - range.from;
  const origin = new Date(range.from);
  const space = fontSize * 0.6;
  const ticks: TimeTick[] = [];
  let previous = { at: -Infinity, right: -Infinity };
  for (let index = 0; ; index++) {
    const tick = step.nth(origin, index);
    const at = tick.getTime();
    const labelAt = step.centred ? at + DAY / 2 : at;
    if (labelAt >= range.to) {
      return ticks;
    }
    // An hour that a clock change skips lands on the next one.
    if (labelAt < range.from || at === previous.at) {
      continue;
    }
    const text = label(at, step.style(tick, span));
    const size = textWidth(text, fontSize);
    const centredLeft = ((labelAt - range.from) / span) * width - size / 2;
    if (centredLeft < previous.right + space) {
      return undefined;
    }
    previous = { at, right: centredLeft + size };

    // A label at an end is pushed inside. It gives way if that crowds its neighbour.
    const left = Math.max(0, Math.min(centredLeft, width - size));
    const last = ticks[ticks.length - 1];
    if (last && left < last.left + last.width + space) {
      if (left !== centredLeft) {
        continue;
      }
      ticks.pop();
    }
    if (size <= width) {
      ticks.push({ at, label: text, left, width: size });
    }
  }
}

/** Round moments of the phone's own time zone, as close together as their labels allow. */
export function timeTicks(range: TimeRange, options: TickOptions): TimeTick[] {
  const msPerPoint = (range.to - range.from) / options.width;
  for (const step of STEPS.filter(({ ms }) => !options.isByDay || ms >= DAY)) {
    const tightest = options.fontSize * (step.centred ? 2.5 : 4);
    const ticks = step.ms / msPerPoint >= tightest && ticksAt(step, range, options);
    if (ticks) {
      return ticks;
    }
  }
  return [];
}
