import { closeCycle, createCycle } from '@ivf/contract/cycles';
import { isFinished } from '@ivf/domain/orders/schedule';
import { cycleStatus } from '@ivf/domain/plans/cycles';
import type { Cycle } from '@ivf/domain/plans/records';
import { type ReactNode, useState } from 'react';
import { useAction } from '../../data/queries';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { CheckField, ChoiceField, TextField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { Line, Section, Stack } from '../../ui/layout';
import { Empty } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { HeldChoice, UNDECIDED } from '../results/held';
import { type Chart, inCycle } from './chart';

interface Props {
  chart: Chart;
  onClose: () => void;
}

function NewCycle({ chart, onClose }: Props): ReactNode {
  const create = useAction(createCycle);
  const form = useForm({ name: '', startDate: chart.today, ...UNDECIDED }, (body) =>
    create.mutateAsync({ params: { id: chart.plan.patientId }, body }).then(onClose),
  );
  return (
    <FormSheet title="New cycle" form={form} submit="Save cycle" onClose={onClose}>
      <TextField label="Cycle name" autoFocus {...form.field('name')} />
      <PickerField mode="date" label="Day 1" {...form.field('startDate')} />
      <HeldChoice plan={chart.plan} refusal={create.error} {...form.field('heldResult')} />
    </FormSheet>
  );
}

function EndCycle({ chart, cycle, onClose }: Props & { cycle: Cycle }): ReactNode {
  const close = useAction(closeCycle);
  const formats = useFormats();
  const { plan } = chart;
  const medications = inCycle({ ...chart, cycle }, plan.medications).filter(
    ({ stoppedAt, schedule }) => !stoppedAt && !isFinished(schedule, chart.today),
  );
  const events = inCycle({ ...chart, cycle }, plan.events).filter(
    ({ status, at }) => status === 'scheduled' && at > chart.now,
  );
  const next = plan.cycles.findLast(({ id, closedAs }) => id !== cycle.id && !closedAs);
  const form = useForm(
    { status: 'completed', carried: [] as string[], ...UNDECIDED },
    async ({ carried, ...values }) => {
      const body = closeCycle.body.parse({
        ...values,
        carryOn: next && { cycleId: next.id, medicationIds: carried },
      });
      await close.mutateAsync({ params: { id: cycle.id }, body });
      onClose();
    },
  );
  const { value: carried, onChange: carry } = form.field('carried');
  return (
    <FormSheet title={`End ${cycle.name}?`} form={form} submit="End cycle" onClose={onClose}>
      <ChoiceField
        label="Outcome"
        options={{ completed: 'Completed', cancelled: 'Cancelled' }}
        {...form.field('status')}
      />
      {medications.map(({ id, name }) => (
        <Stack key={id} gap="none">
          <Text strong>
            {carried.includes(id) ? `${name} carries on` : `${name} stops, and she is told`}
          </Text>
          {next && (
            <CheckField
              label={`Carry ${name} on into ${next.name}`}
              value={carried.includes(id)}
              onChange={(on) =>
                carry(on ? [...carried, id] : carried.filter((other) => other !== id))
              }
            />
          )}
        </Stack>
      ))}
      {events.map(({ id, title, at }) => (
        <Text key={id}>{`${title} on ${formats.moment(at)} is cancelled`}</Text>
      ))}
      {plan.outcomes.some((one) => one.cycleId === cycle.id && one.kind === 'pregnant') && (
        <Hint>Her Today stops showing the weeks of her pregnancy once this cycle ends.</Hint>
      )}
      {!next && medications.length > 0 && (
        <Hint>To carry a medication on, start her next cycle first.</Hint>
      )}
      <HeldChoice plan={plan} refusal={close.error} {...form.field('heldResult')} />
    </FormSheet>
  );
}

export function Cycles(chart: Chart): ReactNode {
  const [open, setOpen] = useState<'new' | Cycle | null>(null);
  const formats = useFormats();
  const sheet = { chart, onClose: () => setOpen(null) };
  return (
    <>
      <Section
        title="Cycles"
        action={
          chart.editable && (
            <Button kind="main" icon="add" label="New cycle" onPress={() => setOpen('new')} />
          )
        }
      >
        {chart.plan.cycles.length === 0 && <Empty text="No cycle yet." />}
        {chart.plan.cycles.map((cycle) => (
          <Line key={cycle.id}>
            <Stack gap="none" grow>
              <Text strong>{cycle.name}</Text>
              <Hint>{`From ${formats.date(cycle.startDate)} · ${cycleStatus(cycle, chart.today)}`}</Hint>
            </Stack>
            {chart.editable && !cycle.closedAs && (
              <Button
                kind="quiet"
                label="End"
                spoken={`End ${cycle.name}`}
                onPress={() => setOpen(cycle)}
              />
            )}
          </Line>
        ))}
      </Section>
      {open === 'new' ? <NewCycle {...sheet} /> : open && <EndCycle {...sheet} cycle={open} />}
    </>
  );
}
