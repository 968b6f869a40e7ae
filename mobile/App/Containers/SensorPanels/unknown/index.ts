import type { SensorPanel } from '../SensorPanel';
import { unknownCharts } from './charts';
import { batteryText } from '../vitals';

export const unknownPanel: SensorPanel = {
  ...unknownCharts,
  headline: (sensor, wording) => ({
    text: batteryText(sensor, wording) ?? wording.t('home.noReading'),
  }),
};
