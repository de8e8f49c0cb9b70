import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Services } from '../../platform/feature';
import { lastDailyBackup } from '../backups/daily';

const SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10];

function measure(app: FastifyInstance, services: Services): Registry {
  const { sweepRecords, database, settings } = services;
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const requests = new Histogram({
    name: 'ivf_request_seconds',
    help: 'Time taken to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: SECONDS,
    registers,
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'none', status: reply.statusCode };
    requests.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  new Gauge({
    name: 'ivf_sweep_age_seconds',
    help: 'Time since a sweep last succeeded',
    labelNames: ['sweep'],
    registers,
    collect() {
      for (const { name, succeededAt } of sweepRecords)
        this.set({ sweep: name }, (performance.now() - succeededAt) / 1000);
    },
  });
  new Counter({
    name: 'ivf_sweep_failures_total',
    help: 'Runs of a sweep that failed',
    labelNames: ['sweep'],
    registers,
    collect() {
      this.reset();
      for (const { name, failures } of sweepRecords) this.inc({ sweep: name }, failures);
    },
  });

  function gauge(name: string, help: string, read: () => Promise<number> | number): void {
    new Gauge({
      name,
      help,
      registers,
      async collect() {
        this.set(await read());
      },
    });
  }
  gauge('ivf_sockets', 'Open WebSockets', () => app.websocketServer.clients.size);
  gauge('ivf_mail_waiting', 'Mails not yet sent; NaN while the database is away', () =>
    database.root
      .selectFrom('mailOutbox')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow()
      .then(
        ({ count }) => count,
        () => NaN,
      ),
  );
  if (!settings.DATABASE_URL) {
    gauge(
      'ivf_last_backup_timestamp_seconds',
      'When the newest daily backup was made',
      async () => ((await lastDailyBackup(settings)) ?? 0) / 1000,
    );
  }
  return registry;
}

/** Measures `app`, and returns a second server, so that no proxy in front of `app` publishes it. */
export function createMetricsApp(app: FastifyInstance, services: Services): FastifyInstance {
  const registry = measure(app, services);
  return Fastify({ forceCloseConnections: true }).get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}
