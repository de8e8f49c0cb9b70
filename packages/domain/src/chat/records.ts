import type { Instant } from '../time/instants';

/** The care team speaks and reads as one. */
export type Side = 'patient' | 'clinic';

export interface Message {
  id: string;
  /** Its place in the thread, from 1, in the order in which the server received them. */
  seq: number;
  clientId: string;
  senderId: string;
  senderName: string;
  side: Side;
  body: string;
  attachment: { id: string; name: string; type: string } | null;
  sentAt: Instant;
}

/** How far one side has got through the thread. */
export interface Progress {
  deliveredSeq: number;
  readSeq: number;
}

export interface Conversation {
  epoch: string;
  /** Oldest first, with no gap, up to the latest that was fetched. */
  messages: Message[];
  progress: Record<Side, Progress>;
}
