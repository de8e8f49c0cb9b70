import type { AuditEntry } from '@ivf/contract/audit';
import { minutesBetween } from '@ivf/domain/time/instants';

const VISIT_MIN = 5;

export interface Visit {
  /** Its last. */
  entry: AuditEntry;
  what: string[];
}

/** Opening a patient reads several of her records, which a manager counts as one look. Newest first. */
export function byVisit(entries: readonly AuditEntry[]): Visit[] {
  const visits: Visit[] = [];
  for (const entry of entries) {
    const later = visits.findLast((one) => one.entry.actorId === entry.actorId);
    const joins =
      later?.entry.kind === 'view' &&
      entry.kind === 'view' &&
      later.entry.patientId === entry.patientId &&
      minutesBetween(entry.at, later.entry.at) < VISIT_MIN;
    if (!joins) visits.push({ entry, what: [entry.description] });
    else if (!later.what.includes(entry.description)) later.what.push(entry.description);
  }
  return visits;
}
