import type { Instant } from '@ivf/domain/time/instants';
import { protect } from '../../platform/database/row-security';
import type { Migration } from '../../platform/feature';

declare module '../../platform/database/tables' {
  interface Tables {
    /** One that has been shown and awaits its first code. */
    pendingAuthenticators: { sessionId: string; secret: string };
    passwordResets: {
      userId: string;
      /** A code that she asks for by email never replaces the one that her manager gave her. */
      via: 'email' | 'clinic';
      codeSeal: string;
      issuedBy: string | null;
      lostAuthenticator: boolean;
      issuedAt: Instant;
      expiresAt: Instant;
    };
  }
}

export const securitySchema: Migration = {
  name: '090-security',
  sql: `
    create table pending_authenticators (
      session_id uuid primary key references sessions on delete cascade,
      secret text not null
    );
    ${protect('pending_authenticators', {})}

    create table password_resets (
      user_id uuid not null references users on delete cascade,
      via text not null,
      code_seal text not null unique,
      issued_by uuid references users on delete cascade,
      lost_authenticator boolean not null,
      issued_at timestamptz not null,
      expires_at timestamptz not null,
      primary key (user_id, via)
    );
    create index on password_resets (issued_by);
    ${protect('password_resets', {})}
  `,
};
