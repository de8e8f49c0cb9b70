import { inviteImported, listUninvited } from '@ivf/contract/imports';
import type { Patient } from '@ivf/contract/patients';
import { freeText, id } from '@ivf/contract/values';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { readPage } from '../../platform/database/pages';
import type { Tables } from '../../platform/database/tables';
import { handle, type Services } from '../../platform/feature';
import type { CallerWork } from '../../platform/work';
import { invite } from '../accounts/invites';
import { outboxMailer } from '../accounts/mailer';

function uninvited({
  db,
  caller,
}: CallerWork): SelectQueryBuilder<Tables, 'patients', Selectable<Tables['patients']>> {
  return db
    .selectFrom('patients')
    .selectAll()
    .where('clinicId', '=', caller.clinicId)
    .where('joinedAt', 'is', null)
    .where('accountClosedAt', 'is', null)
    .where((row) =>
      row.not(
        row.exists(
          row.selectFrom('invites').select('userId').whereRef('userId', '=', 'patients.id'),
        ),
      ),
    );
}

export async function inviteUninvited(
  work: CallerWork,
  { tokens, settings }: Services,
  ids: string[],
): Promise<(Patient & { code: string })[]> {
  const patients = await uninvited(work).where('id', 'in', ids).orderBy('id').execute();
  return work.privileged(async () => {
    const invited = [];
    for (const patient of patients) {
      await work.changeRecord(patient.id);
      const { code, expiresAt } = await invite(work, tokens, { ...patient, role: 'patient' });
      await outboxMailer(work, settings, { expiresAt }).sendInvite(patient.email, code);
      invited.push({ ...patient, code });
    }
    return invited;
  });
}

export const inviteRoutes = [
  handle(listUninvited, async (work, { query }) => {
    const rows = uninvited(work);
    return readPage(rows, query, { searchText: freeText(2000), id });
  }),

  handle(inviteImported, async (work, { body }, services) => ({
    items: await inviteUninvited(work, services, body.patientIds),
    mailed: services.relay !== null,
  })),
];
