import type { Clinic } from '@ivf/domain/people';
import type { Cycle, Plan } from '@ivf/domain/plans/records';
import type { Instant } from '@ivf/domain/time/instants';
import type { Language } from '@ivf/domain/wording';
import type { PatientRow } from '../../platform/patient-row';
import { missing } from '../../platform/refusal';
import type { Work } from '../../platform/work';
import { ownerOf } from '../plans/owner';
import { readPlan } from '../plans/reading';

/** A visit has no length of its own, and calendars and FHIR both need an end. */
export const VISIT_MIN = 30;

/** Whom a file is about, and all that goes into it. */
export interface Subject {
  patient: PatientRow;
  language: Language;
  clinic: Pick<Clinic, 'id' | 'name' | 'urgentPhone'>;
  plan: Plan;
  now: Instant;
}

export type CycleSubject = Subject & { cycle: Cycle };

/** Staff hand these files to the patient, so hidden notes and held results are left out whoever asks. */
export async function readSubject(work: Work, patientId: string): Promise<Subject> {
  const patient = await work.patient(patientId);
  const plan = await readPlan(work, patient.id);
  const { language, ...clinic } = await work.db
    .selectFrom('users')
    .innerJoin('clinics', 'clinics.id', 'users.clinicId')
    .select(['users.language', 'clinics.id', 'clinics.name', 'clinics.urgentPhone'])
    .where('users.id', '=', patient.id)
    .executeTakeFirstOrThrow();
  const notes = plan.notes.filter(({ visibleToPatient }) => visibleToPatient);
  const measurements = plan.measurements.filter(({ held }) => !held);
  const embryoReports = plan.embryoReports.filter(({ held }) => !held);
  const hers = { ...plan, notes, measurements, embryoReports, heldResults: [] };
  return { patient, language, clinic, plan: hers, now: work.now };
}

export async function readCycleSubject(work: Work, cycleId: string): Promise<CycleSubject> {
  const subject = await readSubject(work, await ownerOf(work, 'cycles', cycleId));
  const cycle = subject.plan.cycles.find(({ id }) => id === cycleId.toLowerCase());
  if (!cycle) throw missing();
  return { ...subject, cycle };
}
