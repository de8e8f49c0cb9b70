import { z } from 'zod';
import { pageOf, pageQuery } from './lists';
import { problem } from './problems';
import { route } from './route';
import { id, instant, plainDate } from './values';

export const MAX_EXPORTED_ENTRIES = 50_000;
export const tooManyEntries = problem(
  'too_many_entries',
  400,
  'An export holds at most 50,000 entries. Choose fewer days, a patient or a person.',
);

/** Dates are the clinic's, and both are included. */
const search = z.object({ patientId: id, actorId: id, from: plainDate, to: plainDate }).partial();
export type AuditSearch = z.infer<typeof search>;

const entry = z.object({
  id: z.int(),
  at: instant,
  /** Null when the server itself acted. */
  actorId: id.nullable(),
  actorName: z.string().nullable(),
  patientId: id.nullable(),
  /** Null once she has been erased. */
  patientName: z.string().nullable(),
  kind: z.enum(['view', 'change', 'event']),
  action: z.string(),
  description: z.string(),
  subjectId: id.nullable(),
  /** When the subject is a member of staff. */
  subjectName: z.string().nullable(),
});
export type AuditEntry = z.infer<typeof entry>;

export const searchAudit = route({
  method: 'GET',
  path: '/audit',
  summary: 'Search the audit trail, the latest first',
  who: ['manager'],
  query: pageQuery.extend(search.shape),
  reply: pageOf(entry),
});

export const exportAudit = route({
  method: 'GET',
  path: '/audit.csv',
  summary: 'Export the audit trail',
  who: ['manager'],
  query: search,
  download: ['text/csv'],
  problems: [tooManyEntries],
});
