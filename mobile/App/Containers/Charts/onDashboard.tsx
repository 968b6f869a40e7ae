import type { Sensor } from '@sensor-companion/core/model';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import type { PanelChartProps } from '../SensorPanels/PanelCharts';
import { useRecentView } from './useRecentView';

/** Makes a type's chart show the last 24 hours. */
export const onDashboard = (Chart: ComponentType<PanelChartProps>) =>
  function LastDay({ sensor }: { sensor: Sensor }) {
    const { t } = useTranslation();
    return <Chart sensor={sensor} view={useRecentView()} caption={t('charts.lastDay')} />;
  };
