import type { FileData } from '@ivf/contract/files';
import { stringify } from 'csv-stringify/sync';

/** Opens as UTF-8 in a spreadsheet, where no cell of it runs as a formula. */
export function csvFile(
  name: string,
  header: string[],
  rows: (string | number | null)[][],
): FileData {
  const text = stringify([header, ...rows], {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  });
  return { name, type: 'text/csv; charset=utf-8', bytes: Buffer.from(text) };
}
