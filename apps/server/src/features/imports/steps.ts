import type { FileData } from '@ivf/contract/files';
import { importUnsettled, type Preview } from '@ivf/contract/imports';
import type { Read } from '@ivf/domain/imports/reading';
import { type LineProblem, type Spellings, type Table, tableOf } from '@ivf/domain/imports/table';
import { type Expression, sql } from 'kysely';
import { Refusal } from '../../platform/refusal';
import { gridsIn } from './spreadsheet';

/** Patients saved in one transaction. Few enough that no dose log waits long behind an import. */
const BATCH = 20;

export function isAmong(value: Expression<string>, values: string[]): Expression<boolean> {
  return sql`${value} = any(${values})`;
}

export async function tableIn<Field extends string>(
  { bytes }: FileData,
  spellings: Spellings<Field>,
  columns: string | undefined,
): Promise<Table<Field>> {
  const fields = Object.keys(spellings) as Field[];
  const chosen = columns?.split(',').map((name) => fields.find((field) => field === name) ?? null);
  return tableOf(await gridsIn(bytes), spellings, chosen);
}

export function previewOf<Field extends string>(
  table: Table<Field>,
  { doubts, problems, dateOrder }: Read<object>,
  later: LineProblem[],
): Preview {
  const all = [...table.problems, ...problems, ...later].sort(
    (one, other) => one.line - other.line,
  );
  return {
    columns: table.columns,
    problems: [...doubts, ...all],
    unsettled: doubts.map(({ about }) => about),
    dateOrder,
  };
}

/** Saving is in batches. If one fails, importing the file again does the rest and repeats nothing. */
export async function saveInBatches<Item>(
  { unsettled, problems }: Preview,
  items: Item[],
  save: (batch: Item[]) => Promise<void>,
): Promise<void> {
  if (unsettled.length > 0) {
    const detail = `Nothing was saved. ${problems[0]?.message ?? ''}`;
    throw new Refusal(importUnsettled, { detail, problems });
  }
  for (let start = 0; start < items.length; start += BATCH) {
    await save(items.slice(start, start + BATCH));
  }
}
