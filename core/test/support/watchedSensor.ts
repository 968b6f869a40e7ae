import {
  applySettingsChange,
  defaultSettings,
  evaluateRules,
} from '@sensor-companion/core/sensorTypes';
import { MINUTE } from '@sensor-companion/core/time';

export const START = Date.parse('2027-01-04T12:00:00Z');

export const limits = (thresholdLow, thresholdHigh, more = {}) => ({
  rules: [{ event: 'temperature', thresholdLow, thresholdHigh, ...more }],
});

/** A thermometer's rules, whose states go through JSON at every step as through a restart. */
export function watchedSensor(initial = {}) {
  const changed = (current, change) => applySettingsChange('temperature', current, change).settings;
  let settings = changed(defaultSettings('temperature', 'Fridge'), initial);
  let stored = '{}';

  const sensor = {
    now: START,
    unheardSince: null,
    alerts: [],
    run(news = {}) {
      const { now, unheardSince } = sensor;
      const input = { now, unheardSince, settings, states: JSON.parse(stored) };
      const result = evaluateRules('temperature', input, news);
      stored = JSON.stringify(result.states);
      sensor.alerts.push(...result.alerts);
      return result;
    },
    upload: (readings, kind = 'temperature') =>
      sensor.run({ readings: readings.map(([at, value]) => ({ at, value, kind })) }).alerts,
    /** One a minute, as they happen. Gives the values that alerted. */
    hear: (values, kind = 'temperature') =>
      values.filter(value => sensor.upload([[(sensor.now += MINUTE), value]], kind).length > 0),
    change(change) {
      const previousSettings = settings;
      settings = changed(settings, change);
      sensor.run({ previousSettings });
    },
  };
  sensor.run();
  return sensor;
}
