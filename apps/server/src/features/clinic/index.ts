import type { Feature } from '../../platform/feature';
import { openInviteRoutes } from './open-invites';
import { settingsRoutes } from './settings';

/** What the manager sets and looks after. */
export const clinic: Feature = {
  migrations: [
    {
      name: '052-open-invites',
      sql: `
        alter table invites alter column code_seal drop not null;
        create index on invites (clinic_id, expires_at, user_id) where used_at is null;
      `,
    },
  ],
  routes: [...settingsRoutes, ...openInviteRoutes],
};
