import type { PlainDate } from '../time/dates';
import type { Instant } from '../time/instants';

/** `pregnancy` shows only during a confirmed one; `support` is offered after a negative test or a loss. */
export const ARTICLE_TOPICS = ['general', 'pregnancy', 'support'] as const;

export interface Article {
  id: string;
  category: string;
  title: string;
  bodyMarkdown: string;
  topic: (typeof ARTICLE_TOPICS)[number];
  /** The drugs whose doses open it as their step-by-step guide. */
  guideFor: string[];
  published: boolean;
  /** It came with the product, and no doctor of the clinic has approved it yet. */
  sample: boolean;
  version: number;
  updatedAt: Instant;
}

/** An article that her clinic points her to from this date on. */
export interface Suggestion {
  cycleId: string;
  articleId: string;
  date: PlainDate;
}
