import { STAFF } from '@ivf/domain/people';
import { COVER } from '@ivf/domain/status/paging';
import { z } from 'zod';
import { route } from './route';
import { id } from './values';

const clinician = z.object({
  id,
  displayName: z.string(),
  /** Her place in the on-call list, from 0. */
  position: z.int().nullable(),
  byPush: z.boolean(),
  byEmail: z.boolean(),
});
export type Clinician = z.infer<typeof clinician>;

const rota = z.object({ clinicians: z.array(clinician), cover: z.enum(COVER) });
export type Rota = z.infer<typeof rota>;

export const getOnCall = route({
  method: 'GET',
  path: '/on-call',
  summary: 'The nurses and doctors, who of them is on call, and whether a page would reach anyone',
  who: STAFF,
  reply: rota,
  refreshOn: ['on-call.changed'],
});

export const setOnCall = route({
  method: 'PUT',
  path: '/on-call',
  summary: 'Say who is on call, in the order in which they are paged',
  who: STAFF,
  body: z.object({
    userIds: z
      .array(id.toLowerCase())
      .max(20, 'Choose at most 20 people')
      .refine((ids) => new Set(ids).size === ids.length, 'Somebody is listed twice'),
  }),
  reply: rota,
});
