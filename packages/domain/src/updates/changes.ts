import { currentTerms } from '../doses/outcome';
import type { PlanDose } from '../doses/records';
import { isAhead } from '../doses/standing';
import type { Moment } from '../orders/generate';
import type { Medication } from '../orders/records';
import { fallsOn, holdOver, isFinished, regimenOf, segmentsFrom } from '../orders/schedule';
import { earliest } from '../time/instants';
import { dateAt, instantAt, wallClock, type Zone } from '../time/zones';
import { type Change, CHANGE_KINDS, type ChangeKind } from './records';

/** Her medications at one moment, with at least their doses that are not over, in order of time. */
export interface Orders {
  medications: readonly Medication[];
  doses: readonly PlanDose[];
}

interface Course {
  medication: Medication;
  /** Those that she has still to take. */
  doses: PlanDose[];
}

function courseOf(medication: Medication, { doses }: Orders, { now }: Moment): Course {
  return {
    medication,
    doses: doses.filter((one) => one.medicationId === medication.id && isAhead(one, now)),
  };
}

function shown(dose: PlanDose | undefined): Change['dose'] {
  if (!dose) return null;
  const { dose: amount, unit, draw, drawUnit, scheduledAt: at } = currentTerms(dose);
  return { dose: amount, unit, draw, drawUnit, at };
}

const amountOf = (dose: PlanDose): string =>
  [dose.dose, dose.unit, dose.draw, dose.drawUnit].join();

function detailsOf(order: Medication): string {
  const { name, route, method, windowMin, critical, instructions, ifMissed } = order;
  return JSON.stringify([name, route, method, windowMin, critical, instructions, ifMissed]);
}

function changeOf(kind: ChangeKind, medication: Medication, first?: PlanDose): Change {
  const { id: medicationId, name, version, schedule } = medication;
  return {
    kind,
    medicationId,
    name,
    formerName: null,
    // An amount that is told again is as old as the version that gave it.
    version: kind === 'amount' && first ? currentTerms(first).version : version,
    dose: shown(first),
    was: null,
    everyDays: (first && segmentsFrom(schedule, first.date)[0]?.every?.days) ?? 1,
    until: null,
    lastAt: null,
    onlyAt: [],
  };
}

/** One change for each set of doses that are affected in the same way. */
function spans(
  kind: ChangeKind,
  { medication, doses: all }: Course,
  how: (dose: PlanDose) => string | false,
  { zone }: Moment,
  before?: Map<string, PlanDose>,
): Change[] {
  const ways = [...new Set(all.map(how))].filter((way) => way !== false);
  return ways.flatMap((way) => {
    const affected = all.filter((dose) => how(dose) === way);
    const first = affected[0];
    const last = affected.at(-1);
    if (!first || !last) return [];
    const timeOf = (dose: PlanDose): string => wallClock(dose.scheduledAt, zone).time;
    const between = all.filter(({ date }) => first.date <= date && date <= last.date);
    const times = affected.filter(
      (dose) => affected.find((one) => timeOf(one) === timeOf(dose)) === dose,
    );
    const partial = between.some((dose) => !times.some((one) => timeOf(one) === timeOf(dose)));
    return {
      ...changeOf(kind, medication, first),
      was: shown(before?.get(first.id)),
      until: all.some(({ date }) => date > last.date) ? last.scheduledAt : null,
      lastAt: regimenOf(medication.schedule).endDate && last.scheduledAt,
      onlyAt: partial ? times.map(({ scheduledAt }) => scheduledAt) : [],
    };
  });
}

/** Numbers each unbroken run of days that have such a dose, so that two holds are not told as one. */
function runs(
  doses: PlanDose[],
  applies: (dose: PlanDose) => boolean,
): (dose: PlanDose) => string | false {
  const days = new Set(doses.filter(applies).map(({ date }) => date));
  const others = doses.map(({ date }) => date).filter((date) => !days.has(date));
  return (dose) => applies(dose) && String(others.filter((date) => date < dose.date).length);
}

/** An order with no end has doses only so far ahead, and where that falls is no news. */
function isDecided({ medication, doses }: Course, { date }: PlanDose): boolean {
  const reaches =
    regimenOf(medication.schedule).endDate !== null || doses.some((one) => one.date >= date);
  return reaches || holdOver(medication.schedule, date) !== undefined;
}

/** A hold is told with its last day, even where that is beyond the doses made so far. */
function withLastDay(change: Change, medication: Medication, zone: Zone): Change {
  if (change.until !== null || !change.dose) return change;
  const { date, time } = wallClock(change.dose.at, zone);
  const hold = holdOver(medication.schedule, date);
  return hold ? { ...change, until: instantAt(hold.to, time, zone) } : change;
}

/** Those of the doses that fall between the dosing days of the other version. */
function offInterval(doses: PlanDose[], { medication: { schedule } }: Course): PlanDose[] {
  return doses.filter(({ date }) =>
    segmentsFrom(schedule, date)
      .slice(0, 1)
      .some((segment) => !fallsOn(segment, date)),
  );
}

/** A new interval is one change, since the days that it drops and adds lie among each other. */
function newInterval(old: Course, course: Course): { change: Change; doses: PlanDose[] } | null {
  const dropped = offInterval(old.doses, course);
  const added = offInterval(course.doses, old);
  const from = earliest([dropped[0]?.date ?? null, added[0]?.date ?? null]);
  const next = from && course.doses.find(({ date }) => date >= from);
  if (!next) return null;
  const change = { ...changeOf('interval', course.medication, next), was: shown(dropped[0]) };
  return { change, doses: [...dropped, ...added] };
}

