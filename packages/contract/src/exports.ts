import { PAPERS } from '@ivf/domain/exports/paper-calendar';
import { PATIENT_AND_STAFF } from '@ivf/domain/people';
import { z } from 'zod';
import { route } from './route';
import { idParams } from './values';

export const getPaperCalendar = route({
  method: 'GET',
  path: '/cycles/:id/calendar.pdf',
  summary: "A cycle's calendar to print, in the patient's language",
  who: PATIENT_AND_STAFF,
  params: idParams,
  query: z.object({
    paper: z.enum(PAPERS).optional().describe("By default, the paper of the clinic's time zone"),
    region: z
      .string()
      .regex(/^([A-Z]{2}|\d{3})$/, 'Give a country such as GB')
      .optional()
      .describe('The country whose way of writing dates, times and numbers is used'),
  }),
  download: ['application/pdf'],
});

export const getCalendarFile = route({
  method: 'GET',
  path: '/cycles/:id/calendar.ics',
  summary: "A cycle's visits and trigger for a calendar app; importing it again updates them",
  who: PATIENT_AND_STAFF,
  params: idParams,
  query: z.object({ titles: z.enum(['discreet', 'full']).default('discreet') }),
  download: ['text/calendar'],
});

export const getDoseLogFile = route({
  method: 'GET',
  path: '/patients/:id/doses.csv',
  summary: "A patient's dose log, for a spreadsheet",
  who: PATIENT_AND_STAFF,
  params: idParams,
  download: ['text/csv'],
});

export const getFhirRecord = route({
  method: 'GET',
  path: '/patients/:id/fhir',
  summary: "A patient's record as a FHIR R4 Bundle",
  who: PATIENT_AND_STAFF,
  params: idParams,
  download: ['application/fhir+json'],
});
