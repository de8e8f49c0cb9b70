import type { Language } from '@ivf/domain/wording';
import { SPANISH } from './spanish';

const NUMBER = /\d+(?:[.,]\d+)*/g;
const TRANSLATIONS = { en: new Map<string, string>(), es: new Map(Object.entries(SPANISH)) };

/**
 * The API speaks English, for scripts and staff. This puts one of its messages into a patient's
 * language; any other text comes back as it is.
 */
export function inLanguage(message: string, language: Language): string {
  const known = TRANSLATIONS[language];
  const numbers = message.match(NUMBER) ?? [];
  const filled = known
    .get(message.replace(NUMBER, '#'))
    ?.replace(/#/g, () => numbers.shift() ?? '');
  return known.get(message) ?? filled ?? message;
}
