import { LOW_BATTERY_PCT } from '@sensor-companion/core/rules';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart, type Quantity } from '../../Components/Charts/LineChart';
import { traceOf } from '../../Helpers/Charts/reduced';
import { useFormat } from '../../Localization/FormatContext';
import { useSeries } from '../../Stores/Series';
import type { PanelChartProps } from '../SensorPanels/PanelCharts';

export function BatteryChart({ sensor, view, caption }: PanelChartProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { range, zoomed, now } = view;
  const { series, load } = useSeries(sensor.id, 'battery', range, { zoomed });
  const trace = useMemo(() => traceOf(series, { now, convert: level => level }), [series, now]);
  const quantity = useMemo(
    (): Quantity => ({
      valueText: format.percent,
      tickText: format.percent,
      scale: { min: 0, max: 100, ticks: [0, 50, 100] },
      low: {
        value: LOW_BATTERY_PCT,
        label: t('charts.low', { value: format.percent(LOW_BATTERY_PCT) }),
        tone: 'bad',
      },
    }),
    [format, t],
  );
  return (
    <LineChart
      {...{ view, load, caption, trace, quantity }}
      title={t('charts.batteryLevel')}
      height={140}
    />
  );
}
