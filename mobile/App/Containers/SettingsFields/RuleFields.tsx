import { alertRuleOf, silenceLimitMs, silenceRule, type Rule } from '@sensor-companion/core/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ToggleRow } from '../../Components/Toggle';
import { useFormat } from '../../Localization/FormatContext';
import { space } from '../../Theme';
import { panelOf } from '../SensorPanels';
import type { SettingsFieldsProps } from '../SensorPanels/SensorPanel';
import { QuietHoursField } from './QuietHoursField';
import { ruleNameOf } from './ruleName';

/** One rule's switch, and under it, while it is on, its own fields and its quiet hours. */
export function RuleFields({ type, rule, ...form }: SettingsFieldsProps & Owner) {
  const { t } = useTranslation();
  const format = useFormat();
  const { event } = rule;
  const values = alertRuleOf(form.settings, rule);
  const name = ruleNameOf(t, event);
  const OwnFields = panelOf(type).ruleFields?.[event];
  const hasError = Object.keys(form.errors).some(field => field.startsWith(`rules.${event}.`));
  const silentFor = format.duration(silenceLimitMs(form.settings) || 0);
  const detail =
    rule === silenceRule
      ? t('settings.silentFor', { span: silentFor })
      : t(`settings.rules.${event}.detail`, { defaultValue: '' });
  return (
    <View>
      <ToggleRow
        title={name}
        detail={detail || undefined}
        value={values.enabled}
        onChange={enabled => form.change({ rules: [{ event, enabled }] })}
      />
      {(values.enabled || hasError) && (
        <View style={styles.nested}>
          {OwnFields && <OwnFields {...form} />}
          <QuietHoursField {...form} rule={values} ruleName={name} />
        </View>
      )}
    </View>
  );
}

interface Owner {
  type: string;
  rule: Rule;
}

const styles = StyleSheet.create({ nested: { paddingLeft: space.m } });
