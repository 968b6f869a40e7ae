import { createInstance } from 'i18next';
import type { Formatter } from '../format';
import { fromCelsius, type TemperatureUnit } from '../units';
import type { Alert, Rule } from './rule';

export type WordedAlert = Pick<Alert, 'at' | 'message' | 'values'> & { late: boolean };

/** Words alerts for one reader. Undefined for a message that only a newer release knows. */
export function createAlertWording(format: Formatter) {
  const i18n = createInstance();
  void i18n.init({ lng: 'en', initAsync: false, interpolation: { escapeValue: false } });
  const formats: Record<string, (value: number, unit: TemperatureUnit) => string> = {
    temperature: (celsius, unit) => format.temperature(fromCelsius(celsius, unit), unit),
    limit: (celsius, unit) => format.limit(fromCelsius(celsius, unit), unit),
    time: at => format.date(at, 'time'),
    dateTime: at => format.date(at, 'dayTime'),
  };
  for (const [name, write] of Object.entries(formats)) {
    i18n.services.formatter?.add(name, (value, _language, { unit }) => write(value, unit));
  }

  return ({ messages }: Rule, alert: WordedAlert, unit: TemperatureUnit): string | undefined => {
    const { at, message, values, late } = alert;
    const template = (late && messages[`${message}_late`]) || messages[message];
    return (
      template &&
      i18n.services.interpolator.interpolate(template, { at, ...values, unit }, 'en', {})
    );
  };
}
