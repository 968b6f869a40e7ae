import type { Sensor } from '@sensor-companion/core/model';
import { fromCelsius } from '@sensor-companion/core/units';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartAction } from '../../../Components/Charts/ChartAction';
import { MOST_COMPARISONS } from '../../../Components/Charts/LineChart';
import { Dialog } from '../../../Components/Dialog';
import { Section } from '../../../Components/Section';
import { ToggleRow } from '../../../Components/Toggle';
import { steppedPeriod } from '../../../Helpers/Charts/periods';
import { traceOf } from '../../../Helpers/Charts/reduced';
import { useFormat } from '../../../Localization/FormatContext';
import { useSensors } from '../../../Stores/Sensors';
import { useCounterparts } from '../../../Stores/Series';
import type { HistoryChartProps } from '../PanelCharts';
import { TemperatureChart } from './TemperatureChart';

type Candidate = Pick<Sensor, 'name' | 'calibrationOffset'> & { sensorId: string; shiftMs: number };

/** The temperature chart with other lines on its axis: the period before, or other sensors. */
export function TemperatureHistory({ sensor, view, period }: HistoryChartProps) {
  const { t } = useTranslation();
  const unit = useFormat().unitOf(sensor);
  const [choosing, setChoosing] = useState(false);
  const [chosenIds, setChosenIds] = useState<string[]>([]);

  const candidates = useSensors()
    .filter(({ type }) => type === sensor.type)
    .sort((a, b) => Number(b.id === sensor.id) - Number(a.id === sensor.id))
    .map(({ id, name, calibrationOffset }): Candidate => {
      const isItself = id === sensor.id;
      return {
        sensorId: id,
        calibrationOffset,
        name: isItself ? t(`history.previous.${period.unit}`) : name,
        shiftMs: isItself ? period.from - steppedPeriod(period, -1).from : 0,
      };
    });
  // Sensors change with every reading, and the lines must not be redrawn for that.
  const chosenJson = JSON.stringify(candidates.filter(each => chosenIds.includes(each.sensorId)));
  const chosen = useMemo((): Candidate[] => JSON.parse(chosenJson), [chosenJson]);

  const { now } = view;
  const counterparts = useCounterparts(chosen, 'temperature', view.range);
  const comparisons = useMemo(
    () =>
      counterparts.map(({ series, name, calibrationOffset, shiftMs }) => {
        const convert = (raw: number) => fromCelsius(raw + calibrationOffset, unit);
        return { name, ...traceOf(series, { now, convert, shiftMs }) };
      }),
    [counterparts, unit, now],
  );

  const label = t('history.compare');
  return (
    <>
      <TemperatureChart
        {...{ sensor, view, comparisons }}
        height={270}
        action={
          <ChartAction label={label} active={chosen.length > 0} onPress={() => setChoosing(true)} />
        }
      />
      <Dialog
        visible={choosing}
        title={t('history.compareWith')}
        message={
          candidates.length > MOST_COMPARISONS
            ? t('history.compareLimit', { most: MOST_COMPARISONS })
            : undefined
        }
        dismissLabel={t('history.done')}
        onDismiss={() => setChoosing(false)}
      >
        <Section>
          {candidates.map(({ sensorId, name }) => {
            const isChosen = chosenIds.includes(sensorId);
            const others = chosenIds.filter(id => id !== sensorId);
            return (
              <ToggleRow
                key={sensorId}
                title={name}
                value={isChosen}
                disabled={!isChosen && chosen.length >= MOST_COMPARISONS}
                onChange={on => setChosenIds(on ? [...others, sensorId] : others)}
              />
            );
          })}
        </Section>
      </Dialog>
    </>
  );
}
