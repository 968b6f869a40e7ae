import * as v from 'valibot';
import { Id, JsonObject } from '../model';
import { sensorRange, wholeNumber } from './query';
import { route } from './route';

export const listRecords = route({
  method: 'GET',
  path: '/records',
  summary: "List a sensor's nights, doses, arm changes or presence in a range, oldest first",
  query: v.object(sensorRange),
  reply: v.object({ records: v.array(JsonObject) }),
});

export const editRecord = route({
  method: 'PUT',
  path: '/records/:sensorId/:recordId',
  summary: 'Correct a record. The latest night takes bedAt, wakeAt and deleted: [{start, end}]',
  params: v.object({ sensorId: Id, recordId: wholeNumber('recordId', 0, 8.64e15) }),
  body: JsonObject,
  reply: JsonObject,
});
