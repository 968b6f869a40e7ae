import * as v from 'valibot';
import type { SensorType } from '../definition';

export const sleepType: SensorType = {
  id: 'sleep',
  icon: 'bed-outline',
  signals: { sleepPhase: 'sleepPhase' },
  config: v.object({}),
  rules: [],
  presets: [],
};
