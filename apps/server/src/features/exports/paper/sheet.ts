import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import type { Paper } from '@ivf/domain/exports/paper-calendar';

/** Ink alone tells everything apart, since most clinics print in black and white. */
export const COLOURS = {
  ink: '#221E26',
  muted: '#57505B',
  rule: '#857E86',
  wash: '#EDE8E2',
  accentWash: '#E9E7F7',
  paper: '#FFFFFF',
};

const MARGINS = { top: 28, left: 28, right: 28, bottom: 44 };

// The fonts built into PDF have no ł, ş or ệ.
const fontFile = (name: string): string =>
  createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);

/** A paragraph in one style. */
export interface Words {
  text: string;
  size: number;
  strong?: boolean;
  colour?: keyof typeof COLOURS;
}

export interface Sheet {
  doc: PDFKit.PDFDocument;
  left: number;
  width: number;
  top: number;
  bottom: number;
  heightOf: (paragraphs: Words[], width: number) => number;
  /** Writes downward from `y`. Text that reaches the foot of the page goes on over the next. */
  write: (paragraphs: Words[], x: number, y: number, width: number, align?: 'right') => void;
  finish: () => Promise<Buffer>;
}

export async function openSheet(paper: Paper, title: string, lang: string): Promise<Sheet> {
  // Loaded at the first print, to keep the server's start quick.
  const { default: PDFDocument } = await import('pdfkit');
  const doc = new PDFDocument({
    size: paper.toUpperCase(),
    layout: 'landscape',
    margins: MARGINS,
    bufferPages: true,
    lang,
    info: { Title: title },
  });
  doc.registerFont('regular', fontFile('DejaVuSansCondensed'));
  doc.registerFont('strong', fontFile('DejaVuSansCondensed-Bold'));

  const styled = ({ size, strong, colour = 'ink' }: Words): PDFKit.PDFDocument =>
    doc
      .font(strong ? 'strong' : 'regular')
      .fontSize(size)
      .fillColor(COLOURS[colour]);
  const plain = ({ text }: Words): string => text.normalize().replace(/[^\P{Cc}\n]/gu, ' ');

  return {
    doc,
    left: MARGINS.left,
    width: doc.page.width - MARGINS.left - MARGINS.right,
    top: MARGINS.top,
    bottom: doc.page.height - MARGINS.bottom,
    heightOf: (paragraphs, width) =>
      paragraphs.reduce((sum, one) => sum + styled(one).heightOfString(plain(one), { width }), 0),
    write(paragraphs, x, y, width, align) {
      doc.y = y;
      for (const one of paragraphs) styled(one).text(plain(one), x, doc.y, { width, align });
    },
    finish() {
      doc.end();
      return buffer(doc);
    },
  };
}
