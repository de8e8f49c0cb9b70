import { alertChanged, alertClaimed, alertClosed, type Resolution } from '@ivf/contract/alerts';
import type { ProblemKind } from '@ivf/contract/problems';
import { type Alert, ALERT_RULES } from '@ivf/domain/status/alerts';
import type { Instant } from '@ivf/domain/time/instants';
import type { StatusDb } from '../status/database';
import { UNCLAIMED } from './steps';

// Each of these takes an alert that was read under the lock on its patient's row.

interface Clinician {
  id: string;
  displayName: string;
}

type Outcome<Done = object> = { refused: ProblemKind } | ({ refused: null } & Done);

function isAnothers({ claimedBy }: Alert, by: Clinician): boolean {
  return claimedBy !== null && claimedBy !== by.id;
}

export async function claim(
  db: StatusDb,
  alert: Alert,
  by: Clinician,
  { takeOver }: { takeOver?: boolean },
  now: Instant,
): Promise<Outcome> {
  if (alert.closedAt) return { refused: alertClosed };
  if (isAnothers(alert, by) && !takeOver) return { refused: alertClaimed };
  if (alert.claimedBy !== by.id) {
    await db
      .updateTable('alerts')
      .set({ claimedBy: by.id, claimedByName: by.displayName, claimedAt: now, pageDueAt: null })
      .where('id', '=', alert.id)
      .execute();
  }
  return { refused: null };
}

export async function release(
  db: StatusDb,
  alert: Alert,
  by: Clinician,
  now: Instant,
): Promise<Outcome> {
  if (alert.closedAt) return { refused: alertClosed };
  if (isAnothers(alert, by)) return { refused: alertClaimed };
  if (alert.claimedBy === by.id) {
    const pagesAgain = ALERT_RULES[alert.kind].pages && !alert.causeGone;
    await db
      .updateTable('alerts')
      .set({ ...UNCLAIMED, pageDueAt: pagesAgain ? now : null })
      .where('id', '=', alert.id)
      .execute();
  }
  return { refused: null };
}

/** Returns the keys of the concerns that the note answers. */
export async function resolve(
  db: StatusDb,
  alert: Alert,
  by: Clinician,
  { note, version = alert.version }: Resolution,
  now: Instant,
): Promise<Outcome<{ causes: string[] }>> {
  if (alert.closedAt) return { refused: alertClosed };
  if (version !== alert.version) return { refused: alertChanged };
  const { causes } = await db
    .updateTable('alerts')
    .set({
      closedAt: now,
      resolvedBy: by.id,
      resolvedByName: by.displayName,
      note,
      pageDueAt: null,
    })
    .where('id', '=', alert.id)
    .returning('causes')
    .executeTakeFirstOrThrow();
  return { refused: null, causes };
}
