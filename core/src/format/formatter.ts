import { roundToTenth, unitSymbol, type TemperatureUnit } from '../units';

/** Who reads: a phone's locale, or the server's neutral one. */
export interface Reader {
  languageTag: string;
  timeZone: string;
  uses24HourClock: boolean;
  temperatureUnit: TemperatureUnit;
}

const dateStyles = {
  time: { hour: 'numeric', minute: '2-digit' },
  hour: { hour: 'numeric' },
  timeWithSeconds: { hour: 'numeric', minute: '2-digit', second: '2-digit' },
  weekday: { weekday: 'short' },
  weekdayTime: { weekday: 'short', hour: 'numeric', minute: '2-digit' },
  day: { day: 'numeric', month: 'short' },
  weekdayDay: { weekday: 'short', day: 'numeric', month: 'short' },
  dayTime: { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof dateStyles;
export type Formatter = ReturnType<typeof createFormatter>;

/** Building an Intl formatter costs far more than using one. */
function cached<Key, Value>(build: (key: Key) => Value): (key: Key) => Value {
  const built = new Map<Key, Value>();
  return key => {
    const value = built.get(key) ?? build(key);
    built.set(key, value);
    return value;
  };
}

export function createFormatter(reader: Reader) {
  const dateFormat = (style: DateStyle, timeZone: string) => {
    const options: Intl.DateTimeFormatOptions = { ...dateStyles[style], timeZone };
    if (options.hour) {
      options.hourCycle = reader.uses24HourClock ? 'h23' : 'h12';
      options.hour = reader.uses24HourClock ? '2-digit' : 'numeric';
    }
    return new Intl.DateTimeFormat(reader.languageTag, options);
  };
  const inReadersZone = cached((style: DateStyle) => dateFormat(style, reader.timeZone));
  const inUtc = cached((style: DateStyle) => dateFormat(style, 'UTC'));
  const withDecimals = cached(
    (decimals: number) =>
      new Intl.NumberFormat(reader.languageTag, {
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      }),
  );

  const number = (value: number, decimals = 0): string => {
    const digits = withDecimals(decimals).format(Math.abs(value));
    return value <= -0.5 / 10 ** decimals ? `−${digits}` : digits;
  };
  const degrees = (value: number, unit: TemperatureUnit, decimals: number) =>
    `${number(value, decimals)}\u00a0${unitSymbol[unit]}`;

  return {
    reader,
    number,
    percent: (value: number): string => `${number(value)}\u00a0%`,
    /** Takes degrees that are already in `unit`: see `displayedTemperature`. */
    temperature: (value: number, unit: TemperatureUnit): string =>
      degrees(roundToTenth(value), unit, 1),
    /** Like `temperature`, but a whole number stays whole: 7 °C. */
    limit(value: number, unit: TemperatureUnit): string {
      const rounded = roundToTenth(value);
      return degrees(rounded, unit, Number.isInteger(rounded) ? 0 : 1);
    },
    date: (at: number, style: DateStyle): string => inReadersZone(style).format(at),
    /** A wall-clock `HH:MM`, on the reader's 12- or 24-hour clock. */
    timeOfDay: (time: string): string => inUtc('time').format(Date.parse(`2000-01-01T${time}:00Z`)),
  };
}
