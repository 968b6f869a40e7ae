import type { AppFormat } from '../../../Localization/appFormat';

export const timesText = (times: string[], format: AppFormat): string =>
  [...times].sort().map(format.timeOfDay).join(', ');
