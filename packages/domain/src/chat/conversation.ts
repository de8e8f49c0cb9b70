import { isStaff, type Role } from '../people';
import type { Conversation, Message, Side } from './records';

export function sideOf(role: Role): Side {
  return isStaff(role) ? 'clinic' : 'patient';
}

export function otherSide(side: Side): Side {
  return side === 'patient' ? 'clinic' : 'patient';
}

export function markOf(
  { progress }: Conversation,
  { side, seq }: Message,
): 'sent' | 'delivered' | 'read' {
  const { deliveredSeq, readSeq } = progress[otherSide(side)];
  if (seq <= readSeq) return 'read';
  return seq <= deliveredSeq ? 'delivered' : 'sent';
}

/** What the other side wrote after this place in the thread. */
export function receivedAfter({ messages }: Conversation, side: Side, seq: number): Message[] {
  return messages.filter((message) => message.side !== side && message.seq > seq);
}

/** Each once, in the server's order, whatever order they arrived in. */
export function merged(held: readonly Message[], fetched: readonly Message[]): Message[] {
  const bySeq = new Map([...fetched, ...held].map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((one, other) => one.seq - other.seq);
}
