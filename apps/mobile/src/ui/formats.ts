import type { PlainDate } from '@ivf/domain/time/dates';
import type { Instant } from '@ivf/domain/time/instants';
import { type WallTime, wallClock, type Zone } from '@ivf/domain/time/zones';
import { formatAmount } from '@ivf/domain/typing/amounts';
import type { Language } from '@ivf/domain/wording';
import { getLocales } from 'expo-localization';
import { createContext, use, useMemo } from 'react';
import { AppState } from 'react-native';
import { deviceZone } from '../device/whereabouts';
import { commonWording, LanguageContext } from './language';

export const ClinicZoneContext = createContext<Zone>('UTC');

export interface Formats {
  /** The zone in which `time` and `moment` read. */
  zone: Zone;
  date: (date: PlainDate) => string;
  /** With its year. */
  fullDate: (date: PlainDate) => string;
  wallTime: (time: WallTime) => string;
  time: (at: Instant) => string;
  /** Date and time. */
  moment: (at: Instant) => string;
  /** "20:00 at the clinic", or null where its clock reads the same. */
  atClinic: (at: Instant) => string | null;
  /** `said`, or else the moment, with the clinic's time after it where that differs, and its date where that does. */
  beside: (at: Instant, said?: string) => string;
  amount: (of: { dose: number; unit: string }) => string;
}

function formatsFor(language: Language, zone: Zone, clinicZone: Zone): Formats {
  const locale =
    getLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language;
  // Wall times are formatted as UTC, so that the device's zone data never matters.
  const days = new Intl.DateTimeFormat(locale, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
  const times = new Intl.DateTimeFormat(locale, { timeStyle: 'short', timeZone: 'UTC' });
  const date = (day: PlainDate): string => days.format(new Date(day));
  // "PM" must not wrap away from its time, nor "p.m." double the full stop of its sentence.
  const wallTime = (time: WallTime): string =>
    times
      .format(new Date(`2000-01-01T${time}:00Z`))
      .replace(/\.\s?m\./, 'm')
      .replaceAll(' ', '\u00a0');
  const time = (at: Instant, where = zone): string => wallTime(wallClock(at, where).time);
  const moment = (at: Instant, where = zone): string =>
    `${date(wallClock(at, where).date)}, ${time(at, where)}`;
  function beside(at: Instant, said = moment(at)): string {
    if (moment(at) === moment(at, clinicZone)) return said;
    const sameDay = wallClock(at, zone).date === wallClock(at, clinicZone).date;
    return `${said} (${commonWording[language].atClinic((sameDay ? time : moment)(at, clinicZone))})`;
  }
  return {
    zone,
    beside,
    date,
    fullDate: (day) =>
      new Date(day).toLocaleDateString(locale, { dateStyle: 'long', timeZone: 'UTC' }),
    wallTime,
    time: (at) => time(at),
    moment: (at) => moment(at),
    atClinic: (at) =>
      time(at) === time(at, clinicZone)
        ? null
        : commonWording[language].atClinic(time(at, clinicZone)),
    amount: ({ dose, unit }) => formatAmount(dose, unit, locale),
  };
}

// Making a formatter is slow, and each row of a list asks for one. Her region can change only while she is away.
const made = new Map<string, Formats>();
AppState.addEventListener('change', () => made.clear());

/** In the reader's locale. Staff read the clinic's clock, and a patient her own. */
export function useFormats(clock: 'clinic' | 'own' = 'clinic'): Formats {
  const language = use(LanguageContext);
  const clinicZone = use(ClinicZoneContext);
  const zone = (clock === 'own' && deviceZone()) || clinicZone;
  return useMemo(() => {
    const key = `${language} ${zone} ${clinicZone}`;
    const formats = made.get(key) ?? formatsFor(language, zone, clinicZone);
    made.set(key, formats);
    return formats;
  }, [language, zone, clinicZone]);
}
