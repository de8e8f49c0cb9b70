import { createApiKey, type Scope, SCOPES } from '@ivf/contract/api-keys';
import type { ReplyOf } from '@ivf/contract/route';
import type { ReactNode } from 'react';
import { useAction } from '../../data/queries';
import { Field } from '../../ui/forms/Field';
import { CheckField, TextField } from '../../ui/forms/fields';
import { FormSheet, useForm } from '../../ui/forms/useForm';

export const SCOPE_NAMES: Record<Scope, string> = {
  'records:read': "Read patients' records",
  'patients:write': 'Add and invite patients',
  'plans:write': 'Start cycles and change orders',
  'results:write': 'Record results',
};

interface Props {
  onMade: (made: ReplyOf<typeof createApiKey>) => void;
  onClose: () => void;
}

export function NewKeySheet({ onMade, onClose }: Props): ReactNode {
  const create = useAction(createApiKey);
  const form = useForm({ name: '', scopes: [] as Scope[] }, async (values) => {
    onMade(await create.mutateAsync({ body: createApiKey.body.parse(values) }));
    onClose();
  });
  const { value: scopes, onChange, error } = form.field('scopes');
  return (
    <FormSheet title="New API key" form={form} submit="Make key" onClose={onClose}>
      <TextField label="Name" hint="The system that will use it." {...form.field('name')} />
      <Field label="It may" error={error}>
        {SCOPES.map((scope) => (
          <CheckField
            key={scope}
            label={SCOPE_NAMES[scope]}
            value={scopes.includes(scope)}
            onChange={(on) =>
              onChange(on ? [...scopes, scope] : scopes.filter((one) => one !== scope))
            }
          />
        ))}
      </Field>
    </FormSheet>
  );
}
