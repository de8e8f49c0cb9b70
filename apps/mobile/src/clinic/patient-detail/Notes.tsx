import { createNote } from '@ivf/contract/cycles';
import { type ReactNode, useState } from 'react';
import { useAction } from '../../data/queries';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { useFormats } from '../../ui/formats';
import { CheckField, TextField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { Section } from '../../ui/layout';
import { Empty } from '../../ui/Screen';
import { type Chart, inCycle, useCycleId } from './chart';

function NoteSheet({ chart, onClose }: { chart: Chart; onClose: () => void }): ReactNode {
  const create = useAction(createNote);
  const cycleId = useCycleId(chart);
  const form = useForm({ date: chart.today, text: '', visibleToPatient: false }, async (values) => {
    const body = createNote.body.parse(values);
    await create.mutateAsync({ params: { id: await cycleId(body.date) }, body });
    onClose();
  });
  return (
    <FormSheet title="Add note" form={form} submit="Save note" onClose={onClose}>
      <TextField label="Note" multiline autoFocus {...form.field('text')} />
      <PickerField mode="date" label="Date" {...form.field('date')} />
      <CheckField label="Visible to the patient" {...form.field('visibleToPatient')} />
    </FormSheet>
  );
}

export function Notes(chart: Chart): ReactNode {
  const [adding, setAdding] = useState(false);
  const formats = useFormats();
  const notes = inCycle(chart, chart.plan.notes).reverse();
  return (
    <>
      <Section
        title="Notes"
        action={
          chart.editable && (
            <Button kind="main" icon="add" label="Add note" onPress={() => setAdding(true)} />
          )
        }
      >
        {notes.length === 0 && <Empty text="No notes in this cycle." />}
        {notes.map(({ id, date, authorName, visibleToPatient, text }) => (
          <Fact
            key={id}
            label={`${formats.date(date)} · ${authorName} · ${visibleToPatient ? 'She can see this' : 'Staff only'}`}
            value={text}
          />
        ))}
      </Section>
      {adding && <NoteSheet chart={chart} onClose={() => setAdding(false)} />}
    </>
  );
}
