import { type Paper, paperCalendarOf, usualPaper } from '@ivf/domain/exports/paper-calendar';
import { dateAt } from '@ivf/domain/time/zones';
import type { CycleSubject } from '../subject';
import { calendarWording } from '../wording';
import { type Content, contentOf } from './content';
import { drawWeek } from './grid';
import { COLOURS, openSheet, type Sheet, type Words } from './sheet';

const GAP = 8;

/** Every page says whose it is, since pages come apart. */
function drawHead(sheet: Sheet, { title, clinic }: Content): void {
  const wide = sheet.width * 0.7;
  const narrow = sheet.width * 0.3;
  const height = Math.max(sheet.heightOf(title, wide), sheet.heightOf(clinic, narrow));
  sheet.write(title, sheet.left, sheet.top, wide);
  sheet.write(clinic, sheet.left + wide, sheet.top, narrow, 'right');
  sheet.doc.y = sheet.top + height + GAP;
}

function drawBlock(sheet: Sheet, paragraphs: Words[], boxed = false): void {
  const { doc, left, width } = sheet;
  const inset = boxed ? GAP : 0;
  const height = sheet.heightOf(paragraphs, width - 2 * inset) + 2 * inset;
  if (doc.y + height > sheet.bottom) doc.addPage();
  const y = doc.y;
  if (boxed) doc.lineWidth(1.8).roundedRect(left, y, width, height, 4).stroke(COLOURS.ink);
  sheet.write(paragraphs, left + inset, y + inset, width - 2 * inset);
  doc.y += inset + (boxed ? GAP : GAP / 2);
}

function drawFeet(sheet: Sheet, printed: string, pageOf: (at: number, of: number) => string): void {
  const { doc, left, width, bottom } = sheet;
  const { count } = doc.bufferedPageRange();
  const small = (text: string): Words[] => [{ text, size: 8, colour: 'muted' }];
  for (let page = 0; page < count; page++) {
    doc.switchToPage(page);
    // Writing in the margin would otherwise start a page.
    doc.page.margins.bottom = 0;
    sheet.write(small(printed), left, bottom + GAP, width * 0.88);
    sheet.write(small(pageOf(page + 1, count)), left, bottom + GAP, width, 'right');
  }
}

export async function printCalendar(
  subject: CycleSubject,
  { paper = usualPaper(subject.plan.timezone), region }: { paper?: Paper; region?: string },
): Promise<Buffer> {
  const { plan, cycle, language, now } = subject;
  const words = calendarWording[language];
  const locale = region ? `${language}-${region}` : language;
  const calendar = paperCalendarOf(plan, cycle, { today: dateAt(now, plan.timezone), paper });
  const content = contentOf(subject, calendar, locale);
  const sheet = await openSheet(paper, words.calendar, locale);

  drawHead(sheet, content);
  const pageTop = sheet.doc.y;
  sheet.doc.on('pageAdded', () => drawHead(sheet, content));
  if (content.trigger.length > 0) {
    drawBlock(sheet, [{ text: words.triggerHeading, size: 10 }, ...content.trigger], true);
  }
  if (content.weeks.length === 0) drawBlock(sheet, [{ text: words.nothing, size: 11 }]);
  for (const week of content.weeks) drawWeek(sheet, week, pageTop);
  for (const { heading, entries } of content.lists) {
    sheet.doc.y += GAP;
    const title = { text: heading, size: 11, strong: true };
    entries.forEach((entry, index) => drawBlock(sheet, index === 0 ? [title, ...entry] : entry));
  }
  drawFeet(sheet, content.printed, words.page);
  return sheet.finish();
}
