import type { Frame } from '@ivf/contract/frames';
import { isStaff } from '@ivf/domain/people';
import type { Instant } from '@ivf/domain/time/instants';
import { audit } from './audit';
import { becomeCaller, becomeRole } from './caller';
import type { Db } from './database/database';
import { REQUEST_ROLE } from './database/row-security';
import type { Services } from './feature';
import { lockPatient, moveRevision, type PatientRow, readPatient } from './patient-row';
import { type Audience, homeOf, publish, type Signal } from './realtime/signals';
import { missing } from './refusal';
import type { Caller } from './tokens';

/** One transaction: a change, with its audit entry, her revision and status, and its announcements. */
export interface Work {
  db: Db;
  now: Instant;
  /** Her row, or a 404. */
  patient: (id: string) => Promise<PatientRow>;
  /** Locks her row for a change that only staff may see. */
  changeRecord: (id: string) => Promise<PatientRow>;
  /** Like `changePlan`, for news that orders nothing: a phone that lacks it is not behind. */
  changeResults: (id: string) => Promise<PatientRow>;
  /** Locks her row for a change that she may see, which moves her revision. */
  changePlan: (id: string) => Promise<PatientRow>;
  /** Goes out only if the transaction commits. */
  announce: (to: Audience, frame: Frame) => void;
  /** Runs `task` as the system before the commit, once her revision and status are up to date. */
  beforeCommit: (task: () => Promise<void>) => void;
}

export interface CallerWork extends Work {
  caller: Caller;
  /** Runs `task` free of row security. Nothing else of this work may be under way meanwhile. */
  privileged: <T>(task: () => Promise<T>) => Promise<T>;
}

export interface Deed {
  action: string;
  writes: boolean;
  subjectId?: string;
  evenIfLocked?: boolean;
  unaudited?: boolean;
}

/** Each includes those before it. */
const TOUCHES = ['read', 'record', 'results', 'plan'] as const;
type Touch = (typeof TOUCHES)[number];

/** What a transaction has still to do before it commits. */
interface Pending {
  touched: Map<string, Touch>;
  tasks: (() => Promise<void>)[];
  signals: Signal[];
}

function begin(db: Db, now: Instant): [Work, Pending] {
  const pending: Pending = { touched: new Map(), tasks: [], signals: [] };
  const touch = (how: Touch) => async (id: string) => {
    const [patient] = await (how === 'read' ? readPatient : lockPatient)(db, { id });
    if (!patient) throw missing();
    const before = pending.touched.get(patient.id) ?? 'read';
    pending.touched.set(patient.id, TOUCHES.indexOf(how) > TOUCHES.indexOf(before) ? how : before);
    return patient;
  };
  const work: Work = {
    db,
    now,
    patient: touch('read'),
    changeRecord: touch('record'),
    changeResults: touch('results'),
    changePlan: touch('plan'),
    announce: (to, frame) => void pending.signals.push({ to, frame }),
    beforeCommit: (task) => void pending.tasks.push(task),
  };
  return [work, pending];
}

async function settle(
  { features }: Services,
  work: Work,
  { touched, tasks, signals }: Pending,
  byStaff = false,
): Promise<void> {
  for (const [id, how] of [...touched]) {
    if (how === 'read') continue;
    const [patient] = await (how === 'record'
      ? readPatient(work.db, { id })
      : moveRevision(work.db, { id, isOrder: byStaff && how === 'plan' }));
    if (!patient) throw missing();
    const staff = { staffOf: patient.clinicId };
    const about = { patientId: id };
    if (how === 'record') work.announce(staff, { type: 'record.changed', ...about });
    else work.announce({ ...staff, ...homeOf(id) }, { type: 'plan.changed', ...about });
    for (const feature of features) await feature.onPatientChange?.(work, patient);
  }
  for (const task of tasks) await task();
  await publish(work.db, ...signals);
}

/** For signing in, sweeps and the command line, where there is no caller to limit it to. */
export function asSystem<T>(services: Services, task: (work: Work) => Promise<T>): Promise<T> {
  return services.database.root.transaction().execute(async (db) => {
    const [work, pending] = begin(db, services.clock());
    const result = await task(work);
    await settle(services, work, pending);
    return result;
  });
}

export function asCaller<T>(
  services: Services,
  caller: Caller,
  deed: Deed,
  task: (work: CallerWork) => Promise<T>,
): Promise<T> {
  // A read sees one moment, so a plan is never half of one revision and half of the next.
  const isolation = deed.writes ? 'read committed' : 'repeatable read';
  const transaction = services.database.root.transaction().setIsolationLevel(isolation);
  return transaction.execute(async (db) => {
    const [work, pending] = begin(db, services.clock());
    const admitted = becomeCaller(work, caller, deed.evenIfLocked);
    // A read goes out right behind the check, and is thrown away if that fails.
    if (deed.writes) await admitted;
    async function privileged<Result>(step: () => Promise<Result>): Promise<Result> {
      await becomeRole(db, { role: 'none' });
      const done = await step();
      await becomeRole(db, { role: REQUEST_ROLE });
      return done;
    }
    const running = (async () => task({ ...work, caller, privileged }))();
    await Promise.allSettled([admitted, running]);
    await admitted;
    const result = await running;
    if (deed.writes || (isStaff(caller.role) && pending.touched.size > 0)) {
      await Promise.all([
        becomeRole(db, { role: 'none' }),
        !deed.unaudited && audit(work, deed, caller, [...pending.touched.keys()]),
        settle(services, work, pending, isStaff(caller.role)),
      ]);
    }
    return result;
  });
}
