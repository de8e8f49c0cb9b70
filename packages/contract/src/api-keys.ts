import { z } from 'zod';
import { pageOf, pageQuery } from './lists';
import { route } from './route';
import { id, idParams, instant, text } from './values';

export const SCOPES = ['records:read', 'patients:write', 'plans:write', 'results:write'] as const;
export type Scope = (typeof SCOPES)[number];

export const apiKey = z.object({
  id,
  name: z.string(),
  scopes: z.array(z.enum(SCOPES)),
  /** Its last four characters, to tell which key a system holds. */
  ending: z.string(),
  createdAt: instant,
  createdByName: z.string(),
  lastUsedAt: instant.nullable(),
  revokedAt: instant.nullable(),
});
export type ApiKey = z.infer<typeof apiKey>;

export const listApiKeys = route({
  method: 'GET',
  path: '/api-keys',
  summary: "List the clinic's API keys, the newest first",
  who: ['manager'],
  query: pageQuery,
  reply: pageOf(apiKey),
});

export const createApiKey = route({
  method: 'POST',
  path: '/api-keys',
  summary: 'Make an API key; this is the only time that it is shown',
  who: ['manager'],
  body: z.object({
    name: text(80),
    scopes: z.array(z.enum(SCOPES)).min(1, 'Choose what the key may do').max(SCOPES.length),
  }),
  reply: apiKey.extend({ key: z.string() }),
  creates: true,
});

export const revokeApiKey = route({
  method: 'DELETE',
  path: '/api-keys/:id',
  summary: 'Revoke an API key',
  who: ['manager'],
  params: idParams,
});
