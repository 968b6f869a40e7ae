import * as v from 'valibot';
import type { SensorType } from '../definition';

export const motionType: SensorType = {
  id: 'motion',
  icon: 'shield-lock-outline',
  signals: { movement: 'motion', opening: 'motion' },
  config: v.object({}),
  rules: [],
  presets: [],
};
