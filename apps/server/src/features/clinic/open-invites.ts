import { emailTaken } from '@ivf/contract/auth';
import {
  inviteAccepted,
  invitePatientAgain,
  listInvites,
  type OpenInvite,
  resendInvite,
  revokeInvite,
} from '@ivf/contract/invites';
import { id, instant } from '@ivf/contract/values';
import { type Selectable, sql } from 'kysely';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/database/pages';
import type { Tables } from '../../platform/database/tables';
import { actionOf, handle, type Handler, handleRaw } from '../../platform/feature';
import { missing, Refusal } from '../../platform/refusal';
import { asCaller, type CallerWork, type Work } from '../../platform/work';
import { invite } from '../accounts/invites';
import { INVITE_MAIL, outboxMailer } from '../accounts/mailer';
import { shutOut } from '../accounts/shut-out';
import { deliver } from '../mail/delivery';
import { cancelMail } from '../mail/queue';
import { changeIdentity } from '../patients/identity';

type Invitee = Selectable<Tables['users']>;

/** As the system. Locking the invite keeps it from being accepted meanwhile. */
async function changeInvite(work: CallerWork, userId: string): Promise<Invitee> {
  const { usedAt, ...invitee } = await work.db
    .selectFrom('invites')
    .innerJoin('users', 'users.id', 'invites.userId')
    .selectAll('users')
    .select('usedAt')
    .where('userId', '=', userId)
    .where('invites.clinicId', '=', work.caller.clinicId)
    .where('partnerOf', 'is', null)
    .forUpdate('invites')
    .executeTakeFirstOrThrow(missing);
  if (usedAt) throw new Refusal(inviteAccepted);
  if (invitee.role === 'patient') await work.changeRecord(invitee.id);
  return invitee;
}

/** A mistyped address is corrected in place, since her plan may already hang on the record. */
async function readdress(work: Work, { id, role, ...old }: Invitee, email: string): Promise<void> {
  const { db } = work;
  if (await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst()) {
    throw new Refusal(emailTaken);
  }
  const displayName = old.displayName === old.email ? email : old.displayName;
  await db.updateTable('users').set({ email, displayName }).where('id', '=', id).execute();
  if (role !== 'patient') return;
  const { namedByClinic } = await work.changeRecord(id);
  await changeIdentity(work, id, { email, ...(!namedByClinic && { displayName: email }) });
}

/** As the system. For an invite that reached the wrong person, or an address that is no longer hers. */
async function takeBackAccount(work: CallerWork, id: string): Promise<Invitee> {
  const user = await work.db
    .selectFrom('users')
    .selectAll()
    .where((row) => row.and({ id, clinicId: work.caller.clinicId, role: 'patient' }))
    .executeTakeFirstOrThrow(missing);
  await changeIdentity(work, user.id, { joinedAt: null });
  await shutOut(work, user.id);
  return user;
}

/** A route that sends a new code, to a corrected address if one is given, to whomever `prepare` gives. */
function sendingAgain(
  route: typeof resendInvite | typeof invitePatientAgain,
  prepare: (work: CallerWork, id: string) => Promise<Invitee>,
): Handler {
  return handleRaw(route, async ({ services, caller }, { params, body }) => {
    const deed = { action: actionOf(route), writes: true, subjectId: params.id };
    const { mailId, ...made } = await asCaller(services, caller(), deed, (work) =>
      work.privileged(async () => {
        const invitee = await prepare(work, params.id);
        const { email = invitee.email } = body;
        if (email !== invitee.email) await readdress(work, invitee, email);
        const { code, expiresAt } = await invite(work, services.tokens, { ...invitee, email });
        const mailer = outboxMailer(work, services.settings, { expiresAt, attended: true });
        const patientId = invitee.role === 'patient' ? invitee.id : undefined;
        const mailId = await mailer.sendInvite(email, code);
        return { id: invitee.id, code, expiresAt, patientId, mailId };
      }),
    );
    return { ...made, sent: await deliver(services, mailId) };
  });
}

export const openInviteRoutes = [
  handle(listInvites, async ({ db, caller, now }, { query: { limit, cursor } }) => {
    const before = readCursor(cursor, z.tuple([instant, id]));
    let rows = db
      .selectFrom('invites')
      .innerJoin('users', 'users.id', 'invites.userId')
      .leftJoin('patients', 'patients.id', 'users.id')
      .select(['users.id', 'users.email', 'role', 'expiresAt'])
      .select((row) => [
        row.fn.coalesce('patients.displayName', 'users.displayName').as('displayName'),
        sql<'waiting' | 'expired' | 'revoked'>`case
          when code_seal is null then 'revoked'
          when expires_at <= ${now} then 'expired'
          else 'waiting' end`.as('state'),
      ])
      .where('invites.clinicId', '=', caller.clinicId)
      .where('usedAt', 'is', null)
      .where('partnerOf', 'is', null)
      .$narrowType<{ role: OpenInvite['role'] }>()
      .orderBy('expiresAt', 'desc')
      .orderBy('userId', 'desc')
      .limit(limit + 1);
    if (before) rows = rows.where(sql`(expires_at, user_id)`, '<', sql`(${sql.join(before)})`);
    return toPage(await rows.execute(), limit, (row) => [row.expiresAt, row.id]);
  }),

  sendingAgain(resendInvite, changeInvite),
  sendingAgain(invitePatientAgain, takeBackAccount),

  handle(revokeInvite, (work, { params }) =>
    work.privileged(async () => {
      const { id, role } = await changeInvite(work, params.id);
      await cancelMail(work, id, INVITE_MAIL);
      // Staff who never joined leave nothing behind, which frees the address for another role.
      await (role === 'patient'
        ? work.db.updateTable('invites').set({ codeSeal: null }).where('userId', '=', id).execute()
        : work.db.deleteFrom('users').where('id', '=', id).execute());
      return undefined;
    }),
  ),
];
