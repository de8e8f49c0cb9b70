import type { getMe } from '@ivf/contract/auth';
import type { ReplyOf } from '@ivf/contract/route';

export type Me = ReplyOf<typeof getMe>;

export interface HeldSession {
  serverUrl: string;
  sessionId: string;
  refreshToken?: string;
  me: Me;
}

/** Where a session waits while the app is closed. */
export interface SessionKeeper {
  /** The server that served the page. Null on a phone, where she gives the address. */
  pageOrigin: string | null;
  load: () => Promise<HeldSession | null>;
  save: (held: HeldSession) => Promise<void>;
  forget: (sessionId: string) => Promise<void>;
}
