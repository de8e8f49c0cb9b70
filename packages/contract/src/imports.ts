import { DATE_ORDERS } from '@ivf/domain/imports/dates';
import { RESULT_OUTCOMES } from '@ivf/domain/imports/filing';
import { PATIENT_FIELDS, PATIENT_OUTCOMES } from '@ivf/domain/imports/patients';
import { OPEN_POINTS } from '@ivf/domain/imports/reading';
import { DECIMAL_MARKS, RESULT_FIELDS } from '@ivf/domain/imports/results';
import { UNIT_SYSTEMS } from '@ivf/domain/monitoring/units';
import { STAFF } from '@ivf/domain/people';
import { z } from 'zod';
import { fileTooLarge } from './files';
import { pageOf, pageQuery } from './lists';
import { finding } from './monitoring';
import { createInvite, patient } from './patients';
import { problem } from './problems';
import { route } from './route';
import { id, plainDate } from './values';

export const unreadableFile = problem('unreadable_file', 400, 'Send a CSV or xlsx file.');
/** Adds `problems`, as the preview gives them. */
export const importUnsettled = problem(
  'import_unsettled',
  400,
  'The file leaves something open, so nothing was saved.',
);
const problems = [unreadableFile, importUnsettled, fileTooLarge];

function columnList(fields: readonly string[]): z.ZodOptional<z.ZodString> {
  const isMatching = (list: string): boolean => {
    const named = list.split(',').filter(Boolean);
    return named.every((one) => fields.includes(one)) && new Set(named).size === named.length;
  };
  return z
    .string()
    .max(1000)
    .refine(isMatching, `Use each of these at most once: ${fields.join(', ')}`)
    .optional()
    .describe(`Each column's field, or nothing, between commas: ${fields.join(', ')}`);
}

const options = z.object({
  dryRun: z
    .stringbool('Give true or false')
    .optional()
    .describe('`true` previews and saves nothing'),
  dateOrder: z.enum(DATE_ORDERS).optional(),
});

const preview = z.object({
  columns: z.array(
    z.object({ heading: z.string(), sample: z.string(), field: z.string().nullable() }),
  ),
  problems: z.array(z.object({ line: z.int(), message: z.string() })),
  /** What has to be given before the file can be saved. Each is also among the problems. */
  unsettled: z.array(z.enum(OPEN_POINTS)),
  dateOrder: z.enum(DATE_ORDERS).nullable(),
});
export type Preview = z.infer<typeof preview>;

export const importPatients = route({
  method: 'POST',
  path: '/imports/patients',
  summary:
    'Add the patients in a CSV or xlsx file, leaving out lines with problems; nobody is invited',
  who: ['manager'],
  query: options.extend({ columns: columnList(PATIENT_FIELDS) }),
  upload: true,
  reply: preview.extend({
    rows: z.array(
      patient.pick({ email: true, dateOfBirth: true, recordNumber: true, phone: true }).extend({
        line: z.int(),
        name: z.string().nullable(),
        outcome: z.enum(PATIENT_OUTCOMES),
      }),
    ),
  }),
  problems,
});

export const importResults = route({
  method: 'POST',
  path: '/imports/results',
  summary: "Record a laboratory's hormone results from a CSV or xlsx file, by record number",
  who: STAFF,
  query: options.extend({
    columns: columnList(RESULT_FIELDS),
    decimalMark: z.enum(DECIMAL_MARKS).optional(),
    units: z.enum(UNIT_SYSTEMS).optional().describe('Of results that name no unit'),
    date: plainDate.optional().describe('Of a file with no dates; today by default'),
  }),
  upload: true,
  reply: preview.extend({
    rows: z.array(
      z.object({
        line: z.int(),
        patientId: id,
        name: z.string(),
        recordNumber: z.string(),
        date: plainDate,
        finding,
        outcome: z.enum(RESULT_OUTCOMES),
        before: finding.nullable(),
      }),
    ),
  }),
  problems,
});

export const patientClash = problem('patient_clash', 409, 'These details belong to someone else.');

export const createPatient = route({
  method: 'POST',
  path: '/patients',
  summary: 'Add one patient as an import would; sent again, it finds her and fills her blanks',
  who: ['manager'],
  body: createInvite.body.omit({ role: true }).extend({
    invite: z.boolean().optional().describe('Email her an invite, unless she has had one'),
  }),
  reply: patient,
  creates: true,
  repeatable: true,
  problems: [patientClash],
});

export const listUninvited = route({
  method: 'GET',
  path: '/imports/uninvited',
  summary: 'List the patients who have a record and no invite',
  who: ['manager'],
  query: pageQuery,
  reply: pageOf(patient),
});

export const inviteImported = route({
  method: 'POST',
  path: '/imports/invites',
  summary: 'Invite these patients, passing over any who already have an invite',
  who: ['manager'],
  body: z.object({ patientIds: z.array(id).min(1, 'Choose at least one patient').max(200) }),
  reply: z.object({
    /** False with no mail relay: the codes then have to be handed over. */
    mailed: z.boolean(),
    items: z.array(
      patient.pick({ id: true, displayName: true, email: true }).extend({ code: z.string() }),
    ),
  }),
});
