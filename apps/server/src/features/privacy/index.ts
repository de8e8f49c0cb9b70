import { type DataRequestKind, downloadMyData } from '@ivf/contract/privacy';
import type { Instant } from '@ivf/domain/time/instants';
import { IS_HERS, IS_STAFF, protect } from '../../platform/database/row-security';
import { type Feature, handle } from '../../platform/feature';
import { closingRoutes } from './closing';
import { packHerData } from './download';
import { requestRoutes } from './requests';

declare module '../../platform/database/tables' {
  interface Tables {
    /** Open requests only. What became of the others is in the audit trail. */
    dataRequests: OfPatient & { kind: DataRequestKind; requestedAt: Instant };
  }
}

export const privacy: Feature = {
  migrations: [
    {
      name: '093-privacy',
      sql: `
        create table data_requests (
          patient_id uuid primary key references patients on delete cascade,
          clinic_id uuid not null,
          kind text not null,
          requested_at timestamptz not null
        );
        create index on data_requests (clinic_id, requested_at, patient_id);
        ${protect('data_requests', { select: `${IS_STAFF} or ${IS_HERS}` })}`,
    },
  ],
  routes: [handle(downloadMyData, packHerData), ...requestRoutes, ...closingRoutes],
};
