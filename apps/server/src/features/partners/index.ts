import { randomInt } from 'node:crypto';
import {
  invitePartner,
  MAX_PARTNERS,
  type PartnerInvite,
  reinvitePartner,
  removePartner,
  shareWithPartner,
  tooManyPartners,
} from '@ivf/contract/partners';
import { fold } from '@ivf/domain/fold';
import type { Partner } from '@ivf/domain/partners/records';
import type { Db } from '../../platform/database/database';
import { type Feature, handle } from '../../platform/feature';
import { missing, Refusal } from '../../platform/refusal';
import type { Tokens } from '../../platform/tokens';
import type { CallerWork } from '../../platform/work';
import { invite } from '../accounts/invites';
import { ofPatient } from '../plans/owner';
import { removePartners, shutOut } from './removal';
import { partnerSchema } from './tables';

async function freeSignInName(db: Db, displayName: string): Promise<string> {
  const name = `${/[a-z]{1,20}/.exec(fold(displayName))?.[0] ?? 'helper'}-${randomInt(100_000, 1_000_000)}`;
  const taken = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', name)
    .executeTakeFirst();
  return taken ? freeSignInName(db, displayName) : name;
}

async function inviteAs(
  work: CallerWork,
  tokens: Tokens,
  { signInName, displayName }: Pick<Partner, 'signInName' | 'displayName'>,
): Promise<PartnerInvite> {
  const { clinicId, userId: partnerOf } = work.caller;
  const { userId: id, ...made } = await invite(work, tokens, {
    clinicId,
    email: signInName,
    role: 'partner',
    partnerOf,
    displayName,
  });
  return { id, signInName, ...made };
}

async function changePartner(
  { db, caller, changePlan }: CallerWork,
  id: string,
  changes: Partial<Partner>,
): Promise<Partner> {
  await changePlan(caller.userId);
  return db
    .updateTable('partners')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(missing);
}

export const partners: Feature = {
  migrations: [partnerSchema],
  routes: [
    handle(invitePartner, async (work, { body }, { tokens }) => {
      const { db, caller } = work;
      const patient = await work.changePlan(caller.userId);
      const others = await db
        .selectFrom('partners')
        .select('id')
        .where('patientId', '=', patient.id)
        .execute();
      if (others.length >= MAX_PARTNERS) throw new Refusal(tooManyPartners);
      return work.privileged(async () => {
        const named = { ...body, signInName: await freeSignInName(db, body.displayName) };
        const made = await inviteAs(work, tokens, named);
        await db
          .insertInto('partners')
          .values({ id: made.id, ...ofPatient(patient), ...named })
          .execute();
        return made;
      });
    }),

    handle(reinvitePartner, async (work, { params }, { tokens }) => {
      const partner = await changePartner(work, params.id, { joinedAt: null });
      return work.privileged(async () => {
        await shutOut(work, partner.id);
        return inviteAs(work, tokens, partner);
      });
    }),

    handle(shareWithPartner, async (work, { params, body }) => {
      await changePartner(work, params.id, body);
      return undefined;
    }),

    handle(removePartner, async (work, { params }) => {
      const { id: patientId } = await work.changePlan(work.caller.userId);
      const removed = await work.privileged(() =>
        removePartners(work, { patientId, id: params.id }),
      );
      if (removed === 0) throw missing();
      return undefined;
    }),
  ],
};
