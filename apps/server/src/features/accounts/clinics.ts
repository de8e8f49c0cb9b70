import { randomUUID } from 'node:crypto';
import type { Clinic } from '@ivf/domain/people';
import { audit } from '../../platform/audit';
import type { Db } from '../../platform/database/database';
import type { Tokens } from '../../platform/tokens';
import type { Work } from '../../platform/work';
import { invite } from './invites';
import { addSamples } from './samples';

/** What the set-up link's token is the seal of. A used link must not open another database with the same secret. */
export async function setupClaim(db: Db): Promise<string> {
  const { id } = await db.selectFrom('epoch').select('id').executeTakeFirstOrThrow();
  return `set-up ${id}`;
}

export async function createClinic(
  work: Work,
  tokens: Tokens,
  {
    managerEmail: email,
    ...clinic
  }: Omit<Clinic, 'id' | 'hours' | 'labUnits'> & {
    managerEmail: string;
    demo: boolean;
    staffMfa?: boolean;
    idleLockMin?: number | null;
  },
): Promise<{ clinicId: string; inviteCode: string }> {
  const clinicId = randomUUID();
  await work.db
    .insertInto('clinics')
    .values({ id: clinicId, ...clinic, createdAt: work.now })
    .execute();
  await addSamples(work, clinicId);
  const { code } = await invite(work, tokens, {
    clinicId,
    email,
    role: 'manager',
    displayName: null,
  });
  await audit(work, { action: 'clinic created' }, { clinicId, userId: null });
  return { clinicId, inviteCode: code };
}

/** The set-up link works until there is a real clinic. */
export async function needsSetup(db: Db): Promise<boolean> {
  return !(await db
    .selectFrom('clinics')
    .select('id')
    .where('demo', '=', false)
    .limit(1)
    .executeTakeFirst());
}
