import { randomUUID } from 'node:crypto';
import { createPatient, importPatients, patientClash } from '@ivf/contract/imports';
import { createInvite } from '@ivf/contract/patients';
import {
  type Arrival,
  type Identity,
  matchPatients,
  PATIENT_SPELLINGS,
  readPatients,
} from '@ivf/domain/imports/patients';
import { type Read, recordKey, sift } from '@ivf/domain/imports/reading';
import { dateAt } from '@ivf/domain/time/zones';
import type { Reading } from '@ivf/domain/typing/reading';
import { sql } from 'kysely';
import { actionOf, handle, handleRaw } from '../../platform/feature';
import { Refusal } from '../../platform/refusal';
import { asCaller, type CallerWork } from '../../platform/work';
import { clinicZone } from '../clinic/zone';
import { enrol } from '../patients/identity';
import { inviteUninvited } from './invites';
import { RECORD_KEY } from '../patients/search';
import { isAmong, previewOf, saveInBatches, tableIn } from './steps';

const FIELD_NAMES: Record<string, string> = {
  email: 'Email',
  displayName: 'Name',
  recordNumber: 'Record number',
  phone: 'Phone',
};

/** A row has to pass what the invite form does. */
function checked(row: Identity): Reading<Identity> {
  const { error } = createInvite.body.safeParse({ ...row, displayName: row.name, role: 'patient' });
  const [issue] = error?.issues ?? [];
  if (!issue) return { value: row };
  const field = String(issue.path[0]);
  const shown = field === 'email' ? ` “${row.email.slice(0, 100)}”` : '';
  return { problem: `${FIELD_NAMES[field] ?? field}${shown}: ${issue.message}.` };
}

async function matched(
  { db, caller, privileged }: CallerWork,
  rows: Read<Identity>['rows'],
): Promise<ReturnType<typeof matchPatients>> {
  const emails = rows.map(({ email }) => email);
  const keys = rows.flatMap(({ recordNumber }) => (recordNumber ? recordKey(recordNumber) : []));
  // An email is unique across clinics, which row security would hide.
  const users = await privileged(() =>
    db
      .selectFrom('users')
      .select(['id', 'email'])
      .where(isAmong(sql.ref('email'), emails))
      .execute(),
  );
  const ours = db.selectFrom('patients').selectAll().where('clinicId', '=', caller.clinicId);
  const patients = await ours
    .where(
      isAmong(
        sql.ref('id'),
        users.map(({ id }) => id),
      ),
    )
    .union(ours.where(isAmong(RECORD_KEY, keys)))
    .execute();
  const taken = new Set(users.map(({ email }) => email));
  for (const { email } of patients) taken.delete(email);
  const known = patients.map((one) => ({
    ...one,
    name: one.namedByClinic ? one.displayName : null,
  }));
  return matchPatients(rows, known, taken);
}

/** She gets a record and an account with no invite, so nothing reaches her yet. */
async function admit(work: CallerWork, batch: Arrival[]): Promise<void> {
  const { clinicId } = work.caller;
  const account = { clinicId, role: 'patient' as const };
  for (const { name: displayName, email, dateOfBirth, recordNumber, phone } of batch) {
    const user = await work.db
      .insertInto('users')
      .values({
        ...account,
        id: randomUUID(),
        email,
        displayName: displayName ?? email,
        createdAt: work.now,
      })
      .onConflict((conflict) =>
        conflict
          .column('email')
          .doUpdateSet({ email })
          .where('users.clinicId', '=', clinicId)
          .where('users.role', '=', 'patient'),
      )
      .returning('id')
      .executeTakeFirst();
    if (user)
      await enrol(work, {
        ...user,
        clinicId,
        email,
        displayName,
        dateOfBirth,
        recordNumber,
        phone,
      });
  }
}

export const patientImport = handleRaw(
  importPatients,
  async ({ services, caller }, { query, file }) => {
    const deed = { action: actionOf(importPatients), writes: true };
    const table = await tableIn(file, PATIENT_SPELLINGS, query.columns);
    const looking = { ...deed, action: 'previewed an import of patients' };
    const preview = await asCaller(services, caller(), looking, async (work) => {
      const read = readPatients(table, dateAt(work.now, await clinicZone(work)), query.dateOrder);
      const valid = sift(read.rows, checked);
      const { rows, problems } = await matched(work, valid.rows);
      return { ...previewOf(table, read, [...valid.problems, ...problems]), rows };
    });
    if (query.dryRun) return preview;

    const changes = preview.rows.filter(({ outcome }) => outcome !== 'known');
    await saveInBatches(preview, changes, (batch) =>
      asCaller(services, caller(), deed, (work) => work.privileged(() => admit(work, batch))),
    );
    return preview;
  },
);

export const onePatient = handle(createPatient, async (work, { body }, services) => {
  const row = { ...body, name: body.displayName, dateOfBirth: body.dateOfBirth ?? null, line: 1 };
  const { rows, problems } = await matched(work, [row]);
  if (problems[0]) throw new Refusal(patientClash, { detail: problems[0].message });
  await work.privileged(() => admit(work, rows));
  const { id } = await work.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', body.email)
    .executeTakeFirstOrThrow(() => new Refusal(patientClash));
  if (body.invite) await inviteUninvited(work, services, [id]);
  return work.patient(id);
});
