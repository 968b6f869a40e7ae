import type { Sensor } from '@sensor-companion/core/model';
import type { TimeRange } from '@sensor-companion/core/time';
import { memo, useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { ChartAction } from '../../Components/Charts/ChartAction';
import { IncompleteNote } from '../../Components/Charts/ChartNotice';
import { ListRow } from '../../Components/ListRow';
import { Loading } from '../../Components/Loading';
import { space } from '../../Theme';
import type { HistoryEvent } from '../Charts/events';
import { panelOf } from '../SensorPanels';
import { useAlertEvents } from './useAlertEvents';

const listNames = ['events', 'alerts'] as const;
/** The chart leaves room for no more on a phone. */
const FIRST_ROWS = 4;

interface Props {
  sensor: Sensor;
  range: TimeRange;
  /** Scrolls with the list, above it. */
  header: ReactElement;
  onPick(event: TimeRange): void;
}

type RowProps = ReturnType<HistoryEvent['describe']> & TimeRange & Pick<Props, 'onPick'>;

/** The list renders all its rows again for each batch that it adds. */
const EventRow = memo(function EventRowOf({ from, to, onPick, ...row }: RowProps) {
  return <ListRow {...row} trailing={null} onPress={() => onPick({ from, to })} />;
});

export function EventList({ sensor, range, header, onPick }: Props) {
  const { t } = useTranslation();
  const list = useRef<FlatList<HistoryEvent>>(null);
  const [listed, setListed] = useState<(typeof listNames)[number]>('events');
  const lists = {
    events: panelOf(sensor.type).useEvents(sensor, range),
    alerts: useAlertEvents(sensor, range, listed === 'alerts'),
  };
  const { items, load, more } = lists[listed];

  const pick = useCallback(
    (event: TimeRange) => {
      onPick(event);
      list.current?.scrollToOffset({ offset: 0 });
    },
    [onPick],
  );

  function footer() {
    if (load.state === 'loading' || (load.state === 'ready' && more)) {
      return <Loading />;
    }
    if (load.state === 'ready' && items.length === 0) {
      return (
        <AppText variant="small" tone="muted" style={styles.nothing}>
          {t(`history.none.${listed}`)}
        </AppText>
      );
    }
    return <IncompleteNote load={load} />;
  }

  return (
    <FlatList
      ref={list}
      testID="events"
      data={items}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <View role="tablist" style={styles.tabs}>
            {listNames.map(name => (
              <ChartAction
                key={name}
                role="tab"
                label={t(`history.lists.${name}`)}
                active={name === listed}
                onPress={() => setListed(name)}
              />
            ))}
          </View>
        </View>
      }
      ListFooterComponent={footer()}
      renderItem={({ item }) => (
        <EventRow {...item.describe()} from={item.from} to={item.to} onPick={pick} />
      )}
      initialNumToRender={FIRST_ROWS}
      windowSize={3}
      onEndReached={load.state === 'ready' ? more : undefined}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.m },
  header: { gap: space.s },
  tabs: { flexDirection: 'row', gap: space.s },
  nothing: { paddingVertical: space.m },
});
