import { fold } from '../fold';
import type { Route } from '../orders/records';
import drugs from './drugs.json';

export interface Drug {
  /** Null for a product that RxNorm does not list. */
  rxcui: string | null;
  /** RxNorm's, which gives a concentration and not the dose. */
  name: string;
  tty: string | null;
  /** What the patient sees. */
  plainName: string;
  aliases: string[];
  unit: string;
  route: Route;
}

/** The commonest products come first, and ties in a search keep this order. */
export const FORMULARY = drugs as Drug[];

/** Punctuation is folded too, since `Gonal-f` is `Gonal F` in RxNorm. */
function wordsOf(text: string): string {
  return fold(text)
    .replace(/[^\p{L}\p{N}.]+/gu, ' ')
    .trim();
}

const INDEX = FORMULARY.map((drug) => {
  const names = [drug.plainName, ...drug.aliases, drug.name].map(wordsOf);
  return { drug, names, spaced: ` ${names.join(' ')}`, joined: names.map(withoutSpaces).join(' ') };
});

function withoutSpaces(text: string): string {
  return text.replaceAll(' ', '');
}

/** Names that start with the query, then those with a word for each of its words, then substrings. */
export function searchFormulary(query: string): Drug[] {
  const wanted = wordsOf(query);
  if (wanted === '') return [];
  const words = wanted.split(' ');
  const found = [
    ...INDEX.filter(({ names }) => names.some((name) => name.startsWith(wanted))),
    ...INDEX.filter(({ spaced }) => words.every((word) => spaced.includes(` ${word}`))),
    ...INDEX.filter(({ joined }) => joined.includes(withoutSpaces(wanted))),
  ];
  return [...new Set(found.map(({ drug }) => drug))];
}
