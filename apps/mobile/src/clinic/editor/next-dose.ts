import type { PlanDose } from '@ivf/domain/doses/records';
import { isAhead } from '@ivf/domain/doses/standing';
import { type Edit, scheduleAfter } from '@ivf/domain/orders/edit';
import type { Medication } from '@ivf/domain/orders/records';
import { dosesUnder } from '@ivf/domain/orders/revise';
import type { PlainDate } from '@ivf/domain/time/dates';
import { latest } from '@ivf/domain/time/instants';
import type { Formats } from '../../ui/formats';
import type { Chart } from '../patient-detail/chart';

/** The dose that she would take next, were the order edited so. */
export function nextDoseAfter(
  medication: Medication,
  edit: Edit,
  { plan, now }: Chart,
): PlanDose | undefined {
  const moment = { now, zone: plan.timezone };
  const schedule = scheduleAfter(medication, plan.doses, edit, moment);
  return dosesUnder({ ...medication, schedule }, plan.doses, moment).find((dose) =>
    isAhead(dose, now),
  );
}

/** A hold that ended before the day of her next dose would hold nothing. */
export function firstToHold(medication: Medication, chart: Chart): PlainDate {
  return latest([nextDoseAfter(medication, {}, chart)?.date ?? null, chart.today]) ?? chart.today;
}

/** Dates alone can mislead, as when today's time has passed, so staff are told what she will do. */
export function nextDoseText(dose: PlanDose | undefined, formats: Formats): string {
  return dose
    ? `Her next dose is on ${formats.moment(dose.scheduledAt)}.`
    : 'She has no dose left.';
}
