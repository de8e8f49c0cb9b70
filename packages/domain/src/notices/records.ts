import { catalogue } from '../wording';

/** `plan` is a stop or a dose change; `page` calls a member of staff who is on call. */
export const NOTICE_KINDS = ['plan', 'reminder', 'message', 'page', 'news', 'test'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** Neither quiet hours nor any other setting holds it back. */
export function isPressing(kind: NoticeKind): boolean {
  return kind === 'plan' || kind === 'page' || kind === 'test';
}

export interface NoticeText {
  title: string;
  body: string;
}

const open = { en: 'Open the app to see it.', es: 'Abre la app para verlo.' };

/** What is said in place of a notice's own words where others could read them. */
export const discreetText = catalogue<Record<NoticeKind, NoticeText>>({
  en: {
    plan: { title: 'Your plan has changed', body: 'Open the app before your next dose.' },
    reminder: { title: 'You have a reminder', body: open.en },
    message: { title: 'You have a new message', body: open.en },
    page: { title: 'A patient needs you now', body: 'Open the worklist.' },
    news: { title: 'News from your clinic', body: open.en },
    test: { title: 'Your reminders work', body: 'This is how they will arrive.' },
  },
  es: {
    plan: { title: 'Tu plan ha cambiado', body: 'Abre la app antes de tu próxima dosis.' },
    reminder: { title: 'Tienes un recordatorio', body: open.es },
    message: { title: 'Tienes un mensaje nuevo', body: open.es },
    page: { title: 'Una paciente te necesita ahora', body: 'Abre la lista de trabajo.' },
    news: { title: 'Novedades de tu clínica', body: open.es },
    test: { title: 'Tus recordatorios funcionan', body: 'Así es como llegarán.' },
  },
});
