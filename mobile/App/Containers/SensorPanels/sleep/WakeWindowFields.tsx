import { wakeDays, wakesOn, type WakeWindow } from '@sensor-companion/core/sensorTypes';
import { View } from 'react-native';
import { AppText } from '../../../Components/AppText';
import { DateTimeField } from '../../../Components/DateTimeField';
import { Section } from '../../../Components/Section';
import { Tappable } from '../../../Components/Tappable';
import { corner, size, space, themedStyles, useTextScale } from '../../../Theme';
import type { SettingsFieldsProps } from '../SensorPanel';
import { useWording } from '../useWording';
import { weekdayName, WEEKDAYS } from './wakeText';

const TIME_FIELD_WIDTH = 140;
/** Seven chips of 44 points then fit a phone of 360. */
const CHIP_GAP = 3;
/** Where seven days do not fit on a line, they break here, so that none is left alone. */
const HALF_WEEKS = [WEEKDAYS.slice(0, 4), WEEKDAYS.slice(4)];

export function WakeWindowFields({ settings, change, errors }: SettingsFieldsProps) {
  const { t, format } = useWording();
  const styles = useStyles();
  const flexBasis = TIME_FIELD_WIDTH * useTextScale();
  const window = settings.config as WakeWindow;
  const { days } = window;

  function dayChip(weekday: number) {
    const on = wakesOn(days, weekday);
    return (
      <Tappable
        key={weekday}
        role="checkbox"
        aria-checked={on}
        onPress={() => change({ config: { days: days ^ (1 << weekday) } })}
        style={[styles.day, on && styles.chosen]}
      >
        <AppText variant={on ? 'smallStrong' : 'small'} tone={on ? 'onAccent' : 'muted'}>
          {weekdayName(weekday, format)}
        </AppText>
      </Tappable>
    );
  }

  return (
    <View style={styles.fields}>
      {(days !== wakeDays.none || errors['config.latest'] !== undefined) && (
        <View style={styles.times}>
          {(['earliest', 'latest'] as const).map(edge => (
            <View key={edge} style={[styles.time, { flexBasis }]}>
              <DateTimeField
                mode="time"
                label={t(`sleep.${edge}`)}
                value={window[edge]}
                error={errors[`config.${edge}`]}
                onChange={time => change({ config: { [edge]: time } })}
              />
            </View>
          ))}
        </View>
      )}
      <Section title={t('sleep.days')}>
        <View style={styles.days}>
          {HALF_WEEKS.map(half => (
            <View key={half[0]} style={[styles.half, { flexGrow: half.length }]}>
              {half.map(dayChip)}
            </View>
          ))}
        </View>
      </Section>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  fields: { gap: space.m },
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  time: { flexGrow: 1 },
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: CHIP_GAP, paddingTop: space.xs },
  half: { flexDirection: 'row', gap: CHIP_GAP },
  day: {
    flexGrow: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corner.control,
    backgroundColor: palette.well,
  },
  chosen: { backgroundColor: palette.accent },
}));
