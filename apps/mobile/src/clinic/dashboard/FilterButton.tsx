import type { Phase } from '@ivf/domain/protocols/phases';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { CheckField, ChoiceField, TextField } from '../../ui/forms/fields';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { useClinicians } from '../status/AssignedNurse';
import { useFilters } from './filters';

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

export function FilterBar({ onSubmit }: { onSubmit: () => void }): ReactNode {
  const { q = '', nurseId, phase, awaitsUpdate } = useFilters();
  const [open, setOpen] = useState(false);
  const nurses = useClinicians();
  const chosen = [
    nurseId && nurses[nurseId],
    phase && PHASE_NAMES[phase],
    awaitsUpdate && 'No update yet',
  ].filter(Boolean);
  return (
    <Row wrap style={{ alignItems: 'flex-end' }}>
      <TextField
        grow
        label="Search"
        value={q}
        onChange={(text) => useFilters.setState({ q: text })}
        onSubmit={onSubmit}
      />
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
            onChange={(on) => useFilters.setState({ awaitsUpdate: on ? 'true' : undefined })}
          />
          <ChoiceField<string>
            label="Nurse"
            options={{ [ANY]: 'Anyone', ...nurses }}
            value={nurseId ?? ANY}
            onChange={(id) => useFilters.setState({ nurseId: id === ANY ? undefined : id })}
          />
          <ChoiceField<Phase | typeof ANY>
            label="Phase"
            options={{ [ANY]: 'Any', ...PHASE_NAMES }}
            value={phase ?? ANY}
            onChange={(one) => useFilters.setState({ phase: one === ANY ? undefined : one })}
          />
          <Button kind="main" label="Show patients" onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </Row>
  );
}
