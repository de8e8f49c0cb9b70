import { catalogue, type Language } from '../wording';
import type { Change, VisitChange } from './records';

export const stopNotice = catalogue({
  en: (name: string) => `Your clinic stopped ${name}`,
  es: (name) => `Tu clínica suspendió ${name}`,
});

const noticeWording = catalogue({
  en: {
    changed: 'Your clinic changed your plan',
    unchanged: 'Your clinic sent your update',
    confirm: 'Open the app to read and confirm it',
    more: 'Open the app to read and confirm the rest',
  },
  es: {
    changed: 'Tu clínica cambió tu plan',
    unchanged: 'Tu clínica envió tu actualización',
    confirm: 'Abre la app para leer y confirmar',
    more: 'Abre la app para leer y confirmar el resto',
  },
});

/** The one notice of an update. A stop is always said in it, since a dose may be minutes away. */
export function noticeOf(
  { changes, visits }: { changes: readonly Change[]; visits: readonly VisitChange[] },
  language: Language,
): { title: string; body: string } {
  const words = noticeWording[language];
  const stops = changes
    .filter(({ kind }) => kind === 'stop')
    .map(({ name }) => stopNotice[language](name));
  const [title] = stops;
  const count = changes.length + visits.length;
  if (!title) return { title: count > 0 ? words.changed : words.unchanged, body: words.confirm };
  return {
    title,
    body: [...stops, ...(stops.length < count ? [words.more] : [])].join('. '),
  };
}
