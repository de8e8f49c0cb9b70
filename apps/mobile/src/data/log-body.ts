import { logDose } from '@ivf/contract/doses';
import type { ParsedOf } from '@ivf/contract/route';
import type { LogEntry } from '@ivf/domain/doses/logging';
import type { PlanDose } from '@ivf/domain/doses/records';
import { logToCorrect } from '@ivf/domain/doses/standing';
import type { Connection } from './connection';

export type Logging = Pick<LogEntry, 'state' | 'loggedAt' | 'skipReason' | 'snoozeMin'>;

/** A log of the dose as it is on screen. It replaces the log that she was looking at. */
export function logBody(
  { device, me }: Pick<Connection, 'device' | 'me'>,
  dose: PlanDose,
  logging: Logging,
): ParsedOf<typeof logDose>['body'] {
  const standing = logToCorrect(dose);
  // A partner's log stands beside hers, and outranks a skip or a snooze by itself.
  const replaced = me.role === 'partner' && standing?.authorId !== me.id ? undefined : standing;
  return logDose.body.parse({
    ...logging,
    clientId: device.randomId(),
    loggedAt: logging.loggedAt ?? device.now(),
    shownVersion: dose.version,
    supersedes: replaced?.clientId,
  });
}
