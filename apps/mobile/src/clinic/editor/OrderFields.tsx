import type { ReactNode } from 'react';
import { CheckField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import type { Form } from '../../ui/forms/useForm';
import { Row } from '../../ui/layout';
import { StepFields, TimesFields, WatchFields } from './DosingFields';
import { AdviceFields, ProductFields } from './ProductFields';
import type { TypedOrder } from './typed-order';

export function OrderFields(form: Pick<Form<TypedOrder>, 'field' | 'values'>): ReactNode {
  const { field, values } = form;
  const once = values.repeats === 'once';
  return (
    <>
      <ProductFields {...form} />
      <TimesFields {...form} />
      <Row wrap gap="m">
        <PickerField
          grow
          mode="date"
          label={once ? 'Date' : 'Start date'}
          {...field('startDate')}
        />
        {!once && !values.untilStopped && (
          <PickerField grow mode="date" label="End date" {...field('endDate')} />
        )}
      </Row>
      {!once && <CheckField label="Until told to stop" {...field('untilStopped')} />}
      <StepFields {...form} dated />
      {/* A critical dose is usually given once, so it must never repeat daily by default. */}
      <WatchFields field={field} onCritical={() => field('untilStopped').onChange(false)} />
      <AdviceFields field={field} />
    </>
  );
}
