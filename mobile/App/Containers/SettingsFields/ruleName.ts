import type { TFunction } from 'i18next';

export const ruleNameOf = (t: TFunction, event: string): string =>
  t(`settings.rules.${event}.title`, { defaultValue: event });
