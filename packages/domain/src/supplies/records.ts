import { fold } from '../fold';
import type { Instant } from '../time/instants';

/** What she had at home of one drug when she last counted, in the unit of its doses. */
export interface Stock {
  name: string;
  unit: string;
  /** Null: she no longer keeps count. */
  amount: number | null;
  countedAt: Instant;
}

/** Two orders of one drug draw on the same stock. */
export function drugKey({ name, unit }: Pick<Stock, 'name' | 'unit'>): string {
  return `${fold(name)}/${fold(unit)}`;
}
