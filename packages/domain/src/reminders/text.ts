import type { NoticeText } from '../notices/records';
import { dateAt, wallClock, type Zone } from '../time/zones';
import { formatAmount } from '../typing/amounts';
import { catalogue, type Language } from '../wording';
import type { Gathering, Reminder } from './records';

export interface Reader {
  language: Language;
  /** For times and amounts: `en-GB`. */
  locale: string;
  zone: Zone;
}

export const reminderWording = catalogue({
  en: {
    dose: {
      advance: 'A dose is coming up',
      due: 'Time for your dose',
      snooze: 'Time for your dose',
      followUp: 'This dose is not logged yet',
    },
    exact: 'The exact time matters',
    event: 'Coming up at your clinic',
    questionnaire: 'A questionnaire is due today',
    at: (what: string, time: string) => `${what} at ${time}`,
    tomorrow: (what: string, time: string) => `${what} tomorrow at ${time}`,
    runningOut: { title: 'Open the app', body: 'Your reminders run out soon unless you do.' },
    taken: 'Taken',
    snooze: 'Snooze 15 min',
  },
  es: {
    dose: {
      advance: 'Se acerca una dosis',
      due: 'Es la hora de tu dosis',
      snooze: 'Es la hora de tu dosis',
      followUp: 'Esta dosis aún no está registrada',
    },
    exact: 'La hora exacta es importante',
    event: 'Próximamente en tu clínica',
    questionnaire: 'Hoy tienes un cuestionario',
    at: (what, time) => `${what} a las ${time}`,
    tomorrow: (what, time) => `${what} mañana a las ${time}`,
    runningOut: { title: 'Abre la app', body: 'Si no, tus recordatorios se acabarán pronto.' },
    taken: 'Tomada',
    snooze: 'Posponer 15 min',
  },
});

const clocks = new Map<string, Intl.DateTimeFormat>();

function lineOf(
  { refType, name, amount, at, fireAt }: Reminder,
  { language, locale, zone }: Reader,
): string {
  if (refType === 'questionnaire') return name;
  // Making a formatter costs more than all the rest, and thousands of reminders fall in one minute.
  const clock =
    clocks.get(locale) ?? new Intl.DateTimeFormat(locale, { timeStyle: 'short', timeZone: 'UTC' });
  clocks.set(locale, clock);
  const { date, time } = wallClock(at, zone);
  const what = amount ? `${name} ${formatAmount(amount.dose, amount.unit, locale)}` : name;
  const when = refType === 'event' && date > dateAt(fireAt, zone) ? 'tomorrow' : 'at';
  return reminderWording[language][when](what, clock.format(new Date(`${date}T${time}:00Z`)));
}

export function reminderText(gathering: Gathering, reader: Reader): NoticeText {
  const words = reminderWording[reader.language];
  const { refType, purpose, critical } =
    gathering.find((one) => one.critical) ??
    gathering.find((one) => one.purpose === 'due') ??
    gathering[0];
  const title = refType === 'dose' ? words.dose[purpose] : words[refType];
  return {
    title: critical ? `${title}. ${words.exact}.` : title,
    body: gathering.map((reminder) => lineOf(reminder, reader)).join('\n'),
  };
}

/** The screen that a tap opens. */
export function linkOf([{ refType, refId }, ...others]: Gathering): string {
  return others.length > 0 ? '/today' : `/${refType}s/${refId}`;
}
