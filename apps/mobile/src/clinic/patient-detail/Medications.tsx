import { stopMedication } from '@ivf/contract/medications';
import type { Medication } from '@ivf/domain/orders/records';
import { isFinished } from '@ivf/domain/orders/schedule';
import type { Plan } from '@ivf/domain/plans/records';
import { type ReactNode, useState } from 'react';
import { useAction } from '../../data/queries';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { TextField } from '../../ui/forms/fields';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { Line, Row, Section, Stack } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { Empty } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { scheduleLines } from '../editor/describe';
import { EditOrder } from '../editor/EditOrder';
import { HoldSheet } from '../editor/HoldSheet';
import { NewOrder } from '../editor/NewOrder';
import { HeldChoice, UNDECIDED } from '../results/held';
import { type Chart, inCycle } from './chart';
import { OtherCycles } from './OtherCycles';
import { PlanGrid } from './PlanGrid';

const ACTIONS = ['Edit', 'Hold', 'Stop'] as const;
const LEAST_TEXT_WIDTH = 200;

function StopSheet({
  plan,
  medication,
  onClose,
}: {
  plan: Plan;
  medication: Medication;
  onClose: () => void;
}): ReactNode {
  const stop = useAction(stopMedication);
  const form = useForm({ reason: '', ...UNDECIDED }, (body) =>
    stop.mutateAsync({ params: { id: medication.id }, body }).then(onClose),
  );
  return (
    <FormSheet
      title={`Stop ${medication.name}?`}
      form={form}
      submit="Stop medication"
      onClose={onClose}
    >
      <Text>
        Her open and future doses are withdrawn, and she is told at once. This cannot be undone.
      </Text>
      {medication.schedule.at && (
        <Banner
          tone="amber"
          text="This is part of her trigger. Her retrieval or insemination stays booked, and the drugs that the trigger ended stay ended. To put the trigger off, close this and use Change trigger."
        />
      )}
      <TextField
        label="Reason"
        hint="Part of her own record, which she may see."
        autoFocus
        {...form.field('reason')}
      />
      <HeldChoice plan={plan} refusal={stop.error} {...form.field('heldResult')} />
    </FormSheet>
  );
}

export function Medications(chart: Chart): ReactNode {
  const formats = useFormats();
  const [adding, setAdding] = useState(false);
  const [open, setOpen] = useState<{ action: (typeof ACTIONS)[number]; medication: Medication }>();
  const isOver = ({ stoppedAt, schedule }: Medication): boolean =>
    stoppedAt !== null || isFinished(schedule, chart.today);
  const medications = inCycle(chart, chart.plan.medications).sort(
    (one, other) => Number(isOver(one)) - Number(isOver(other)),
  );
  const sheet = open && { medication: open.medication, onClose: () => setOpen(undefined) };
  const add = chart.editable && (
    <Button kind="main" icon="add" label="Add medication" onPress={() => setAdding(true)} />
  );
  const linesOf = (one: Medication): string[] =>
    one.stoppedAt
      ? [`Stopped ${formats.moment(one.stoppedAt)}: ${one.stopReason ?? ''}`]
      : scheduleLines(one, chart.today, formats);
  const actionsOf = (one: Medication): readonly (typeof ACTIONS)[number][] => {
    if (!chart.editable || one.stoppedAt) return [];
    // A trigger's drugs change with the trigger itself.
    if (one.schedule.at) return ['Stop'];
    return isOver(one) ? ['Edit', 'Stop'] : ACTIONS;
  };
  return (
    <>
      <OtherCycles {...chart} />
      <Section title="Medications" action={add}>
        {medications.length === 0 && <Empty text="No medications ordered." />}
        {medications.map((one) => (
          <Line key={one.id}>
            <Row grow wrap>
              <Stack gap="none" style={{ flexGrow: 1, flexBasis: LEAST_TEXT_WIDTH }}>
                <Text strong colour={one.stoppedAt ? 'muted' : 'ink'}>
                  {one.critical ? `${one.name} (critical)` : one.name}
                </Text>
                {linesOf(one).map((line) => (
                  <Hint key={line}>{line}</Hint>
                ))}
              </Stack>
              <Row>
                {actionsOf(one).map((action) => (
                  <Button
                    key={action}
                    kind="quiet"
                    label={action}
                    spoken={`${action} ${one.name}`}
                    onPress={() => setOpen({ action, medication: one })}
                  />
                ))}
              </Row>
            </Row>
          </Line>
        ))}
      </Section>
      {medications.length > 0 && <PlanGrid {...chart} />}
      {adding && <NewOrder chart={chart} onClose={() => setAdding(false)} />}
      {sheet && open.action === 'Edit' && <EditOrder chart={chart} {...sheet} />}
      {sheet && open.action === 'Hold' && <HoldSheet chart={chart} {...sheet} />}
      {sheet && open.action === 'Stop' && <StopSheet plan={chart.plan} {...sheet} />}
    </>
  );
}
