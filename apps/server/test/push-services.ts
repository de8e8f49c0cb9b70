import { createECDH, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { Agent } from 'node:https';
import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import ece from 'http_ece';

async function listen(answer) {
  const server = createServer(async (request, response) => {
    const [status, body] = await answer(request, await buffer(request));
    response.writeHead(status).end(JSON.stringify(body));
  });
  await once(server.listen({ port: 0, host: '127.0.0.1', backlog: 2000 }), 'listening');
  return { port: server.address().port, close: () => server.close().closeAllConnections() };
}

/**
 * Answers as Expo's documentation says. Expo's library reads its address as it loads, so start this
 * before importing the server. A token with "gone" in it is refused at once, and one with "lapsed" in its receipt.
 */
export async function fakeExpo(wait = async () => {}) {
  const expo = { batches: [], statuses: [], receiptError: null };
  const tickets = new Map();
  const gone = {
    status: 'error',
    message: 'Not registered',
    details: { error: 'DeviceNotRegistered' },
  };
  const { port, close } = await listen(async ({ url, headers }, bytes) => {
    await wait();
    const body = JSON.parse(headers['content-encoding'] ? gunzipSync(bytes) : bytes);
    const status = expo.statuses.shift();
    if (status) return [status, { errors: [{ code: 'TOO_MANY_REQUESTS', message: 'No' }] }];
    if (url.endsWith('getReceipts')) {
      const other = expo.receiptError
        ? { ...gone, details: { error: expo.receiptError } }
        : { status: 'ok' };
      return [
        200,
        {
          data: Object.fromEntries(
            body.ids.map((id) => [id, tickets.get(id).includes('lapsed') ? gone : other]),
          ),
        },
      ];
    }
    if (body.length > 100)
      return [400, { errors: [{ code: 'PUSH_TOO_MANY_NOTIFICATIONS', message: 'No' }] }];
    expo.batches.push(body);
    const ticket = ({ to }, id = randomUUID()) =>
      to.includes('gone') ? gone : (tickets.set(id, to), { status: 'ok', id });
    return [200, { data: body.map((message) => ticket(message)) }];
  });
  process.env.EXPO_BASE_URL = `http://127.0.0.1:${port}`;
  return Object.assign(expo, {
    close,
    sentTo: ({ to }) => expo.batches.flat().filter((one) => one.to === to),
  });
}

/** A Web Push service and the browsers behind it. Its `agent` takes every connection to it, on loopback. */
export async function fakeWebPush() {
  const [browsers, service] = [new Map(), { received: [], statuses: [] }];
  const { port, close } = await listen(({ url, headers }, bytes) => {
    const status = service.statuses.shift() ?? 201;
    if (status === 201) {
      const content = JSON.parse(
        ece.decrypt(bytes, { version: 'aes128gcm', ...browsers.get(url) }),
      );
      service.received.push({ to: `https://push.example${url}`, headers, content });
    }
    return [status];
  });
  function subscribe() {
    const [path, privateKey, authSecret] = [
      `/${randomUUID()}`,
      createECDH('prime256v1'),
      randomBytes(16).toString('base64url'),
    ];
    const p256dh = privateKey.generateKeys('base64url');
    browsers.set(path, { privateKey, authSecret });
    return {
      service: 'web',
      to: `https://push.example${path}`,
      keys: { p256dh, auth: authSecret },
    };
  }
  const agent = Object.assign(new Agent(), { createConnection: () => connect(port, '127.0.0.1') });
  return Object.assign(service, {
    port,
    agent,
    subscribe,
    close,
    sentTo: ({ to }) => service.received.filter((one) => one.to === to),
  });
}
