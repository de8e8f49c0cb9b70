import { getMe, type SignedIn } from '@ivf/contract/auth';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect } from 'react';
import { create } from 'zustand';
import { keeper } from '../device/held-session';
import { thisDevice } from '../device/this-device';
import { type Api, apiAt } from './client';
import { connect, type Connection } from './connection';
import { sendFarewells } from './farewells';
import type { HeldSession, Me } from './held-session';
import { followServer } from './live';
import { ApiContext, useRoute } from './queries';

/** `connection` is undefined until the device has been asked, and null while signed out. */
export const useSession = create<{ connection?: Connection | null }>(() => ({}));

async function begin(held: HeldSession | null, accessToken: string | null): Promise<void> {
  const onEnd = (): void => useSession.setState({ connection: null });
  useSession.setState({
    connection: held && (await connect(thisDevice, held, accessToken, onEnd)),
  });
  void sendFarewells(thisDevice);
}

export async function resumeSession(): Promise<void> {
  await begin(await keeper.load().catch(() => null), null);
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
  useEffect(() => followServer(connection), [connection]);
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
