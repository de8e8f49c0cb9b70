import { getPatientPlan, getPlan, getTimeline } from '@ivf/contract/plan';
import { planForPartner } from '@ivf/domain/partners/sharing';
import type { Plan } from '@ivf/domain/plans/records';
import { timelineOf } from '@ivf/domain/plans/timeline';
import { gather, herRows } from '../../platform/database/gather';
import { type Blanks, statement } from '../../platform/database/statements';
import { handle, handleTagged } from '../../platform/feature';
import { missing } from '../../platform/refusal';
import { patientOf } from '../../platform/tokens';
import type { Work } from '../../platform/work';
import { selectDoses, withLogs, withState } from '../doses/store';
import { selectMeasurements } from '../monitoring/store';
import { selectAssignments, withRevisions } from '../questionnaires/reading';
import { selectWaiting } from '../updates/store';
import { ownerOf } from './owner';

const readParts = gather((db, { id, ids }: Blanks<{ id: string; ids: string[] }>) => ({
  epochs: db.selectFrom('epoch').select('id'),
  cycles: herRows('cycles', id, 'startDate'),
  medications: herRows('medications', id, 'name'),
  triggers: herRows('triggers', id, 'scheduledAt'),
  doses: selectDoses(db, id),
  logs: herRows('doseLogs', id, 'seq'),
  events: herRows('events', id, 'at'),
  notes: herRows('notes', id, 'createdAt'),
  updates: selectWaiting(db, ids),
  assignments: selectAssignments(db, id),
  revisions: herRows('responseRevisions', id, 'seq'),
  suggestions: herRows('suggestions', id, 'date'),
  measurements: selectMeasurements(db, id),
  embryoReports: herRows('embryoReports', id, 'seq'),
  outcomes: herRows('outcomes', id, 'recordedAt'),
  heldResults: herRows('heldResults', id, 'heldAt'),
  choices: herRows('resultChoices', id, 'chosenAt'),
  partners: herRows('partners', id, 'displayName'),
  sites: herRows('sites', id, 'chosenAt'),
  stocks: herRows('stocks', id, 'key'),
  quickReports: herRows('quickReports', id, 'seq'),
}));

/** Row security leaves out what the caller may not see. */
export async function readPlan(work: Work, id: string): Promise<Plan> {
  const [patient, { epochs, logs, revisions, choices, ...parts }] = await Promise.all([
    work.patient(id),
    readParts(work.db, { id, ids: [id] }),
  ]);
  const { id: patientId, revision, clinicRevision, timezone } = patient;
  return {
    ...parts,
    patientId,
    epoch: epochs[0]?.id ?? '',
    revision,
    clinicRevision,
    timezone,
    doses: withLogs(parts.doses, logs),
    assignments: withRevisions(parts.assignments, revisions),
    resultChoice: choices[0] ?? null,
  };
}

const readRevision = statement((db, { id }: Blanks<{ id: string }>) =>
  db
    .selectFrom(['patients', 'epoch'])
    .select(['patients.id as patientId', 'epoch.id as epoch', 'revision'])
    .where('patients.id', '=', id),
);

export const readingRoutes = [
  handleTagged(
    getPlan,
    async ({ db, caller }) => {
      const [held] = await readRevision(db, { id: patientOf(caller) });
      if (!held) throw missing();
      return getPlan.tagOf(held);
    },
    async (work) => {
      const plan = await readPlan(work, patientOf(work.caller));
      return work.caller.role === 'partner' ? planForPartner(plan) : plan;
    },
  ),

  handle(getPatientPlan, (work, { params }) => readPlan(work, params.id)),

  handle(getTimeline, async (work, { params }) => {
    const plan = await readPlan(work, await ownerOf(work, 'cycles', params.id));
    const days = timelineOf(plan, params.id.toLowerCase());
    return { days: days.map((day) => ({ ...day, doses: day.doses.map(withState(work.now)) })) };
  }),
];
