import type { ParsedOf } from '@ivf/contract/route';
import type { publishUpdate } from '@ivf/contract/updates';
import { cautionsOf } from '@ivf/domain/orders/cautions';
import { scheduleAfter } from '@ivf/domain/orders/edit';
import type { Medication } from '@ivf/domain/orders/records';
import { segmentsFrom } from '@ivf/domain/orders/schedule';
import type { Formats } from '../../ui/formats';
import { dosingText, spanText } from '../editor/describe';
import type { OrderBody } from '../editor/typed-order';
import type { Chart } from '../patient-detail/chart';
import { askedAmounts, type Edit } from './decisions';

type Body = ParsedOf<typeof publishUpdate>['body'];

export function orderText(order: OrderBody, formats: Formats): string {
  const span = spanText(order.startDate, order.endDate, formats);
  return `${order.name} ${dosingText(order, order.unit, formats)} · ${span}`;
}

function editLines(
  edit: Edit,
  old: Medication,
  { plan, today, now }: Chart,
  formats: Formats,
): string[] {
  const { name, unit } = old;
  const edited = {
    ...old,
    schedule: scheduleAfter(old, plan.doses, edit, { now, zone: plan.timezone }),
  };
  const amounts = (one: Medication): string =>
    askedAmounts(one, today)
      .map(({ dose }) => formats.amount({ dose, unit }))
      .join(' and ');
  const [, step] = segmentsFrom(old.schedule, today);
  const heldTo = edit.holds?.at(-1)?.to;
  const redosed = edit.dose !== undefined;
  return [
    redosed && `${name}: ${amounts(old)} → ${amounts(edited)}, from her next dose`,
    redosed && step && `This overrides the change already planned from ${formats.date(step.from)}.`,
    edit.startDate && `${name}: starts today`,
    heldTo && `${name}: held from now through ${formats.date(heldTo)}`,
    ...(redosed ? cautionsOf(edited, plan.medications, today, old) : []),
  ].filter((line) => typeof line === 'string');
}

/** What the nurse reads before a change to any drug goes out. */
export function reviewOf(
  body: Body,
  medications: readonly Medication[],
  chart: Chart,
  formats: Formats,
): string[] {
  return [
    ...medications.flatMap((old) => {
      const edit = body.edits.find(({ medicationId }) => medicationId === old.id);
      if (edit) return editLines(edit, old, chart, formats);
      const stopped = body.stops.some(({ medicationId }) => medicationId === old.id);
      return stopped ? `${old.name}: stops now, for good` : [];
    }),
    ...body.orders.map((order) => `New: ${orderText(order, formats)}`),
  ];
}
