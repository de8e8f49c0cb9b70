import { isOnPlan } from '@ivf/domain/doses/standing';
import { isPrinted, isTrigger } from '@ivf/domain/exports/paper-calendar';
import { expectedEvents } from '@ivf/domain/plans/expected';
import { addMinutes, type Instant } from '@ivf/domain/time/instants';
import { formatAmount } from '@ivf/domain/typing/amounts';
import calendar, { ICalAlarmType, ICalEventClass, ICalEventStatus } from 'ical-generator';
import { type CycleSubject, VISIT_MIN } from './subject';
import { calendarWording } from './wording';

const TRIGGER_ALARMS_MIN = [30, 0];

interface Entry {
  id: string;
  at: Instant;
  /** It stays in the file, so that importing it again takes it off her calendar. */
  cancelled: boolean;
  estimated?: boolean;
  alarmsMin: number[];
  discreetTitle: string;
  full: { summary: string; location?: string | null; description?: string | null };
}

function visitsOf({ plan, cycle, language }: CycleSubject): Entry[] {
  const expected = expectedEvents(plan).map(({ id }) => id);
  return plan.events
    .filter(({ cycleId, kind }) => cycleId === cycle.id && kind !== 'milestone')
    .map(({ id, at, status, estimated, title, location, preparation, instructions }) => ({
      id,
      at,
      cancelled: status === 'cancelled' || !expected.includes(id),
      estimated,
      alarmsMin: [],
      discreetTitle: calendarWording[language].appointment,
      full: {
        summary: title,
        location,
        description: [preparation, instructions].filter(Boolean).join('\n\n'),
      },
    }));
}

/** A trigger goes by its medication's id, because its dose gets a new one when it changes date. */
function triggersOf({ plan, cycle, language }: CycleSubject): Entry[] {
  return plan.medications
    .filter((medication) => medication.cycleId === cycle.id && isTrigger(medication, cycle))
    .flatMap(({ id, instructions }) => {
      const doses = plan.doses.filter(({ medicationId }) => medicationId === id);
      const dose = doses.findLast(isOnPlan) ?? doses.at(-1);
      if (!dose) return [];
      return {
        id,
        at: dose.scheduledAt,
        cancelled: !isPrinted(dose, plan),
        alarmsMin: TRIGGER_ALARMS_MIN,
        discreetTitle: calendarWording[language].timedReminder,
        full: {
          summary: `${dose.name} ${formatAmount(dose.dose, dose.unit, language)}`,
          description: instructions,
        },
      };
    });
}

/** Calendars are shared and show on lock screens, so a discreet file names no drug, test or place. */
export function calendarFile(subject: CycleSubject, titles: 'discreet' | 'full'): string {
  const entries = [...visitsOf(subject), ...triggersOf(subject)];
  return calendar({
    prodId: { company: 'Companion', product: 'Calendar' },
    events: entries.map(({ id, at, cancelled, estimated, alarmsMin, discreetTitle, full }) => ({
      id,
      // A calendar app takes an entry again only if this number has grown.
      sequence: subject.plan.revision,
      stamp: subject.now,
      lastModified: subject.now,
      start: at,
      end: addMinutes(at, VISIT_MIN),
      class: ICalEventClass.PRIVATE,
      status: cancelled
        ? ICalEventStatus.CANCELLED
        : ICalEventStatus[estimated ? 'TENTATIVE' : 'CONFIRMED'],
      alarms: (cancelled ? [] : alarmsMin).map((minutes) => ({
        type: ICalAlarmType.display,
        triggerBefore: minutes * 60,
      })),
      ...(titles === 'full' ? full : { summary: discreetTitle }),
    })),
  })
    .toString()
    .concat('\r\n');
}
