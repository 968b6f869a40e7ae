import type { Sensor } from '@sensor-companion/core/model';
import type { Sighting } from '../SensorLink';
import { bthomeDriver } from './Bthome';
import type { Driver, Traits } from './Driver';
import { familyDriver } from './Family';
import { keyTagDriver } from './KeyTag';
import { ruuviDriver } from './Ruuvi';
import { thermometerDriver } from './Thermometer';

export type * from './Driver';

/** Where two recognise a device, the earlier one has it. */
export const drivers: Driver[] = [
  familyDriver,
  bthomeDriver,
  ruuviDriver,
  thermometerDriver,
  keyTagDriver,
];

export const driverFor = (sighting: Sighting): Driver | undefined =>
  drivers.find(driver => driver.recognises(sighting));

export const driverById = (protocol: string | null): Driver | undefined =>
  drivers.find(driver => driver.id === protocol);

/** Undefined for a sensor whose protocol this app does not speak. */
export const traitsOf = (sensor: Pick<Sensor, 'protocol' | 'pairing'>): Traits | undefined =>
  driverById(sensor.protocol)?.traits(sensor.pairing);
