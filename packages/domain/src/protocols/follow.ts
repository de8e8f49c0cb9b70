import { isOnPlan } from '../doses/standing';
import { stateAt } from '../doses/state';
import type { Moment } from '../orders/generate';
import type { Medication, Schedule } from '../orders/records';
import { editedSchedule, type Regimen, regimenOf, scheduleOf } from '../orders/schedule';
import type { ClinicEvent, Plan } from '../plans/records';
import { addDays, type PlainDate } from '../time/dates';
import type { Instant } from '../time/instants';
import { dateAt, instantAt, wallClock } from '../time/zones';
import { type Anchor, type Anchors, dateOf, type Point, shiftOf } from './anchors';
import type { AppliedProtocol, ProtocolDrug, ProtocolVisit, Template } from './records';

/** One thing to do so that a plan follows its anchors. The preview lists them; the server does them. */
export type Step =
  | { step: 'prescribe'; index: number; drug: ProtocolDrug; schedule: Schedule }
  | { step: 'reschedule'; medication: Medication; schedule: Schedule }
  | { step: 'stop'; medication: Medication }
  | { step: 'book'; index: number; visit: ProtocolVisit; at: Instant; estimated: boolean }
  | { step: 'move'; event: ClinicEvent; at: Instant; estimated: boolean }
  | { step: 'assign'; questionnaireId: string; dueAt: PlainDate; until?: PlainDate }
  | { step: 'suggest'; articleId: string; date: PlainDate };

export interface Move extends Moment {
  /** Empty for a protocol that is being applied. */
  before: Anchors;
  after: Anchors;
}

export type Records = Pick<Plan, 'medications' | 'doses' | 'events'>;

/** The drug's dates by these anchors, estimated or not. */
export function regimenFor(drug: ProtocolDrug, anchors: Anchors): Regimen {
  const { dose, times, doseAt, everyDays, steps = [], start, end } = drug;
  const startDate = dateOf(anchors, start).date;
  return {
    dose,
    times,
    doseAt,
    everyDays,
    startDate,
    endDate: end && dateOf(anchors, end).date,
    steps: steps.map(({ afterDays, ...step }) => ({
      ...step,
      from: addDays(startDate, afterDays),
    })),
  };
}

/** An estimate never ends a drug: its doses go on until the day is set. */
function firstSchedule(drug: ProtocolDrug, anchors: Anchors): Schedule | null {
  const regimen = regimenFor(drug, anchors);
  const { startDate, endDate } = regimen;
  if (drug.end && endDate && dateOf(anchors, drug.end).estimated) {
    return { ...scheduleOf({ ...regimen, endDate: null }), expectedEnd: endDate };
  }
  return endDate !== null && endDate < startDate ? null : scheduleOf(regimen);
}

function shifted(schedule: Schedule, days: number): Schedule {
  const segments = schedule.segments.map(({ from, to, every, amounts }) => ({
    from: addDays(from, days),
    to: to && addDays(to, days),
    amounts,
    ...(every && { every: { ...every, countedFrom: addDays(every.countedFrom, days) } }),
  }));
  return { ...schedule, segments };
}

/** A stimulation drug, whose end the trigger order itself gives: that day, or the day before. */
export function endsWithTrigger({ start, end }: ProtocolDrug): boolean {
  return start.anchor !== 'trigger' && end?.anchor === 'trigger' && [-1, 0].includes(end.days);
}

function movedEnd(
  drug: ProtocolDrug,
  was: PlainDate | null,
  startShift: number,
  move: Move,
): PlainDate | null {
  const { before, after, now, zone } = move;
  const { start, end } = drug;
  if (!end || endsWithTrigger(drug) || dateOf(after, end).estimated) return was;
  if (dateOf(before, end).estimated) return was ?? dateOf(after, end).date;
  if (was === null) return null;
  // A course of so many days keeps its length.
  if (end.anchor === start.anchor) return addDays(was, startShift);
  const today = dateAt(now, zone);
  const days = shiftOf(end.anchor, before, after);
  // A drug that bridges to a key day has ended on that day's morning, when it can still be put off.
  const bridges =
    days > 0 && was === addDays(today, -1) && end.days < 0 && before[end.anchor]?.date === today;
  return was < today && !bridges ? was : addDays(was, days);
}

/** She took a dose of it, or may have: a missed one is only unlogged. */
export function hasBegun(
  { id }: Medication,
  { doses }: Pick<Plan, 'doses'>,
  now: Instant,
): boolean {
  return doses.some(
    (dose) =>
      dose.medicationId === id &&
      isOnPlan(dose) &&
      ['taken', 'missed'].includes(stateAt(dose, now)),
  );
}

/** Dates move by as many days as their anchor did, so whatever staff changed by hand is kept. */
function movedDrug(
  drug: ProtocolDrug,
  medication: Medication,
  records: Records,
  move: Move,
): Step[] {
  const { before, after, now } = move;
  const was = regimenOf(medication.schedule);
  const days = hasBegun(medication, records, now) ? 0 : shiftOf(drug.start.anchor, before, after);
  const startDate = addDays(was.startDate, days);
  const endDate = movedEnd(drug, was.endDate, days, move);
  if (endDate !== null && endDate < startDate) return [{ step: 'stop', medication }];
  const old = medication.schedule.expectedEnd;
  const expectedEnd =
    old && drug.end && endDate === null ? dateOf(after, drug.end).date : undefined;
  if (days === 0 && endDate === was.endDate && expectedEnd === old) return [];
  const schedule = editedSchedule(
    { ...shifted(medication.schedule, days), expectedEnd },
    { endDate },
    startDate,
  );
  return [{ step: 'reschedule', medication, schedule }];
}

