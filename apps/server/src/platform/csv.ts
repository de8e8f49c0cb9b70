import type { FileData } from '@ivf/contract/files';
import { stringify } from 'csv-stringify/sync';

/** Where lists are separated by semicolons, a spreadsheet also starts a cell after each of those. */
function asText(value: string): string {
  return value.replace(/(^|[;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g, "$1'");
}

/** Opens as UTF-8 in a spreadsheet, where no cell of it runs as a formula. */
export function csvFile(
  name: string,
  header: string[],
  rows: (string | number | null)[][],
): FileData {
  const text = stringify([header, ...rows], {
    bom: true,
    cast: { string: asText },
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  });
  return { name, type: 'text/csv; charset=utf-8', bytes: Buffer.from(text) };
}
