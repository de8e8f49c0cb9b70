import { FINDING_NAMES, type Quantity } from '../monitoring/records';
import { readQuantity } from '../monitoring/typing';
import { unitOf, type UnitSystem } from '../monitoring/units';
import type { PlainDate } from '../time/dates';
import { amountText, isAmbiguous } from '../typing/amounts';
import type { Reading } from '../typing/reading';
import type { DateOrder } from './dates';
import {
  BIRTH_SPELLINGS,
  datesIn,
  type Doubt,
  missingColumn,
  type Read,
  readRecordNumber,
  RECORD_NUMBER_SPELLINGS,
  sift,
} from './reading';
import { hasField, keyOf, PER_VOLUME, type Spellings, type Table, type TableRow } from './table';

const TESTS = ['estradiol', 'lh', 'fsh', 'progesterone', 'hcg'] as const;
type Test = (typeof TESTS)[number];

/** A file has a row for each result, or else a column for each test. */
// prettier-ignore
export const RESULT_FIELDS = [
  'recordNumber', 'name', 'dateOfBirth', 'date', 'test', 'result', 'unit', ...TESTS,
] as const;
export type ResultField = (typeof RESULT_FIELDS)[number];

// prettier-ignore
export const RESULT_SPELLINGS: Spellings<ResultField> = {
  recordNumber: RECORD_NUMBER_SPELLINGS,
  name: ['patient name', 'full name', 'last name', 'surname', 'family name', 'name', 'patient', 'nombre'],
  dateOfBirth: BIRTH_SPELLINGS,
  date: [
    'collected', 'collection date', 'date collected', 'collected at', 'collection date/time', 'sample date', 'specimen date',
    'draw date', 'drawn', 'date', 'date/time', 'test date', 'result date', 'fecha', 'Datum',
  ],
  test: ['test', 'test name', 'analyte', 'assay', 'parameter', 'component', 'prueba', 'test code', 'LOINC'],
  result: ['result', 'value', 'result value', 'resultado', 'Ergebnis', 'Wert'],
  unit: ['unit', 'units', 'UOM', 'result unit', 'unidad', 'unidades', 'Einheit'],
  estradiol: ['estradiol', 'oestradiol', 'E2', 'Östradiol', '17-beta estradiol', '2243-4', '14715-7'],
  lh: ['LH', 'luteinizing hormone', 'luteinising hormone', 'lutropin', '10501-5'],
  fsh: ['FSH', 'follicle-stimulating hormone', 'follitropin', '15067-2'],
  progesterone: ['progesterone', 'P4', 'prog', 'progesterona', 'Progesteron', '2839-9', '14890-8'],
  hcg: ['hCG', 'beta hCG', 'bhCG', 'βhCG', 'hCG beta', 'hCG quantitative', 'total hCG', '21198-7'],
};

export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** What a person has said about the file. */
export interface ResultOptions {
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  /** Of results that name no unit. */
  units?: UnitSystem;
  /** Of a file that has no dates. */
  date?: PlainDate;
}

export interface Result {
  recordNumber: string;
  /** These two are as they were written, to check that the record number is hers. */
  born: string | null;
  named: string | null;
  date: PlainDate;
  finding: Quantity;
}

interface Written {
  line: number;
  cells: TableRow<ResultField>['cells'];
  name: string;
  kind: Test | undefined;
  text: string;
  unit: string | undefined;
}

const NUMBER = /\d[\d.,]*|[.,]\d+/;
const ABOUT_A_DATE = /date|time|collect|fecha|datum/i;
const IN_BRACKETS = /[([]([^()[\]]*\/[^()[\]]*)[)\]]/;

const unitIn = (heading: string): string | undefined =>
  IN_BRACKETS.exec(heading)?.[1] ?? PER_VOLUME.exec(heading)?.[0];

function testNamed(name: string): Test | undefined {
  const key = keyOf(name).replace(/^(serum|plasma)|(serum|plasma)$/, '');
  return TESTS.find((test) => RESULT_SPELLINGS[test].some((one) => keyOf(one) === key));
}

