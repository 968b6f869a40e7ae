import { buttonPanel } from './button';
import { finderPanel } from './finder';
import { medicationPanel } from './medication';
import { motionPanel } from './motion';
import type { SensorPanel } from './SensorPanel';
import { sleepPanel } from './sleep';
import { temperaturePanel } from './temperature';
import { unknownPanel } from './unknown';

export const sensorPanels = new Map<string, SensorPanel>([
  ['temperature', temperaturePanel],
  ['motion', motionPanel],
  ['sleep', sleepPanel],
  ['button', buttonPanel],
  ['medication', medicationPanel],
  ['finder', finderPanel],
]);

export const panelOf = (type: string): SensorPanel => sensorPanels.get(type) ?? unknownPanel;
