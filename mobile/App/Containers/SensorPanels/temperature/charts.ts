import { onDashboard } from '../../Charts/onDashboard';
import type { PanelCharts } from '../PanelCharts';
import { TemperatureChart } from './TemperatureChart';
import { TemperatureHistory } from './TemperatureHistory';
import { useTemperatureEvents } from './useTemperatureEvents';

export const temperatureCharts: PanelCharts = {
  DashboardChart: onDashboard(TemperatureChart),
  HistoryChart: TemperatureHistory,
  useEvents: useTemperatureEvents,
};
