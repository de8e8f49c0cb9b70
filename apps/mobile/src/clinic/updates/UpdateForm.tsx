import type { WhileHeld } from '@ivf/contract/held-results';
import type { Monitoring } from '@ivf/contract/monitoring';
import { publishUpdate } from '@ivf/contract/updates';
import { type ReactNode, use, useEffect, useState } from 'react';
import { useAction } from '../../data/queries';
import { useConnection } from '../../data/session';
import { useAskToLeave } from '../../navigation/useAskToLeave';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { TextField } from '../../ui/forms/fields';
import { useForm } from '../../ui/forms/useForm';
import { Line, Section } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { Empty } from '../../ui/Screen';
import { SubjectContext } from '../../ui/Sheet';
import { Hint, Text } from '../../ui/Text';
import { OrderSheet } from '../editor/OrderSheet';
import type { OrderBody } from '../editor/typed-order';
import {
  changedValues,
  overwrittenValues,
  type TypedValues,
  typedValues,
} from '../monitoring/typed-values';
import { ValueFields } from '../monitoring/ValueFields';
import type { Chart } from '../patient-detail/chart';
import { HeldChoice, UNDECIDED } from '../results/held';
import { DecisionLine } from './DecisionLine';
import { choiceField, type Decisions, editOf, needsDecision, undecided } from './decisions';
import { orderText, reviewOf } from './review';
import { blankVisit, type TypedVisit, VisitFields, visitOf } from './VisitFields';

type Typed = TypedValues &
  TypedVisit &
  Decisions & { message: string; orders: OrderBody[]; heldResult: WhileHeld };

interface Props {
  chart: Chart;
  cycleId: string;
  monitoring: Monitoring;
  onPublished: () => void;
}

const STOP_REASON = 'Stopped after monitoring';

const droppedText = (name: string): string =>
  `${name} was changed meanwhile, so what you had entered for it was cleared. Check it, and your line for her.`;

export function UpdateForm({ chart, cycleId, monitoring, onPublished }: Props): ReactNode {
  const publish = useAction(publishUpdate);
  const formats = useFormats();
  const { device } = useConnection();
  const [adding, setAdding] = useState(false);
  const [dropped, setDropped] = useState<string[]>([]);
  // She takes the drugs of every open cycle.
  const current = chart.plan.medications.filter((one) => needsDecision(one, chart.today));
  // Her decisions are about the orders that she saw, whatever a colleague has changed since.
  const [medications, setMedications] = useState(current);
  const [{ today, clientId, initial }] = useState(() => ({
    today: chart.today,
    clientId: device.randomId(),
    initial: {
      ...typedValues(monitoring, chart.today),
      ...undecided(current, chart),
      ...blankVisit(chart),
      message: '',
      orders: [],
      ...UNDECIDED,
    } satisfies Typed,
  }));
  const versions = (orders: typeof current): string =>
    orders.map(({ id, version }) => `${id}/${version};`).join('');
  const outdated =
    versions(current) !== versions(medications) && !publish.isPending && !publish.isSuccess;

  const form = useForm<Typed>(initial, async (typed, confirm) => {
    const stopped = medications.filter((one) => typed[choiceField(one)] === 'stop');
    const body = publishUpdate.body.parse({
      clientId,
      values: changedValues(typed, initial, today, monitoring.labUnits),
      stops: stopped.map(({ id }) => ({ medicationId: id, reason: STOP_REASON })),
      edits: medications.flatMap((one) =>
        stopped.includes(one) ? [] : (editOf(one, typed, { ...chart, today }) ?? []),
      ),
      orders: typed.orders,
      visit: visitOf(typed, chart),
      message: typed.message,
      heldResult: typed.heldResult,
    });
    const review = reviewOf(body, medications, chart, formats);
    review.warnings.push(...overwrittenValues(typed, initial, typedValues(monitoring, today)));
    review.warnings.push(...dropped.map(droppedText));
    if (
      review.lines.length + review.warnings.length > 0 &&
      !(await confirm({ title: 'Send these changes?', ...review, yes: 'Send to her' }))
    )
      return;
    await publish.mutateAsync({ params: { id: cycleId }, body });
    onPublished();
  });
  const { value: orders, onChange: setOrders } = form.field('orders');

  /** Only her decisions about the orders that changed are dropped, and she is told which. */
  function catchUp(): void {
    const changed = current.filter((one) => !versions(medications).includes(versions([one])));
    const lost = medications.filter(
      (one) =>
        !versions(current).includes(versions([one])) &&
        Object.entries(undecided([one], chart)).some(
          ([name, value]) =>
            !name.startsWith('until') && form.values[name as keyof Decisions] !== value,
        ),
    );
    setDropped([...dropped, ...lost.map(({ name }) => name)]);
    for (const [name, value] of Object.entries(undecided(changed, chart)))
      form.field(name as keyof Decisions).onChange(value);
    setMedications(current);
  }

  useAskToLeave(form);
  // The reply can be lost although the update went out.
  const wentOut = chart.plan.updates.some(({ id }) => id === clientId);
  useEffect(() => {
    if (wentOut) onPublished();
  }, [wentOut, onPublished]);

  return (
    <>
      <Text role="heading" aria-level={2} size="heading">
        Today’s values
      </Text>
      <ValueFields field={form.field} system={monitoring.labUnits} />
      {outdated && (
        <Banner
          tone="amber"
          text="Her medications have changed since you opened this."
          action={<Button kind="quiet" label="Show them" onPress={catchUp} />}
        />
      )}
      {dropped.length > 0 && <Banner tone="amber" text={dropped.map(droppedText).join('\n')} />}
      <Section
        title="Medications"
        action={<Button kind="quiet" icon="add" label="Add drug" onPress={() => setAdding(true)} />}
      >
        {medications.length + orders.length === 0 && (
          <Empty text="She has no daily medication at present." />
        )}
        {medications.map((medication) => (
          <DecisionLine
            key={medication.id}
            {...{ medication, chart: { ...chart, today } }}
            field={form.field}
          />
        ))}
        {orders.map((order, index) => (
          <Line key={index}>
            <Text style={{ flex: 1 }}>{`New: ${orderText(order, formats)}`}</Text>
            <Button
              kind="quiet"
              label="Remove"
              spoken={`Remove ${order.name}`}
              onPress={() => setOrders(orders.filter((one) => one !== order))}
            />
          </Line>
        ))}
      </Section>
      <VisitFields chart={chart} field={form.field} />
      <TextField
        label="A line for her (optional)"
        multiline
        {...form.field('message')}
        onSubmit={undefined}
      />
      <HeldChoice plan={chart.plan} refusal={publish.error} {...form.field('heldResult')} />
      <Hint>{`This goes to ${use(SubjectContext) ?? 'her'}.`}</Hint>
      {form.footer('Publish update')}
      {adding && (
        <OrderSheet
          chart={chart}
          submit="Add to the update"
          onSave={(order) => setOrders([...orders, order])}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
