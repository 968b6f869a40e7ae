import type { AlertRule } from '@sensor-companion/core/model';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '../../Components/DateTimeField';
import { FieldRow } from '../../Components/FieldRow';
import { Toggle } from '../../Components/Toggle';
import { space } from '../../Theme';
import type { SettingsFieldsProps } from '../SensorPanels/SensorPanel';

const NIGHT = { quietStart: '22:00', quietEnd: '07:00' };
const OFF = { quietStart: null, quietEnd: null };

interface Props extends Pick<SettingsFieldsProps, 'change' | 'errors'> {
  rule: AlertRule;
  ruleName: string;
}

export function QuietHoursField({ rule, ruleName, change, errors }: Props) {
  const { t } = useTranslation();
  const { event, quietStart, quietEnd } = rule;
  const isOn = quietStart !== null && quietEnd !== null;
  // Both ends travel together, since another phone may switch them off meanwhile.
  const set = (hours: Partial<AlertRule>) =>
    change({ rules: [{ event, quietStart, quietEnd, ...hours }] });
  return (
    <FieldRow
      title={t('settings.quiet.title')}
      error={errors[`rules.${event}.quietStart`] ?? errors[`rules.${event}.quietEnd`]}
      note={isOn ? t('settings.quiet.note') : undefined}
      toggle={
        <Toggle
          label={t('settings.quiet.of', { rule: ruleName })}
          value={isOn}
          onChange={on => set(on ? NIGHT : OFF)}
        />
      }
    >
      {isOn && (
        <View style={styles.pair}>
          {(['quietStart', 'quietEnd'] as const).map(end => (
            <View key={end} style={styles.half}>
              <DateTimeField
                mode="time"
                label={t(`settings.quiet.${end}`)}
                value={rule[end] ?? NIGHT[end]}
                onChange={time => set({ [end]: time })}
              />
            </View>
          ))}
        </View>
      )}
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  half: { flexGrow: 1 },
});
