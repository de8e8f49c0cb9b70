import type { MonthReport, Share, Wait } from '@ivf/contract/reports';
import { DAY_MIN, HOUR_MIN } from '@ivf/domain/time/instants';

/** One month of one measure, as it is drawn and read. A month with no cases has no `details`. */
export interface Figure {
  value: number | null;
  text: string;
  details: string;
}

export interface Measure {
  title: string;
  about: string;
  figureOf: (month: MonthReport) => Figure;
}

function duration(minutes: number): string {
  if (minutes < 2 * HOUR_MIN) return `${minutes} min`;
  const [size, unit] = minutes < 2 * DAY_MIN ? [HOUR_MIN, 'h'] : [DAY_MIN, 'days'];
  return `${Number((minutes / size).toFixed(1))} ${unit}`;
}

function shareFigure({ percent, count, of }: Share): Figure {
  return percent === null
    ? { value: null, text: '—', details: '' }
    : { value: percent, text: `${percent}%`, details: `${count} of ${of}` };
}

function waitFigure({ count, medianMin, ninetiethMin, stillWaiting }: Wait): Figure {
  const details = [
    ninetiethMin !== null && `${count} done, 9 in 10 within ${duration(ninetiethMin)}`,
    stillWaiting > 0 && `${stillWaiting} still waiting`,
  ];
  return {
    value: medianMin,
    text: medianMin === null ? '—' : duration(medianMin),
    details: details.filter(Boolean).join(' · '),
  };
}

export const MEASURES: Measure[] = [
  {
    title: 'Invites accepted',
    about: 'Of the patients last invited in the month',
    figureOf: (month) => shareFigure(month.invitesAccepted),
  },
  {
    title: 'Adherence',
    about: 'Doses taken, of those taken, skipped or missed',
    figureOf: (month) => shareFigure(month.adherence),
  },
  {
    title: 'Time to confirm a change',
    about: 'Median, from sending it to her confirming it',
    figureOf: (month) => waitFigure(month.confirmChange),
  },
  {
    title: 'Time to claim a red alert',
    about: 'Median, until someone claimed or resolved it',
    figureOf: (month) => waitFigure(month.claimRedAlert),
  },
  {
    title: 'Time to answer a message',
    about: 'Median, nights and weekends included',
    figureOf: (month) => waitFigure(month.answerMessage),
  },
];

const MONTH = new Intl.DateTimeFormat('en', { month: 'short', year: 'numeric', timeZone: 'UTC' });

export function monthName({ month }: MonthReport): string {
  return MONTH.format(new Date(`${month}-01`));
}
