import { type Instant, noLaterThan } from '../time/instants';
import type { Zone } from '../time/zones';
import { doubledLog } from './doubled';
import { currentTerms, minutesOutside, settled, termsShown } from './outcome';
import { type Ordered, pauseOf } from './paused';
import { isEarly, takenTooClose, type Taking } from './questions';
import type { DoseLog, LogFlag, LogState, PlanDose } from './records';
import { logToCorrect } from './standing';
import { isOver } from './state';

/** What she says happened. */
export interface LogEntry {
  clientId: string;
  state: LogState;
  loggedAt?: Instant;
  skipReason?: string | null;
  snoozeMin?: number;
  shownVersion?: number;
  supersedes?: string;
}

export type Author = Pick<DoseLog, 'authorId' | 'authorName'>;

export interface LogContext extends Author {
  now: Instant;
  zone: Zone;
  /** The dose's own. */
  order: Ordered;
  /** Her other doses, to tell a second one that comes too soon. */
  doses: readonly Taking[];
  /** She told it to the clinic, and `authorId` took the call. */
  byPhone?: boolean;
}

/** It says that a dose was not taken after all. A skip would stand, so it takes back only a log that did. */
function takesBack({ logs }: PlanDose, { state, supersedes }: DoseLog): boolean {
  const mistake = logs.find(({ clientId }) => clientId === supersedes);
  if (mistake?.state !== 'taken') return false;
  return state === 'due' || (state === 'skipped' && !mistake.flags.includes('after_stop'));
}

function flagsOf(dose: PlanDose, log: DoseLog, { order, zone, doses }: LogContext): LogFlag[] {
  const pause = pauseOf(order, log.loggedAt, zone);
  if (pause === 'stopped' && !takesBack(dose, log)) return ['after_stop'];
  if (log.state !== 'taken') return [];
  const shown = termsShown(dose, log.shownVersion);
  const current = currentTerms(dose);
  const changed = (['name', 'dose', 'unit', 'draw'] as const).some(
    (key) => shown[key] !== current[key],
  );
  const moved =
    current.critical &&
    shown.scheduledAt !== current.scheduledAt &&
    minutesOutside(current, log.loggedAt) > 0;
  const madeUpInHold = pause === 'held' && isOver(current, log.loggedAt);
  const raised: [LogFlag, boolean][] = [
    ['early', isEarly({ ...dose, ...shown }, log.loggedAt)],
    ['too_soon', takenTooClose(dose, doses, log.loggedAt) !== undefined],
    ['outdated', changed || moved],
    ['heard_after_stop', current.critical && order.stoppedAt !== null],
    [
      'withdrawn',
      madeUpInHold || (dose.withdrawnAt !== null && dose.withdrawnAt !== order.stoppedAt),
    ],
  ];
  return raised.filter(([, applies]) => applies).map(([flag]) => flag);
}

/** The dose with this log appended. The server and the phone's outbox both go through here. */
export function withLog(dose: PlanDose, entry: LogEntry, context: LogContext): PlanDose {
  if (dose.logs.some((log) => log.clientId === entry.clientId)) return dose;
  const { now } = context;
  const log: DoseLog = {
    clientId: entry.clientId,
    doseId: dose.id,
    authorId: context.authorId,
    authorName: context.authorName,
    state: entry.state,
    loggedAt: noLaterThan(now, entry.loggedAt),
    receivedAt: now,
    shownVersion: entry.shownVersion ?? currentTerms(dose).version,
    supersedes:
      entry.supersedes ?? (entry.state === 'due' ? (logToCorrect(dose)?.clientId ?? null) : null),
    skipReason: entry.state === 'skipped' ? (entry.skipReason ?? null) : null,
    snoozeMin: entry.state === 'snoozed' ? (entry.snoozeMin ?? null) : null,
    flags: [],
  };
  log.flags = flagsOf(dose, log, context).concat(context.byPhone ? 'by_phone' : []);
  const logs = [...dose.logs, log];
  if (doubledLog(logs) === log) log.flags.push('doubled');
  return settled({ ...dose, logs });
}
