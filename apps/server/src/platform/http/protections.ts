import helmet from 'helmet';
import rateLimit from '@fastify/rate-limit';
import { tooManyRequests } from '@ivf/contract/problems';
import { MINUTE_MS } from '@ivf/domain/time/instants';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';
import { isBehindHttps, type Settings } from '../settings';
import { callers } from './mount';

/** A caller who has not signed in gets this share of the rate limit, for her whole address. */
const STRANGERS_SHARE = 1 / 5;

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'"],
  // React Native for Web and the font loader write style elements at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  // An attachment is fetched with the token and shown from memory.
  imgSrc: ["'self'", 'blob:', 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameSrc: ["'none'"],
  frameAncestors: ["'none'"],
};

/**
 * Whether to believe a hop about who called it. The server speaks no TLS, so an HTTPS address
 * means that there is a proxy; whatever a caller wrote in X-Forwarded-For lies beyond that hop.
 */
export function trustedHops(settings: Settings): (address: string, hop: number) => boolean {
  const proxies = settings.PROXY_HOPS ?? Number(isBehindHttps(settings));
  return (_, hop) => hop < proxies;
}

export async function addProtections(
  app: FastifyInstance,
  { RATE_LIMIT }: Settings,
): Promise<void> {
  const addHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, done) => {
    void reply.header('permissions-policy', 'camera=(self), geolocation=(), microphone=()');
    addHeaders(request.raw, reply.raw, () => done());
  });
  await app.register(rateLimit, {
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => callers.get(request)?.userId ?? request.ip,
    max: (request) => Math.floor(RATE_LIMIT * (callers.has(request) ? 1 : STRANGERS_SHARE)),
    // The web app's own files, health and the socket, which has its own limit.
    allowList: (request) => request.method === 'GET' && !callers.has(request),
    errorResponseBuilder: () => new Refusal(tooManyRequests),
  });
}
