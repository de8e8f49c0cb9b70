import {
  type DataRequestKind,
  getDataRequest,
  getMyDataRequest,
  listDataRequests,
  makeDataRequest,
  takeBackDataRequest,
} from '@ivf/contract/privacy';
import type { ReplyOf } from '@ivf/contract/route';
import { id, instant } from '@ivf/contract/values';
import { addMinutes, DAY_MIN } from '@ivf/domain/time/instants';
import { sql } from 'kysely';
import { audit } from '../../platform/audit';
import { readPage } from '../../platform/database/pages';
import { handle } from '../../platform/feature';
import { publicUrl, type Settings } from '../../platform/settings';
import type { CallerWork, Work } from '../../platform/work';
import { queueMail } from '../mail/queue';
import { notify } from '../notifications/notify';

const DEEDS: Record<DataRequestKind, string> = {
  withdraw_consent: 'withdrew consent',
  delete: 'asked for deletion',
};

async function requestOf({ db }: Work, patientId: string): Promise<ReplyOf<typeof getDataRequest>> {
  const request = await db
    .selectFrom('dataRequests')
    .select(['kind', 'requestedAt'])
    .where('patientId', '=', patientId)
    .executeTakeFirst();
  return { request: request ?? null };
}

/** As the system. It names nobody, so nothing of her is left in it once she is erased. */
async function tellManagers(work: CallerWork, settings: Settings): Promise<void> {
  const managers = await work.db
    .selectFrom('users')
    .innerJoin('credentials', 'credentials.userId', 'users.id')
    .select('userId')
    .where((row) =>
      row.and({ clinicId: work.caller.clinicId, role: 'manager', deactivatedAt: null }),
    )
    .execute();
  const title = 'A data request is waiting';
  const body = 'A patient has made a request about her data.';
  const link = '/data-requests';
  notify(
    work,
    managers.map(({ userId }) => userId),
    { kind: 'news', text: { title, body }, link },
  );
  const mail = {
    topic: 'data request',
    subject: title,
    text: `${body}\n\nOpen ${publicUrl(settings)}${link}\n`,
    expiresAt: addMinutes(work.now, 7 * DAY_MIN),
  };
  for (const { userId } of managers) await queueMail(work, { userId, ...mail });
}

export const requestRoutes = [
  handle(getMyDataRequest, (work) => requestOf(work, work.caller.userId)),

  handle(getDataRequest, async (work, { params }) =>
    requestOf(work, (await work.patient(params.id)).id),
  ),

  handle(makeDataRequest, async (work, { body: { kind } }, { settings }) => {
    const { db, now: requestedAt, caller } = work;
    const { id: patientId, clinicId } = await work.changeRecord(caller.userId);
    const before = await requestOf(work, patientId);
    if (before.request?.kind === kind) return before;
    await work.privileged(async () => {
      await db
        .insertInto('dataRequests')
        .values({ patientId, clinicId, kind, requestedAt })
        .onConflict((conflict) => conflict.column('patientId').doUpdateSet({ kind, requestedAt }))
        .execute();
      await audit(work, { action: DEEDS[kind] }, caller, [patientId]);
      await tellManagers(work, settings);
    });
    return { request: { kind, requestedAt } };
  }),

  handle(takeBackDataRequest, async (work) => {
    const { id: patientId } = await work.changeRecord(work.caller.userId);
    await work.privileged(() =>
      work.db.deleteFrom('dataRequests').where('patientId', '=', patientId).execute(),
    );
    return undefined;
  }),

  handle(listDataRequests, async ({ db, caller }, { query }) => {
    const inTreatment = sql<boolean>`
      exists (select from cycles where cycles.patient_id = patients.id and closed_as is null)`;
    const rows = db
      .selectFrom('dataRequests')
      .innerJoin('patients', 'patients.id', 'dataRequests.patientId')
      .select(['patientId', 'displayName', 'kind', 'requestedAt', inTreatment.as('inTreatment')])
      .where('dataRequests.clinicId', '=', caller.clinicId);
    return readPage(rows, query, { requestedAt: instant, patientId: id });
  }),
];
