import { emailTaken } from '@ivf/contract/auth';
import {
  changePatientEmail,
  inviteAccepted,
  invitePatientAgain,
  listInvites,
  type OpenInvite,
  resendInvite,
  revokeInvite,
} from '@ivf/contract/invites';
import { id, instant } from '@ivf/contract/values';
import { type Selectable, sql } from 'kysely';
import { readPage } from '../../platform/database/pages';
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
import { dropResetCodes } from '../security/reset-codes';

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
  const { namedByClinic, joinedAt } = await work.changeRecord(id);
  const unnamed = !namedByClinic && joinedAt === null;
  await changeIdentity(work, id, { email, ...(unnamed && { displayName: email }) });
}

function patientUser({ db, caller }: CallerWork, id: string): Promise<Invitee> {
  return db
    .selectFrom('users')
    .selectAll()
    .where((row) => row.and({ id, clinicId: caller.clinicId, role: 'patient' }))
    .executeTakeFirstOrThrow(missing);
}

/** As the system. For an invite that reached the wrong person, whose choices must not bind her. */
async function takeBackAccount(work: CallerWork, id: string): Promise<Invitee> {
  const user = await patientUser(work, id);
  const { joinedAt } = await work.changeResults(user.id);
  await changeIdentity(work, user.id, { joinedAt: null });
  await shutOut(work, user.id);
  for (const table of joinedAt ? (['resultChoices', 'dataRequests'] as const) : [])
    await work.db.deleteFrom(table).where('patientId', '=', user.id).execute();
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
  handle(listInvites, async ({ db, caller, now }, { query }) => {
    const rows = db
      .selectFrom('invites')
      .innerJoin('users', 'users.id', 'invites.userId')
      .leftJoin('patients', 'patients.id', 'users.id')
      .select(['users.id', 'userId', 'users.email', 'role', 'expiresAt'])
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
      .$narrowType<{ role: OpenInvite['role'] }>();
    return readPage(rows, query, { expiresAt: instant, userId: id }, 'desc');
  }),

  sendingAgain(resendInvite, changeInvite),
  sendingAgain(invitePatientAgain, takeBackAccount),

  handle(changePatientEmail, (work, { params, body: { email } }) =>
    work.privileged(async () => {
      const user = await patientUser(work, params.id);
      if (email === user.email) return undefined;
      await readdress(work, user, email);
      // Whoever reads the old mailbox must not get in by what was sent to it.
      await dropResetCodes(work, user.id);
      await work.db
        .updateTable('invites')
        .set({ codeSeal: null })
        .where('userId', '=', user.id)
        .execute();
      await cancelMail(work, user.id, INVITE_MAIL);
      return undefined;
    }),
  ),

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
