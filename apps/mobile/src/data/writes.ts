import { submitResponse } from '@ivf/contract/assignments';
import { chooseSite, countStock, sendQuickReport } from '@ivf/contract/at-home';
import { reportHeldPlan } from '@ivf/contract/backups';
import { sendMessage, sendReceipts, uploadAttachment } from '@ivf/contract/chat';
import { logDose } from '@ivf/contract/doses';
import type { FileData } from '@ivf/contract/files';
import { chooseCallFirst } from '@ivf/contract/held-results';
import { dismissNotification } from '@ivf/contract/notifications';
import type { ParsedOf, Route } from '@ivf/contract/route';
import { confirmUpdate } from '@ivf/contract/updates';
import type { Plan } from '@ivf/domain/plans/records';
import { withSubmission } from '@ivf/domain/questionnaires/responses';
import type { Instant } from '@ivf/domain/time/instants';
import type { Api } from './client';
import type { OutboxItem, Write } from './outbox';
import { overCallFirst, type Overlay, overLog, overReport, overSite, overStock } from './overlays';

interface Kind<R extends Route> {
  route: R;
  lane: Write['lane'];
  over?: Overlay<R>;
  /** Uploads the write's file, and gives the input that names it. */
  attach?: (api: Api, input: ParsedOf<R>, file: FileData) => Promise<ParsedOf<R>>;
}

const kind = <R extends Route>(definition: Kind<R>): Kind<R> => definition;

/** What she can do offline. The names are stored on her device, so they never change. */
export const WRITES = {
  log: kind({
    route: logDose,
    lane: 'doses',
    over: overLog,
  }),
  // In the lane of the logs, since an answer about a log has to follow it.
  report: kind({ route: sendQuickReport, lane: 'doses', over: overReport }),
  site: kind({ route: chooseSite, lane: 'answers', over: overSite }),
  stock: kind({ route: countStock, lane: 'answers', over: overStock }),
  callFirst: kind({ route: chooseCallFirst, lane: 'answers', over: overCallFirst }),
  heldPlan: kind({ route: reportHeldPlan, lane: 'doses' }),
  message: kind({
    route: sendMessage,
    lane: 'messages',
    async attach(api, { params, body }, file) {
      const { id: attachmentId } = await api(uploadAttachment, { params, file });
      return { params, body: { ...body, attachmentId } };
    },
  }),
  read: kind({ route: sendReceipts, lane: 'answers' }),
  confirm: kind({
    route: confirmUpdate,
    lane: 'doses',
    over: (plan, { params }) => ({
      ...plan,
      updates: plan.updates.filter(({ id }) => id !== params.id),
    }),
  }),
  answer: kind({
    route: submitResponse,
    lane: 'answers',
    over: (plan, { params, body }, { now }) => withSubmission(plan, params.id, body, now),
  }),
  dismiss: kind({ route: dismissNotification, lane: 'answers' }),
};

export type WriteKind = keyof typeof WRITES;
export type WriteInput<Name extends WriteKind> = ParsedOf<(typeof WRITES)[Name]['route']>;
export type Queued<Name extends WriteKind> = OutboxItem & { input: WriteInput<Name> };

export function kindOf({ kind: name }: Write): Kind<Route> {
  return WRITES[name as WriteKind] as Kind<Route>;
}

export function ofKind<Name extends WriteKind>(
  items: readonly OutboxItem[],
  name: Name,
): Queued<Name>[] {
  return items.filter((item): item is Queued<Name> => item.kind === name);
}

export function withQueued(
  plan: Plan,
  items: readonly OutboxItem[],
  now: Instant,
  authorId: string,
): Plan {
  const authorName = plan.partners.find(({ id }) => id === authorId)?.displayName ?? null;
  const writing = { now, authorId, authorName };
  return items
    .filter(({ outcome }) => outcome.state !== 'failed')
    .reduce(
      (sofar, item) => kindOf(item).over?.(sofar, item.input as ParsedOf<Route>, writing) ?? sofar,
      plan,
    );
}

/** Something that she did and her clinic has not heard of. Reading and dismissing do not count. */
export function isUnsent({ kind: name, outcome }: OutboxItem): boolean {
  return outcome.state === 'pending' && name !== 'read' && name !== 'dismiss';
}
