import { getMe, refresh } from '@ivf/contract/auth';
import type { FileData } from '@ivf/contract/files';
import { getThread } from '@ivf/contract/chat';
import { getPlan } from '@ivf/contract/plan';
import { unauthenticated } from '@ivf/contract/problems';
import type { ParsedOf, Route } from '@ivf/contract/route';
import { isStaff } from '@ivf/domain/people';
import type { Plan } from '@ivf/domain/plans/records';
import type { QueryClient } from '@tanstack/react-query';
import { createCache, keepOnDevice, refetch } from './cache';
import { type Api, apiAt } from './client';
import type { Device } from './device';
import { noteEpoch } from './epoch';
import { isProblem, OutdatedError } from './errors';
import { sayFarewell } from './farewells';
import type { HeldSession, Me } from './held-session';
import { createOutbox, type Outbox } from './outbox';
import { queuedFiles } from './queued-files';
import { keepReminders, type ReminderKeeper } from './reminders/keeper';
import { keyOf, memoryStorage, removeAll } from './storage';
import { kindOf, type WriteInput, type WriteKind, WRITES } from './writes';

/** All that belongs to one signed-in user, so that nothing of hers reaches the next. */
export interface Connection {
  serverUrl: string;
  me: Me;
  /** For staff its storage is memory: no patient's data is left on their devices. */
  device: Device;
  api: Api;
  queries: QueryClient;
  outbox: Outbox;
  reminders: ReminderKeeper;
  /** Resolves once the write is stored on the device. It is sent when it can be. */
  write: <Name extends WriteKind>(
    name: Name,
    input: WriteInput<Name>,
    file?: FileData,
  ) => Promise<void>;
  accessToken: () => string | null;
  renew: () => Promise<void>;
  signOut: () => Promise<void>;
}

/** Resolves once what the device has stored for her is loaded, with no wait on the network. */
export async function connect(
  real: Device,
  session: HeldSession,
  firstToken: string | null,
  onEnd: () => void,
): Promise<Connection> {
  const { serverUrl, sessionId, me } = session;
  const device = isStaff(me.role) ? { ...real, storage: memoryStorage() } : real;
  const { storage, keeper } = device;
  let accessToken = firstToken;
  let refreshToken = session.refreshToken;
  let ended = false;

  /** Her queued writes and her reminders stay, and the writes are sent when she is back. */
  async function end(): Promise<void> {
    if (ended) return;
    ended = true;
    stopKeeping();
    await reminders.stop();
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

  const api = apiAt(device, serverUrl, {
    accessToken: () => accessToken,
    refresh: renew,
    onForbidden: () => void end(),
  });
  const queries = createCache(!isStaff(me.role));
  const stopKeeping = await keepOnDevice(queries, storage, me.id);
  const files = queuedFiles(storage, me.id);
  const outbox = createOutbox({
    ...device,
    userId: me.id,
    async send(write) {
      if (ended) throw new Error('Her session has ended.');
      const { route, attach } = kindOf(write);
      const input = write.input as ParsedOf<Route>;
      const file = attach && (await files.read(write.clientId));
      const whole = file ? await attach(api, input, file) : input;
      // A reply of a newer release still means that it was stored.
      await api(route, whole).catch((error: unknown) => {
        if (!(error instanceof OutdatedError)) throw error;
      });
      void refetch(queries, { queryKey: [attach ? getThread.path : getPlan.path] });
    },
  });
  await files.tidy(outbox);

  const write: Connection['write'] = async (kind, input, file) => {
    const clientId =
      (input as { body?: { clientId?: string } }).body?.clientId ?? device.randomId();
    const queue = (): Promise<void> =>
      outbox.add({ clientId, lane: WRITES[kind].lane, kind, input, fileName: file?.name });
    await (file ? files.keep(clientId, file, queue) : queue());
    void outbox.drain();
  };

  const reminders = keepReminders({ me, device, api, queries, outbox });
  outbox.items.subscribe(() => void reminders.refresh());
  queries.getQueryCache().subscribe((event) => {
    if (ended || event.type !== 'updated' || event.action.type !== 'success') return;
    const [path] = event.query.queryKey as unknown[];
    if (path === getPlan.path)
      void noteEpoch({ me, device, outbox, write }, event.query.state.data as Plan);
    if (path === getPlan.path || path === getMe.path) void reminders.refresh();
  });

  async function signOut(): Promise<void> {
    stopKeeping();
    await reminders.stop();
    await device.notifier.clear().catch(() => undefined);
    for (const { clientId } of await outbox.load()) await outbox.discard(clientId);
    await sayFarewell(real, { serverUrl, sessionId, refreshToken });
    await end();
    await removeAll(storage, keyOf(me.id));
  }

  return {
    serverUrl,
    me,
    device,
    api,
    queries,
    outbox,
    reminders,
    write,
    renew,
    signOut,
    accessToken: () => accessToken,
  };
}
