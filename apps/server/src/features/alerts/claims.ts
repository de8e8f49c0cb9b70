import { alertClaimed, alertClosed, claimAlert, releaseAlert } from '@ivf/contract/alerts';
import { type Alert, isPaged } from '@ivf/domain/status/alerts';
import { sql } from 'kysely';
import { handle } from '../../platform/feature';
import { missing, Refusal } from '../../platform/refusal';
import type { CallerWork } from '../../platform/work';
import { callerName } from '../status/caller-name';
import { announceStatus } from '../status/refresh';
import { selectAlerts } from './lists';
import { recallPages } from './paging';

type Claim = Pick<Alert, 'claimedBy' | 'claimedByName'>;

async function setClaim(
  work: CallerWork,
  id: string,
  claim: Claim,
  takeOver = false,
): Promise<Alert> {
  const { db, now, caller } = work;
  const alert = await selectAlerts(work)
    .select('paged')
    .where('alerts.id', '=', id)
    .forNoKeyUpdate('alerts')
    .executeTakeFirstOrThrow(missing);
  const { id: patientId, clinicId } = await work.patient(alert.patientId);
  if (alert.closedAt) throw new Refusal(alertClosed);
  if (alert.claimedBy === claim.claimedBy) return alert;
  if (alert.claimedByName !== null && alert.claimedBy !== caller.userId && !takeOver) {
    throw new Refusal(alertClaimed, { detail: `${alert.claimedByName} has claimed this alert.` });
  }
  const pageDueAt = claim.claimedBy === null && isPaged(alert.kind) ? now : null;
  await db
    .updateTable('alerts')
    .set({ ...claim, pageDueAt, firstClaimedAt: sql`coalesce(first_claimed_at, ${now})` })
    .where('id', '=', id)
    .execute();
  await work.privileged(() => recallPages(work, alert));
  announceStatus(work, { clinicId, patientId });
  return { ...alert, ...claim };
}

export const claimRoutes = [
  handle(claimAlert, async (work, { params, body }) => {
    const claim = { claimedBy: work.caller.userId, claimedByName: await callerName(work) };
    return setClaim(work, params.id, claim, body.takeOver);
  }),

  handle(releaseAlert, (work, { params }) =>
    setClaim(work, params.id, { claimedBy: null, claimedByName: null }),
  ),
];
