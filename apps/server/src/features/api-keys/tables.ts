import type { ApiKey } from '@ivf/contract/api-keys';
import { IS_MANAGER, protect } from '../../platform/database/row-security';
import type { Migration } from '../../platform/feature';

declare module '../../platform/database/tables' {
  interface Tables {
    /** Its id is also that of a user and of a session, so orders and the audit trail can name it. */
    apiKeys: ApiKey & { clinicId: string; digest: string };
  }
}

/** The role in a key's row of `users`. It is no person's, so no list of staff includes a key. */
export const KEY_ROLE = 'api_key';

export const apiKeySchema: Migration = {
  name: '111-api-keys',
  sql: `
    create table api_keys (
      id uuid primary key references users,
      clinic_id uuid not null,
      name text not null,
      scopes text[] not null,
      digest text not null unique,
      ending text not null,
      created_at timestamptz not null,
      created_by_name text not null,
      last_used_at timestamptz,
      revoked_at timestamptz
    );
    create index on api_keys (clinic_id, created_at, id);
    ${protect('api_keys', { select: IS_MANAGER, insert: IS_MANAGER, update: IS_MANAGER })}
  `,
};
