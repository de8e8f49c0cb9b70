import type { PlanDose } from '@ivf/domain/doses/records';
import { isAhead } from '@ivf/domain/doses/standing';
import type { Medication, Schedule } from '@ivf/domain/orders/records';
import { dosesUnder } from '@ivf/domain/orders/revise';
import type { PlainDate } from '@ivf/domain/time/dates';
import { latest } from '@ivf/domain/time/instants';
import type { Formats } from '../../ui/formats';
import type { Chart } from '../patient-detail/chart';

/** The dose that she would take next, were this the order's schedule. */
export function nextDoseUnder(
  medication: Medication,
  schedule: Schedule,
  { plan, now }: Chart,
  after: PlainDate = '',
): PlanDose | undefined {
  const doses = dosesUnder({ ...medication, schedule }, plan.doses, { now, zone: plan.timezone });
  return doses.find((dose) => dose.date > after && isAhead(dose, now));
}

/** A hold that ended before the day of her next dose would hold nothing. */
export function firstToHold(medication: Medication, chart: Chart): PlainDate {
  const next = nextDoseUnder(medication, medication.schedule, chart);
  return latest([next?.date ?? null, chart.today]) ?? chart.today;
}

/** Dates alone can mislead, as when today's time has passed, so staff are told what she will do. */
export function nextDoseText(dose: PlanDose | undefined, formats: Formats): string {
  return dose
    ? `Her next dose is on ${formats.moment(dose.scheduledAt)}.`
    : 'She has no dose left.';
}

/** With days between doses, that is not the day after the hold. */
export function resumeText(dose: PlanDose | undefined, formats: Formats): string {
  return dose
    ? `Her doses start again by themselves on ${formats.moment(dose.scheduledAt)}.`
    : 'No dose is planned yet for after the hold.';
}
