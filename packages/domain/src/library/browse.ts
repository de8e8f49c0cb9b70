import { fold } from '../fold';
import type { Plan } from '../plans/records';
import { type CycleOutcome, isBadNews } from '../results/outcomes';
import type { PlainDate } from '../time/dates';
import type { Article } from './records';

/** Those that hold every word of the query, whatever its case and accents. */
export function searchArticles(articles: readonly Article[], query: string): Article[] {
  const words = fold(query).split(' ');
  return articles.filter(({ title, category, bodyMarkdown }) => {
    const text = fold(`${title} ${category} ${bodyMarkdown}`);
    return words.every((word) => text.includes(word));
  });
}

/** Categories and their articles, both in alphabetical order. "Diet" and "diet" are one. */
export function byCategory(articles: readonly Article[]): [string, Article[]][] {
  const keyOf = ({ category, title }: Article): string => `${fold(category)}\n${fold(title)}`;
  const shelves = new Map<string, [string, Article[]]>();
  for (const article of [...articles].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1))) {
    const [name, held] = shelves.get(fold(article.category)) ?? [article.category, []];
    shelves.set(fold(name), [name, [...held, article]]);
  }
  return [...shelves.values()];
}

/** Nobody comes across an article on pregnancy unless hers has been confirmed. */
export function fitFor(articles: readonly Article[], outcome: CycleOutcome | null): Article[] {
  return articles.filter(({ topic }) => topic !== 'pregnancy' || outcome?.kind === 'pregnant');
}

const wordsOf = (name: string): string => fold(name).replace(/[\s.,()-]/g, '');

/**
 * The guide for a drug, by its whole name: "Progesterone" must not open the steps for
 * "Progesterone in oil", nor "Leuprolide microdose" those for "Leuprolide".
 */
export function guideOf(articles: readonly Article[], drug: string): Article | undefined {
  return articles.find(({ guideFor }) => guideFor.some((name) => wordsOf(name) === wordsOf(drug)));
}

/** What her open cycles have pointed her to so far, the latest first. Bad news ends that. */
export function suggestedArticles(
  articles: readonly Article[],
  { cycles, suggestions, outcomes }: Pick<Plan, 'cycles' | 'suggestions' | 'outcomes'>,
  today: PlainDate,
): Article[] {
  const open = new Set(cycles.filter(({ closedAs }) => !closedAs).map(({ id }) => id));
  for (const { cycleId } of outcomes.filter(isBadNews)) open.delete(cycleId);
  const ids = suggestions
    .filter(({ cycleId, date }) => open.has(cycleId) && date <= today)
    .map(({ articleId }) => articleId);
  return [...new Set(ids.reverse())].flatMap((id) => articles.find((one) => one.id === id) ?? []);
}
