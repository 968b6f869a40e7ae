import * as v from 'valibot';
import type { SensorType } from '../definition';

export const medicationType: SensorType = {
  id: 'medication',
  icon: 'pill',
  signals: { opening: 'dose', movement: 'dose' },
  config: v.object({}),
  rules: [],
  presets: [],
};
