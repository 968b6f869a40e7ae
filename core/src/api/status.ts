import * as v from 'valibot';
import { IsoTime } from '../model';
import { route } from './route';

export const checkHealth = route({
  method: 'GET',
  path: '/health',
  summary: "Check that the server and its database answer, and read the server's clock",
  open: true,
  reply: v.object({ status: v.literal('ok'), time: IsoTime }),
});

export const describeApi = route({
  method: 'GET',
  path: '/openapi.json',
  summary: 'Describe every route, as an OpenAPI 3.1 document',
  open: true,
});
