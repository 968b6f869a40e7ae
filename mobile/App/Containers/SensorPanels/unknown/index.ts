import type { SensorPanel } from '../SensorPanel';
import { batteryText } from '../vitals';

export const unknownPanel: SensorPanel = {
  headline: (sensor, wording) => ({
    text: batteryText(sensor, wording) ?? wording.t('home.noReading'),
  }),
};
