import type { SensorPanel } from '../SensorPanel';

export const temperaturePanel: SensorPanel = {
  headline(sensor, { t, format }) {
    const reading = sensor.latest.temperature;
    return reading
      ? { text: format.sensorTemperature(reading.value, sensor) }
      : { text: t('home.noReading'), tone: 'muted' };
  },
};
