import { cannotSnooze, hersAlone } from '@ivf/contract/doses';
import { type LogEntry, withLog } from '@ivf/domain/doses/logging';
import { SETTLED_FIELDS } from '@ivf/domain/doses/outcome';
import { maySnooze } from '@ivf/domain/doses/questions';
import type { Dose, DoseLog, PlanDose } from '@ivf/domain/doses/records';
import { partnerMayLog } from '@ivf/domain/partners/sharing';
import { isStaff } from '@ivf/domain/people';
import { afterLog } from '@ivf/domain/updates/confirming';
import { gather } from '../../platform/database/gather';
import { type Blanks, blanksFor, statement } from '../../platform/database/statements';
import type { OfPatient } from '../../platform/database/tables';
import { markActive, type PatientRow } from '../../platform/patient-row';
import { invalidField, missing, Refusal } from '../../platform/refusal';
import type { CallerWork } from '../../platform/work';
import { ofPatient } from '../plans/owner';
import { holdBackTrigger } from '../triggers/hold-back';
import { reviseWaiting } from '../updates/store';
import { withLogs } from './store';

const readContext = gather(
  (db, { id, doseId, userId }: Blanks<{ id: string; doseId: string; userId: string }>) => {
    const medicationId = db.selectFrom('doses').select('medicationId').where('id', '=', doseId);
    return {
      doses: db.selectFrom('doses').selectAll().where('id', '=', doseId),
      logs: db.selectFrom('doseLogs').selectAll().where('doseId', '=', doseId).orderBy('seq'),
      orders: db
        .selectFrom('medications')
        .select(['stoppedAt', 'schedule'])
        .where('id', '=', medicationId),
      taken: db
        .selectFrom('doses')
        .select(['id', 'medicationId', 'scheduledAt', 'logState', 'loggedAt'])
        .where((row) => row.and({ patientId: id, medicationId, logState: 'taken' })),
      // A partner goes by the name that she gave them.
      authors: db
        .selectFrom('users')
        .leftJoin('partners', 'partners.id', 'users.id')
        .select((row) => row.fn.coalesce('partners.displayName', 'users.displayName').as('name'))
        .where('users.id', '=', userId)
        .where('users.id', '<>', id),
    };
  },
);

const LOG_COLUMNS = [
  'clinicId',
  'patientId',
  'clientId',
  'doseId',
  'authorId',
  'authorName',
  'state',
  'loggedAt',
  'receivedAt',
  'shownVersion',
  'supersedes',
  'skipReason',
  'snoozeMin',
  'flags',
] as const;

const appendLog = statement((db, log: Blanks<DoseLog & OfPatient>) =>
  db
    .insertInto('doseLogs')
    .values(blanksFor(log, LOG_COLUMNS))
    .onConflict((conflict) => conflict.doNothing())
    .returning('seq'),
);

const settleDose = statement((db, dose: Blanks<Dose>) =>
  db.updateTable('doses').set(blanksFor(dose, SETTLED_FIELDS)).where('id', '=', dose.id),
);

/** Appends the caller's log to one of her doses. Her row must be locked. */
export async function addLog(
  work: CallerWork,
  patient: PatientRow,
  doseId: string,
  entry: LogEntry,
): Promise<PlanDose> {
  const {
    db,
    now,
    caller: { userId, role },
  } = work;
  const { doses, logs, orders, taken, authors } = await readContext(db, {
    id: patient.id,
    doseId,
    userId,
  });
  const [before] = withLogs(doses, logs);
  const [order] = orders;
  if (!before || !order) throw missing();

  const after = withLog(before, entry, {
    authorId: userId,
    authorName: authors[0]?.name ?? null,
    now,
    zone: patient.timezone,
    order,
    doses: taken,
    byPhone: isStaff(role),
  });
  const added = after.logs[before.logs.length];
  if (!added) return after;
  if (role === 'partner' && !partnerMayLog(before, added)) throw new Refusal(hersAlone);
  if (added.state === 'snoozed' && !maySnooze(before, role)) throw new Refusal(cannotSnooze);

  const [[stored]] = await Promise.all([
    appendLog(db, { ...added, ...ofPatient(patient) }),
    settleDose(db, after),
    !isStaff(role) && markActive(db, { id: patient.id, now }),
    role === 'patient' && reviseWaiting(db, patient.id, (update) => afterLog(update, after, now)),
  ]);
  if (!stored) throw invalidField('clientId', 'Already used for another dose');
  if (order.schedule.at) await holdBackTrigger(work, patient.id);
  return after;
}
