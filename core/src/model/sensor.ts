import * as v from 'valibot';
import { Id, IsoTime, JsonObject } from './fields';
import { SensorSettings } from './settings';

export const sensorStates = ['connected', 'outOfRange', 'disconnected', 'removed'] as const;
export type SensorState = (typeof sensorStates)[number];

export const LatestReading = v.object({
  at: IsoTime,
  value: v.number(),
  extra: v.optional(JsonObject),
});
export type LatestReading = v.InferOutput<typeof LatestReading>;

export const Sensor = v.object({
  id: Id,
  accountId: Id,
  hardwareId: Id,
  /** Open-ended: a type that this app does not know is shown as `unknown`. */
  type: Id,
  /** The id of the driver that speaks to it. */
  protocol: v.nullable(Id),
  model: v.nullable(v.string()),
  firmware: v.nullable(v.string()),
  /** What another household phone needs to read it, such as its key. Only the driver looks inside. */
  pairing: JsonObject,
  batteryPct: v.nullable(v.number()),
  lastSeenAt: v.nullable(IsoTime),
  /** `outOfRange`: a phone listens, and none has it. `disconnected`: no phone is listening. */
  state: v.picklist(sensorStates),
  /** Since when some phone has listened for it without a break. */
  listenedSince: v.nullable(IsoTime),
  /** It is quiet between events, so its silence says nothing. */
  eventOnly: v.boolean(),
  createdAt: IsoTime,
  /** The newest reading of each kind, by kind. */
  latest: v.record(v.string(), LatestReading),
  /** The server's state of each rule, by event. */
  ruleStates: JsonObject,
  /** Rises with each change, so that a slow reply never replaces a newer copy. */
  revision: v.number(),
  ...SensorSettings.entries,
});
export type Sensor = v.InferOutput<typeof Sensor>;
