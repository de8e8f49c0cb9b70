import { cautionsOf } from '../orders/cautions';
import type { Medication } from '../orders/records';
import { editedSchedule, regimenOf, scheduleOf } from '../orders/schedule';
import { daysBetween } from '../time/dates';
import { dateAt } from '../time/zones';
import { firstAnchors, needsNoTrigger, SET_BY_TRIGGER, shiftOf } from './anchors';
import { ANY_DAY } from './faults';
import { type Move, type Records, regimenFor, stepsToFollow } from './follow';
import { phaseWording } from './phases';
import type { AppliedProtocol, Template } from './records';

/** A day that her protocol puts exactly so long after another, as a transfer after progesterone, and that this move leaves otherwise. */
function outOfStep({ template }: AppliedProtocol, { before, after }: Move): string[] {
  const names = phaseWording.en.anchors;
  return template.anchors.flatMap(({ anchor, after: parent, estimated }) => {
    const day = after[anchor];
    const from = after[parent.anchor];
    if (estimated || SET_BY_TRIGGER.includes(anchor) || !day || !from) return [];
    const gap = daysBetween(from.date, day.date);
    const isNews =
      shiftOf(anchor, before, after) !== shiftOf(parent.anchor, before, after) ||
      from.estimated !== before[parent.anchor]?.estimated;
    return gap !== parent.days && isNews
      ? `Days from ${names[parent.anchor]} to ${names[anchor]}: ${gap}. Her protocol has ${parent.days}.`
      : [];
  });
}

/** With no trigger, what hangs on it neither starts nor ends by itself. */
function leftByTrigger({ template }: AppliedProtocol, { before, after }: Move): string[] {
  if (needsNoTrigger(before) || !needsNoTrigger(after)) return [];
  return template.drugs.flatMap(({ name, start, end }) => {
    if (start.anchor === 'trigger')
      return `With no trigger, ${name} does not start until you order it.`;
    return end?.anchor === 'trigger' ? `With no trigger, ${name} goes on until you stop it.` : [];
  });
}

/** What staff must confirm about a move: the drugs that it orders, beside hers as it leaves them, and its days. */
export function cautionsOfMove(applied: AppliedProtocol, records: Records, move: Move): string[] {
  const steps = stepsToFollow(applied, records, move);
  const today = dateAt(move.now, move.zone);
  const tookToday = ({ id }: Medication): boolean =>
    records.doses.some(
      (one) => one.medicationId === id && one.date === today && one.logState === 'taken',
    );
  const hers = records.medications.flatMap((medication): Medication | [] => {
    const step = steps.find((one) => 'medication' in one && one.medication === medication);
    if (step?.step === 'reschedule') {
      // An end that moves to yesterday does not take back what she has had today.
      const { endDate } = regimenOf(step.schedule);
      const over = endDate !== null && endDate < today && tookToday(medication);
      const schedule = over
        ? editedSchedule(step.schedule, { endDate: today }, today)
        : step.schedule;
      return { ...medication, schedule };
    }
    return step ? [] : medication;
  });
  const ordered = steps.flatMap((step) => {
    if (step.step === 'prescribe')
      return cautionsOf({ rxcui: null, ...step.drug, schedule: step.schedule }, hers, today);
    if (step.step !== 'reschedule') return [];
    // Only what the move brings about is asked.
    const { medication, schedule } = step;
    const known = cautionsOf(medication, records.medications, today, medication);
    return cautionsOf({ ...medication, schedule }, hers, today, medication).filter(
      (one) => !known.includes(one),
    );
  });
  return [...new Set(ordered), ...leftByTrigger(applied, move), ...outOfStep(applied, move)];
}

/** What a doctor must confirm about a protocol's amounts before it is used for anyone. */
export function cautionsOfTemplate({ anchors, drugs }: Template): string[] {
  const days = firstAnchors(anchors, ANY_DAY);
  return drugs.flatMap((drug) =>
    cautionsOf({ rxcui: null, ...drug, schedule: scheduleOf(regimenFor(drug, days)) }, [], ANY_DAY),
  );
}
