import { isUtf8 } from 'node:buffer';
import { unreadableFile } from '@ivf/contract/imports';
import type { Grid } from '@ivf/domain/imports/table';
import { amountText } from '@ivf/domain/typing/amounts';
import { detect } from 'chardet';
import { parse } from 'csv-parse/sync';
import type { Cell, Worksheet } from 'exceljs';
import { unzipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import { Refusal } from '../../platform/refusal';

const MOST_LINES = 5000;
const MOST_COLUMNS = 100;
const MOST_UNPACKED_BYTES = 30 * 1024 * 1024;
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

async function sheetsIn(bytes: Uint8Array): Promise<Grid[]> {
  // Loaded at the first workbook, to keep the server's start quick.
  const { default: excel } = await import('exceljs');
  try {
    let unpacked = 0;
    unzipSync(bytes, { filter: ({ originalSize }) => (unpacked += originalSize) < 0 });
    if (unpacked > MOST_UNPACKED_BYTES)
      throw unreadable('The workbook is too large. Import it in parts.');
    const book = await new excel.Workbook().xlsx.load(new Uint8Array(bytes).buffer);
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