function drugSteps(applied: AppliedProtocol, records: Records, move: Move): Step[] {
  return applied.template.drugs.flatMap((drug, index): Step[] => {
    const medication = records.medications.find(({ id }) => id === applied.medicationIds[index]);
    if (medication)
      return medication.status === 'active' ? movedDrug(drug, medication, records, move) : [];
    const schedule = becomesCertain(drug.start, move) && firstSchedule(drug, move.after);
    return schedule ? [{ step: 'prescribe', index, drug, schedule }] : [];
  });
}

function becomesCertain({ anchor }: Point, { before, after }: Move): boolean {
  return after[anchor]?.estimated === false && before[anchor]?.estimated !== false;
}

function visitSteps(applied: AppliedProtocol, { events }: Records, move: Move): Step[] {
  const { before, after, now, zone } = move;
  return applied.template.visits.flatMap((visit, index): Step[] => {
    const { date, estimated } = dateOf(after, visit.on);
    if (!before.start) {
      const at = instantAt(date, visit.time, zone);
      return at > now || estimated ? [{ step: 'book', index, visit, at, estimated }] : [];
    }
    const event = events.find(({ id }) => id === applied.eventIds[index]);
    if (event?.status !== 'scheduled' || (event.at <= now && !event.estimated)) return [];
    const wall = wallClock(event.at, zone);
    // One that was put on its new day by hand is not moved a second time.
    const days = wall.date === date ? 0 : shiftOf(visit.on.anchor, before, after);
    const at = instantAt(addDays(wall.date, days), wall.time, zone);
    const isLost = !event.estimated && at <= now;
    if (isLost || (days === 0 && estimated === event.estimated)) return [];
    return [{ step: 'move', event, at, estimated }];
  });
}

/** The booked visits that stay where they are, because they would have moved into the past. */
export function visitsLeftBehind(
  applied: AppliedProtocol,
  records: Records,
  move: Move,
): ClinicEvent[] {
  const steps = visitSteps(applied, records, move);
  return applied.template.visits.flatMap(({ on }, index) => {
    const event = records.events.find(({ id }) => id === applied.eventIds[index]);
    if (event?.status !== 'scheduled' || event.at <= move.now) return [];
    const isDue =
      shiftOf(on.anchor, move.before, move.after) !== 0 &&
      dateAt(event.at, move.zone) !== dateOf(move.after, on).date;
    return isDue && !steps.some((step) => 'event' in step && step.event === event) ? event : [];
  });
}

function readingSteps({ questionnaires, articles }: Template, move: Move): Step[] {
  const { before, after, now, zone } = move;
  const today = dateAt(now, zone);
  const isAhead = (point: Point): boolean => !before.start || dateOf(before, point).date >= today;
  const moves = (point: Point | null): boolean =>
    !!point && isAhead(point) && shiftOf(point.anchor, before, after) !== 0;
  const assigned = questionnaires.flatMap(({ questionnaireId, on, until }): Step[] => {
    const isNew = becomesCertain(on, move);
    if (dateOf(after, on).estimated || !(isNew || moves(on) || moves(until))) return [];
    const first = dateOf(isNew || isAhead(on) ? after : before, on).date;
    // She cannot be late for a form that she has only now been given.
    const dueAt = isNew && first < today ? today : first;
    const last = until ? dateOf(after, until).date : undefined;
    return last && last < dueAt ? [] : [{ step: 'assign', questionnaireId, dueAt, until: last }];
  });
  const suggested = articles
    .filter(({ on }) => !before.start || moves(on))
    .map(({ articleId, on }): Step => ({
      step: 'suggest',
      articleId,
      date: dateOf(after, on).date,
    }));
  return [...assigned, ...suggested];
}

/**
 * What brings all that hangs on the anchors, and is still ahead, into line with them. A visit on an
 * estimate is shown as one; a drug or questionnaire on an estimate waits until the day is set.
 */
export function stepsToFollow(applied: AppliedProtocol, records: Records, move: Move): Step[] {
  return [
    ...drugSteps(applied, records, move),
    ...visitSteps(applied, records, move),
    ...readingSteps(applied.template, move),
  ];
}

export function unapplied(name: string, template: Template): AppliedProtocol {
  const none = (): null => null;
  return {
    name,
    template,
    medicationIds: template.drugs.map(none),
    eventIds: template.visits.map(none),
  };
}

const PROCEDURES: Anchor[] = ['retrieval', 'insemination', 'transfer'];

/** The key day that this visit is, such as the transfer. It moves by that day, so that all else moves with it. */
export function keyDayOf({ template, eventIds }: AppliedProtocol, eventId: string): Anchor | null {
  const visit = template.visits[eventIds.indexOf(eventId)];
  if (visit?.kind !== 'appointment' || visit.on.days !== 0) return null;
  return PROCEDURES.find((anchor) => anchor === visit.on.anchor) ?? null;
}
