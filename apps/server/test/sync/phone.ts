import { randomUUID } from 'node:crypto';
import { getMe } from '@ivf/contract/auth';
import { getPlan } from '@ivf/contract/plan';
import { addMinutes } from '@ivf/domain/time/instants';
import { routeQuery } from '../../../mobile/src/data/cache';
import { connect } from '../../../mobile/src/data/connection';
import { conversationQuery } from '../../../mobile/src/data/conversation';
import { sendFarewells } from '../../../mobile/src/data/farewells';
import { memoryStorage } from '../../../mobile/src/data/storage';
import { logBody } from '../../../mobile/src/data/log-body';
import { withQueued } from '../../../mobile/src/data/writes';
import { ZONE } from '../harness';

/** What iOS keeps. */
const MOST_PENDING = 64;

/**
 * The app's own data layer on a pretend phone, against the real server. `network(request)` says what
 * becomes of each request: 'ok', 'down', 'reply lost' or 'twice'.
 */
export function newPhone(server) {
  const phone = {
    network: () => 'ok',
    slowMin: 0,
    zone: ZONE,
    exact: true,
    push: null,
    pending: new Map(),
    shown: new Map(),
    disk: memoryStorage(),
    held: null,
    app: null,
  };
  const now = () => addMinutes(server.services.clock(), -phone.slowMin);
  let life = { over: true };

  async function carry(request) {
    const { pathname, search } = new URL(request.url);
    const payload = Buffer.from(await request.arrayBuffer());
    const sent = {
      method: request.method,
      url: pathname + search,
      headers: Object.fromEntries(request.headers),
      payload: payload.length > 0 ? payload : undefined,
    };
    const fate = await phone.network(sent);
    if (fate === 'down') throw new Error('fetch failed: offline');
    const [reply] = await Promise.all([
      server.app.inject(sent),
      fate === 'twice' && server.app.inject(sent),
    ]);
    if (fate === 'reply lost') throw new Error('fetch failed: reset');
    await phone.beforeReply?.(sent);
    const body = phone.rewrite?.(reply.body) ?? reply.rawPayload;
    return new Response(reply.rawPayload.length > 0 ? body : null, {
      status: reply.statusCode,
      headers: reply.headers,
    });
  }

  const scheduler = {
    scheduled: async () => [...phone.pending.keys()],
    schedule: async (alarm) =>
      void (phone.pending.size < MOST_PENDING && phone.pending.set(alarm.id, alarm)),
    cancel: async (id) => void phone.pending.delete(id),
    shown: async () => [...phone.shown.values()],
    dismiss: async (id) => void phone.shown.delete(id),
  };

  /** Starts the app. Whatever the one before it was doing stops dead, as when the system kills it. */
  async function launch() {
    life.over = true;
    const mine = (life = { over: false });
    const mortal = (parts) =>
      Object.fromEntries(
        Object.entries(parts).map(([name, act]) => [
          name,
          (...given) => (mine.over ? new Promise(() => {}) : act(...given)),
        ]),
      );
    const device = {
      ...mortal({ fetch: carry }),
      now,
      randomId: randomUUID,
      formPart: ({ name, bytes }) => new File([bytes], name),
      storage: { ...mortal(phone.disk), exclusive: memoryStorage().exclusive },
      keeper: mortal({
        save: async (held) => void (phone.held = held),
        forget: async () => void (phone.held = null),
      }),
      notifier: {
        scheduler: mortal(scheduler),
        prepare: async () => {},
        standing: async () => ({
          platform: 'ios',
          permission: 'granted',
          exact: phone.exact,
          zone: phone.zone,
          locales: ['en-GB'],
        }),
        pushAddress: async () => phone.push,
        clear: async () => [phone.pending, phone.shown].forEach((list) => list.clear()),
      },
    };
    phone.app = await connect(device, phone.held, null, () => (phone.app = null));
    await Promise.all([phone.app.reminders.refresh(), sendFarewells(device)]);
  }

  const thread = () => conversationQuery(phone.app, phone.app.me.id);

  return Object.assign(phone, {
    launch,
    async signIn(who) {
      const { sessionId, refreshToken } = who;
      phone.held = {
        serverUrl: 'http://127.0.0.1',
        sessionId,
        refreshToken,
        me: await server.call(who, getMe, {}),
      };
      await launch();
      await phone.sync();
    },
    /** As when the app comes to the foreground. */
    async sync() {
      const { outbox, queries, api, reminders } = phone.app;
      await outbox.drain();
      await queries.cancelQueries();
      await Promise.all([
        queries.prefetchQuery(routeQuery(api, getPlan, {})),
        queries.prefetchQuery(thread()),
      ]);
      await reminders.refresh();
    },
    plan: () =>
      withQueued(
        phone.app.queries.getQueryData([getPlan.path, {}]),
        phone.app.outbox.items.getState(),
        now(),
        phone.app.me.id,
      ),
    messages: () => phone.app.queries.getQueryData(thread().queryKey).messages,
    async log(dose, entry = {}) {
      const body = { ...logBody(phone.app, dose, { state: 'taken', ...entry }), ...entry };
      await phone.app.write('log', { params: { id: dose.id }, body });
      return body;
    },
    say: (body, file) =>
      phone.app.write(
        'message',
        { params: { id: phone.app.me.id }, body: { clientId: randomUUID(), body } },
        file,
      ),
    /** The system raises each alarm whose time has come, whether or not the app runs. */
    ring() {
      const due = [...phone.pending.values()].filter(({ fireAt }) => fireAt <= now());
      for (const alarm of due) {
        phone.pending.delete(alarm.id);
        phone.shown.set(alarm.id, alarm);
      }
      return due;
    },
  });
}
