import { PATIENT_AND_STAFF } from '@ivf/domain/people';
import { z } from 'zod';
import { fileTooLarge } from './files';
import { pageOf, pageQuery } from './lists';
import { problem } from './problems';
import { route } from './route';
import { clientId, freeText, id, idParams, instant } from './values';

export const notImageOrPdf = problem('not_image_or_pdf', 415, 'Send a photo or a PDF.');
export const unreadablePhoto = problem(
  'unreadable_photo',
  422,
  'This photo is damaged, or has more than 100 megapixels.',
);

export const MAX_MESSAGE_LENGTH = 4000;
const MEMBERS = PATIENT_AND_STAFF;
const CHANGES = ['message.new', 'message.delivered', 'message.read'] as const;

const seq = z.int32().min(0);
const side = z.enum(['patient', 'clinic']);
const progress = z.object({ deliveredSeq: seq, readSeq: seq });
const attachment = z.object({ id, name: z.string(), type: z.string() });

const message = z.object({
  id,
  seq,
  clientId: z.string(),
  senderId: id,
  senderName: z.string(),
  side,
  body: z.string(),
  attachment: attachment.nullable(),
  attachmentUrl: z.string().nullable(),
  sentAt: instant,
  readAt: instant.nullable(),
});

const thread = z.object({
  /** The same as the patient's. */
  id,
  patientId: id,
  displayName: z.string(),
  /** What the caller's side has not read. */
  unreadCount: z.int(),
  lastSeq: seq,
  deliveredSeq: seq,
  lastMessageAt: instant.nullable(),
  lastMessage: z.object({ side, senderName: z.string(), preview: z.string() }).nullable(),
  /** Who on the team wrote last. */
  lastReplyBy: z.string().nullable(),
});
export type Thread = z.infer<typeof thread>;

export const listThreads = route({
  method: 'GET',
  path: '/threads',
  summary: "The clinic's threads, unread first and then the latest; a patient gets her own",
  who: MEMBERS,
  query: pageQuery,
  reply: pageOf(thread),
  refreshOn: ['message.new', 'message.read'],
});

export const getThread = route({
  method: 'GET',
  path: '/threads/:id',
  summary: 'Messages, oldest first: those after a `seq`, or the last ones before one',
  who: MEMBERS,
  params: idParams,
  query: pageQuery.extend({
    after: z.coerce.number<number>().pipe(seq).optional(),
    before: z.coerce.number<number>().pipe(seq).optional(),
  }),
  reply: pageOf(message).extend({ epoch: id, progress: z.record(side, progress) }),
  offline: true,
  refreshOn: CHANGES,
});

export const sendMessage = route({
  method: 'POST',
  path: '/threads/:id/messages',
  summary: 'Send a message; the same `clientId` twice is one message',
  who: MEMBERS,
  params: idParams,
  body: z
    .object({
      clientId,
      body: freeText(MAX_MESSAGE_LENGTH).default(''),
      attachmentId: id.nullish(),
    })
    .refine(({ body, attachmentId }) => body !== '' || attachmentId, {
      path: ['body'],
      error: 'Write a message or attach a file',
    }),
  reply: message,
  creates: true,
  repeatable: true,
});

export const sendReceipts = route({
  method: 'POST',
  path: '/receipts',
  summary:
    "Say how far the caller's side has received and read threads; a manager's reading does not count",
  who: MEMBERS,
  body: z.object({
    threads: z
      .array(z.object({ id, seq, read: z.boolean() }))
      .min(1)
      .max(200),
  }),
  repeatable: true,
});

export const uploadAttachment = route({
  method: 'POST',
  path: '/threads/:id/attachments',
  summary: 'Store a photo or a PDF of at most 10 MB, to send in a message',
  who: MEMBERS,
  params: idParams,
  upload: true,
  reply: attachment,
  creates: true,
  repeatable: true,
  problems: [fileTooLarge, notImageOrPdf, unreadablePhoto],
});

export const getAttachment = route({
  method: 'GET',
  path: '/attachments/:id',
  summary: "A message's photo or PDF",
  who: MEMBERS,
  params: idParams,
  download: ['image/jpeg', 'application/pdf'],
});
