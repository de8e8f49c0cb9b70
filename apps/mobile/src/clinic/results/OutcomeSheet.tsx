import { recordOutcome } from '@ivf/contract/results';
import { isFinished } from '@ivf/domain/orders/schedule';
import type { Cycle } from '@ivf/domain/plans/records';
import { wantsCall } from '@ivf/domain/results/holding';
import type { ReactNode } from 'react';
import { useAction } from '../../data/queries';
import { useFormats } from '../../ui/formats';
import { Field } from '../../ui/forms/Field';
import { CheckField, ChoiceField, TextField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import { type Bound, FormSheet, useForm } from '../../ui/forms/useForm';
import { Row } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { type Chart, inCycle } from '../patient-detail/chart';
import { visitOf } from '../updates/VisitFields';
import { LastHcg } from './LastHcg';

export const OUTCOME_NAMES = {
  pregnant: 'Pregnancy confirmed',
  negative: 'Negative test',
  loss: 'Pregnancy loss',
};

const EMBRYO_AGES = {
  0: 'Insemination',
  2: 'Day 2',
  3: 'Day 3',
  4: 'Day 4',
  5: 'Day 5',
  6: 'Day 6',
};

function Ticks({
  label,
  options,
  value,
  onChange,
}: Bound<string[]> & { label: string; options: [id: string, label: string][] }): ReactNode {
  return (
    options.length > 0 && (
      <Field label={label}>
        {options.map(([id, name]) => (
          <CheckField
            key={id}
            label={name}
            value={value.includes(id)}
            onChange={(on) => onChange(on ? [...value, id] : value.filter((other) => other !== id))}
          />
        ))}
      </Field>
    )
  );
}

export function OutcomeSheet({
  chart,
  cycle,
  onClose,
}: {
  chart: Chart;
  cycle: Cycle;
  onClose: () => void;
}): ReactNode {
  const record = useAction(recordOutcome);
  const formats = useFormats();
  const { plan, today, now } = chart;
  const { transfer, insemination } = cycle.anchors;
  const medications = plan.medications.filter(
    ({ stoppedAt, schedule }) => !stoppedAt && !isFinished(schedule, today),
  );
  const visits = inCycle(chart, plan.events).filter(
    ({ status, at }) => status === 'scheduled' && at > now,
  );

  const initial = {
    kind: '',
    transfer: (transfer ?? insemination)?.date ?? '',
    embryoDays: insemination ? '0' : '5',
    stopMedicationIds: [] as string[],
    cancelEventIds: visits.map(({ id }) => id),
    visitDate: '',
    visitTime: '10:00',
    comment: '',
    called: false,
  };
  const form = useForm(initial, async ({ kind, comment, called, ...values }) => {
    const visit = visitOf({ ...values, title: 'Follow-up visit' }, chart);
    const follows =
      kind === 'pregnant'
        ? { transfer: { date: values.transfer, embryoDays: Number(values.embryoDays) } }
        : { ...values, transfer: null, followUp: visit && { ...visit, kind: 'appointment' } };
    await record.mutateAsync({
      params: { id: cycle.id },
      body: recordOutcome.body.parse({ kind, comment, called, ...follows }),
    });
    onClose();
  });
  const { kind } = form.values;

  return (
    <FormSheet
      title={`Outcome of ${cycle.name}`}
      form={form}
      submit="Save and show her"
      onClose={onClose}
    >
      <LastHcg plan={plan} cycleId={cycle.id} />
      <ChoiceField label="Outcome" options={OUTCOME_NAMES} {...form.field('kind')} />
      {kind === 'pregnant' && (
        <>
          <PickerField
            mode="date"
            label="Day of the transfer or insemination"
            {...form.field('transfer')}
          />
          <ChoiceField<string>
            label="Embryo's age on that day"
            options={EMBRYO_AGES}
            {...form.field('embryoDays')}
          />
          <Hint>Her medications carry on as ordered.</Hint>
        </>
      )}
      {kind !== '' && kind !== 'pregnant' && (
        <>
          <Ticks
            label="Medications go on unless you stop them"
            options={medications.map(({ id, name }) => [id, `Stop ${name}`])}
            {...form.field('stopMedicationIds')}
          />
          <Ticks
            label="Visits ahead"
            options={visits.map(({ id, title, at }) => [
              id,
              `Cancel ${title}, ${formats.moment(at)}`,
            ])}
            {...form.field('cancelEventIds')}
          />
          {!cycle.closedAs && (
            <Row wrap gap="m">
              <PickerField
                grow
                mode="date"
                label="Follow-up visit (optional)"
                {...form.field('visitDate')}
              />
              <PickerField grow mode="time" label="Time" {...form.field('visitTime')} />
            </Row>
          )}
        </>
      )}
      <TextField label="A line for her (optional)" multiline {...form.field('comment')} />
      {wantsCall(plan.resultChoice) && (
        <CheckField label="I have called her with this news" {...form.field('called')} />
      )}
    </FormSheet>
  );
}
