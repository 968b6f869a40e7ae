import type { SensorPanel } from '../SensorPanel';
import { unknownCharts } from './charts';
import { UnknownCard } from './UnknownCard';
import { batteryText } from '../vitals';

export const unknownPanel: SensorPanel = {
  ...unknownCharts,
  headline: (sensor, wording) => ({
    text: batteryText(sensor, wording) ?? wording.t('home.noReading'),
  }),
  Controls: UnknownCard,
};
