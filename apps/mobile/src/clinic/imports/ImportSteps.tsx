import type { Preview } from '@ivf/contract/imports';
import type { OpenPoint } from '@ivf/domain/imports/reading';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/forms/fields';
import { Line, Section, Stack } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { Hint, Text } from '../../ui/Text';
import { Columns } from './Columns';
import type { Import } from './useImport';

const PAGE = 20;

const QUESTIONS = {
  dateOrder: {
    label: 'Order of day and month',
    options: { dayFirst: 'Day first (31/12)', monthFirst: 'Month first (12/31)' },
  },
  decimalMark: {
    label: 'Decimal mark',
    options: { point: 'Point (1,250.5)', comma: 'Comma (1.250,5)' },
  },
  units: {
    label: 'Units of results that name none',
    options: { conventional: 'pg/mL and ng/mL', si: 'pmol/L and nmol/L' },
  },
} satisfies Record<Exclude<OpenPoint, 'columns'>, object>;

export interface ShownRow {
  line: number;
  title: string;
  details?: string;
  outcome?: string;
}

function Lines({ title, rows }: { title: string; rows: ShownRow[] }): ReactNode {
  const [shown, setShown] = useState(PAGE);
  if (rows.length === 0) return null;
  return (
    <>
      <Section title={`${title} (${rows.length})`}>
        {rows.slice(0, shown).map(({ line, title: text, details, outcome }, index) => (
          <Line key={index}>
            <Hint style={{ flexShrink: 0 }}>Line {line}</Hint>
            <Stack gap="none" grow>
              <Text strong={!!outcome}>{text}</Text>
              {!!details && <Hint>{details}</Hint>}
              {!!outcome && <Hint colour="accent">{outcome}</Hint>}
            </Stack>
          </Line>
        ))}
      </Section>
      {rows.length > shown && (
        <Button kind="quiet" label="Show more" onPress={() => setShown(shown + 10 * PAGE)} />
      )}
    </>
  );
}

const problemRows = (problems: Preview['problems']): ShownRow[] =>
  problems.map(({ line, message }) => ({ line, title: message }));

type WithRows<Row> = Preview & { rows: Row[] };

interface Props<Row> {
  run: Import<WithRows<Row>>;
  about: string;
  /** What a row is, in the singular. */
  noun: string;
  fieldNames: Record<string, string>;
  show: (row: Row) => ShownRow;
  /** Further questions. */
  children?: ReactNode;
}

/** Choose a file, check how it was read, and confirm. */
export function ImportSteps<Row extends { outcome: string }>(props: Props<Row>): ReactNode {
  const { run, about, noun, fieldNames, show, children } = props;
  const { preview, saved, busy, answers, answer } = run;
  const changes = (of: WithRows<Row>): number =>
    of.rows.filter(({ outcome }) => outcome !== 'known').length;
  const counted = (count: number): string => `${count} ${noun}${count === 1 ? '' : 's'}`;
  const failure = !!run.error && <Banner tone="red" text={run.error} />;

  if (!preview) {
    return (
      <>
        {saved ? (
          <Banner tone="green" text={`Saved ${counted(changes(saved))}.`} />
        ) : (
          <Hint>{about}</Hint>
        )}
        {saved && <Lines title="Left out" rows={problemRows(saved.problems)} />}
        {failure}
        <Button
          kind={saved ? 'plain' : 'main'}
          label="Choose a file"
          busy={busy}
          onPress={run.choose}
        />
      </>
    );
  }

  const { unsettled, problems, dateOrder } = preview;
  const given = { ...answers, dateOrder };
  const asked = (Object.keys(QUESTIONS) as (keyof typeof QUESTIONS)[]).filter(
    (point) => unsettled.includes(point) || given[point],
  );
  return (
    <>
      <Hint>{run.file?.name}. Nothing is saved until you confirm.</Hint>
      <Columns
        columns={preview.columns}
        fieldNames={fieldNames}
        onChange={(columns) => answer({ columns })}
      />
      {problems.slice(0, unsettled.length).map(({ message }) => (
        <Banner key={message} tone="amber" text={message} />
      ))}
      {asked.map((point) => (
        <ChoiceField<string>
          key={point}
          {...QUESTIONS[point]}
          value={given[point] ?? null}
          onChange={(value) => answer({ [point]: value })}
        />
      ))}
      {children}
      <Lines title="Will be left out" rows={problemRows(problems.slice(unsettled.length))} />
      <Lines title="Preview" rows={preview.rows.map(show)} />
      {failure}
      {unsettled.length === 0 &&
        (changes(preview) > 0 ? (
          <Button
            kind="main"
            label={`Import ${counted(changes(preview))}`}
            busy={busy}
            onPress={run.confirm}
          />
        ) : (
          <Banner text="There is nothing new in this file." />
        ))}
      <Button kind="quiet" label="Choose another file" busy={busy} onPress={run.choose} />
    </>
  );
}
