import { type Drug, searchFormulary } from '@ivf/domain/formulary/search';
import { readTimes } from '@ivf/domain/typing/times';
import { type ReactNode, useState } from 'react';
import { useFormats } from '../../ui/formats';
import { CheckField, ChoiceField, TextField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import type { Form } from '../../ui/forms/useForm';
import { Line, Row, Section, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import type { TypedOrder } from './typed-order';

type Props = Pick<Form<TypedOrder>, 'field' | 'values'>;

const ROUTE_NAMES = { injection: 'Injection', oral: 'Oral', vaginal: 'Vaginal', other: 'Other' };

function DrugField({ field, values }: Props): ReactNode {
  const [searching, setSearching] = useState(false);
  const matches = searching ? searchFormulary(values.name).slice(0, 5) : [];

  function type(name: string): void {
    field('name').onChange(name);
    field('rxcui').onChange('');
    setSearching(name.trim() !== '');
  }

  function choose({ plainName, rxcui, unit, route }: Drug): void {
    field('name').onChange(plainName);
    field('rxcui').onChange(rxcui ?? '');
    field('unit').onChange(unit);
    field('route').onChange(route);
    setSearching(false);
  }

  const hint =
    searching && matches.length === 0 ? 'Not in the list. It will be saved as typed.' : undefined;
  return (
    <>
      <TextField
        label="Drug"
        hint={hint}
        autoFocus={!values.name}
        {...field('name')}
        onChange={type}
        onSubmit={() => matches[0] && choose(matches[0])}
      />
      {matches.length > 0 && (
        <Section>
          {matches.map((drug) => (
            <Line key={`${drug.plainName} ${drug.name}`} onPress={() => choose(drug)}>
              <Stack gap="none" grow>
                <Text strong>{drug.plainName}</Text>
                <Hint>{drug.name}</Hint>
              </Stack>
            </Line>
          ))}
        </Section>
      )}
    </>
  );
}

export function OrderFields({ field, values }: Props): ReactNode {
  const formats = useFormats();
  const times = readTimes(values.times);
  const echo =
    'value' in times
      ? `Every day at ${times.value.map(formats.wallTime).join(', ')}`
      : 'Clinic time, such as 8am, 20:00';
  return (
    <>
      <DrugField field={field} values={values} />
      <Row wrap gap="m">
        <TextField grow label="Amount" inputMode="decimal" {...field('dose')} />
        <TextField grow label="Unit" autoCapitalize="none" {...field('unit')} />
      </Row>
      <ChoiceField label="Route" options={ROUTE_NAMES} {...field('route')} />
      <Row wrap gap="m">
        <TextField grow label="Times" hint={echo} {...field('times')} />
        <TextField grow label="Window (minutes)" inputMode="numeric" {...field('windowMin')} />
      </Row>
      <Row wrap gap="m">
        <PickerField grow mode="date" label="Start date" {...field('startDate')} />
        {!values.untilStopped && (
          <PickerField grow mode="date" label="End date" {...field('endDate')} />
        )}
      </Row>
      <Stack gap="none">
        <CheckField label="Until told to stop" {...field('untilStopped')} />
        <CheckField
          label="Critical: missed or mistimed turns her red at once"
          {...field('critical')}
          onChange={(critical) => {
            field('critical').onChange(critical);
            // A trigger is given once, so it must never repeat daily by default.
            if (critical) field('untilStopped').onChange(false);
          }}
        />
        <CheckField label="Call today: one miss or skip raises an alert" {...field('callToday')} />
      </Stack>
      <TextField label="Instructions (optional)" multiline {...field('instructions')} />
    </>
  );
}
