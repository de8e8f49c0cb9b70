import type { Dose } from '@ivf/domain/doses/records';
import { isOnPlan } from '@ivf/domain/doses/standing';
import type { Hold, Medication, Segment } from '@ivf/domain/orders/records';
import { isFinished } from '@ivf/domain/orders/schedule';
import { addDays, daysBetween, type PlainDate } from '@ivf/domain/time/dates';
import { earliest, latest } from '@ivf/domain/time/instants';
import { dateAt } from '@ivf/domain/time/zones';
import type {
  CodeableConcept,
  Dosage,
  MedicationAdministration,
  MedicationRequest,
  Timing,
} from '@medplum/fhirtypes';
import { v5 as uuidFromName } from 'uuid';
import { happeningsOf } from '../dose-log';
import type { Subject } from '../subject';
import { coded, quantity, to, unlessEmpty } from './codes';

function drug(name: string, rxcui: string | null | undefined): CodeableConcept {
  return coded('http://www.nlm.nih.gov/research/umls/rxnorm', rxcui, name);
}

/** The segment without its days on hold, each part starting on a day that has a dose. */
function partsOf(segment: Segment, holds: Hold[], lastDay: PlainDate | null): Segment[] {
  const whole = { ...segment, to: earliest([segment.to, lastDay]) };
  return holds
    .reduce(
      (parts, hold) =>
        parts.flatMap((part) => [
          { ...part, to: earliest([part.to, addDays(hold.from, -1)]) },
          { ...part, from: latest([part.from, addDays(hold.to, 1)]) ?? part.from },
        ]),
      [whole],
    )
    .map(({ from, every, ...part }) => {
      const past = every ? daysBetween(every.countedFrom, from) % every.days : 0;
      return { ...part, every, from: addDays(from, every ? (every.days - past) % every.days : 0) };
    })
    .filter((part) => part.to === null || part.from <= part.to);
}

function dosagesOf(medication: Medication, zone: string, since: PlainDate | null): Dosage[] {
  const { schedule, unit, method, route, instructions, stoppedAt } = medication;
  const lastDay = stoppedAt && dateAt(stoppedAt, zone);
  const parts = schedule.segments
    .map((one) => ({ ...one, from: latest([one.from, since]) ?? one.from }))
    .flatMap((one) => partsOf(one, schedule.holds ?? [], lastDay));
  return parts.flatMap(({ from, to: end, amounts, every }, index) =>
    [...new Set(amounts.map(({ dose }) => dose))].map((dose) => {
      const times = amounts.filter((one) => one.dose === dose).map(({ time }) => time);
      const repeat: Timing['repeat'] = {
        boundsPeriod: { start: from, end: end ?? undefined },
        frequency: times.length,
        period: every?.days ?? 1,
        periodUnit: 'd',
        timeOfDay: times.map((time) => `${time}:00`),
      };
      return {
        sequence: index + 1,
        text: `${dose} ${unit} at ${times.join(', ')} (${zone})`,
        patientInstruction: instructions ?? undefined,
        timing: schedule.at ? { event: [schedule.at] } : { repeat },
        route: { text: method ?? route },
        doseAndRate: [{ doseQuantity: quantity(dose, unit) }],
      };
    }),
  );
}

/** An edit can change an order's drug or unit. Its doses before that belong to a request of their own. */
function requestIdOf({ medicationId, name, unit }: Dose, order: Medication | undefined): string {
  const isPresent = order?.name === name && order.unit === unit;
  return isPresent ? medicationId : uuidFromName(`${name}/${unit}`, medicationId);
}

function formerRequests(order: Medication, doses: Dose[], patientId: string): MedicationRequest[] {
  const ids = doses.map((dose) => requestIdOf(dose, order));
  return doses.flatMap((first, index): MedicationRequest | [] => {
    const id = ids[index];
    if (id === order.id || ids.findIndex((one) => one === id) < index) return [];
    const own = doses.filter((_, place) => ids[place] === id);
    return {
      resourceType: 'MedicationRequest',
      id,
      status: 'stopped',
      intent: 'order',
      medicationCodeableConcept: drug(first.name, first.name === order.name ? order.rxcui : null),
      subject: to(patientId),
      basedOn: [to(first.cycleId)],
      dosageInstruction: [...new Set(own.map(({ dose }) => dose))].map((amount) => ({
        timing: { event: own.filter(({ dose }) => dose === amount).map((one) => one.scheduledAt) },
        route: { text: first.method ?? first.route },
        doseAndRate: [{ doseQuantity: quantity(amount, first.unit) }],
      })),
    };
  });
}

export function medicationRequests(subject: Subject): MedicationRequest[] {
  const { plan, now } = subject;
  const happened = happeningsOf(subject).map(({ dose }) => dose);
  return plan.medications.flatMap((medication) => {
    const { id, cycleId, name, rxcui, schedule, stoppedAt, stopReason } = medication;
    // Closing a cycle also stops the courses that she had finished.
    const finished = isFinished(schedule, dateAt(stoppedAt ?? now, plan.timezone));
    const doses = plan.doses.filter(
      (dose) =>
        dose.medicationId === id && (isOnPlan(dose) || happened.some((one) => one.id === dose.id)),
    );
    const former = doses.findLast((dose) => requestIdOf(dose, medication) !== id);
    const since = former && (doses[doses.indexOf(former) + 1]?.date ?? addDays(former.date, 1));
    const present: MedicationRequest = {
      resourceType: 'MedicationRequest',
      id,
      status: finished ? 'completed' : medication.status,
      statusReason: stopReason && !finished ? { text: stopReason } : undefined,
      intent: 'order',
      medicationCodeableConcept: drug(name, rxcui),
      subject: to(plan.patientId),
      basedOn: [to(cycleId)],
      dosageInstruction: unlessEmpty(dosagesOf(medication, plan.timezone, since ?? null)),
    };
    return [...formerRequests(medication, doses, plan.patientId), present];
  });
}

/** A dose with no log may still have been taken, so it is unknown rather than not done. */
const STATUSES = {
  taken: 'completed',
  'taken after stop': 'completed',
  skipped: 'not-done',
  missed: 'unknown',
} as const;

export function administrations(subject: Subject): MedicationAdministration[] {
  const { medications, patientId } = subject.plan;
  return happeningsOf(subject).flatMap(({ dose, state, loggedAt, loggedBy, site }) => {
    if (state === 'due' || state === 'snoozed') return [];
    const status = STATUSES[state];
    // The code is the order's present one, which is not this dose's if the drug was changed since.
    const order = medications.find(({ id }) => id === dose.medicationId);
    const rxcui = order?.name === dose.name ? order.rxcui : null;
    return {
      resourceType: 'MedicationAdministration',
      id: dose.id,
      status,
      statusReason: dose.skipReason ? [{ text: dose.skipReason }] : undefined,
      medicationCodeableConcept: drug(dose.name, rxcui),
      subject: to(patientId),
      effectiveDateTime: status === 'completed' && loggedAt ? loggedAt : dose.scheduledAt,
      request: to(requestIdOf(dose, order)),
      note: state === 'taken after stop' ? [{ text: 'Taken after it was stopped' }] : undefined,
      performer: loggedBy
        ? [{ function: { text: 'Logged it' }, actor: { display: loggedBy } }]
        : undefined,
      dosage: {
        site: site ? { text: site } : undefined,
        route: { text: dose.method ?? dose.route },
        dose: quantity(dose.dose, dose.unit),
      },
    };
  });
}
