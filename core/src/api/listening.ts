import * as v from 'valibot';
import { Id, IsoTime, limits } from '../model';
import { route } from './route';

/**
 * How a phone that listens for a sensor stands with it. It `waits` while it has neither found it
 * nor given up. The main phone `claims` a sensor that another holds, which then lets go.
 */
export const standings = ['holds', 'hears', 'waits', 'claims', 'lost'] as const;
export type Standing = (typeof standings)[number];

export const reportListening = route({
  method: 'PUT',
  path: '/listening',
  summary: "Say which sensors this phone listens for, replacing this phone's last report",
  body: v.object({
    /** With no newer report by then, the phone counts as no longer listening. */
    validForSec: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(600)),
    sensors: v.pipe(
      v.array(
        v.object({
          id: Id,
          standing: v.picklist(standings),
          heardAt: v.nullable(IsoTime),
          eventOnly: v.boolean(),
        }),
      ),
      v.maxLength(limits.sensorsPerAccount),
    ),
  }),
  reply: v.object({
    heldElsewhere: v.array(Id),
    /** Sensors that this phone must let go of, because their main phone wants them. */
    wantedByMain: v.array(Id),
  }),
});
