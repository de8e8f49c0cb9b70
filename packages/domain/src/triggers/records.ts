import type { Order } from '../orders/records';
import type { Instant } from '../time/instants';

export const TRIGGER_WINDOW_MIN = 15;
/** What the form offers where no protocol says otherwise. */
export const USUAL_HOURS_BEFORE = 36;

export interface TriggerDrug
  extends
    Pick<Order, 'name' | 'unit'>,
    Partial<Pick<Order, 'rxcui' | 'method' | 'concentration' | 'instructions' | 'ifMissed'>> {
  dose: number;
  /** The same dose again, so many hours after the first. */
  repeatAfterHours?: number | null;
}

/** A stimulation drug that the trigger ends. */
export interface Ending {
  medicationId: string;
  /** Whether she still takes the doses of the trigger's own day. */
  takesThatDay: boolean;
}

/** A cycle's trigger. Each of its doses is a critical medication with one exact instant. */
export interface Trigger {
  cycleId: string;
  scheduledAt: Instant;
  /** Or the insemination's. */
  retrievalAt: Instant;
  medicationIds: string[];
  /** The retrieval's own visit. */
  eventId: string;
  ending: Ending[];
}
