import { getMe, type SignedIn } from '@ivf/contract/auth';
import { getPlan } from '@ivf/contract/plan';
import { isStaff } from '@ivf/domain/people';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect } from 'react';
import { create } from 'zustand';
import { forgetSavedFiles } from '../device/files';
import { keeper } from '../device/held-session';
import { thisDevice } from '../device/this-device';
import { routeQuery } from './cache';
import { type Api, apiAt } from './client';
import { connect, type Connection } from './connection';
import { sendFarewells } from './farewells';
import type { HeldSession, Me } from './held-session';
import { followServer } from './live';
import { ApiContext, useRoute } from './queries';

/** `connection` is undefined until the device has been asked, and null while signed out. */
export const useSession = create<{ connection?: Connection | null }>(() => ({}));

async function begin(held: HeldSession | null, accessToken: string | null): Promise<void> {
  function onEnd(): void {
    useSession.setState({ connection: null });
    forgetSavedFiles();
  }
  useSession.setState({
    connection: held && (await connect(thisDevice, held, accessToken, onEnd)),
  });
  void sendFarewells(thisDevice);
}

let resuming: Promise<void> | undefined;

/** A locked phone's secure store throws. That ends no session: it is asked again at the next call. */
export function resumeSession(): Promise<void> {
  if (useSession.getState().connection) return Promise.resolve();
  return (resuming ??= keeper
    .load()
    .then((held) => begin(held, null))
    .catch(() => {
      resuming = undefined;
      useSession.setState({ connection: null });
    }));
}

/** Sends what is queued, fetches her plan and sets her reminders, with no screen open. */
export async function syncUnseen(): Promise<void> {
  await resumeSession();
  const { connection } = useSession.getState();
  if (!connection || isStaff(connection.me.role)) return;
  const { api, queries, outbox, reminders } = connection;
  await outbox.drain();
  await queries.query(routeQuery(api, getPlan, {})).catch(() => undefined);
  await reminders.refresh();
}

function serverAt(typedAddress: string): string {
  const address = typedAddress.trim().replace(/\/+$/, '');
  return keeper.pageOrigin ?? (address.includes('://') ? address : `https://${address}`);
}

/** For the routes that need no session. */
export function openApi(typedAddress: string): Api {
  return apiAt(thisDevice, serverAt(typedAddress));
}

/** `enter` calls one of the routes that start a session. */
export async function startSession(
  typedAddress: string,
  enter: (api: Api, cookie: boolean) => Promise<SignedIn>,
): Promise<void> {
  const serverUrl = serverAt(typedAddress);
  const { accessToken, refreshToken, sessionId } = await enter(
    apiAt(thisDevice, serverUrl),
    keeper.pageOrigin !== null,
  );
  const me = await apiAt(thisDevice, serverUrl, { accessToken: () => accessToken })(getMe, {});
  const held = { serverUrl, sessionId, refreshToken, me };
  await keeper.save(held);
  await begin(held, accessToken);
}

const ConnectionContext = createContext<Connection | null>(null);

export function Connected({
  connection,
  children,
}: {
  connection: Connection;
  children: ReactNode;
}): ReactNode {
  // The hub starts this itself, once the session may read anything.
  useEffect(
    () => (isStaff(connection.me.role) ? undefined : followServer(connection)),
    [connection],
  );
  return (
    <ConnectionContext value={connection}>
      <ApiContext value={connection.api}>
        <QueryClientProvider client={connection.queries}>{children}</QueryClientProvider>
      </ApiContext>
    </ConnectionContext>
  );
}

export function useConnection(): Connection {
  const connection = use(ConnectionContext);
  if (!connection) throw new Error('Nobody is signed in.');
  return connection;
}

export function useUser(): Me {
  const { me } = useConnection();
  return useRoute(getMe, {}).data ?? me;
}
