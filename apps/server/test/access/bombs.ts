import { constants, crc32, deflateRawSync } from 'node:zlib';
import excel from 'exceljs';
import { unzipSync, Zip, zipSync } from 'fflate';

const MB = 2 ** 20;

/** A deflate stream of zeros, about a thousandth of their size. */
function zeros(megabytes: number) {
  const block = deflateRawSync(Buffer.alloc(MB), { finishFlush: constants.Z_FULL_FLUSH });
  return Buffer.concat([...Array(megabytes).fill(block), deflateRawSync(Buffer.alloc(0))]);
}

const word = (value: number) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');

function chunk(type: string, data: Buffer) {
  const content = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([word(data.length), content, word(crc32(content))]);
}

/** A valid PNG of 32,767 by 32,768 pixels: a gigabyte of grey, and three once in colour. */
export function imageBomb() {
  const adler = (2 ** 30 % 65_521) * 2 ** 16 + 1;
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', Buffer.concat([word(32_767), word(32_768), Buffer.of(8, 0, 0, 0, 0)])),
    chunk('IDAT', Buffer.concat([Buffer.of(0x78, 0x9c), zeros(1024), word(adler)])),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

/** A workbook whose sheet unpacks to three gigabytes, and which says that it has `claimed` bytes. */
export function workbookBomb(claimed = 3072 * MB) {
  const parts = [];
  const zip = new Zip((_, part) => parts.push(part));
  const sheet = { filename: 'xl/worksheets/sheet1.xml', compression: 8, size: claimed, crc: 0 };
  zip.add(sheet);
  sheet.ondata(null, zeros(3072), true);
  zip.end();
  return Buffer.concat(parts);
}

/** A small, real workbook with a drop-down list on every cell, and every cell merged into one. */
export async function rangeBomb() {
  const book = new excel.Workbook();
  book.addWorksheet('List').addRow(['Nothing']);
  const files = unzipSync(await book.xlsx.writeBuffer());
  const ranges = `<mergeCells><mergeCell ref="A1:XFD1048576"/></mergeCells>
    <dataValidations><dataValidation type="list" sqref="A1:XFD1048576"/></dataValidations>`;
  const sheet = String(Buffer.from(files['xl/worksheets/sheet1.xml'])).replace(
    '</sheetData>',
    `$&${ranges}`,
  );
  return zipSync({ ...files, 'xl/worksheets/sheet1.xml': Buffer.from(sheet) });
}
