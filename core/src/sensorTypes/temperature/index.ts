import * as v from 'valibot';
import { silenceRule } from '../../rules';
import { toCelsius, type TemperatureUnit } from '../../units';
import type { Preset, SensorType } from '../definition';
import { temperatureRule } from './rule';

export { hasLimits, limitOn, sideBroken, sides, type Limits, type Side } from './limits';
export { temperatureRule } from './rule';

type Range = [low: number | null, high: number | null];

/** Each unit has its own round figures, since nobody thinks of a fridge as 33.8 to 44.6 °F. */
const place = (id: string, icon: string, ranges?: Record<TemperatureUnit, Range>): Preset => ({
  id,
  icon,
  settings({ unit }) {
    const [thresholdLow = null, thresholdHigh = null] = (ranges?.[unit] ?? []).map(degrees =>
      degrees === null ? null : toCelsius(degrees, unit),
    );
    const limits = { thresholdLow, thresholdHigh, thresholdUnit: unit };
    return {
      rules: [
        { event: temperatureRule.event, enabled: true, delayMin: 0, ...limits },
        { event: silenceRule.event, enabled: ranges !== undefined },
      ],
    };
  },
});

export const temperatureType: SensorType = {
  id: 'temperature',
  icon: 'thermometer',
  signals: { temperature: 'temperature' },
  config: v.object({}),
  rules: [temperatureRule, silenceRule],
  presets: [
    place('room', 'sofa-outline'),
    place('fridge', 'fridge-outline', { celsius: [1, 7], fahrenheit: [34, 45] }),
    place('freezer', 'snowflake', { celsius: [null, -15], fahrenheit: [null, 5] }),
    place('nursery', 'baby-carriage', { celsius: [16, 22], fahrenheit: [61, 72] }),
    place('greenhouse', 'sprout-outline', { celsius: [5, 35], fahrenheit: [41, 95] }),
    place('custom', 'tune-variant', { celsius: [10, 30], fahrenheit: [50, 86] }),
  ],
};
