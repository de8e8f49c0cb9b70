import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { Line, Section, Stack } from '../../ui/layout';
import { Empty } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';

/** A sheet that edits one item of a list, or writes a new one. */
export interface ItemSheetProps<Item> {
  item?: Item;
  onSave: (item: Item) => void;
  onClose: () => void;
}

interface Props<Item> {
  title: string;
  /** One item, as in "Add drug". */
  noun: string;
  items: Item[];
  describe: (item: Item) => [title: string, ...about: (string | null | undefined)[]];
  /** Left out, the list can only be read. */
  onChange?: (items: Item[]) => void;
  error?: string;
  children: (props: ItemSheetProps<Item>) => ReactNode;
}

/** A list that is edited in memory, to be saved with the form around it. */
export function ItemList<Item>({
  title,
  noun,
  items,
  describe,
  onChange,
  error,
  children,
}: Props<Item>): ReactNode {
  const [open, setOpen] = useState<number | null>(null);
  const add = onChange && (
    <Button kind="quiet" icon="add" label={`Add ${noun}`} onPress={() => setOpen(items.length)} />
  );
  const onClose = (): void => setOpen(null);
  return (
    <Stack gap="xs">
      <Section title={title} action={add}>
        {items.length === 0 && <Empty text="None." />}
        {items.map((item, index) => {
          const [name, ...about] = describe(item);
          return (
            <Line key={index}>
              <Stack gap="none" grow>
                <Text strong>{name}</Text>
                <Hint>{about.filter(Boolean).join('\n')}</Hint>
              </Stack>
              {onChange && (
                <>
                  <Button
                    kind="quiet"
                    label="Edit"
                    spoken={`Edit ${name}`}
                    onPress={() => setOpen(index)}
                  />
                  <Button
                    kind="quiet"
                    icon="close"
                    iconOnly
                    label={`Remove ${name}`}
                    onPress={() => onChange(items.filter((_, other) => other !== index))}
                  />
                </>
              )}
            </Line>
          );
        })}
      </Section>
      {!!error && (
        <Hint role="alert" colour="red">
          {error}
        </Hint>
      )}
      {open !== null &&
        children({
          item: items[open],
          onClose,
          onSave(item) {
            onChange?.([...items.slice(0, open), item, ...items.slice(open + 1)]);
            onClose();
          },
        })}
    </Stack>
  );
}
