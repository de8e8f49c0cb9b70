import { randomUUID } from 'node:crypto';
import { reportHeldPlan } from '@ivf/contract/backups';
import type { Concern } from '@ivf/domain/status/concern';
import type { Instant } from '@ivf/domain/time/instants';
import { catalogue } from '@ivf/domain/wording';
import { type Selectable, sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import { readEpoch } from '../../platform/database/epoch';
import type { Tables } from '../../platform/database/tables';
import { handle } from '../../platform/feature';
import { patientOf } from '../../platform/tokens';
import { notify } from '../notifications/notify';

const outOfDate = catalogue({
  en: {
    title: 'Please call your clinic',
    body: 'A recent change to your plan was lost, so what you see here may be out of date. Please call your clinic to check it.',
  },
  es: {
    title: 'Llama a tu clínica',
    body: 'Se perdió un cambio reciente de tu plan, así que el plan que ves puede estar desactualizado. Llama a tu clínica para comprobarlo.',
  },
});

/** Notes how far each plan had come, and starts a new epoch, which makes each phone resend. */
export async function markRestored(db: Db, now: Instant): Promise<void> {
  await sql`
    insert into restored_plans (clinic_id, patient_id, epoch, revision, restored_at)
    select clinic_id, patients.id, epoch.id, revision, ${now} from patients, epoch`.execute(db);
  await db.updateTable('epoch').set({ id: randomUUID() }).execute();
}

/** Her own writes are resent, so only a change by staff counts as lost. */
export const heldPlan = handle(reportHeldPlan, async (work, { body }) => {
  const { db, now, caller } = work;
  if (body.epoch === (await readEpoch(db))) return;
  const patient = await work.changeRecord(patientOf(caller));
  // An epoch that is not on record began after the backup was made.
  const restored = await db
    .selectFrom('restoredPlans')
    .selectAll()
    .where('patientId', '=', patient.id)
    .orderBy((row) => row('epoch', '=', body.epoch), 'desc')
    .orderBy('restoredAt', 'desc')
    .executeTakeFirst();
  if (!restored || body.clinicRevision <= (restored.heldRevision ?? restored.revision)) return;
  await db
    .updateTable('restoredPlans')
    .set({ heldRevision: body.clinicRevision, reportedAt: now })
    .where((row) => row.and({ patientId: patient.id, epoch: restored.epoch }))
    .execute();
  notify(work, [patient.id], { kind: 'plan', text: outOfDate, link: '/today', pinned: true });
  return undefined;
});

/** Red, because what was lost may be a stop or a new amount. */
export function lostChangeConcerns(plans: Selectable<Tables['restoredPlans']>[]): Concern[] {
  return plans.flatMap(({ epoch, heldRevision, reportedAt }) =>
    reportedAt
      ? {
          level: 'red',
          reason: 'Her phone held a later plan than the restored backup: check her orders',
          since: reportedAt,
          until: null,
          alert: 'lost_change',
          cause: [epoch, heldRevision].join('/'),
        }
      : [],
  );
}
