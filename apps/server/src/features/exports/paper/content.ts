import type { PlanDose } from '@ivf/domain/doses/records';
import {
  type CalendarDay,
  isOpenEnded,
  type PaperCalendar,
} from '@ivf/domain/exports/paper-calendar';
import { orderWording } from '@ivf/domain/orders/wording';
import type { ClinicEvent } from '@ivf/domain/plans/records';
import type { PlainDate } from '@ivf/domain/time/dates';
import type { Instant } from '@ivf/domain/time/instants';
import { wallClock } from '@ivf/domain/time/zones';
import { nightOf } from '@ivf/domain/triggers/night';
import { formatAmount } from '@ivf/domain/typing/amounts';
import type { CycleSubject } from '../subject';
import { calendarWording } from '../wording';
import type { Cell, Item } from './grid';
import type { Words } from './sheet';

const SMALL = 8;

/** All that the paper says, in her language, with nothing yet laid out. */
export interface Content {
  title: Words[];
  clinic: Words[];
  trigger: Words[];
  weeks: Cell[][];
  lists: { heading: string; entries: Words[][] }[];
  printed: string;
}

const listed = (...parts: (string | null | false)[]): string => parts.filter(Boolean).join('  ·  ');
const unbroken = (text: string): string => text.replaceAll(' ', '\u00a0');

export function contentOf(subject: CycleSubject, calendar: PaperCalendar, locale: string): Content {
  const { patient, clinic, cycle, plan, now } = subject;
  const words = calendarWording[subject.language];
  const { draw: draws, methods, ifMissed } = orderWording[subject.language];
  // Wall times are formatted as UTC, so that the server's own zone data never matters.
  const format = (options: Intl.DateTimeFormatOptions): ((wall: string) => string) => {
    const formatter = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    return (wall) => formatter.format(new Date(wall));
  };
  const weekday = format({ weekday: 'long' });
  const day = format({ weekday: 'short', day: 'numeric', month: 'short' });
  const longDate = format({ dateStyle: 'medium' });
  const clock = format({ timeStyle: 'short' });
  const dateOf = (at: Instant): PlainDate => wallClock(at, plan.timezone).date;
  const time = (at: Instant): string =>
    unbroken(clock(`2000-01-01T${wallClock(at, plan.timezone).time}Z`));
  const moment = (at: Instant): string => `${day(dateOf(at))}, ${time(at)}`;
  const amount = ({ dose, unit }: PlanDose): string => unbroken(formatAmount(dose, unit, locale));

  const drawn = ({ draw, drawUnit }: PlanDose): string | null =>
    draw && drawUnit
      ? draws[drawUnit](draw.toLocaleString(locale, { maximumFractionDigits: 4 }), draw === 1)
      : null;

  /** A trigger after midnight is easily taken a day late. */
  function night(at: Instant): string | false {
    const evening = nightOf(at, plan.timezone);
    return evening < dateOf(at) && words.night(weekday(evening), weekday(dateOf(at)));
  }

  function doseItem(dose: PlanDose): Item {
    const draw = drawn(dose);
    const mark = calendar.trigger.includes(dose) ? words.trigger : words.exactTime;
    return {
      look: dose.critical ? 'boxed' : 'plain',
      ticked: dose.logState === 'taken',
      paragraphs: [
        ...(dose.critical ? [{ text: mark, size: SMALL, strong: true }] : []),
        { text: `${dose.name} ${amount(dose)}`, size: SMALL, strong: dose.critical },
        ...(draw ? [{ text: draw, size: SMALL - 1, colour: 'muted' as const }] : []),
      ],
    };
  }

  function cellOf({ date, cycleDay, doses, events }: CalendarDay): Cell {
    const times = [...doses.map(({ scheduledAt }) => scheduledAt), ...events.map(({ at }) => at)];
    const items = [...new Set(times)].sort().flatMap((at): Item[] => {
      const due = doses.filter(({ scheduledAt }) => scheduledAt === at).map(doseItem);
      const heading = [{ text: time(at), size: SMALL, strong: true }];
      return [
        ...events
          .filter((event) => event.at === at)
          .map(({ title, estimated }): Item => ({
            look: estimated ? 'plain' : 'shaded',
            paragraphs: [
              ...(estimated
                ? [{ text: words.estimate, size: SMALL, colour: 'muted' as const }]
                : heading),
              { text: title, size: SMALL },
            ],
          })),
        ...(due.length > 0 ? [{ look: 'plain' as const, paragraphs: heading }, ...due] : []),
      ];
    });
    return { date: day(date), cycleDay: cycleDay ? words.day(cycleDay) : '', items };
  }

  function entry(name: string, ...details: (string | null | false)[]): Words[][] {
    const text = listed(...details);
    const lines = [
      { text: name, size: 9, strong: true },
      { text, size: 9 },
    ];
    return text ? [lines] : [];
  }
  const ahead = ({ at }: ClinicEvent): boolean => dateOf(at) >= dateOf(now);
  const visits = calendar.weeks.flat().flatMap(({ events }) => events.filter(ahead));

  return {
    title: [
      { text: patient.displayName, size: 17, strong: true },
      {
        text: listed(
          cycle.name,
          words.countedFrom(day(cycle.startDate)),
          patient.dateOfBirth && words.born(longDate(patient.dateOfBirth)),
          patient.recordNumber && words.record(patient.recordNumber),
        ),
        size: 9,
        colour: 'muted',
      },
    ],
    clinic: [
      { text: clinic.name, size: 11, strong: true },
      { text: clinic.urgentPhone ? words.urgent(clinic.urgentPhone) : '', size: 11 },
    ],
    trigger: calendar.trigger.map((dose) => ({
      text: listed(
        moment(dose.scheduledAt),
        night(dose.scheduledAt),
        `${dose.name} ${amount(dose)}`,
        drawn(dose),
      ),
      size: 13,
      strong: true,
    })),
    weeks: calendar.weeks.map((week) => week.map(cellOf)),
    lists: [
      {
        heading: words.medications,
        entries: calendar.medications.flatMap((one) =>
          entry(
            one.name,
            one.method && methods[one.method],
            one.instructions,
            one.ifMissed && `${ifMissed}: ${one.ifMissed}`,
            isOpenEnded(one) && words.untilTold,
          ),
        ),
      },
      {
        heading: words.visits,
        entries: visits.flatMap(({ at, estimated, title, location, preparation, instructions }) =>
          entry(
            listed(estimated ? listed(day(dateOf(at)), words.estimate) : moment(at), title),
            location,
            preparation,
            instructions,
          ),
        ),
      },
    ].filter(({ entries }) => entries.length > 0),
    printed: words.printed(`${longDate(dateOf(now))}, ${time(now)}`, plan.timezone),
  };
}
