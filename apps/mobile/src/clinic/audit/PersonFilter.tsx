import { listPatients } from '@ivf/contract/patients';
import { listStaff } from '@ivf/contract/staff';
import { fold } from '@ivf/domain/fold';
import { type ReactNode, useState } from 'react';
import { useList } from '../../data/queries';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/forms/Field';
import { TextField } from '../../ui/forms/fields';
import { Section } from '../../ui/layout';
import { LinkLine } from '../../ui/LinkLine';
import { Empty, LoadState } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';

const SHOWN = 8;

interface Props {
  label: string;
  /** Staff are offered as well as patients. */
  staff?: boolean;
  chosen: string | undefined;
  onChoose: (person?: { id: string; displayName: string }) => void;
}

function Chooser({ staff, onChoose }: Pick<Props, 'staff' | 'onChoose'>): ReactNode {
  const [q, setQ] = useState('');
  const patients = useList(listPatients, { query: { q, limit: SHOWN } });
  const colleagues = useList(listStaff, { query: { limit: 200 } }).data ?? [];
  const people = [
    ...colleagues.filter(({ displayName }) => staff && fold(displayName).includes(fold(q))),
    ...(patients.data ?? []),
  ].slice(0, SHOWN);
  return (
    <>
      <TextField
        label="Search"
        autoFocus
        value={q}
        onChange={setQ}
        onSubmit={() => people[0] && onChoose(people[0])}
      />
      <LoadState query={patients} />
      <Section>
        {patients.data && people.length === 0 && <Empty text="Nobody matches." />}
        {people.map((person) => (
          <LinkLine
            key={person.id}
            title={person.displayName}
            about={person.email}
            onPress={() => onChoose(person)}
          />
        ))}
      </Section>
    </>
  );
}

export function PersonFilter({ label, staff, chosen, onChoose }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <Field label={label} grow>
      {chosen ? (
        <Button
          icon="close"
          label={chosen}
          spoken={`Clear ${label}: ${chosen}`}
          onPress={() => onChoose()}
        />
      ) : (
        <Button label="Anyone" spoken={`${label}: anyone`} onPress={() => setOpen(true)} />
      )}
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Chooser
            staff={staff}
            onChoose={(person) => {
              setOpen(false);
              onChoose(person);
            }}
          />
        </Sheet>
      )}
    </Field>
  );
}
