import { staleVersion, updateMedication, versionChanges } from '@ivf/contract/medications';
import type { Medication } from '@ivf/domain/orders/records';
import { isProblem } from '../../data/errors';
import { useAction } from '../../data/queries';

export const LABELS = {
  name: 'Drug',
  rxcui: 'Drug code',
  dose: 'Amount',
  doseAt: 'Amounts by time',
  unit: 'Unit',
  concentration: 'Amount and what to draw',
  route: 'Route',
  method: 'How it is given',
  times: 'Times',
  everyDays: 'Days between doses',
  windowMin: 'Window',
  startDate: 'Start',
  endDate: 'End',
  critical: 'Critical',
  callToday: 'Call today',
  instructions: 'Instructions',
  ifMissed: 'If she misses it',
};

export interface Change {
  field: string;
  from: unknown;
  to: unknown;
}

export function said(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (typeof value === 'string' || typeof value === 'number') return String(value);
  const parts = Object.entries(value ?? {}).map(([key, part]) =>
    key.includes(':') ? `${said(part)} at ${key}` : said(part),
  );
  return parts.join(', ') || 'none';
}

export function describeChange({ field, from, to }: Change): string {
  const labels: Record<string, string> = { ...LABELS, holds: 'Holds' };
  return `${labels[field] ?? field}: ${said(from)} → ${said(to)}`;
}

/** Saves changes to the version on screen. If there is a newer one, the error says what differs. */
export function useSaveEdit({ id, version }: Medication): (changes: object) => Promise<void> {
  const update = useAction(updateMedication);
  return async (changes) => {
    const body = updateMedication.body.parse({ ...changes, baseVersion: version });
    await update.mutateAsync({ params: { id }, body }).catch((error: unknown) => {
      if (!isProblem(error, staleVersion)) throw error;
      const theirs = versionChanges.parse(error.problem.changes).map(describeChange);
      const advice = 'Close this and open it again to edit the new version.';
      throw new Error([error.message, ...theirs, advice].join('\n'));
    });
  };
}
