import { lowBatteryRule, runRules } from '../rules';
import type { Rule, RuleInput, RuleNews, RuleResult } from '../rules';
import { sensorTypeOf } from './registry';

/** A type's own rules, then those that every type has. */
export const rulesOf = (typeId: string): Rule[] => [...sensorTypeOf(typeId).rules, lowBatteryRule];

export const evaluateRules = (typeId: string, input: RuleInput, news: RuleNews = {}): RuleResult =>
  runRules(rulesOf(typeId), input, news);

export const ruleOf = (typeId: string, event: string): Rule | undefined =>
  rulesOf(typeId).find(rule => rule.event === event);
