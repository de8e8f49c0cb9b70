import { overrideInput, setOverride } from '@ivf/contract/status';
import type { PatientStatus } from '@ivf/domain/status/status';
import { type ReactNode, useState } from 'react';
import { useAction } from '../../data/queries';
import { ChoiceField, TextField } from '../../ui/forms/fields';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { Hint } from '../../ui/Text';
import { LEVEL_WORDS } from './LevelBadge';

interface Props {
  status: PatientStatus;
  onClose: () => void;
}

export function OverrideSheet({ status, onClose }: Props): ReactNode {
  const save = useAction(setOverride);
  const [initial] = useState({
    level: status.override?.level ?? null,
    reason: status.override?.reason ?? '',
  });
  const form = useForm(initial, async (values) => {
    await save.mutateAsync({ params: { id: status.patientId }, body: overrideInput.parse(values) });
    onClose();
  });
  return (
    <FormSheet title="Override status" form={form} submit="Save override" onClose={onClose}>
      <Hint>
        {`${status.displayName} will show this level until the override is cleared. A red reason that arises later still raises an alert.`}
      </Hint>
      <ChoiceField label="Level" options={LEVEL_WORDS} {...form.field('level')} />
      <TextField label="Reason" {...form.field('reason')} />
    </FormSheet>
  );
}
