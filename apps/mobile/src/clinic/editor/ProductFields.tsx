import { type Drug, searchFormulary } from '@ivf/domain/formulary/search';
import { drawFor } from '@ivf/domain/orders/draw';
import { METHODS, ROUTE_OF } from '@ivf/domain/orders/records';
import { orderWording } from '@ivf/domain/orders/wording';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/forms/Field';
import { ChoiceField, TextField } from '../../ui/forms/fields';
import type { Form } from '../../ui/forms/useForm';
import { Line, Row, Section, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { useDrawText } from '../../ui/useDrawText';
import { ROUTE_NAMES } from './describe';
import { type TypedProduct, typedProduct } from './typed-order';

type Props = Pick<Form<TypedProduct>, 'field' | 'values'>;

const DRAW_NAMES = {
  mL: 'mL',
  marks: 'Marks on the syringe',
  dial: 'On the pen’s dial',
  vials: 'Vials',
  tablets: 'Tablets',
  sprays: 'Sprays',
};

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
    // These belonged to the product before.
    field('method').onChange('');
    field('concentration').onChange(null);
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

function DrawFields({ field, values }: Props): ReactNode {
  const { value, onChange, error } = field('concentration');
  const drawText = useDrawText();
  if (!value) {
    const begin = (): void => onChange({ dose: values.dose, draw: '', drawUnit: '' });
    return (
      <Row>
        <Button kind="quiet" icon="add" label="What to draw or dial" onPress={begin} />
      </Row>
    );
  }
  const { data } = typedProduct.pick({ dose: true, concentration: true }).safeParse(values);
  const told = data && drawText(drawFor(data.dose, data.concentration));
  return (
    <Field
      label="What to draw or dial"
      error={error}
      hint={told ? `She reads: “${told}”. It follows each change of amount.` : undefined}
    >
      <Row wrap gap="m">
        <TextField
          grow
          label={`For this many ${values.unit}`}
          inputMode="decimal"
          value={value.dose}
          onChange={(dose) => onChange({ ...value, dose })}
        />
        <TextField
          grow
          label="She measures"
          inputMode="decimal"
          value={value.draw}
          onChange={(draw) => onChange({ ...value, draw })}
        />
        <Button
          kind="quiet"
          icon="close"
          iconOnly
          label="Remove what to draw"
          onPress={() => onChange(null)}
        />
      </Row>
      <ChoiceField
        label="Measured in"
        options={DRAW_NAMES}
        value={value.drawUnit}
        onChange={(drawUnit) => onChange({ ...value, drawUnit })}
      />
    </Field>
  );
}

/** The drug, its amount and how it is given. A trigger is always injected, so it asks no route. */
export function ProductFields({ injected, ...form }: Props & { injected?: boolean }): ReactNode {
  const { field, values } = form;
  const methods = METHODS.filter(
    (method) => ROUTE_OF[method] === (injected ? 'injection' : values.route),
  );
  return (
    <>
      <DrugField {...form} />
      <Row wrap gap="m">
        <TextField grow label="Amount" inputMode="decimal" {...field('dose')} />
        <TextField grow label="Unit" autoCapitalize="none" {...field('unit')} />
      </Row>
      <DrawFields {...form} />
      {!injected && (
        <ChoiceField
          label="Route"
          options={ROUTE_NAMES}
          {...field('route')}
          onChange={(route) => {
            field('route').onChange(route);
            field('method').onChange('');
          }}
        />
      )}
      {methods.length > 0 && (
        <ChoiceField
          label="How it is given (optional)"
          options={Object.fromEntries(
            methods.map((method) => [method, orderWording.en.methods[method]]),
          )}
          {...field('method')}
        />
      )}
    </>
  );
}

export function AdviceFields({ field }: Pick<Props, 'field'>): ReactNode {
  return (
    <>
      <TextField label="Instructions (optional)" multiline {...field('instructions')} />
      <TextField
        label="If she misses it (optional)"
        hint="She reads this on the dose."
        {...field('ifMissed')}
      />
    </>
  );
}
