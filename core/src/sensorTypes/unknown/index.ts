import * as v from 'valibot';
import type { SensorType } from '../definition';

export const unknownType: SensorType = {
  id: 'unknown',
  icon: 'bluetooth',
  signals: {},
  config: v.object({}),
  rules: [],
  presets: [],
};
