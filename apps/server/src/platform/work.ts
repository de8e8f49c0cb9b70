import type { Frame } from '@ivf/contract/frames';
import { authenticatorNeeded, sessionLocked, unauthenticated } from '@ivf/contract/problems';
import { isStaff } from '@ivf/domain/people';
import type { Instant } from '@ivf/domain/time/instants';
import type { Zone } from '@ivf/domain/time/zones';
import { type Selectable, sql } from 'kysely';
import type { Db } from './database/database';
import { REQUEST_ROLE } from './database/row-security';
import type { Tables } from './database/tables';
import type { Services } from './feature';
import { type Audience, publish } from './realtime/signals';
import { missing, Refusal } from './refusal';
import type { Caller } from './tokens';

export type PatientRow = Selectable<Tables['patients']> & { timezone: Zone };

/** One transaction: a change, with its audit entry, her revision and status, and its announcements. */
export interface Work {
  db: Db;
  now: Instant;
  /** Her row, or a 404. */
  patient: (id: string) => Promise<PatientRow>;
  /** Locks her row for a change that only staff may see. */
  changeRecord: (id: string) => Promise<PatientRow>;
  /** Locks her row for a change that she may see, which moves her revision. */
  changePlan: (id: string) => Promise<PatientRow>;
  /** Goes out only if the transaction commits. */
  announce: (to: Audience, frame: Frame) => Promise<void>;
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
}

type Touch = 'read' | 'record' | 'plan';
type Touched = Map<string, Touch>;
type LastTasks = (() => Promise<void>)[];

function readPatient(db: Db, id: string, lock: boolean): Promise<PatientRow> {
  return db
    .selectFrom('patients')
    .innerJoin('clinics', 'clinics.id', 'patients.clinicId')
    .selectAll('patients')
    .select('clinics.timezone')
    .where('patients.id', '=', id)
    .$if(lock, (query) => query.forNoKeyUpdate('patients'))
    .executeTakeFirstOrThrow(missing);
}

function begin(db: Db, now: Instant, touched: Touched, last: LastTasks): Work {
  const touch = (how: Touch) => async (id: string) => {
    const patient = await readPatient(db, id, how !== 'read');
    const before = touched.get(patient.id) ?? 'read';
    touched.set(patient.id, before === 'plan' || how === 'read' ? before : how);
    return patient;
  };
  return {
    db,
    now,
    patient: touch('read'),
    changeRecord: touch('record'),
    changePlan: touch('plan'),
    announce: (to, frame) => publish(db, { to, frame }),
    beforeCommit: (task) => void last.push(task),
  };
}

async function settle(
  { features }: Services,
  work: Work,
  touched: Touched,
  last: LastTasks,
  byStaff = false,
): Promise<void> {
  for (const [patientId, how] of [...touched]) {
    if (how === 'read') continue;
    const patient = await readPatient(work.db, patientId, false);
    const staffOf = patient.clinicId;
    if (how === 'plan') {
      const revision = ++patient.revision;
      if (byStaff) patient.clinicRevision = revision;
      await work.db
        .updateTable('patients')
        .set({ revision, clinicRevision: patient.clinicRevision })
        .where('id', '=', patientId)
        .execute();
      await work.announce({ staffOf, userId: patientId }, { type: 'plan.changed', patientId });
    } else await work.announce({ staffOf }, { type: 'record.changed', patientId });
    for (const feature of features) await feature.onPatientChange?.(work, patient);
  }
  for (const task of last) await task();
}

export async function audit(
  { db, now }: Work,
  { action, subjectId }: Omit<Deed, 'writes'>,
  actor: { clinicId: string; userId: string | null },
  patientIds: string[] = [],
): Promise<void> {
  const entry = { clinicId: actor.clinicId, actorId: actor.userId, action, subjectId, at: now };
  const entries = (patientIds.length > 0 ? patientIds : [null]).map((patientId) => ({
    ...entry,
    patientId,
  }));
  await db.insertInto('auditEntries').values(entries).execute();
}

/** For signing in, sweeps and the command line, where there is no caller to limit it to. */
export function asSystem<T>(services: Services, task: (work: Work) => Promise<T>): Promise<T> {
  return services.database.root.transaction().execute(async (db) => {
    const touched: Touched = new Map();
    const last: LastTasks = [];
    const work = begin(db, services.clock(), touched, last);
    const result = await task(work);
    await settle(services, work, touched, last);
    return result;
  });
}

/** One statement checks that the session lives and puts the transaction under row security. */
async function becomeCaller({ db, now }: Work, caller: Caller, deed: Deed): Promise<void> {
  const {
    rows: [session],
  } = await sql<{ locksAt: Instant | null; mustEnrol: boolean }>`
    select locks_at, must_enrol,
           set_config('app.user_id', ${caller.userId}, true),
           set_config('app.clinic_id', ${caller.clinicId}, true),
           set_config('app.role', ${caller.role}, true),
           set_config('role', ${REQUEST_ROLE}, true)
    from sessions where id = ${caller.sessionId}`.execute(db);
  if (!session) throw new Refusal(unauthenticated);
  if (deed.evenIfLocked) return;
  if (session.locksAt !== null && session.locksAt <= now) throw new Refusal(sessionLocked);
  if (session.mustEnrol) throw new Refusal(authenticatorNeeded);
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
    const touched: Touched = new Map();
    const last: LastTasks = [];
    const work = begin(db, services.clock(), touched, last);
    await becomeCaller(work, caller, deed);
    async function privileged<Result>(step: () => Promise<Result>): Promise<Result> {
      await sql`set local role none`.execute(db);
      const done = await step();
      await sql`set local role ${sql.id(REQUEST_ROLE)}`.execute(db);
      return done;
    }
    const result = await task({ ...work, caller, privileged });
    if (deed.writes || (isStaff(caller.role) && touched.size > 0)) {
      await privileged(async () => {
        await audit(work, deed, caller, [...touched.keys()]);
        await settle(services, work, touched, last, isStaff(caller.role));
      });
    }
    return result;
  });
}