function writtenIn({ rows, columns }: Table<ResultField>): Written[] {
  const unitAbove = (field: ResultField): string | undefined =>
    unitIn(columns.find((one) => one.field === field)?.heading ?? '');
  return rows.flatMap(({ line, cells }) => {
    const { test: name = '', result = '', unit = unitAbove('result') } = cells;
    const across = TESTS.flatMap((kind) => {
      const text = cells[kind];
      return text ? { line, cells, name: kind, kind, text, unit: unitAbove(kind) } : [];
    });
    const named = unit ?? unitIn(name);
    const own = { line, cells, name, kind: testNamed(name), text: result, unit: named };
    return across.length > 0 && !name ? across : [...across, own];
  });
}

/** The one mark that the file's clear numbers use for decimals, if they use just one. */
function decimalMarkOf(numbers: string[]): DecimalMark | undefined {
  const clear = numbers.filter((number) => !isAmbiguous(number));
  const used = { point: /^[\d,]*\.\d+$/, comma: /^[\d.]*,\d+$/ };
  const marks = DECIMAL_MARKS.filter((mark) => clear.some((number) => used[mark].test(number)));
  return marks.length === 1 ? marks[0] : undefined;
}

function madeClear(number: string, mark: DecimalMark): string {
  if (!isAmbiguous(number)) return number;
  const isDecimal = number.includes(mark === 'point' ? '.' : ',');
  return amountText(Number(number.replace(/\D/, isDecimal ? '.' : '')));
}

/** The units of LH, FSH and hCG are all the same size. Those of the other two differ threefold. */
function lacksUnit({ kind, text, unit }: Written): boolean {
  return (kind === 'estradiol' || kind === 'progesterone') && !unit && /^[^a-z]+$/i.test(text);
}

export function readResults(
  table: Table<ResultField>,
  today: PlainDate,
  options: ResultOptions,
): Read<Result> {
  const has = (field: ResultField): boolean => hasField(table, field);
  if (!has('recordNumber')) return missingColumn(table, 'the record number');
  if (!TESTS.some(has) && !(has('test') && has('result'))) {
    return missingColumn(table, 'a test and its result');
  }
  // Its results would otherwise all be filed under today.
  const mayBeDated = table.columns.some(
    ({ field, heading }) => !field && ABOUT_A_DATE.test(heading),
  );
  if (!has('date') && !options.date && mayBeDated) return missingColumn(table, 'the sample date');
  const dates = datesIn(table, 'date', today, options.dateOrder);
  const written = writtenIn(table);
  const numberOf = ({ text }: Written): string => NUMBER.exec(text)?.[0] ?? '';
  const mark = options.decimalMark ?? decimalMarkOf(written.map(numberOf));
  const unclear = written.filter((one) => !mark && one.kind && isAmbiguous(numberOf(one)));
  const bare = written.filter((one) => !options.units && lacksUnit(one));
  const ask = (about: Doubt['about'], [first]: Written[], question: string): Doubt[] =>
    first ? [{ about, line: first.line, message: `“${first.text}” ${question}` }] : [];

  const { rows, problems } = sift(written, (one): Reading<Result> | [] => {
    const { cells, kind, name, text } = one;
    if (!cells.recordNumber) return { problem: 'It has no record number.' };
    if (!name) return { problem: 'It has no result that names its test.' };
    if (!kind) return { problem: `“${name}” is not a test that is recorded here.` };
    if (unclear.includes(one) || bare.includes(one)) return [];
    const record = readRecordNumber(cells.recordNumber);
    if ('problem' in record) return record;
    if (has('date') && !cells.date) return { problem: 'It has no date.' };
    const date = cells.date ? dates.read(cells.date) : { value: options.date ?? today };
    if ('problem' in date) return date;
    const typed = mark ? text.replace(NUMBER, (number) => madeClear(number, mark)) : text;
    const finding = readQuantity(kind, typed, one.unit ?? unitOf(kind, options.units ?? 'si'));
    if ('problem' in finding) {
      return { problem: `${FINDING_NAMES[kind]} “${text}”: ${finding.problem}.` };
    }
    if (!date.value) return [];
    const born = cells.dateOfBirth ?? null;
    return {
      value: {
        recordNumber: record.value,
        born,
        named: cells.name ?? null,
        date: date.value,
        finding: finding.value,
      },
    };
  });

  const doubts = [
    ...dates.doubts,
    ...ask(
      'decimalMark',
      unclear,
      'could be a decimal or thousands. Say which mark is the decimal.',
    ),
    ...ask('units', bare, 'has no unit. Say which units the laboratory uses.'),
  ];
  return { rows, problems, doubts, dateOrder: dates.order };
}
