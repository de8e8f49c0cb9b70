export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Catalogue<Messages> = Record<Language, Messages>;

/**
 * One topic's wording in every language. A message is a string, or a function of what it mentions,
 * so the compiler refuses a translation that is missing or takes other arguments.
 * The Spanish is model-translated.
 */
export function catalogue<Messages>(wording: {
  en: Messages;
  es: NoInfer<Messages>;
}): Catalogue<Messages> {
  return wording;
}
