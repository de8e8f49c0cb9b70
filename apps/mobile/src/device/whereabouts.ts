import { isZone, type Zone } from '@ivf/domain/time/zones';
import { getCalendars, getLocales } from 'expo-localization';

export function deviceZone(): Zone | null {
  const zone = getCalendars()[0].timeZone;
  return zone && isZone(zone) ? zone : null;
}

export function whereabouts(): { zone: Zone | null; locales: string[] } {
  return { zone: deviceZone(), locales: getLocales().map(({ languageTag }) => languageTag) };
}
