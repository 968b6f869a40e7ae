import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { IconButton } from '../../Components/IconButton';
import { Segments } from '../../Components/Segments';
import { Tappable } from '../../Components/Tappable';
import { periodUnits, steppedPeriod } from '../../Helpers/Charts/periods';
import { useFormat } from '../../Localization/FormatContext';
import { timeWords } from '../../Localization/timeWords';
import { size, space } from '../../Theme';
import { CustomRangeDialog } from './CustomRangeDialog';
import type { HistoryRange } from './useHistoryRange';

export function RangePicker({ history, inOneRow }: { history: HistoryRange; inOneRow: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [choosingDates, setChoosingDates] = useState(false);
  const { period, covered, hasLeftPeriod, firstAt, pick } = history;
  const { now } = history.view;
  const { unit } = period;

  function heading() {
    if (!hasLeftPeriod && unit === 'month') {
      return format.date(period.from, 'monthYear');
    }
    const isToday = !hasLeftPeriod && unit === 'day' && period.to > now;
    return isToday ? t('history.today') : timeWords(format, now).days(covered);
  }

  return (
    <View style={inOneRow ? styles.row : styles.picker}>
      <View style={inOneRow && styles.half}>
        <Segments
          label={t('history.range')}
          options={periodUnits.map(value => ({ value, label: t(`history.unit.${value}`) }))}
          value={unit}
          onChange={next => (next === 'custom' ? setChoosingDates(true) : history.pickUnit(next))}
        />
      </View>
      <View style={[styles.stepper, inOneRow && styles.half]}>
        <IconButton
          icon="chevron-left"
          label={t(`history.previous.${unit}`)}
          disabled={period.from <= firstAt}
          onPress={() => pick(steppedPeriod(period, -1))}
        />
        <Tappable
          testID="period"
          accessibilityHint={t('history.chooseDates')}
          onPress={() => setChoosingDates(true)}
          style={styles.heading}
        >
          <AppText centered aria-live="polite">
            {heading()}
          </AppText>
        </Tappable>
        <IconButton
          icon="chevron-right"
          label={t(`history.next.${unit}`)}
          disabled={period.to > now}
          onPress={() => pick(steppedPeriod(period, 1))}
        />
      </View>
      {choosingDates && (
        <CustomRangeDialog
          {...{ firstAt, now }}
          range={covered}
          onPick={pick}
          onClose={() => setChoosingDates(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { width: '100%', maxWidth: size.formWidth, alignSelf: 'center', gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  half: { flex: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
});
