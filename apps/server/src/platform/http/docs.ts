import browser from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';

/** Pages for the OpenAPI document. All their files come from here, under the app's own content policy. */
export async function addDocs(app: FastifyInstance): Promise<void> {
  await app.register(browser, {
    routePrefix: '/api/docs',
    theme: { title: 'IVF Companion API' },
    uiConfig: { layout: 'BaseLayout', filter: true, validatorUrl: null, tagsSorter: 'alpha' },
  });
}
