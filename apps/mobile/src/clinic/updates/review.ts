import type { ParsedOf } from '@ivf/contract/route';
import type { publishUpdate } from '@ivf/contract/updates';
import { cautionsOf } from '@ivf/domain/orders/cautions';
import { scheduleAfter } from '@ivf/domain/orders/edit';
import { pastDosesOf } from '@ivf/domain/orders/past-doses';
import type { Medication } from '@ivf/domain/orders/records';
import { dosingOf, segmentsFrom } from '@ivf/domain/orders/schedule';
import type { Formats } from '../../ui/formats';
import type { Question } from '../../ui/useConfirm';
import { dosingText, spanText } from '../editor/describe';
import { nextDoseText, nextDoseUnder } from '../editor/next-dose';
import type { OrderBody } from '../editor/typed-order';
import type { Chart } from '../patient-detail/chart';
import { askedAmounts, type Edit } from './decisions';

type Body = ParsedOf<typeof publishUpdate>['body'];

export function orderText(order: OrderBody, formats: Formats): string {
  const span = spanText(order.startDate, order.endDate, formats);
  return `${order.name} ${dosingText(order, order.unit, formats)} · ${span}`;
}

type Review = Required<Pick<Question, 'lines' | 'warnings'>>;

function editReview(edit: Edit, old: Medication, chart: Chart, formats: Formats): Review {
  const { name, unit } = old;
  const { plan, today, now } = chart;
  const moment = { now, zone: plan.timezone };
  const schedule = scheduleAfter(old, plan.doses, edit, moment);
  const edited = { ...old, schedule };
  const amounts = (one: Medication): string =>
    askedAmounts(one, today)
      .map(({ dose }) => formats.amount({ dose, unit }))
      .join(' and ');
  const steps = segmentsFrom(old.schedule, today).slice(1);
  const heldTo = edit.holds?.at(-1)?.to;
  const redosed = edit.dose !== undefined;
  const next = nextDoseUnder(old, schedule, chart);
  const start = edit.pastDoses
    ? `today’s time has passed, so she takes a dose now${next ? `, and the next on ${formats.moment(next.scheduledAt)}` : ''}.`
    : `starts today. ${nextDoseText(next, formats)}`;
  return {
    lines: [
      redosed &&
        `${name}: ${amounts(old)} → ${amounts(edited)}, from her next dose${next ? `, on ${formats.moment(next.scheduledAt)}` : ''}`,
      edit.startDate && `${name}: ${start}`,
      heldTo &&
        `${name}: held from now through ${formats.date(heldTo)}. ${nextDoseText(next, formats)}`,
    ].filter((line) => typeof line === 'string'),
    warnings: [
      ...(redosed ? steps : []).map(
        (step) =>
          `This drops the change to ${name} planned from ${formats.date(step.from)}: ${dosingText(dosingOf(step), unit, formats)}. To keep it, edit the order on her plan.`,
      ),
      ...(redosed || edit.startDate ? cautionsOf(edited, plan.medications, today, old) : []),
      ...(edit.pastDoses && pastDosesOf({ ...edited, critical: false }, moment)?.mustAsk
        ? [`A dose of ${name} now is less than half the usual gap before the next.`]
        : []),
    ],
  };
}

/** What the nurse reads before a change to any drug goes out. */
export function reviewOf(
  body: Body,
  medications: readonly Medication[],
  chart: Chart,
  formats: Formats,
): Review {
  const each = medications.map((old): Review => {
    const edit = body.edits.find(({ medicationId }) => medicationId === old.id);
    if (edit) return editReview(edit, old, chart, formats);
    const stopped = body.stops.some(({ medicationId }) => medicationId === old.id);
    return { lines: stopped ? [`${old.name}: stops now, for good`] : [], warnings: [] };
  });
  const lines = [
    ...each.flatMap((one) => one.lines),
    ...body.orders.map((order) => `New: ${orderText(order, formats)}`),
  ];
  // A visit alone needs no second look.
  if (body.visit && lines.length > 0)
    lines.push(`${body.visit.title}: ${formats.moment(body.visit.at)}`);
  return {
    lines,
    warnings: each.flatMap(({ warnings }) => warnings),
  };
}
