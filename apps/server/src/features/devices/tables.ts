import type { DeviceReport, PushAddress } from '@ivf/contract/devices';
import type { Instant } from '@ivf/domain/time/instants';
import type { JSONColumnType } from 'kysely';
import { CALLER_ID, IS_STAFF, protect } from '../../platform/database/row-security';
import type { Migration } from '../../platform/feature';

declare module '../../platform/database/tables' {
  interface Tables {
    /** What the app last said of the device that a session is on. It goes when the session ends. */
    devices: Omit<DeviceReport, 'push'> & {
      sessionId: string;
      clinicId: string;
      userId: string;
      push: JSONColumnType<PushAddress | null, string | null, string | null>;
      seenAt: Instant;
    };
  }
}

export const deviceSchema: Migration = {
  name: '025-devices',
  sql: `
    create table devices (
      session_id uuid primary key references sessions on delete cascade,
      clinic_id uuid not null,
      user_id uuid not null references users on delete cascade,
      platform text not null,
      permission text not null,
      exact boolean not null,
      zone text,
      locale text not null,
      epoch uuid,
      revision integer,
      armed_until timestamptz,
      armed text[] not null,
      push jsonb,
      seen_at timestamptz not null
    );
    create index on devices (user_id);
    create unique index on devices ((push->>'to'));
    ${protect('devices', { select: `${IS_STAFF} or user_id = ${CALLER_ID}` })}`,
};
