import { fold } from '../fold';
import type { Plan } from '../plans/records';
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

/** What her open cycles have pointed her to so far, the latest first. */
export function suggestedArticles(
  articles: readonly Article[],
  { cycles, suggestions }: Pick<Plan, 'cycles' | 'suggestions'>,
  today: PlainDate,
): Article[] {
  const open = new Set(cycles.filter(({ closedAs }) => !closedAs).map(({ id }) => id));
  const ids = suggestions
    .filter(({ cycleId, date }) => open.has(cycleId) && date <= today)
    .map(({ articleId }) => articleId);
  return [...new Set(ids.reverse())].flatMap((id) => articles.find((one) => one.id === id) ?? []);
}
