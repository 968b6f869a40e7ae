export const temperatureUnits = ['celsius', 'fahrenheit'] as const;
export type TemperatureUnit = (typeof temperatureUnits)[number];

export const unitSymbol: Record<TemperatureUnit, string> = { celsius: '°C', fahrenheit: '°F' };

/** A difference, such as an offset, is scaled and never shifted by 32. */
export const differenceFromCelsius = (celsius: number, unit: TemperatureUnit): number =>
  unit === 'celsius' ? celsius : celsius * 1.8;

export const differenceToCelsius = (degrees: number, unit: TemperatureUnit): number =>
  unit === 'celsius' ? degrees : degrees / 1.8;

export const fromCelsius = (celsius: number, unit: TemperatureUnit): number =>
  unit === 'celsius' ? celsius : celsius * 1.8 + 32;

export const toCelsius = (degrees: number, unit: TemperatureUnit): number =>
  unit === 'celsius' ? degrees : (degrees - 32) / 1.8;

/** Halves round away from zero despite binary error (25.05 gives 25.1), and −0 never results. */
export function roundToTenth(value: number): number {
  const tenths = Math.round(Math.abs(value) * 10 + 1e-7);
  return tenths === 0 ? 0 : (Math.sign(value) * tenths) / 10;
}

/** The number that a person sees for a raw reading: on a card, a chart, an alert or an export. */
export const displayedTemperature = (
  rawCelsius: number,
  calibrationOffset: number,
  unit: TemperatureUnit,
): number => roundToTenth(fromCelsius(rawCelsius + calibrationOffset, unit));
