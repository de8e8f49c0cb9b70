import type { Author } from '../doses/logging';
import type { PlainDate } from '../time/dates';
import type { Instant } from '../time/instants';

/** What she or her partner tells the clinic with a tap or two. All but the first two answer a question. */
export const QUICK_REPORT_KINDS = [
  'period',
  'mistake',
  'given_once',
  'given_twice',
  'trigger_at_home',
  'trigger_not_at_home',
] as const;
export type QuickReportKind = (typeof QUICK_REPORT_KINDS)[number];

/** A fact, only ever appended. */
export interface QuickReport extends Author {
  clientId: string;
  kind: QuickReportKind;
  /** The first day of her period. */
  date: PlainDate | null;
  doseId: string | null;
  text: string | null;
  receivedAt: Instant;
}
