import { readTimes } from '@ivf/domain/typing/times';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { CheckField, ChoiceField, TextField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import type { Bound, Form } from '../../ui/forms/useForm';
import { Row, Stack } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { laterTimes, type TypedDosing, type TypedDrug, type TypedStep } from './typed-order';

type Props = Pick<Form<TypedDrug>, 'field' | 'values'>;

const REPEATS = { daily: 'Every day', interval: 'Every few days', once: 'One day only' };

function useTimesEcho(): (typed: string) => string {
  const formats = useFormats();
  return (typed) => {
    const times = readTimes(typed);
    return 'value' in times
      ? `At ${times.value.map(formats.wallTime).join(', ')}`
      : 'Clinic time, such as 8am, 20:00';
  };
}

function AmountsByTime({
  dosing,
  of = '',
  value,
  onChange,
  error,
}: Bound<TypedDosing['doseAt']> & { dosing: TypedDosing; of?: string }): ReactNode {
  const formats = useFormats();
  const times = laterTimes(dosing);
  return (
    times.length > 0 && (
      <Row wrap gap="m">
        {times.map((time) => (
          <TextField
            key={time}
            grow
            label={`Amount at ${formats.wallTime(time)}${of}`}
            hint="Leave blank for the same amount."
            inputMode="decimal"
            error={value[time] ? error : undefined}
            value={value[time] ?? ''}
            onChange={(dose) => onChange({ ...value, [time]: dose })}
          />
        ))}
      </Row>
    )
  );
}

export function TimesFields({ field, values }: Props): ReactNode {
  const echo = useTimesEcho();
  return (
    <>
      <Row wrap gap="m">
        <TextField grow label="Times" hint={echo(values.times)} {...field('times')} />
        <TextField grow label="Window (minutes)" inputMode="numeric" {...field('windowMin')} />
      </Row>
      <AmountsByTime dosing={values} {...field('doseAt')} />
      <ChoiceField label="Repeats" options={REPEATS} {...field('repeats')} />
      {values.repeats === 'interval' && (
        <TextField
          label="Days from one dose to the next"
          hint="2 is every other day."
          inputMode="numeric"
          {...field('everyDays')}
        />
      )}
    </>
  );
}

/** Other amounts or times from a later day, which a protocol counts and an order dates. */
export function StepFields({ field, values, dated }: Props & { dated: boolean }): ReactNode {
  const { value: steps, onChange, error } = field('steps');
  const echo = useTimesEcho();
  if (values.repeats === 'once') return null;
  const { dose, times, doseAt } = steps.at(-1) ?? values;
  return (
    <Stack>
      {steps.map((step, index) => {
        const of = `, change ${index + 1}`;
        const bound = <Name extends keyof TypedStep>(name: Name): Bound<TypedStep[Name]> => ({
          value: step[name],
          onChange: (typed) =>
            onChange(steps.map((one) => (one === step ? { ...one, [name]: typed } : one))),
        });
        return (
          <Stack key={index}>
            <Row wrap gap="m">
              {dated ? (
                <PickerField grow mode="date" label={`From${of}`} {...bound('when')} />
              ) : (
                <TextField grow label={`After days${of}`} inputMode="numeric" {...bound('when')} />
              )}
              <TextField grow label={`Amount${of}`} inputMode="decimal" {...bound('dose')} />
              <TextField grow label={`Times${of}`} hint={echo(step.times)} {...bound('times')} />
              <Button
                kind="quiet"
                icon="close"
                iconOnly
                label={`Remove change ${index + 1}`}
                onPress={() => onChange(steps.filter((one) => one !== step))}
              />
            </Row>
            <AmountsByTime dosing={step} of={of} {...bound('doseAt')} />
          </Stack>
        );
      })}
      {!!error && (
        <Hint role="alert" colour="red">
          {error}
        </Hint>
      )}
      <Row>
        <Button
          kind="quiet"
          icon="add"
          label="A change on a later day"
          onPress={() => onChange([...steps, { dose, times, doseAt, when: '' }])}
        />
      </Row>
    </Stack>
  );
}

export function WatchFields({
  field,
  onCritical,
}: Pick<Props, 'field'> & { onCritical: () => void }): ReactNode {
  return (
    <Stack gap="none">
      <CheckField
        label="Critical: missed or mistimed turns her red at once"
        {...field('critical')}
        onChange={(critical) => {
          field('critical').onChange(critical);
          if (critical) onCritical();
        }}
      />
      <CheckField label="Call today: one miss or skip raises an alert" {...field('callToday')} />
    </Stack>
  );
}
