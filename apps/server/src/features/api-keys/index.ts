import { createApiKey, listApiKeys, revokeApiKey } from '@ivf/contract/api-keys';
import { id, instant } from '@ivf/contract/values';
import { sql } from 'kysely';
import { readPage } from '../../platform/database/pages';
import { type Feature, handle } from '../../platform/feature';
import { missing } from '../../platform/refusal';
import { endSession } from '../accounts/sessions';
import { callerOfKey, makeKey } from './keys';
import { apiKeySchema } from './tables';

export const apiKeys: Feature = {
  migrations: [apiKeySchema],
  identify: callerOfKey,
  routes: [
    handle(listApiKeys, async ({ db, caller }, { query }) => {
      const rows = db.selectFrom('apiKeys').selectAll().where('clinicId', '=', caller.clinicId);
      return readPage(rows, query, { createdAt: instant, id }, 'desc');
    }),

    handle(createApiKey, (work, { body }) => makeKey(work, body)),

    handle(revokeApiKey, async (work, { params }) => {
      const key = await work.db
        .updateTable('apiKeys')
        .set({ revokedAt: sql`coalesce(revoked_at, ${work.now})` })
        .where('id', '=', params.id)
        .returning('id')
        .executeTakeFirstOrThrow(missing);
      await work.privileged(() => endSession(work, key.id));
      return undefined;
    }),
  ],
};
