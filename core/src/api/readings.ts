import * as v from 'valibot';
import { limits, TimeZone } from '../model';
import { route } from './route';

export const uploadReadings = route({
  method: 'POST',
  path: '/readings/batch',
  summary: 'Store readings, dropping duplicates',
  bodyBytes: limits.batchBytes,
  body: v.object({
    // Rows are checked one by one, so that a bad one does not refuse the rest.
    readings: v.pipe(
      v.array(v.unknown()),
      v.maxLength(limits.batchReadings, `A batch holds at most ${limits.batchReadings} readings.`),
    ),
    /** The phone's. It only speeds up charts in that zone, so an unknown one refuses nothing. */
    timeZone: v.fallback(v.optional(TimeZone), undefined),
  }),
  reply: v.object({
    stored: v.number(),
    duplicates: v.number(),
    rejected: v.array(v.object({ index: v.number(), reason: v.string() })),
  }),
});
