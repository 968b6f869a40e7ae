import * as v from 'valibot';
import type { SensorType } from '../definition';

export const temperatureType: SensorType = {
  id: 'temperature',
  icon: 'thermometer',
  signals: { temperature: 'temperature' },
  config: v.object({}),
  rules: [],
  presets: [],
};
