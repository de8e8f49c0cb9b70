import { z } from 'zod';

const aboutPatient = { patientId: z.uuid() };

/** What the server sends on the socket. A frame holds ids only: it says "fetch again". */
export const frame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('plan.changed'), ...aboutPatient }),
  z.object({ type: z.literal('medication.stopped'), ...aboutPatient, medicationId: z.uuid() }),
  z.object({ type: z.literal('notification'), notificationId: z.uuid() }),
  z.object({ type: z.literal('message.new'), threadId: z.uuid(), seq: z.int() }),
  z.object({ type: z.literal('message.delivered'), threadId: z.uuid() }),
  z.object({ type: z.literal('message.read'), threadId: z.uuid() }),
  z.object({ type: z.literal('status.changed'), ...aboutPatient }),
  z.object({ type: z.literal('on-call.changed') }),
  z.object({ type: z.literal('clinic.changed') }),
  z.object({ type: z.literal('library.changed') }),
  /** For staff: something about a patient that only they may see. */
  z.object({ type: z.literal('record.changed'), ...aboutPatient }),
]);
export type Frame = z.infer<typeof frame>;

export const clientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.infer<typeof clientFrame>;

export const SOCKET_CLOSE = {
  badFrame: 4400,
  /** The token is bad, or its session has ended: refresh it and connect again. */
  unauthenticated: 4401,
  /** The server may have missed a change: connect again and fetch everything. */
  resync: 4503,
} as const;
