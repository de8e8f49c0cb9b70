import { getPatientPlan, getPlan, getTimeline, getToday } from '@ivf/contract/plan';
import type { Plan } from '@ivf/domain/plans/records';
import { timelineOf } from '@ivf/domain/plans/timeline';
import { todayOf } from '@ivf/domain/plans/today';
import { addMinutes, DAY_MIN, type Instant } from '@ivf/domain/time/instants';
import { readEpoch } from '../../platform/database/epoch';
import { handle, handleTagged } from '../../platform/feature';
import type { Work } from '../../platform/work';
import { unreadByPatient } from '../chat/threads';
import { type DoseFilter, readDoses, withState } from '../doses/store';
import { waitingUpdates } from '../updates/store';
import { readSuggestions } from '../library/suggest';
import { readAssignments } from '../questionnaires/reading';
import { ownerOf } from './owner';

/** Row security leaves out the notes that the caller may not see. */
export async function readPlan(work: Work, id: string, only?: DoseFilter): Promise<Plan> {
  const { db } = work;
  const { id: patientId, revision, clinicRevision, timezone } = await work.patient(id);
  const epoch = await readEpoch(db);
  const [cycles, medications, doses, events, notes, updates, assignments, suggestions, triggers] =
    await Promise.all([
      db
        .selectFrom('cycles')
        .selectAll()
        .where('patientId', '=', id)
        .orderBy('startDate')
        .execute(),
      db
        .selectFrom('medications')
        .selectAll()
        .where('patientId', '=', id)
        .orderBy('name')
        .execute(),
      readDoses(db, id, only),
      db.selectFrom('events').selectAll().where('patientId', '=', id).orderBy('at').execute(),
      db.selectFrom('notes').selectAll().where('patientId', '=', id).orderBy('createdAt').execute(),
      waitingUpdates(db, [patientId]),
      readAssignments(db, id),
      readSuggestions(db, id),
      db.selectFrom('triggers').selectAll().where('patientId', '=', id).execute(),
    ]);
  return {
    patientId,
    epoch,
    revision,
    clinicRevision,
    timezone,
    cycles,
    medications,
    triggers,
    doses,
    events,
    notes,
    updates,
    assignments,
    suggestions,
  };
}

/** More than Today can list in any zone; the domain picks from these. */
function nearToday(now: Instant): DoseFilter {
  const [from, to] = [addMinutes(now, -3 * DAY_MIN), addMinutes(now, 2 * DAY_MIN)];
  return (row) => row.or([row.between('scheduledAt', from, to), row('critical', '=', true)]);
}

export const readingRoutes = [
  handleTagged(
    getPlan,
    async ({ db, caller: { userId: patientId }, patient }) => {
      const [{ revision }, epoch] = await Promise.all([patient(patientId), readEpoch(db)]);
      return getPlan.tagOf({ patientId, epoch, revision });
    },
    (work) => readPlan(work, work.caller.userId),
  ),

  handle(getPatientPlan, (work, { params }) => readPlan(work, params.id)),

  handle(getToday, async (work) => {
    const { date, doses, tonight, events } = todayOf(
      await readPlan(work, work.caller.userId, nearToday(work.now)),
      work.now,
    );
    return {
      date,
      doses: [...doses, ...tonight].map(withState(work.now)),
      events,
      unreadCount: await unreadByPatient(work.db, work.caller.userId),
    };
  }),

  handle(getTimeline, async (work, { params }) => {
    const plan = await readPlan(work, await ownerOf(work, 'cycles', params.id));
    const days = timelineOf(plan, params.id.toLowerCase());
    return { days: days.map((day) => ({ ...day, doses: day.doses.map(withState(work.now)) })) };
  }),
];
