import { COLOURS, type Sheet, type Words } from './sheet';

const PAD = 3;
const GAP = 2;
const HEAD = 15;
const LEAST_BODY = 44;
const BOX = 6;

/** One dose or visit in a day's cell. */
export interface Item {
  paragraphs: Words[];
  look: 'plain' | 'shaded' | 'boxed';
  /** A dose has a box for her pen, already ticked if she has logged it as taken. */
  ticked?: boolean;
}

export interface Cell {
  date: string;
  cycleDay: string;
  items: Item[];
}

const columnOf = (sheet: Sheet): number => sheet.width / 7;
const insetOf = ({ look }: Item): number => (look === 'plain' ? 0 : PAD);
const indentOf = ({ ticked }: Item): number => (ticked === undefined ? 0 : BOX + PAD);
const textWidthOf = (sheet: Sheet, item: Item): number =>
  columnOf(sheet) - 2 * (PAD + insetOf(item)) - indentOf(item);

function heightOf(sheet: Sheet, item: Item): number {
  return sheet.heightOf(item.paragraphs, textWidthOf(sheet, item)) + 2 * insetOf(item) + GAP;
}

function rowHeightOf(sheet: Sheet, cells: Cell[]): number {
  const bodies = cells.map(({ items }) =>
    items.reduce((sum, one) => sum + heightOf(sheet, one), 0),
  );
  return HEAD + PAD + Math.max(LEAST_BODY, ...bodies);
}

function drawItem(sheet: Sheet, item: Item, x: number, y: number): void {
  const { doc } = sheet;
  const outline = [x, y, columnOf(sheet) - 2 * PAD, heightOf(sheet, item) - GAP, 2] as const;
  if (item.look === 'shaded') doc.roundedRect(...outline).fill(COLOURS.accentWash);
  if (item.look === 'boxed') {
    doc
      .lineWidth(1.8)
      .roundedRect(...outline)
      .stroke(COLOURS.ink);
  }
  const left = x + insetOf(item);
  const top = y + insetOf(item);
  if (item.ticked !== undefined) {
    doc
      .lineWidth(0.6)
      .rect(left, top + 1.5, BOX, BOX)
      .stroke(COLOURS.ink);
  }
  if (item.ticked) {
    const tick = `M ${left + 1} ${top + 4.5} l 1.8 2 l 3.6 -5.5`;
    doc.lineWidth(1).path(tick).stroke(COLOURS.ink);
  }
  sheet.write(item.paragraphs, left + indentOf(item), top, textWidthOf(sheet, item));
}

function drawRow(sheet: Sheet, cells: Cell[], y: number): void {
  const width = columnOf(sheet);
  const height = rowHeightOf(sheet, cells);
  for (const [index, { date, cycleDay, items }] of cells.entries()) {
    const x = sheet.left + index * width;
    sheet.doc.rect(x, y, width, HEAD).fill(COLOURS.wash);
    sheet.doc.lineWidth(0.5).rect(x, y, width, height).stroke(COLOURS.rule);
    const head = [x + PAD, y + PAD, width - 2 * PAD] as const;
    sheet.write([{ text: date, size: 8, strong: true }], ...head);
    sheet.write([{ text: cycleDay, size: 8, colour: 'muted' }], ...head, 'right');
    let top = y + HEAD + PAD;
    for (const item of items) {
      drawItem(sheet, item, x + PAD, top);
      top += heightOf(sheet, item);
    }
  }
  sheet.doc.y = y + height;
}

/** How many of a cell's items fit in the room. At least one does, so that a week always ends. */
function fitting(sheet: Sheet, items: Item[], room: number): number {
  let used = HEAD + PAD;
  const over = items.findIndex((item) => (used += heightOf(sheet, item)) > room);
  return over < 0 ? items.length : Math.max(1, over);
}

/** A week is as tall as its fullest day, and is split only if it is taller than a page. */
export function drawWeek(sheet: Sheet, cells: Cell[], pageTop: number): void {
  const { doc, bottom } = sheet;
  if (doc.y + rowHeightOf(sheet, cells) > bottom && doc.y > pageTop) doc.addPage();
  const y = doc.y;
  const counts = cells.map(({ items }) => fitting(sheet, items, bottom - y));
  const cut = (part: (items: Item[], count?: number) => Item[]): Cell[] =>
    cells.map((cell, index) => ({ ...cell, items: part(cell.items, counts[index]) }));
  drawRow(
    sheet,
    cut((items, count) => items.slice(0, count)),
    y,
  );
  const rest = cut((items, count) => items.slice(count));
  if (rest.some(({ items }) => items.length > 0)) drawWeek(sheet, rest, pageTop);
}
