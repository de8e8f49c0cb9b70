import { randomUUID } from 'node:crypto';
import type { ParsedOf } from '@ivf/contract/route';
import { type orderTrigger, triggerMissed, triggerTaken } from '@ivf/contract/triggers';
import type { Medication } from '@ivf/domain/orders/records';
import type { Cycle } from '@ivf/domain/plans/records';
import { movedAnchors } from '@ivf/domain/protocols/anchors';
import { phaseWording } from '@ivf/domain/protocols/phases';
import type { AppliedProtocol } from '@ivf/domain/protocols/records';
import type { Instant } from '@ivf/domain/time/instants';
import { dateAt, wallClock } from '@ivf/domain/time/zones';
import { givenUpButTaken } from '@ivf/domain/triggers/given-up';
import { injectionsOf } from '@ivf/domain/triggers/injections';
import { hoursApart, triggerAt } from '@ivf/domain/triggers/night';
import { type Trigger, TRIGGER_WINDOW_MIN, type TriggerDrug } from '@ivf/domain/triggers/records';
import {
  anchorsSetBy,
  drugsOf,
  endingsOf,
  nextInjections,
  plannedVisit,
  procedureOf,
  triggerState,
} from '@ivf/domain/triggers/state';
import type { PatientRow } from '../../platform/patient-row';
import { invalidField, Refusal } from '../../platform/refusal';
import type { CallerWork } from '../../platform/work';
import { readDoses } from '../doses/store';
import { stop } from '../medications/stop';
import { applyMedication } from '../medications/store';
import { checkNear } from '../plans/diary';
import { changeOpenCycle, ofPatient } from '../plans/owner';
import { appliedProtocolOf, follow } from '../protocols/follow';
import { endStimulation, orderInjections } from './drugs';

type Body = Omit<ParsedOf<typeof orderTrigger>['body'], 'medications'> & {
  medications?: TriggerDrug[];
};

function medicationsOf(
  { db }: CallerWork,
  { patientId, id: cycleId }: Cycle,
): Promise<Medication[]> {
  return db
    .selectFrom('medications')
    .selectAll()
    .where((row) => row.and({ patientId, cycleId }))
    .execute();
}

/** The missed doses stay on her record as missed, and no longer ask her to phone. */
async function giveUp(work: CallerWork, patient: PatientRow, missed: Medication[]): Promise<void> {
  const { db, now } = work;
  for (const medication of missed) {
    const stopping = { stoppedAt: now, stopReason: 'Given up for a new trigger' };
    await applyMedication(work, patient, { ...medication, ...stopping, status: 'stopped' });
    await db
      .updateTable('doses')
      .set({ reviewedAt: now })
      .where((row) => row.and({ patientId: patient.id, medicationId: medication.id }))
      .execute();
  }
}

async function save(
  work: CallerWork,
  patient: PatientRow,
  cycle: Cycle,
  applied: AppliedProtocol | null,
  trigger: Trigger,
): Promise<Trigger> {
  const zone = patient.timezone;
  const set = anchorsSetBy(trigger, cycle.anchors, zone);
  const anchors = movedAnchors(
    applied?.template.anchors ?? [],
    cycle.anchors,
    set,
    dateAt(work.now, zone),
  );
  await follow(work, patient, cycle, applied, anchors);

  const booked = { at: trigger.retrievalAt, estimated: false, status: 'scheduled' as const };
  const title = phaseWording.en.anchors[procedureOf(anchors)];
  await work.db
    .insertInto('events')
    .values({
      id: trigger.eventId,
      ...ofPatient(patient),
      cycleId: cycle.id,
      kind: 'appointment',
      title,
      ...booked,
    })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(booked))
    .execute();
  const row = { ...trigger, ending: JSON.stringify(trigger.ending) };
  await work.db
    .insertInto('triggers')
    .values({ ...row, ...ofPatient(patient) })
    .onConflict((conflict) => conflict.column('cycleId').doUpdateSet(row))
    .execute();
  return trigger;
}

