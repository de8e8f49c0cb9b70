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
      /** Null once revoked. */
      codeSeal: string | null;
      expiresAt: Instant;
      usedAt: Instant | null;
    };
    failedAttempts: {
      key: string;
      failures: number;
      pausedUntil: Instant | null;
      forgetAt: Instant;
    };
    /** Where she has signed in from. The seal hides the address. */
    knownAddresses: { seal: string; userId: string; seenAt: Instant };
    authenticators: {
      userId: string;
      secret: string;
      /** The step of the last code that was accepted. */
      lastStep: number;
      recoveryDigests: string[];
    };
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
      paused_until timestamptz,
      forget_at timestamptz not null
    );
    create index on failed_attempts (forget_at);
    ${protect('failed_attempts', {})}

    create table known_addresses (
      seal text primary key,
      user_id uuid not null references users on delete cascade,
      seen_at timestamptz not null
    );
    create index on known_addresses (user_id);
    ${protect('known_addresses', {})}

    create table authenticators (
      user_id uuid primary key references users on delete cascade,
      secret text not null,
      last_step integer not null,
      recovery_digests text[] not null
    );
    ${protect('authenticators', {})}
  `,
};
