import type { AlertRule } from '../../model';
import { differenceFromCelsius, displayedTemperature } from '../../units';

export type Side = 'high' | 'low';
export const sides: readonly Side[] = ['high', 'low'];

const REARM_CELSIUS = 0.5;
const EPSILON = 1e-6;

export type Limits = Pick<AlertRule, 'thresholdLow' | 'thresholdHigh' | 'thresholdUnit'>;

export const limitOn = (limits: Limits, side: Side): number | null =>
  side === 'high' ? limits.thresholdHigh : limits.thresholdLow;

export const hasLimits = (limits: Limits | undefined): limits is Limits =>
  limits !== undefined && sides.some(side => limitOn(limits, side) !== null);

/**
 * How far a raw reading lies beyond one limit, negative inside it. Both are first rounded as they
 * are shown in the unit that the limit was set in, so that every phone agrees.
 */
function excess(raw: number, offset: number, limits: Limits, side: Side): number {
  const limit = limitOn(limits, side);
  if (limit === null) {
    return -Infinity;
  }
  const unit = limits.thresholdUnit;
  const above = displayedTemperature(raw, offset, unit) - displayedTemperature(limit, 0, unit);
  return side === 'high' ? above : -above;
}

export const isBeyond = (raw: number, offset: number, limits: Limits, side: Side): boolean =>
  excess(raw, offset, limits, side) > EPSILON;

/** Far enough back inside for the next crossing to alert again. */
export const hasRecovered = (raw: number, offset: number, limits: Limits, side: Side): boolean =>
  excess(raw, offset, limits, side) <
  EPSILON - differenceFromCelsius(REARM_CELSIUS, limits.thresholdUnit);

/** The limit that a raw reading breaks, if any. */
export function sideBroken(raw: number, offset: number, limits: Limits): Side | null {
  if (isBeyond(raw, offset, limits, 'high')) {
    return 'high';
  }
  return isBeyond(raw, offset, limits, 'low') ? 'low' : null;
}