/** Orders the trigger or, if the cycle has one, moves or replaces it. */
export async function placeTrigger(
  work: CallerWork,
  cycleId: string,
  body: Body,
): Promise<Trigger> {
  const { db, now } = work;
  const { patient, cycle } = await changeOpenCycle(work, cycleId);
  const { retrievalAt, confirmed } = body;
  checkNear(work, 'retrievalAt', dateAt(retrievalAt, patient.timezone));
  const [stored, applied, medications, doses] = await Promise.all([
    db.selectFrom('triggers').selectAll().where('cycleId', '=', cycle.id).executeTakeFirst(),
    appliedProtocolOf(db, cycle.id),
    medicationsOf(work, cycle),
    readDoses(db, patient.id, (row) => row('critical', '=', true)),
  ]);
  // An insemination may have gone ahead without a trigger, whose log has come in since.
  const earlier = medications.filter(({ schedule }) => schedule.at).map(({ id }) => id);
  if (!stored && triggerState({ medicationIds: earlier }, doses, now) === 'taken')
    throw invalidField('medications', 'She has logged an earlier trigger of this cycle as taken');
  const givenUp = stored && givenUpButTaken(stored, { medications, doses });
  const before = givenUp ?? stored;
  const state = before && triggerState(before, doses, now);
  if (stored && before && state === 'taken') {
    if (confirmed !== 'taken') throw new Refusal(triggerTaken);
    if (retrievalAt <= before.scheduledAt)
      throw invalidField('retrievalAt', 'This is before her trigger');
    const needless = medications.filter(
      ({ id }) => stored.medicationIds.includes(id) && !before.medicationIds.includes(id),
    );
    for (const one of needless)
      await stop(work, patient, one, 'She had injected the earlier trigger');
    if (givenUp) await endStimulation(work, patient, medications, before, []);
    return save(work, patient, cycle, applied, { ...before, retrievalAt });
  }
  if (state === 'missed' && confirmed !== 'not_injected') throw new Refusal(triggerMissed);

  if (!body.hoursBefore) throw invalidField('hoursBefore', 'Give the hours before the retrieval');
  if (!body.medications) throw invalidField('medications', 'Give at least one drug');
  const scheduledAt = triggerAt(retrievalAt, body.hoursBefore);
  const standing = (before?.medicationIds ?? []).flatMap(
    (id) => medications.find((one) => one.id === id && one.status === 'active') ?? [],
  );
  const stays = state === 'ahead' && scheduledAt === before?.scheduledAt;
  const hasPassed = scheduledAt < now && !stays;
  if (hasPassed && !body.pastDoses) {
    const { date, time } = wallClock(scheduledAt, patient.timezone);
    throw invalidField(
      'retrievalAt',
      `This puts the trigger at ${time} on ${date}, which has passed`,
    );
  }
  // A dose is never moved into the past, so one that she was already told of is made anew.
  const anew = state === 'missed' || hasPassed;
  if (anew) await giveUp(work, patient, standing);

  const windowMin = body.windowMin ?? standing[0]?.windowMin ?? TRIGGER_WINDOW_MIN;
  const injections = injectionsOf(body.medications, scheduledAt, windowMin, patient.timezone);
  const usual = before ? (state === 'ahead' ? before.ending : []) : applied && endingsOf(applied);
  const trigger = {
    cycleId: cycle.id,
    scheduledAt,
    retrievalAt,
    ending: body.ending ?? usual ?? [],
    eventId: before?.eventId ?? (applied && plannedVisit(applied, cycle.anchors)) ?? randomUUID(),
    medicationIds: await orderInjections(work, patient, cycle.id, injections, anew ? [] : standing),
  };
  await endStimulation(
    work,
    patient,
    medications,
    trigger,
    body.ending ?? before?.ending ?? [],
    body.takesNow,
  );
  return save(work, patient, cycle, applied, trigger);
}

function triggerFor(
  { db }: CallerWork,
  cycle: Cycle,
  eventId: string,
): Promise<Trigger | undefined> {
  return db
    .selectFrom('triggers')
    .selectAll()
    .where((row) => row.and({ cycleId: cycle.id, eventId }))
    .executeTakeFirst();
}

/** If the visit is a retrieval, its trigger moves with it. */
export async function followRetrieval(
  work: CallerWork,
  cycle: Cycle,
  eventId: string,
  at: Instant,
): Promise<void> {
  const trigger = await triggerFor(work, cycle, eventId);
  if (!trigger || trigger.retrievalAt === at) return;
  await placeTrigger(work, cycle.id, {
    retrievalAt: at,
    hoursBefore: hoursApart(trigger.scheduledAt, trigger.retrievalAt),
    medications: drugsOf(trigger, await medicationsOf(work, cycle)),
  });
}

/** She would otherwise inject for a retrieval that is not going to happen. */
export async function guardRetrieval(
  work: CallerWork,
  cycle: Cycle,
  eventId: string,
): Promise<void> {
  const trigger = await triggerFor(work, cycle, eventId);
  if (!trigger) return;
  const doses = await readDoses(work.db, cycle.patientId, (row) => row('critical', '=', true));
  if (nextInjections(trigger, doses, work.now).length > 0)
    throw invalidField(
      'status',
      'Her trigger is still due. Stop its drugs first, or change the trigger',
    );
}
