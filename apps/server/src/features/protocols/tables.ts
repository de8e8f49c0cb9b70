import type { AppliedProtocol, Protocol, Template } from '@ivf/domain/protocols/records';
import type { Instant } from '@ivf/domain/time/instants';
import type { JSONColumnType } from 'kysely';
import { IS_CLINICIAN, IS_STAFF, OF_PATIENT, protect } from '../../platform/database/row-security';
import type { OfPatient } from '../../platform/database/tables';
import type { Migration } from '../../platform/feature';

declare module '../../platform/database/tables' {
  interface Tables {
    protocols: Omit<Protocol, 'template'> & {
      clinicId: string;
      template: JSONColumnType<Template>;
      retiredAt: Instant | null;
    };
    appliedProtocols: OfPatient & { cycleId: string; protocol: JSONColumnType<AppliedProtocol> };
  }
}

const ACCESS = { select: IS_STAFF, insert: IS_CLINICIAN, update: IS_CLINICIAN };

export const protocolSchema: Migration = {
  name: '071-protocols',
  sql: `
    create table protocols (
      id uuid primary key,
      clinic_id uuid not null references clinics,
      name text not null,
      version integer not null,
      is_sample boolean not null,
      template jsonb not null,
      approved_at timestamptz,
      approved_by_name text,
      retired_at timestamptz
    );
    create index on protocols (clinic_id, name, id) where retired_at is null;
    ${protect('protocols', ACCESS)}

    create table applied_protocols (
      cycle_id uuid primary key references cycles on delete cascade,
      ${OF_PATIENT},
      protocol jsonb not null
    );
    create index on applied_protocols (patient_id);
    ${protect('applied_protocols', ACCESS)}
  `,
};
