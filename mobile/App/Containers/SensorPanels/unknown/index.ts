import type { SensorPanel } from '../SensorPanel';

export const unknownPanel: SensorPanel = {
  headline: ({ batteryPct }, { t, format }) => ({
    text:
      batteryPct === null
        ? t('home.noReading')
        : t('home.battery', { level: format.percent(batteryPct) }),
  }),
};
