import { register, setupClosed, setUpClinic } from '@ivf/contract/auth';
import { createInvite } from '@ivf/contract/patients';
import { sql } from 'kysely';
import { actionOf, handleRaw } from '../../platform/feature';
import { Refusal } from '../../platform/refusal';
import { asCaller, asSystem, type Deed } from '../../platform/work';
import { deliver } from '../mail/delivery';
import { enrol } from '../patients/identity';
import { limitFailures } from './attempts';
import { createClinic, needsSetup, setupClaim } from './clinics';
import { handOver } from './cookie';
import { acceptInvite, invite } from './invites';
import { outboxMailer } from './mailer';
import { hashNewPassword } from './passwords';
import { visitorOf } from './visitors';

export const joiningRoutes = [
  handleRaw(createInvite, async ({ services, caller }, { body }) => {
    const { clinicId } = caller();
    const deed: Deed = { action: actionOf(createInvite), writes: true };
    // An email is unique across clinics, which row security would hide.
    const { userId, code, expiresAt, mailId } = await asCaller(services, caller(), deed, (work) =>
      work.privileged(async () => {
        const made = await invite(work, services.tokens, { ...body, clinicId });
        deed.subjectId = made.userId;
        if (body.role === 'patient') await enrol(work, { ...body, id: made.userId, clinicId });
        const terms = { expiresAt: made.expiresAt, attended: true };
        const mailer = outboxMailer(work, services.settings, terms);
        return { ...made, mailId: await mailer.sendInvite(body.email, made.code) };
      }),
    );
    const sent = await deliver(services, mailId);
    return {
      id: userId,
      code,
      sent,
      expiresAt,
      patientId: body.role === 'patient' ? userId : undefined,
    };
  }),

  handleRaw(register, async (exchange, { body }) => {
    const { services } = exchange;
    const visitor = visitorOf(exchange);
    const passwordHash = await hashNewPassword(body.password);
    const issued = await limitFailures(services, visitor.address, () =>
      asSystem(services, (work) =>
        acceptInvite(work, services.tokens, { ...body, passwordHash }, visitor),
      ),
    );
    return handOver(exchange, issued, body.cookie);
  }),

  handleRaw(setUpClinic, async (exchange, { body }) => {
    const { tokens } = exchange.services;
    if (!tokens.isSeal(body.token, await setupClaim(exchange.services.database.root)))
      throw new Refusal(setupClosed);
    const { name, timezone, urgentPhone, email: managerEmail, displayName } = body;
    const passwordHash = await hashNewPassword(body.password);
    const issued = await asSystem(exchange.services, async (work) => {
      await sql`lock table clinics in share row exclusive mode`.execute(work.db);
      if (!(await needsSetup(work.db))) throw new Refusal(setupClosed);
      const made = await createClinic(work, tokens, {
        name,
        timezone,
        urgentPhone,
        managerEmail,
        demo: false,
      });
      const acceptance = { code: made.inviteCode, passwordHash, displayName };
      return acceptInvite(work, tokens, acceptance, visitorOf(exchange));
    });
    return handOver(exchange, issued, body.cookie);
  }),
];
