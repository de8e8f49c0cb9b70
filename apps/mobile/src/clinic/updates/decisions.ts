import { amount } from '@ivf/contract/medications';
import type { ParsedOf } from '@ivf/contract/route';
import type { publishUpdate } from '@ivf/contract/updates';
import { plainDate } from '@ivf/contract/values';
import { scheduleAfter } from '@ivf/domain/orders/edit';
import type { Medication, SlotAmount } from '@ivf/domain/orders/records';
import { regimenOf, segmentsFrom } from '@ivf/domain/orders/schedule';
import type { PlainDate } from '@ivf/domain/time/dates';
import { amountText, readAmount } from '@ivf/domain/typing/amounts';
import { z } from 'zod';
import { read } from '../../ui/forms/typed';
import { firstToHold, nextDoseUnder } from '../editor/next-dose';
import type { Chart } from '../patient-detail/chart';

export type Edit = ParsedOf<typeof publishUpdate>['body']['edits'][number];

/** The form's fields about medications. Their names hold no dot, which a form reads as a path. */
export type Decisions = Record<`${'choice' | 'until' | 'amount'} ${string}`, string>;

export const choiceField = ({ id }: Medication) => `choice ${id}` as const;
export const untilField = ({ id }: Medication) => `until ${id}` as const;
export const amountField = ({ id }: Medication, { slot }: SlotAmount) =>
  `amount ${id} ${slot}` as const;

/** A trigger has an order of its own, and a course that is over needs no decision. */
export function needsDecision({ status, schedule }: Medication, today: PlainDate): boolean {
  return status === 'active' && !schedule.at && (regimenOf(schedule).endDate ?? today) >= today;
}

export function amountsOf({ schedule }: Medication, today: PlainDate): SlotAmount[] {
  return segmentsFrom(schedule, today)[0]?.amounts ?? [];
}

/** One field where every dose of the day is alike, and otherwise one for each time. */
export function askedAmounts(medication: Medication, today: PlainDate): SlotAmount[] {
  const amounts = amountsOf(medication, today);
  return new Set(amounts.map(({ dose }) => dose)).size > 1 ? amounts : amounts.slice(0, 1);
}

/** Today's times have all passed, so starting today means a dose right now. */
export function startsLate(medication: Medication, chart: Chart): boolean {
  const { plan, now, today } = chart;
  const moment = { now, zone: plan.timezone };
  const schedule = scheduleAfter(medication, plan.doses, { startDate: today }, moment);
  return nextDoseUnder(medication, schedule, chart)?.date !== today;
}

export function undecided(medications: readonly Medication[], chart: Chart): Decisions {
  return Object.fromEntries(
    medications.flatMap((medication) => [
      [choiceField(medication), 'continue'],
      [untilField(medication), firstToHold(medication, chart)],
      ...askedAmounts(medication, chart.today).map((one) => [
        amountField(medication, one),
        amountText(one.dose),
      ]),
    ]),
  ) as Decisions;
}

/** The edit that her decision about one drug comes to, or null if it goes on as it was. */
export function editOf(medication: Medication, typed: Decisions, chart: Chart): Edit | null {
  const { today } = chart;
  const choice = typed[choiceField(medication)];
  const until = untilField(medication);
  const asked = askedAmounts(medication, today);
  const doses = z
    .object(
      Object.fromEntries(
        asked.map((one) => [amountField(medication, one), read(readAmount).pipe(amount)]),
      ),
    )
    .parse(typed);
  const given = asked.map((one) => ({
    ...one,
    now: doses[amountField(medication, one)] ?? one.dose,
  }));
  const lastDay = plainDate.refine(
    (date) => date >= firstToHold(medication, chart),
    'She has no dose left to hold by then',
  );
  const heldTo = choice === 'hold' ? z.object({ [until]: lastDay }).parse(typed)[until] : undefined;

  const changes = {
    ...(given.some(({ dose, now }) => dose !== now) && {
      dose: given[0]?.now,
      times: amountsOf(medication, today).map(({ time }) => time),
      doseAt: Object.fromEntries(given.slice(1).map(({ time, now }) => [time, now])),
    }),
    ...(heldTo && { holds: [...(medication.schedule.holds ?? []), { from: today, to: heldTo }] }),
    ...(choice === 'start' && { startDate: today }),
    ...(choice === 'start' && startsLate(medication, chart) && { pastDoses: 'now' as const }),
  };
  if (Object.keys(changes).length === 0) return null;
  return { medicationId: medication.id, baseVersion: medication.version, ...changes };
}
