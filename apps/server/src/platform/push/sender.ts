import type { PushAddress } from '@ivf/contract/devices';
import type { NoticeKind, NoticeText } from '@ivf/domain/notices/records';

export interface PushContent extends NoticeText {
  /** Of the notification. A device shows one of each, however often it arrives. */
  id: string;
  kind: NoticeKind;
  link: string;
}

export interface Push<Service extends PushAddress['service'] = PushAddress['service']> {
  address: Extract<PushAddress, { service: Service }>;
  content: PushContent;
  ttlSeconds: number;
}

/** `dead`: the address will never work again. `failed`: it may on another try. */
export interface PushResult {
  outcome: 'sent' | 'dead' | 'failed';
  /** For asking later what became of it. */
  ticket?: string;
}

/** Hands pushes to one service. It never throws: there is one result for each push, in order. */
export interface PushSender<Service extends PushAddress['service']> {
  send: (pushes: Push<Service>[]) => Promise<PushResult[]>;
}

export const PUSH_TIMEOUT_MS = 15_000;
