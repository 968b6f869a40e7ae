import * as v from 'valibot';
import type { SensorType } from '../definition';

export const buttonType: SensorType = {
  id: 'button',
  icon: 'gesture-tap-button',
  signals: { press: 'press' },
  config: v.object({}),
  rules: [],
  presets: [],
};
