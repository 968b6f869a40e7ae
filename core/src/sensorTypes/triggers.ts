import { TEST_EVENT } from '../model';
import { rulesOf } from './evaluate';
import { sensorTypeOf, sensorTypes } from './registry';

export const readingTriggersOf = (typeId: string) => sensorTypeOf(typeId).triggers ?? [];

/** What a type of sensor can send to the automation service: its own triggers, then its alerts. */
export const triggerEventsOf = (typeId: string): string[] =>
  [...readingTriggersOf(typeId), ...rulesOf(typeId)].map(({ event }) => event);

export const allTriggerEvents = (): string[] => [
  ...new Set(sensorTypes.flatMap(({ id }) => triggerEventsOf(id))),
  TEST_EVENT,
];

/** Users type these into their automations, so a released name never changes. */
export const triggerNameOf = (event: string): string =>
  `sensor_companion_${event.replace(/[A-Z]/g, '_$&').toLowerCase()}`;
