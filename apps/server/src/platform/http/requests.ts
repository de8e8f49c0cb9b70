import { EventEmitter, once } from 'node:events';
import type { ServerResponse } from 'node:http';
import type { FastifyInstance } from 'fastify';

const DRAIN_MS = 8000;

/** By its route, never its address, which can hold a search for a patient's name. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', ({ log, method, routeOptions }, reply, done) => {
    const ms = Math.round(reply.elapsedTime);
    log.debug({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
    done();
  });
}

/** On closing, requests under way get time to finish before their connections are cut. */
export function drainOnClose(app: FastifyInstance): void {
  const events = new EventEmitter();
  let underWay = 0;
  app.server.on('request', (_request, response: ServerResponse) => {
    underWay++;
    // A file that is sent already has as many listeners as Node allows without a warning.
    response.setMaxListeners(response.getMaxListeners() + 1);
    response.once('close', () => --underWay === 0 && events.emit('drained'));
  });
  app.addHook('preClose', async () => {
    if (underWay === 0) return;
    await once(events, 'drained', { signal: AbortSignal.timeout(DRAIN_MS) }).catch(() =>
      app.log.warn({ requests: underWay }, 'requests cut off'),
    );
  });
}
