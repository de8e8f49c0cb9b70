import type { Phase } from '@ivf/domain/protocols/phases';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { CheckField, ChoiceField } from '../../ui/forms/fields';
import { Sheet } from '../../ui/Sheet';
import { useClinicians } from '../status/AssignedNurse';
import type { Filters } from './filters';

const ANY = '';

const PHASE_NAMES: Record<Phase, string> = {
  preparation: 'Preparation',
  stimulation: 'Stimulation',
  trigger: 'Triggered',
  retrieval: 'After retrieval',
  insemination: 'After insemination',
  progesterone: 'Progesterone',
  transfer: 'After transfer',
};

interface Props {
  filters: Filters;
  onChange: (changed: Filters) => void;
}

export function FilterButton({ filters, onChange }: Props): ReactNode {
  const { nurseId, phase, awaitsUpdate } = filters;
  const [open, setOpen] = useState(false);
  const nurses = useClinicians();
  const chosen = [
    nurseId && nurses[nurseId],
    phase && PHASE_NAMES[phase],
    awaitsUpdate && 'No update yet',
  ].filter(Boolean);
  return (
    <>
      <Button
        kind={chosen.length > 0 ? 'plain' : 'quiet'}
        label={chosen.length > 0 ? `Filter: ${chosen.join(', ')}` : 'Filter'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Filter" onClose={() => setOpen(false)}>
          <CheckField
            label="Seen today, no update yet"
            value={awaitsUpdate !== undefined}
            onChange={(on) => onChange({ awaitsUpdate: on ? 'true' : undefined })}
          />
          <ChoiceField<string>
            label="Nurse"
            options={{ [ANY]: 'Anyone', ...nurses }}
            value={nurseId ?? ANY}
            onChange={(id) => onChange({ nurseId: id === ANY ? undefined : id })}
          />
          <ChoiceField<Phase | typeof ANY>
            label="Phase"
            options={{ [ANY]: 'Any', ...PHASE_NAMES }}
            value={phase ?? ANY}
            onChange={(one) => onChange({ phase: one === ANY ? undefined : one })}
          />
          <Button kind="main" label="Show patients" onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
