import type { TFunction } from 'i18next';
import { ruleNameOf } from '../SettingsFields/ruleName';

export const eventNameOf = (t: TFunction, event: string): string =>
  t(`integrations.events.${event}`, { defaultValue: ruleNameOf(t, event) });
