import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import files from '@fastify/static';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { MAX_FILE_BYTES } from '@ivf/contract/files';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../../../../../package.json' with { type: 'json' };
import type { Services } from '../feature';
import { openSockets } from '../realtime/socket';
import { missing } from '../refusal';
import { addDocs } from './docs';
import { sendProblem } from './errors';
import { mount } from './mount';
import { addProtections, trustedHops } from './protections';
import { drainOnClose, logRequests } from './requests';

/** A reply holds what its contract names and no more, whatever else its rows held. */
function replyWriter({ schema }: { schema: z.ZodType }): (reply: unknown) => string {
  let compiled: z.ZodType | undefined;
  return (reply) => JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
}

/** The API's routes, with no socket and no web app. */
export async function createApi(services: Services): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = services.log;
  const app = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendProblem,
    forceCloseConnections: true,
    trustProxy: trustedHops(services.settings),
  });
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(replyWriter);
  app.setErrorHandler(sendProblem);
  logRequests(app);
  drainOnClose(app);
  await app.register(cookie);
  await app.register(multipart, {
    limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1000 },
  });
  await addProtections(app, services.settings);
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'IVF Companion', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });
  for (const handler of services.features.flatMap((feature) => feature.routes ?? [])) {
    mount(app, services, handler);
  }
  app.get('/api/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}

export async function createApp(services: Services, webRoot?: string): Promise<FastifyInstance> {
  const app = await createApi(services);
  await addDocs(app);
  await app.register(websocket, { options: { maxPayload: 4096 } });
  app.get('/api/ws', { websocket: true, schema: { hide: true } }, await openSockets(services));
  if (webRoot) await app.register(files, { root: webRoot, preCompressed: true });
  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && !/^\/(api|_expo|assets)(\/|$)/.test(request.url);
    if (!webRoot || !isPage) throw missing();
    return reply.sendFile('index.html');
  });
  return app;
}
