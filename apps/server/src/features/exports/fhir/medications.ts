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

function dosagesOf(medication: Medication, zone: string): Dosage[] {
  const { schedule, unit, method, route, instructions, stoppedAt } = medication;
  const lastDay = stoppedAt && dateAt(stoppedAt, zone);
  const parts = schedule.segments.flatMap((one) => partsOf(one, schedule.holds ?? [], lastDay));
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

export function medicationRequests({ plan, now }: Subject): MedicationRequest[] {
  return plan.medications.map((medication) => {
    const { id, cycleId, name, rxcui, schedule, stoppedAt, stopReason } = medication;
    // Closing a cycle also stops the courses that she had finished.
    const finished = isFinished(schedule, dateAt(stoppedAt ?? now, plan.timezone));
    return {
      resourceType: 'MedicationRequest',
      id,
      status: finished ? 'completed' : medication.status,
      statusReason: stopReason && !finished ? { text: stopReason } : undefined,
      intent: 'order',
      medicationCodeableConcept: drug(name, rxcui),
      subject: to(plan.patientId),
      basedOn: [to(cycleId)],
      dosageInstruction: unlessEmpty(dosagesOf(medication, plan.timezone)),
    };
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
    const order = medications.find(
      ({ id, name }) => id === dose.medicationId && name === dose.name,
    );
    return {
      resourceType: 'MedicationAdministration',
      id: dose.id,
      status,
      statusReason: dose.skipReason ? [{ text: dose.skipReason }] : undefined,
      medicationCodeableConcept: drug(dose.name, order?.rxcui),
      subject: to(patientId),
      effectiveDateTime: status === 'completed' && loggedAt ? loggedAt : dose.scheduledAt,
      request: to(dose.medicationId),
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
