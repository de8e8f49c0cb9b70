import { plainDate } from '@ivf/contract/values';
import type { Medication } from '@ivf/domain/orders/records';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useFormats } from '../../ui/formats';
import { CheckField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { Row } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import type { Chart } from '../patient-detail/chart';
import { HeldChoice, UNDECIDED } from '../results/held';
import { spanText } from './describe';
import { firstToHold, nextDoseText, nextDoseUnder, resumeText } from './next-dose';
import { useSaveEdit } from './useSaveEdit';

interface Props {
  medication: Medication;
  chart: Chart;
  onClose: () => void;
}

const typedHold = z
  .object({ from: plainDate, to: plainDate })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The end is before the start' });

/** Puts a medication on hold, or changes or lifts the hold that it has. */
export function HoldSheet({ medication, chart, onClose }: Props): ReactNode {
  const save = useSaveEdit(medication);
  const formats = useFormats();
  const { holds = [] } = medication.schedule;
  const current = holds.find(({ to }) => to >= chart.today);
  const others = holds.filter((hold) => hold !== current);
  const first = firstToHold(medication, chart);
  const form = useForm(
    { from: first, to: first, ...current, lift: false, ...UNDECIDED },
    async (values) => {
      await save({
        holds: values.lift ? others : [...others, typedHold.parse(values)],
        heldResult: values.heldResult,
      });
      onClose();
    },
  );
  const { lift } = form.values;
  const typed = typedHold.safeParse(form.values).data;
  const after = lift ? others : typed && [...others, typed];
  const next =
    after &&
    nextDoseUnder(
      medication,
      { ...medication.schedule, holds: after },
      chart,
      lift ? '' : typed?.to,
    );
  return (
    <FormSheet
      title={`Hold ${medication.name}`}
      form={form}
      submit={lift ? 'Lift hold' : 'Save hold'}
      onClose={onClose}
    >
      {current && (
        <CheckField
          label={`Lift the hold of ${spanText(current.from, current.to, formats)}`}
          {...form.field('lift')}
        />
      )}
      {!lift && (
        <Row wrap gap="m">
          <PickerField grow mode="date" label="First day without it" {...form.field('from')} />
          <PickerField grow mode="date" label="Last day without it" {...form.field('to')} />
        </Row>
      )}
      {after && <Hint>{lift ? nextDoseText(next, formats) : resumeText(next, formats)}</Hint>}
      <HeldChoice plan={chart.plan} {...form.field('heldResult')} />
    </FormSheet>
  );
}
