import type { PlainDate } from '../time/dates';
import type { Reading } from '../typing/reading';
import { type DateColumn, dateColumnOf, type DateOrder } from './dates';
import type { LineProblem, Table, TableRow } from './table';

/** What a file can leave open. Nothing is saved until a person has settled it. */
export const OPEN_POINTS = ['columns', 'dateOrder', 'decimalMark', 'units'] as const;
export type OpenPoint = (typeof OPEN_POINTS)[number];

export type Doubt = LineProblem & { about: OpenPoint };

/** A file as it was read: its good rows, the lines left out, and what has to be asked. */
export interface Read<Row> {
  rows: (Row & { line: number })[];
  problems: LineProblem[];
  doubts: Doubt[];
  dateOrder: DateOrder | null;
}

/** Reads each row, and keeps those that have no problem. */
export function sift<From extends { line: number }, Row>(
  rows: readonly From[],
  read: (row: From) => Reading<Row> | Reading<Row>[],
): Pick<Read<Row>, 'rows' | 'problems'> {
  const all = rows.flatMap((row) => [read(row)].flat().map((one) => ({ line: row.line, one })));
  return {
    rows: all.flatMap(({ line, one }) => ('value' in one ? { ...one.value, line } : [])),
    problems: all.flatMap(({ line, one }) =>
      'problem' in one ? { line, message: one.problem } : [],
    ),
  };
}

export function datesIn<Field extends string>(
  { rows }: Table<Field>,
  field: Field,
  today: PlainDate,
  chosen?: DateOrder,
): DateColumn & { doubts: Doubt[] } {
  const cellOf = ({ cells }: TableRow<Field>): string | undefined => cells[field];
  const column = dateColumnOf(
    rows.flatMap((row) => cellOf(row) ?? []),
    today,
    chosen,
  );
  const line = rows.find((row) => cellOf(row) === column.unsettled)?.line;
  const message = `The order of day and month cannot be told from the dates, such as “${column.unsettled ?? ''}”. Say which comes first.`;
  return { ...column, doubts: line ? [{ about: 'dateOrder', line, message }] : [] };
}

export function missingColumn<Field extends string>(
  table: Table<Field>,
  what: string,
): Read<never> {
  const message = `No column is matched to ${what}.`;
  const doubts = [{ about: 'columns' as const, line: table.headingLine, message }];
  return { rows: [], problems: [], doubts, dateOrder: null };
}

// prettier-ignore
export const RECORD_NUMBER_SPELLINGS = [
  'MRN', 'MRN no', 'medical record number', 'medical record no', 'medical record', 'record number',
  'record no', 'record', 'patient number', 'patient no', 'patient MRN', 'hospital number',
  'hospital no', 'chart number', 'chart no', 'chart', 'MR no', 'MR number', 'patient ID', 'record ID',
  'NHC', 'historia', 'Patientennummer', 'ID',
];

// prettier-ignore
export const BIRTH_SPELLINGS = [
  'date of birth', 'DOB', 'birth date', 'birthday', 'born', 'patient DOB', 'fecha de nacimiento',
  'Geburtsdatum', 'date de naissance',
];

export function readRecordNumber(cell: string): Reading<string> {
  return /^\d([.,]\d+)?e\+\d+$/i.test(cell)
    ? { problem: `A spreadsheet has shortened the record number to ${cell}. Save it as text.` }
    : { value: cell.replace(/^(\d+)\.0$/, '$1') };
}

/** Spreadsheets drop leading zeros, so `4210` and `004210` are taken for one record. */
export function recordKey(recordNumber: string): string {
  return recordNumber.toLowerCase().replace(/^0+/, '');
}
