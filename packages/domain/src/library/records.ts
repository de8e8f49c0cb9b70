import type { PlainDate } from '../time/dates';
import type { Instant } from '../time/instants';

export interface Article {
  id: string;
  category: string;
  title: string;
  bodyMarkdown: string;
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
