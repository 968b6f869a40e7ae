import type { SensorPanel } from '../SensorPanel';
import { temperatureCharts } from './charts';

export const temperaturePanel: SensorPanel = {
  ...temperatureCharts,
  headline(sensor, { t, format }) {
    const reading = sensor.latest.temperature;
    return reading
      ? { text: format.sensorTemperature(reading.value, sensor) }
      : { text: t('home.noReading'), tone: 'muted' };
  },
};
