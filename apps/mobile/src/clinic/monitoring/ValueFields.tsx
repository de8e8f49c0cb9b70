import { FINDING_NAMES, FOLLICLE_KINDS, QUANTITY_KINDS } from '@ivf/domain/monitoring/records';
import { unitOf, type UnitSystem } from '@ivf/domain/monitoring/units';
import type { ReactNode } from 'react';
import { TextField } from '../../ui/forms/fields';
import type { Bound, Form } from '../../ui/forms/useForm';
import { Row, Stack } from '../../ui/layout';
import type { TypedValues } from './typed-values';

type Props = Pick<Form<TypedValues>, 'field'> & { system: UnitSystem };

/** The keypad is the full one, since a value can start with `<`. */
export function ValueFields({ field, system }: Props): ReactNode {
  // Enter must not publish an update that is half typed.
  const bound = (kind: keyof TypedValues): Bound<string> => ({
    ...field(kind),
    onSubmit: undefined,
  });
  return (
    <Stack>
      <Row wrap gap="m">
        {QUANTITY_KINDS.map((kind) => (
          <TextField
            key={kind}
            grow
            label={`${FINDING_NAMES[kind]} (${unitOf(kind, system)})`}
            {...bound(kind)}
          />
        ))}
      </Row>
      <Row wrap gap="m">
        {FOLLICLE_KINDS.map((kind) => (
          <TextField
            key={kind}
            grow
            label={`${FINDING_NAMES[kind]} (mm)`}
            hint="Such as 18 16.5 12x3"
            {...bound(kind)}
          />
        ))}
      </Row>
    </Stack>
  );
}
