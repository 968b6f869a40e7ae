import { wakeDays, wakesOn, type WakeWindow } from '@sensor-companion/core/sensorTypes';
import type { AppFormat } from '../../../Localization/appFormat';
import type { Wording } from '../SensorPanel';

/** Monday first. Sunday is 0. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** 1 January 2023 was a Sunday. */
export const weekdayName = (weekday: number, { reader }: AppFormat): string =>
  new Intl.DateTimeFormat(reader.languageTag, { weekday: 'short', timeZone: 'UTC' }).format(
    Date.UTC(2023, 0, 1 + weekday),
  );

export function daysText(days: number, { t, format }: Wording): string {
  if (days === wakeDays.weekdays || days === wakeDays.everyDay) {
    return t(days === wakeDays.weekdays ? 'sleep.weekdays' : 'sleep.everyDay');
  }
  const names = WEEKDAYS.filter(weekday => wakesOn(days, weekday))
    .map(weekday => weekdayName(weekday, format))
    .join(', ');
  return t('sleep.someDays', { days: names });
}

export const timesOf = ({ earliest, latest }: WakeWindow, { format }: Wording) => ({
  earliest: format.timeOfDay(earliest),
  latest: format.timeOfDay(latest),
});