function editsOf(old: Course, course: Course, moment: Moment): Change[] {
  const { medication, doses } = course;
  const [before, after] = [old, course].map(
    (one) => new Map(one.doses.map((dose) => [dose.id, dose])),
  ) as [Map<string, PlanDose>, Map<string, PlanDose>];
  const differs = (aspect: (dose: PlanDose) => string) => (dose: PlanDose) => {
    const was = before.get(dose.id);
    return was !== undefined && aspect(was) !== aspect(dose) && `${aspect(was)} ${aspect(dose)}`;
  };
  const timeOf = (dose: PlanDose): string => wallClock(dose.scheduledAt, moment.zone).time;
  const formerName = old.medication.name === medication.name ? null : old.medication.name;
  const edits = [
    ...spans('amount', course, differs(amountOf), moment, before),
    ...spans('time', course, differs(timeOf), moment, before),
    ...(doses[0] && detailsOf(old.medication) !== detailsOf(medication)
      ? [{ ...changeOf('details', medication, doses[0]), formerName }]
      : []),
  ];

  const was = regimenOf(old.medication.schedule);
  const is = regimenOf(medication.schedule);
  if (was.startDate !== is.startDate && was.startDate === old.doses[0]?.date && doses[0]) {
    const putOff = is.startDate > was.startDate ? shown(old.doses[0]) : null;
    return [{ ...changeOf('start', medication, doses[0]), was: putOff }, ...edits];
  }

  const interval = newInterval(old, course);
  const isNews = (dose: PlanDose, other: Course): boolean =>
    isDecided(other, dose) && !interval?.doses.includes(dose);
  const isGone = (dose: PlanDose): boolean => !after.has(dose.id) && isNews(dose, course);
  const isAdded = (dose: PlanDose): boolean => !before.has(dose.id) && isNews(dose, old);
  const addedRun = runs(doses, isAdded);
  const ends = (dose: PlanDose): boolean => is.endDate !== null && dose.date > is.endDate;
  const ended = old.doses.find(ends);
  const kept = old.doses.filter((dose) => !ends(dose));
  return [
    ...edits,
    ...(interval ? [interval.change] : []),
    ...spans('hold', { medication, doses: kept }, runs(kept, isGone), moment).map((hold) =>
      withLastDay(hold, medication, moment.zone),
    ),
    ...(ended ? [changeOf('end', medication, ended)] : []),
    ...spans(
      'extra',
      course,
      (dose) => isAdded(dose) && `${addedRun(dose)} ${amountOf(dose)}`,
      moment,
    ),
  ];
}

function triggerOf({ medication, doses: [dose] }: Course, old: Course | undefined): Change[] {
  if (!dose) return [];
  const was = old?.doses.find(
    (one) => one.scheduledAt !== dose.scheduledAt || amountOf(one) !== amountOf(dose),
  );
  return [{ ...changeOf('trigger', medication, dose), was: shown(was), until: dose.scheduledAt }];
}

function changesOf(old: Course | undefined, course: Course, moment: Moment): Change[] {
  const { medication, doses } = course;
  if (medication.status === 'stopped') {
    // Closing a cycle also stops courses that she finished long ago.
    const finished = isFinished(medication.schedule, dateAt(moment.now, moment.zone));
    return old?.medication.status === 'active' && !finished
      ? [changeOf('stop', medication, old.doses[0])]
      : [];
  }
  if (old?.medication.version === medication.version) return [];
  const [first] = doses;
  if (medication.schedule.at) return triggerOf(course, old);
  if (old) return editsOf(old, course, moment);
  return first ? [changeOf('start', medication, first)] : [];
}

/** What she has to do differently, read from her doses, so that it holds for any kind of edit. */
export function changesBetween(before: Orders, after: Orders, moment: Moment): Change[] {
  const oldCourse = ({ id }: Medication): Course | undefined => {
    const old = before.medications.find((one) => one.id === id);
    return old && courseOf(old, before, moment);
  };
  const changes = after.medications.flatMap((medication) =>
    changesOf(oldCourse(medication), courseOf(medication, after, moment), moment),
  );

  // A change to one injection of a trigger restates them all. "Stopped" beside a drug that is still
  // among them would tell her not to take it.
  const injections = after.medications
    .filter(({ schedule }) => schedule.at)
    .sort((one, other) => Date.parse(one.schedule.at ?? '') - Date.parse(other.schedule.at ?? ''));
  const isInjection = ({ medicationId }: Change): boolean =>
    injections.some(({ id }) => id === medicationId);
  const restated = changes.some(isInjection)
    ? injections.flatMap((one) => triggerOf(courseOf(one, after, moment), oldCourse(one)))
    : [];
  const isRestated = (change: Change): boolean =>
    isInjection(change) && restated.some(({ name }) => name === change.name);
  return [...changes.filter((change) => !isRestated(change)), ...restated].sort(inOrderOfTelling);
}

export function inOrderOfTelling(one: Change, other: Change): number {
  return (
    CHANGE_KINDS.indexOf(one.kind) - CHANGE_KINDS.indexOf(other.kind) ||
    (one.dose?.at ?? '').localeCompare(other.dose?.at ?? '')
  );
}
