import type { Dose } from '../doses/records';
import { isAhead } from '../doses/standing';
import { missedAt } from '../doses/state';
import type { Preferences } from '../people';
import type { ClinicEvent, Cycle } from '../plans/records';
import { type Asked, unansweredDates } from '../questionnaires/asking';
import type { Assignment } from '../questionnaires/records';
import { addDays } from '../time/dates';
import { addMinutes, earliest, type Instant, minutesBetween } from '../time/instants';
import { dateAt, instantAt, startOfDay, type Zone } from '../time/zones';
import { afterQuietHours } from './quiet-hours';
import type { Gathering, Purpose, Reminder, Subject } from './records';

const CRITICAL_AHEAD_MIN = 30;
const CRITICAL_EVERY_MIN = 5;
const FOLLOW_UP_MIN = 15;
const EVENT_GRACE_MIN = 5;
const EVE = '18:00';
const MORNING = '09:00';

export type RemindedDose = Pick<
  Dose,
  | 'id'
  | 'version'
  | 'name'
  | 'dose'
  | 'unit'
  | 'route'
  | 'critical'
  | 'scheduledAt'
  | 'dueUntil'
  | 'withdrawnAt'
  | 'logState'
  | 'loggedAt'
  | 'snoozeUntil'
>;

/** As much of her plan as reminders follow from. */
export interface Reminded {
  cycles: readonly Pick<Cycle, 'id' | 'closedAs'>[];
  doses: readonly RemindedDose[];
  events: readonly ClinicEvent[];
  assignments: readonly (Asked & Pick<Assignment, 'id' | 'cycleId' | 'title' | 'withdrawnAt'>)[];
}

export type ReminderSettings = Pick<
  Preferences,
  'pushEnabled' | 'quietStart' | 'quietEnd' | 'reminderLeadMin'
> & {
  /** Her own. */
  zone: Zone;
};

type Moment = [Purpose, Instant];

interface Wish {
  subject: Subject;
  moments: Moment[];
  /** Quiet hours move no reminder past this. */
  latest: Instant;
  endsAt: Instant;
}

function doseMoments(
  { critical, scheduledAt, dueUntil, ...dose }: RemindedDose,
  leadMin: number,
): Moment[] {
  const open = minutesBetween(scheduledAt, dueUntil);
  const ahead = [leadMin, critical ? CRITICAL_AHEAD_MIN : 0].filter((minutes) => minutes > 0);
  const after = critical
    ? Array.from(
        { length: Math.floor(open / CRITICAL_EVERY_MIN) },
        (_, step) => (step + 1) * CRITICAL_EVERY_MIN,
      )
    : [open - Math.min(FOLLOW_UP_MIN, Math.ceil(open / 2))].filter((minutes) => minutes > 0);
  const moments: Moment[] = [
    ...ahead.map((minutes): Moment => ['advance', addMinutes(scheduledAt, -minutes)]),
    ['due', scheduledAt],
    ...after.map((minutes): Moment => ['followUp', addMinutes(scheduledAt, minutes)]),
  ];
  const { snoozeUntil, loggedAt } = dose;
  if (!snoozeUntil || !loggedAt) return moments;
  // A snooze that outlasts the window would silence her last chance to be on time.
  if (snoozeUntil >= missedAt({ dueUntil })) return moments.filter(([, at]) => at > loggedAt);
  return [['snooze', snoozeUntil], ...moments.filter(([, at]) => at > snoozeUntil)];
}

function doseWish(dose: RemindedDose, { reminderLeadMin }: ReminderSettings): Wish {
  const { id: refId, version, name, unit, critical, scheduledAt: at } = dose;
  const alarm = critical || dose.route === 'injection';
  return {
    subject: {
      refType: 'dose',
      refId,
      version,
      name,
      amount: { dose: dose.dose, unit },
      at,
      alarm,
      critical,
    },
    moments: doseMoments(dose, reminderLeadMin),
    latest: dose.dueUntil,
    endsAt: missedAt(dose),
  };
}

const PLAIN = { version: 0, amount: null, alarm: false, critical: false };

function eventWish(
  { id, title, at, preparation }: ClinicEvent,
  { reminderLeadMin, zone }: ReminderSettings,
): Wish {
  // Preparation, such as fasting, starts the evening before.
  const eve: Moment[] = preparation
    ? [['advance', instantAt(addDays(dateAt(at, zone), -1), EVE, zone)]]
    : [];
  return {
    subject: { ...PLAIN, refType: 'event', refId: id, name: title, at },
    moments: [...eve, ['due', addMinutes(at, -reminderLeadMin)]],
    latest: at,
    endsAt: reminderLeadMin < EVENT_GRACE_MIN ? addMinutes(at, EVENT_GRACE_MIN) : at,
  };
}

function questionnaireWishes(
  assignment: Reminded['assignments'][number],
  { zone }: ReminderSettings,
): Wish[] {
  return unansweredDates(assignment).map((date) => {
    const at = instantAt(date, MORNING, zone);
    const endsAt = startOfDay(addDays(date, 1), zone);
    const subject = {
      ...PLAIN,
      refType: 'questionnaire' as const,
      refId: assignment.id,
      name: assignment.title,
      at,
    };
    return { subject, moments: [['due', at]], latest: addMinutes(endsAt, -1), endsAt };
  });
}

function granted(
  { subject, moments, latest, endsAt }: Wish,
  settings: ReminderSettings,
): Reminder[] {
  const byMoment = new Map<Instant, Purpose>();
  for (const [purpose, at] of moments) {
    const woken = subject.alarm ? at : afterQuietHours(at, settings, settings.zone);
    const fireAt = woken <= latest ? woken : at;
    if (byMoment.get(fireAt) !== 'due') byMoment.set(fireAt, purpose);
  }
  const fires = [...byMoment.keys()].sort();
  return [...byMoment].map(([fireAt, purpose]) => ({
    ...subject,
    key: `${subject.refId}/${subject.version}/${fireAt}`,
    purpose,
    fireAt,
    until: earliest([fires[fires.indexOf(fireAt) + 1] ?? null, endsAt]) ?? endsAt,
  }));
}

/** Every reminder that is still of use, soonest first. One whose time has come is among them. */
export function remindersOf(plan: Reminded, settings: ReminderSettings, now: Instant): Reminder[] {
  const open = new Set(plan.cycles.filter(({ closedAs }) => !closedAs).map(({ id }) => id));
  const wishes = [
    ...plan.doses.filter((dose) => isAhead(dose, now)).map((dose) => doseWish(dose, settings)),
    ...plan.events
      .filter(({ status, estimated }) => status === 'scheduled' && !estimated)
      .map((event) => eventWish(event, settings)),
    ...plan.assignments
      .filter(({ cycleId, withdrawnAt }) => !withdrawnAt && open.has(cycleId))
      .flatMap((one) => questionnaireWishes(one, settings)),
  ];
  return wishes
    .filter(({ subject }) => settings.pushEnabled || subject.critical)
    .flatMap((wish) => granted(wish, settings))
    .filter(({ until }) => now < until)
    .sort((one, other) => Date.parse(one.fireAt) - Date.parse(other.fireAt));
}

export function gathered(reminders: readonly Reminder[]): Gathering[] {
  const gatherings = new Map<string, Gathering>();
  for (const reminder of reminders) {
    const key = `${reminder.refType} ${reminder.fireAt}`;
    const others = gatherings.get(key);
    gatherings.set(key, others ? [...others, reminder] : [reminder]);
  }
  return [...gatherings.values()];
}
