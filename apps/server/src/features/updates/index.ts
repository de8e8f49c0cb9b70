import { confirmByPhone, confirmUpdate, listUpdates } from '@ivf/contract/updates';
import { sql } from 'kysely';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/database/pages';
import { type Feature, handle } from '../../platform/feature';
import { markActive } from '../../platform/patient-row';
import { missing } from '../../platform/refusal';
import type { CallerWork } from '../../platform/work';
import { callerName } from '../status/caller-name';
import { publish } from './afternoon';
import { sendDraft } from './send';
import { updateSchema } from './tables';

const LAST_REVISION = 2 ** 31 - 1;

/** A device is forgotten when she signs out, but what she confirmed on it had reached her. */
const REACHED = sql<boolean>`coalesce(closed_as in ('app', 'log'), false) or exists (
  select from devices
  where user_id = updates.patient_id and epoch = (select id from epoch) and revision >= updates.revision
)`;

/** One that is already closed stays as it was, so a confirmation can safely be sent twice. */
async function confirm(
  work: CallerWork,
  id: string,
  closedAs: 'app' | 'phone',
): Promise<undefined> {
  const { db, now } = work;
  const { patientId } = await db
    .selectFrom('updates')
    .select('patientId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(missing);
  await work.changePlan(patientId);
  const recordedByName = closedAs === 'phone' ? await callerName(work) : null;
  await db
    .updateTable('updates')
    .set({ closedAs, closedAt: now, recordedByName })
    .where('id', '=', id)
    .where('closedAs', 'is', null)
    .execute();
  if (closedAs === 'app') await markActive(db, { id: patientId, now });
  return undefined;
}

export const updates: Feature = {
  migrations: [updateSchema],
  onPatientChange: sendDraft,
  routes: [
    publish,
    handle(confirmUpdate, (work, { params }) => confirm(work, params.id, 'app')),
    handle(confirmByPhone, (work, { params }) => confirm(work, params.id, 'phone')),

    handle(listUpdates, async (work, { params, query: { limit, cursor } }) => {
      const patient = await work.patient(params.id);
      const rows = await work.db
        .selectFrom('updates')
        .selectAll()
        .select(REACHED.as('reached'))
        .where('patientId', '=', patient.id)
        .where('revision', '<', readCursor(cursor, z.int32()) ?? LAST_REVISION)
        .orderBy('revision', 'desc')
        .limit(limit + 1)
        .execute();
      return toPage(rows, limit, ({ revision }) => revision);
    }),
  ],
};
