import { isUtf8 } from 'node:buffer';
import { unreadableFile } from '@ivf/contract/imports';
import type { Grid } from '@ivf/domain/imports/table';
import { amountText } from '@ivf/domain/typing/amounts';
import { detect } from 'chardet';
import { parse } from 'csv-parse/sync';
import type { Cell, Worksheet } from 'exceljs';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import { Refusal } from '../../platform/refusal';

const MOST_LINES = 5000;
const MOST_COLUMNS = 100;
const MOST_UNPACKED_BYTES = 30 * 1024 * 1024;
/** A step unpacks to at most a thousand times this. */
const UNPACK_STEP = 16 * 1024;
/** The library would make an object of each cell in these, and one can span billions. */
const RANGES = ['dataValidations', 'mergeCells', 'cols'];
const MOST_LINE_LENGTH = 100_000;
const SEPARATORS = [',', ';', '\t', '|'];

const unreadable = (detail: string): Refusal => new Refusal(unreadableFile, { detail });
const tooLong = (): Refusal =>
  unreadable(`The file has over ${MOST_LINES.toLocaleString('en')} lines. Import it in parts.`);

function textOf({ value, result, numFmt, text }: Cell): string {
  const shown: unknown = typeof value === 'object' && value && 'result' in value ? result : value;
  if (shown instanceof Date) return shown.toISOString().slice(0, 10);
  if (typeof shown !== 'number') return text;
  // A record number is often a number with a format such as 000000.
  return amountText(Number(shown.toPrecision(15))).padStart(
    /^0+$/.test(numFmt) ? numFmt.length : 0,
    '0',
  );
}

function gridOf(sheet: Worksheet): Grid {
  const grid: Grid = [];
  const width = Math.min(sheet.columnCount, MOST_COLUMNS);
  sheet.eachRow((row, line) => {
    if (line > MOST_LINES) throw tooLong();
    grid[line - 1] = Array.from({ length: width }, (_, index) => textOf(row.getCell(index + 1)));
  });
  return Array.from(grid, (row?: string[]) => row ?? []);
}

/** Counts what really comes out, since a zip can lie about its sizes, and packs only that again. */
function repacked(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  const parts = new Map<string, Uint8Array[]>();
  let unpacked = 0;
  const zip = new Unzip((entry) => {
    const pieces: Uint8Array[] = [];
    parts.set(entry.name, pieces);
    entry.ondata = (error, piece) => {
      if (error) throw error;
      unpacked += piece.length;
      pieces.push(piece);
    };
    entry.start();
  });
  zip.register(UnzipInflate);
  for (let from = 0; from < bytes.length; from += UNPACK_STEP) {
    zip.push(bytes.subarray(from, from + UNPACK_STEP), from + UNPACK_STEP >= bytes.length);
    if (unpacked > MOST_UNPACKED_BYTES)
      throw unreadable('The workbook is too large. Import it in parts.');
  }
  const whole = Array.from(parts, ([name, pieces]) => [name, Buffer.concat(pieces)] as const);
  return zipSync(Object.fromEntries(whole), { level: 0 });
}

async function sheetsIn(bytes: Uint8Array): Promise<Grid[]> {
  // Loaded at the first workbook, to keep the server's start quick.
  const { default: excel } = await import('exceljs');
  try {
    const book = await new excel.Workbook().xlsx.load(repacked(bytes).buffer, {
      ignoreNodes: RANGES,
    });
    return book.worksheets
      .filter(({ state }) => !state.toLowerCase().includes('hidden'))
      .map(gridOf);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable('The workbook cannot be opened. Save it again as xlsx or CSV.');
  }
}

function textIn(bytes: Uint8Array): string {
  try {
    return new TextDecoder(isUtf8(bytes) ? 'utf-8' : String(detect(bytes))).decode(bytes);
  } catch {
    throw unreadable('The text is in an unknown encoding. Save it as CSV UTF-8.');
  }
}

function splitsOf(text: string): Grid[] {
  const lines = text.split(/[\r\n]+/, 10 * MOST_LINES);
  if (lines.some(({ length }) => length > MOST_LINE_LENGTH))
    throw unreadable('A line is too long for a list.');
  const splits = SEPARATORS.map((delimiter) => {
    const faults: unknown[] = [];
    const grid = parse(text.trimEnd(), {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      ltrim: delimiter !== '\t',
      relax_quotes: true,
      relax_column_count: true,
      skip_records_with_error: true,
      on_skip: (fault) => void faults.push(fault),
      to: MOST_LINES + 1,
    }).map((row) => row.slice(0, MOST_COLUMNS));
    return { grid, faults, width: Math.max(0, ...grid.map((row) => row.length)) };
  });
  const [widest] = splits.sort((one, other) => other.width - one.width);
  if (widest && widest.grid.length > MOST_LINES) throw tooLong();
  if (widest?.faults.length) {
    throw unreadable(`A quote is opened near line ${widest.grid.length + 1} and never closed.`);
  }
  return splits.filter(({ faults }) => faults.length === 0).map(({ grid }) => grid);
}

/** A workbook's sheets, or a text file split at each usual separator. Its name is not trusted. */
export async function gridsIn(bytes: Uint8Array): Promise<Grid[]> {
  const kind = (await fileTypeFromBuffer(bytes))?.ext ?? '';
  if (['xlsx', 'xlsm', 'zip'].includes(kind)) return sheetsIn(bytes);
  if (['cfb', 'ods', 'pdf', 'docx', 'png', 'jpg'].includes(kind)) {
    throw unreadable('Save it as CSV, or as xlsx with no password.');
  }
  return splitsOf(textIn(bytes));
}
