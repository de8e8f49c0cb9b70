import { logout, refresh } from '@ivf/contract/auth';
import { logDose } from '@ivf/contract/doses';
import { getPlan } from '@ivf/contract/plan';
import { unauthenticated } from '@ivf/contract/problems';
import type { InputOf } from '@ivf/contract/route';
import { toInstant } from '@ivf/domain/time/instants';
import { QueryClient } from '@tanstack/react-query';
import { keeper } from '../device/held-session';
import { storage } from '../device/storage';
import { type Api, type ClientParts, createApi } from './client';
import { isProblem } from './errors';
import type { HeldSession, Me } from './held-session';
import { createOutbox, type Outbox } from './outbox';

/** All that belongs to one signed-in user, so that nothing of hers reaches the next. */
export interface Connection {
  serverUrl: string;
  me: Me;
  api: Api;
  queries: QueryClient;
  outbox: Outbox;
  accessToken: () => string | null;
  renew: () => Promise<void>;
  signOut: () => Promise<void>;
}

export function apiAt(serverUrl: string, parts: Partial<ClientParts> = {}): Api {
  return createApi({
    fetch: (...request) => fetch(...request),
    serverUrl: () => serverUrl,
    accessToken: () => null,
    refresh: () => Promise.resolve(),
    ...parts,
  });
}

export function connect(
  session: HeldSession,
  firstToken: string | null,
  onEnd: () => void,
): Connection {
  const { serverUrl, sessionId, me } = session;
  let [accessToken, refreshToken, ended] = [firstToken, session.refreshToken, false];

  /** Her queued logs stay, and are sent when she is back. */
  async function end(): Promise<void> {
    if (ended) return;
    ended = true;
    await keeper.forget(sessionId);
    onEnd();
  }

  async function renew(): Promise<void> {
    try {
      const reply = await api(refresh, { body: { sessionId, refreshToken } });
      ({ accessToken, refreshToken } = reply);
      if (!ended) await keeper.save({ ...session, refreshToken, me: { ...me, ...reply.user } });
    } catch (error) {
      if (isProblem(error, unauthenticated)) await end();
      throw error;
    }
  }

  const api = apiAt(serverUrl, {
    accessToken: () => accessToken,
    refresh: renew,
    onForbidden: () => void end(),
  });
  const queries = new QueryClient();
  const outbox = createOutbox({
    userId: me.id,
    storage,
    now: () => toInstant(Date.now()),
    send: ({ input }) =>
      api(logDose, input as InputOf<typeof logDose>).then(
        () => void queries.invalidateQueries({ queryKey: [getPlan.path] }),
      ),
  });

  async function signOut(): Promise<void> {
    for (const { clientId } of outbox.items.getState()) await outbox.discard(clientId);
    // Offline, the device still forgets the session.
    await api(logout, { body: { sessionId, refreshToken } }).catch(() => undefined);
    await end();
  }

  return { serverUrl, me, api, queries, outbox, renew, signOut, accessToken: () => accessToken };
}
