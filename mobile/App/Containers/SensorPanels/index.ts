import type { SensorPanel } from './SensorPanel';
import { temperaturePanel } from './temperature';
import { unknownPanel } from './unknown';

export const sensorPanels = new Map<string, SensorPanel>([['temperature', temperaturePanel]]);

export const panelOf = (type: string): SensorPanel => sensorPanels.get(type) ?? unknownPanel;
