import type { Instant } from '@ivf/domain/time/instants';
import { sql } from 'kysely';
import type { Db } from './database/database';
import { type Blanks, blanksFor, statement } from './database/statements';
import type { Tables } from './database/tables';

type Entry = Omit<Tables['auditEntries'], 'id' | 'patientId'> & { patientIds: (string | null)[] };

const addEntries = statement((db, entry: Blanks<Entry>) =>
  db.insertInto('auditEntries').values({
    ...blanksFor(entry, ['clinicId', 'actorId', 'action', 'subjectId', 'at']),
    patientId: sql`unnest(${entry.patientIds}::uuid[])`,
  }),
);

/** One entry for each patient whom the action touched. As the system. */
export async function audit(
  { db, now: at }: { db: Db; now: Instant },
  { action, subjectId }: { action: string; subjectId?: string },
  { clinicId, userId: actorId }: { clinicId: string; userId: string | null },
  patientIds: string[] = [],
): Promise<void> {
  const entry = { clinicId, actorId, action, subjectId: subjectId ?? null, at };
  await addEntries(db, { ...entry, patientIds: patientIds.length > 0 ? patientIds : [null] });
}
