import * as v from 'valibot';
import type { SensorType } from '../definition';

export const finderType: SensorType = {
  id: 'finder',
  icon: 'key',
  signals: { presence: 'presence' },
  config: v.object({}),
  rules: [],
  presets: [],
};
