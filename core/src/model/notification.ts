import * as v from 'valibot';
import { Id, IsoTime } from './fields';

/** The event of an alert that the user asked for, to see that alerts arrive. */
export const TEST_EVENT = 'test';

export const Notification = v.object({
  id: Id,
  sensorId: Id,
  event: Id,
  /** In English, with times in UTC. A phone words it afresh from `messageKey` and `values`. */
  message: v.string(),
  at: IsoTime,
  episode: v.string(),
  messageKey: v.string(),
  values: v.record(v.string(), v.union([v.number(), v.string()])),
  /** Raised well after `at`: a dated notice, not news. */
  late: v.boolean(),
});
export type Notification = v.InferOutput<typeof Notification>;
