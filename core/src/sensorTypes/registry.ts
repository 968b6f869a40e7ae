import { buttonType } from './button';
import type { SensorType } from './definition';
import { finderType } from './finder';
import { medicationType } from './medication';
import { motionType } from './motion';
import { sleepType } from './sleep';
import { temperatureType } from './temperature';
import { unknownType } from './unknown';

export const sensorTypes: SensorType[] = [
  temperatureType,
  motionType,
  sleepType,
  buttonType,
  medicationType,
  finderType,
  unknownType,
];

/** A type from a newer server or sensor is treated as `unknown`. */
export const sensorTypeOf = (id: string): SensorType =>
  sensorTypes.find(type => type.id === id) ?? unknownType;
