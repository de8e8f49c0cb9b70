import { PATIENT_AND_STAFF, STAFF } from '@ivf/domain/people';
import { z } from 'zod';
import { email, emailTaken } from './auth';
import { pageOf, pageQuery } from './lists';
import { route } from './route';
import { freeText, id, idParams, instant, optionalText, plainDate, text } from './values';

const identity = z.object({
  dateOfBirth: plainDate.nullish(),
  recordNumber: optionalText(40),
  phone: optionalText(40),
});

export const patient = z.object({
  id,
  displayName: z.string(),
  email: z.string(),
  dateOfBirth: plainDate.nullable(),
  recordNumber: z.string().nullable(),
  phone: z.string().nullable(),
  joinedAt: instant.nullable(),
  accountClosedAt: instant.nullable().describe('When her account was closed at her request'),
});
export type Patient = z.infer<typeof patient>;

export const createInvite = route({
  method: 'POST',
  path: '/invites',
  summary: 'Invite a patient or a member of staff; inviting again replaces the code',
  who: ['manager'],
  body: identity.extend({ email, role: z.enum(PATIENT_AND_STAFF), displayName: optionalText(100) }),
  reply: z.object({
    id,
    code: z.string(),
    sent: z.boolean(),
    expiresAt: instant,
    patientId: id.optional(),
  }),
  creates: true,
  problems: [emailTaken],
});

export const listPatients = route({
  method: 'GET',
  path: '/patients',
  summary: 'Find patients by name, email or record number, ignoring case and accents',
  who: STAFF,
  query: pageQuery.extend({ q: freeText(100).optional() }),
  reply: pageOf(patient),
  refreshOn: ['record.changed'],
});

export const getPatient = route({
  method: 'GET',
  path: '/patients/:id',
  summary: "Read a patient's name and contact details",
  who: STAFF,
  params: idParams,
  reply: patient,
  refreshOn: ['record.changed'],
});

export const updatePatient = route({
  method: 'PUT',
  path: '/patients/:id',
  summary: "Correct a patient's name, date of birth, record number and phone",
  who: STAFF,
  params: idParams,
  body: identity.extend({ displayName: text(100) }),
  reply: patient,
});
