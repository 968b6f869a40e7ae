import type { Sensor } from '@sensor-companion/core/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../Components/ActionButton';
import { Fold } from '../../Components/Fold';
import { Page } from '../../Components/Page';
import { useSensor } from '../../Stores/Sensors';
import { BatteryChart } from '../Charts/BatteryChart';
import { useExportFlow } from '../Export/useExportFlow';
import type { ScreenProps } from '../Root/routes';
import { SensorGone } from '../Root/SensorGone';
import { panelOf } from '../SensorPanels';
import { EventList } from './EventList';
import { RangePicker } from './RangePicker';
import { useHistoryRange } from './useHistoryRange';

function SensorHistory({ sensor, onBack }: { sensor: Sensor; onBack(): void }) {
  const { t } = useTranslation();
  const history = useHistoryRange(sensor);
  const exporting = useExportFlow(sensor);
  const [showsBattery, setShowsBattery] = useState(false);
  const { view, period, covered } = history;
  const { HistoryChart } = panelOf(sensor.type);

  const header = (
    <View>
      <RangePicker history={history} />
      <HistoryChart {...{ sensor, view, period }} />
      {HistoryChart !== BatteryChart && (
        <Fold title={t('charts.battery')} open={showsBattery} onToggle={setShowsBattery}>
          {showsBattery && <BatteryChart sensor={sensor} view={view} />}
        </Fold>
      )}
    </View>
  );
  return (
    <Page
      wide
      ownsScrolling
      title={t('history.title')}
      onBack={onBack}
      footer={
        <ActionButton label={t('history.export.action')} onPress={() => exporting.start(covered)} />
      }
    >
      <EventList sensor={sensor} range={covered} header={header} onPick={history.showEvent} />
      {exporting.dialog}
    </Page>
  );
}

export function HistoryScreen({ navigation, route }: ScreenProps<'History'>) {
  const sensor = useSensor(route.params.sensorId);
  // Each type brings its own hooks, so another type needs a new screen.
  return sensor ? (
    <SensorHistory key={sensor.type} sensor={sensor} onBack={navigation.goBack} />
  ) : (
    <SensorGone />
  );
}
