import type { Sensor } from '@sensor-companion/core/model';
import type { TimeRange } from '@sensor-companion/core/time';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { IncompleteNote } from '../../Components/Charts/ChartNotice';
import { ListRow } from '../../Components/ListRow';
import { Loading } from '../../Components/Loading';
import { space } from '../../Theme';
import type { HistoryEvent } from '../Charts/events';
import { panelOf } from '../SensorPanels';

interface Props {
  sensor: Sensor;
  range: TimeRange;
  /** Scrolls with the list, above it. */
  header: ReactElement;
  onPick(event: HistoryEvent): void;
}

export function EventList({ sensor, range, header, onPick }: Props) {
  const { t } = useTranslation();
  const list = useRef<FlatList<HistoryEvent>>(null);
  const { items, load, more } = panelOf(sensor.type).useEvents(sensor, range);

  function footer() {
    if (load.state === 'loading' || (load.state === 'ready' && more)) {
      return <Loading />;
    }
    if (load.state === 'ready' && items.length === 0) {
      return (
        <AppText variant="small" tone="muted" style={styles.nothing}>
          {t('history.noEvents')}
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
          <AppText role="heading" aria-level={2} variant="small" tone="muted">
            {t('history.events')}
          </AppText>
        </View>
      }
      ListFooterComponent={footer()}
      renderItem={({ item }) => (
        <ListRow
          {...item.describe()}
          trailing={null}
          onPress={() => {
            onPick(item);
            list.current?.scrollToOffset({ offset: 0 });
          }}
        />
      )}
      windowSize={5}
      onEndReached={load.state === 'ready' ? more : undefined}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.m },
  header: { gap: space.m },
  nothing: { paddingVertical: space.m },
});
