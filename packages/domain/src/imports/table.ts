import { fold } from '../fold';

/** A sheet's cells as text. A row's line is its place in the list, counted from 1. */
export type Grid = string[][];

export interface LineProblem {
  line: number;
  message: string;
}

/** The headings that name each field, the surest first. */
export type Spellings<Field extends string> = Record<Field, readonly string[]>;

export interface Column<Field extends string> {
  heading: string;
  /** Its first value, for a person to recognise it by. */
  sample: string;
  field: Field | null;
}

export interface TableRow<Field extends string> {
  line: number;
  /** Blank cells are left out. */
  cells: Partial<Record<Field, string>>;
}

export interface Table<Field extends string> {
  headingLine: number;
  columns: Column<Field>[];
  rows: TableRow<Field>[];
  problems: LineProblem[];
}

const HEADING_WITHIN_ROWS = 30;
const NO_VALUE = /^(#?n\/?a|null|nan|none|[-–—?]+)$/i;

/** `="0042"` and `'0042` are how exports stop a spreadsheet from dropping the zeros. */
function cleaned(cell: string): string {
  const text = cell
    .normalize()
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d+])/, '');
  return NO_VALUE.test(text) ? '' : text;
}

/** A concentration's unit in a heading, such as `pg/mL`. */
export const PER_VOLUME = /\p{L}+ ?\/ ?[md]?l(?!\p{L})/iu;

/** In brackets, these make a hormone's name that of another test. */
const OTHER_TEST = /17\W?(oh|a|α)|hydroxy|\b(free|urin|saliva|qualitative|ratio)/i;

/** `E-mail`, `e_mail` and `EMail (work)` are one heading, and so are `E2` and `E2 pg/mL`. */
export function keyOf(heading: string): string {
  return fold(heading.replace(PER_VOLUME, '').replaceAll('#', 'no'))
    .replace(/[([].*?[)\]]/g, (aside) => (OTHER_TEST.test(aside) ? aside : ''))
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function matched<Field extends string>(
  headings: string[],
  spellings: Spellings<Field>,
): (Field | null)[] {
  const keys = headings.map(keyOf);
  const fields = Array<Field | null>(keys.length).fill(null);
  for (const field of Object.keys(spellings) as Field[]) {
    const places = spellings[field].map((spelling) => keys.indexOf(keyOf(spelling)));
    const place = places.find((index) => fields[index] === null);
    if (place !== undefined) fields[place] = field;
  }
  return fields;
}

const filled = (row: readonly unknown[]): number => row.filter(Boolean).length;

/** The row, in any of the grids, that names most fields. Failing that, the widest grid has none. */
function findHeadings<Field extends string>(
  grids: Grid[],
  spellings: Spellings<Field>,
): { grid: Grid; line: number } {
  const candidates = grids.flatMap((grid) =>
    grid.slice(0, HEADING_WITHIN_ROWS).map((row, index) => ({
      grid,
      line: index + 1,
      known: filled(matched(row, spellings)),
      width: filled(row),
    })),
  );
  const [best] = candidates.sort(
    (one, other) => other.known - one.known || other.width - one.width,
  );
  return { grid: best?.grid ?? [], line: best?.known ? best.line : 0 };
}

/**
 * Finds the table in a file. `grids` are its sheets, or its text split at each usual separator.
 * `chosen` is a person's own matching, by column.
 */
export function tableOf<Field extends string>(
  grids: Grid[],
  spellings: Spellings<Field>,
  chosen?: (Field | null)[],
): Table<Field> {
  const tidy = grids.map((grid) => grid.map((row) => row.map(cleaned)));
  const { grid, line: headingLine } = findHeadings(tidy, spellings);
  const body = grid
    .map((cells, index) => ({ cells, line: index + 1 }))
    .slice(headingLine)
    .filter(({ cells }) => filled(cells) > 0 && cells.join() !== grid[headingLine - 1]?.join());
  const width = body.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  const headings = grid[headingLine - 1] ?? Array<string>(width).fill('');
  const fields = chosen ?? matched(headings, spellings);
  // A separator inside a value has pushed every later value into the wrong column.
  const spills = ({ cells }: { cells: string[] }): boolean =>
    filled(cells.slice(headings.length)) > 0;

  return {
    headingLine: Math.max(headingLine, 1),
    columns: headings.map((heading, index) => ({
      heading,
      sample: body.find(({ cells }) => cells[index])?.cells[index] ?? '',
      field: fields[index] ?? null,
    })),
    rows: body
      .filter((row) => !spills(row))
      .map(({ line, cells }) => ({
        line,
        cells: Object.fromEntries(
          fields.flatMap((field, index) => (field && cells[index] ? [[field, cells[index]]] : [])),
        ) as TableRow<Field>['cells'],
      })),
    problems: body.filter(spills).map(({ line }) => ({
      line,
      message: 'It has more values than there are columns. Put quotes around a value with a comma.',
    })),
  };
}

export function hasField<Field extends string>({ columns }: Table<Field>, field: Field): boolean {
  return columns.some((column) => column.field === field);
}
