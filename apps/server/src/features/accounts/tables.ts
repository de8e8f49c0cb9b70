import type { Instant } from '@ivf/domain/time/instants';
import { IS_MANAGER, protect } from '../../platform/database/row-security';
import type { Migration } from '../../platform/feature';

declare module '../../platform/database/tables' {
  interface Tables {
    /** A user has a row here once she has accepted her invite. */
    credentials: { userId: string; passwordHash: string; consentedAt: Instant };
    invites: {
      userId: string;
      clinicId: string;
      codeSeal: string;
      expiresAt: Instant;
      usedAt: Instant | null;
    };
    failedAttempts: { key: string; failures: number; forgetAt: Instant };
  }
}

export const accountSchema: Migration = {
  name: '010-accounts',
  sql: `
    create table credentials (
      user_id uuid primary key references users on delete cascade,
      password_hash text not null,
      consented_at timestamptz not null
    );
    ${protect('credentials', {})}

    create table invites (
      user_id uuid primary key references users on delete cascade,
      clinic_id uuid not null,
      code_seal text not null unique,
      expires_at timestamptz not null,
      used_at timestamptz
    );
    ${protect('invites', { select: IS_MANAGER })}

    create table failed_attempts (
      key text primary key,
      failures integer not null,
      forget_at timestamptz not null
    );
    create index on failed_attempts (forget_at);
    ${protect('failed_attempts', {})}
  `,
};
