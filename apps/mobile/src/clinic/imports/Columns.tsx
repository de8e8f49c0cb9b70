import type { Preview } from '@ivf/contract/imports';
import { type ReactNode, useState } from 'react';
import { Chips } from '../../ui/Chips';
import { Section } from '../../ui/layout';
import { LinkLine } from '../../ui/LinkLine';
import { Sheet } from '../../ui/Sheet';
import { Hint, Text } from '../../ui/Text';

interface Props {
  columns: Preview['columns'];
  fieldNames: Record<string, string>;
  /** Each column's field, between commas. */
  onChange: (columns: string) => void;
}

const LEFT_OUT = 'Left out';

/** Which column is read as what. Giving a field to one column takes it from any other. */
export function Columns({ columns, fieldNames, onChange }: Props): ReactNode {
  const [editing, setEditing] = useState<number | null>(null);
  const named = columns.map((column, index) => ({
    ...column,
    index,
    title: column.heading || `Column ${index + 1}`,
  }));
  const edited = named.find(({ index }) => index === editing);

  function match(chosen: string): void {
    const fields = named.map(({ field, index }) => {
      if (index === editing) return chosen;
      return field === chosen ? null : field;
    });
    onChange(fields.join());
    setEditing(null);
  }

  return (
    <>
      <Section title="Columns">
        {named
          .filter(({ heading, sample }) => heading || sample)
          .map(({ index, title, sample, field }) => (
            <LinkLine key={index} title={title} about={sample} onPress={() => setEditing(index)}>
              <Text size="small" strong colour={field ? 'accent' : 'muted'}>
                {field ? fieldNames[field] : LEFT_OUT}
              </Text>
            </LinkLine>
          ))}
      </Section>
      {edited && (
        <Sheet title={`Read “${edited.title}” as`} onClose={() => setEditing(null)}>
          {!!edited.sample && <Hint>For example: {edited.sample}</Hint>}
          <Chips
            label="Field"
            options={{ ...fieldNames, '': LEFT_OUT }}
            value={edited.field ?? ''}
            onChange={match}
          />
        </Sheet>
      )}
    </>
  );
}
