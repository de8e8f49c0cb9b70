import type { Language } from '@ivf/domain/wording';
import { SPANISH } from './spanish';

const TRANSLATIONS = { en: new Map<string, string>(), es: new Map(Object.entries(SPANISH)) };

/**
 * The API speaks English, for scripts and staff. This puts one of its messages into a patient's
 * language; any other text comes back as it is.
 */
export function inLanguage(message: string, language: Language): string {
  const known = TRANSLATIONS[language];
  const number = /\d+/.exec(message)?.[0] ?? '#';
  return (
    known.get(message) ?? known.get(message.replace(number, '#'))?.replace('#', number) ?? message
  );
}
