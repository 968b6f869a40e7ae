import { limits } from '@sensor-companion/core/model';
import { SECOND, type Clock } from '@sensor-companion/core/time';
import { Refusal } from '../http/errors';

const MS_PER_REQUEST = SECOND / limits.requestsPerSecond;
const SWEEP_MS = 60 * SECOND;

export const tooMany = (message: string, waitMs: number) =>
  new Refusal(429, 'tooManyRequests', message, {
    headers: { 'retry-after': Math.max(1, Math.ceil(waitMs / SECOND)) },
  });

/** A token bucket for each key, held as the time at which it will be full again. */
export function createThrottle(clock: Clock, burst: number = limits.requestBurst) {
  const fullAt = new Map<string, number>();
  let sweptAt = clock.now();

  return (key: string): void => {
    const now = clock.now();
    if (Math.abs(now - sweptAt) > SWEEP_MS) {
      sweptAt = now;
      // The second test catches a server clock that was set back.
      fullAt.forEach((at, idle) => (at <= now || at > now + SWEEP_MS) && fullAt.delete(idle));
    }
    const next = Math.max(fullAt.get(key) ?? now, now) + MS_PER_REQUEST;
    const waitMs = next - now - burst * MS_PER_REQUEST;
    if (waitMs > 0) {
      throw tooMany(
        `A device makes at most ${limits.requestsPerSecond} requests a second, in bursts of ${burst}.`,
        waitMs,
      );
    }
    fullAt.set(key, next);
  };
}
