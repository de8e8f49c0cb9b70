import { STAFF } from '@ivf/domain/people';
import { z } from 'zod';
import { pageOf, pageQuery } from './lists';
import { problem } from './problems';
import { route } from './route';
import { id, idParams, instant, text } from './values';

export const noDataRequest = problem(
  'no_data_request',
  409,
  'She has no open request. She may have taken it back.',
);
export const stillInTreatment = problem(
  'still_in_treatment',
  409,
  'She has an open cycle. A nurse or doctor must close it first, so that no dose goes unreminded.',
);

const kind = z.enum(['withdraw_consent', 'delete']);
export type DataRequestKind = z.infer<typeof kind>;

const request = z.object({ kind, requestedAt: instant });
const standing = z.object({ request: request.nullable() });

export const downloadMyData = route({
  method: 'GET',
  path: '/me/data.zip',
  summary: 'Download all own records and files',
  who: ['patient'],
  download: ['application/zip'],
});

export const getMyDataRequest = route({
  method: 'GET',
  path: '/me/data-request',
  summary: 'Read own open request',
  who: ['patient'],
  reply: standing,
});

export const makeDataRequest = route({
  method: 'PUT',
  path: '/me/data-request',
  summary: 'Withdraw consent, or ask for deletion',
  who: ['patient'],
  body: z.object({ kind }),
  reply: standing,
});

export const takeBackDataRequest = route({
  method: 'DELETE',
  path: '/me/data-request',
  summary: 'Take back a request, and consent again',
  who: ['patient'],
});

export const getDataRequest = route({
  method: 'GET',
  path: '/patients/:id/data-request',
  summary: 'Read whether a patient has withdrawn consent or asked for deletion',
  who: STAFF,
  params: idParams,
  reply: standing,
  refreshOn: ['record.changed'],
});

const waiting = request.extend({
  patientId: id,
  displayName: z.string(),
  inTreatment: z.boolean(),
});
export type DataRequest = z.infer<typeof waiting>;

export const listDataRequests = route({
  method: 'GET',
  path: '/data-requests',
  summary: 'List open requests, the oldest first',
  who: ['manager'],
  query: pageQuery,
  reply: pageOf(waiting),
  refreshOn: ['record.changed', 'plan.changed'],
});

export const closeAccount = route({
  method: 'POST',
  path: '/patients/:id/close-account',
  summary: "Close a patient's account at her request, and keep her record",
  who: ['manager'],
  params: idParams,
  problems: [noDataRequest, stillInTreatment],
});

export const erasePatient = route({
  method: 'POST',
  path: '/patients/:id/erase',
  summary: "Erase a patient's account and record; one who has joined must have asked",
  who: ['manager'],
  params: idParams,
  /** Her name as the clinic has it, typed again as a guard against the wrong row. */
  body: z.object({ displayName: text(254) }),
  problems: [noDataRequest, stillInTreatment],
});
