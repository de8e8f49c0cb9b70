import type { Order } from '../orders/records';
import type { Dosing } from '../orders/schedule';
import type { ClinicEvent } from '../plans/records';
import type { Instant } from '../time/instants';
import type { WallTime } from '../time/zones';
import type { TriggerDrug } from '../triggers/records';
import type { AnchorRule, Point } from './anchors';

type Essential = 'name' | 'unit' | 'route' | 'windowMin';

export interface ProtocolDrug
  extends Dosing, Pick<Order, Essential>, Partial<Omit<Order, Essential | 'schedule'>> {
  start: Point;
  /** Null: until told to stop. */
  end: Point | null;
  everyDays?: number;
  /** Other amounts and times, from so many days after its start. */
  steps?: (Dosing & { afterDays: number })[];
}

export interface ProtocolVisit {
  kind: ClinicEvent['kind'];
  title: string;
  on: Point;
  time: WallTime;
  preparation?: string | null;
}

/** What a protocol hangs on its anchors. */
export interface Template {
  /** Each follows the cycle's start, or an anchor listed before it. */
  anchors: AnchorRule[];
  drugs: ProtocolDrug[];
  visits: ProtocolVisit[];
  /** One with an `until` recurs each day. */
  questionnaires: { questionnaireId: string; on: Point; until: Point | null }[];
  articles: { articleId: string; on: Point }[];
  /** What the trigger order starts from. It is never a dose until it is ordered. */
  trigger: { hoursBefore: number; medications: TriggerDrug[] } | null;
}

export interface Protocol {
  id: string;
  name: string;
  version: number;
  /** It shipped with the product, and no doctor of the clinic has approved it yet. */
  isSample: boolean;
  template: Template;
  /** Of this version. An edit takes the approval away. */
  approvedAt: Instant | null;
  approvedByName: string | null;
}

/** A cycle's own copy of its protocol, so that later edits of the protocol never reach it. */
export interface AppliedProtocol {
  name: string;
  template: Template;
  /** What each drug and visit of the template became; null while a drug waits for its anchor. */
  medicationIds: (string | null)[];
  eventIds: (string | null)[];
}
