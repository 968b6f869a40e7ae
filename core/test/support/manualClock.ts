import { setImmediate as settle } from 'node:timers/promises';

/** A Clock that moves only when a test moves it. */
export function createManualClock(start = '2027-01-04T12:00:00Z') {
  let now = new Date(start).getTime();
  const timers = new Set();

  const firstDueBy = end => {
    let first;
    for (const timer of timers) {
      if (timer.at <= end && (!first || timer.at < first.at)) {
        first = timer;
      }
    }
    return first;
  };

  return {
    now: () => now,
    after(delayMs, run) {
      const timer = { at: now + Math.max(0, Math.ceil(delayMs)), run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Runs each timer at its own time, letting promises settle between them. */
    async advance(ms) {
      const end = now + ms;
      await settle();
      for (let timer = firstDueBy(end); timer; timer = firstDueBy(end)) {
        timers.delete(timer);
        now = Math.max(now, timer.at);
        timer.run();
        await settle();
      }
      now = end;
    },
    pendingTimers: () => timers.size,
  };
}
