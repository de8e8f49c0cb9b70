import type { SiteChoice } from '@ivf/domain/injections/sites';
import type { QuickReport } from '@ivf/domain/quick-reports/records';
import type { Stock } from '@ivf/domain/supplies/records';
import type { Generated } from 'kysely';
import {
  CALLER_ID,
  IS_AT_HOME,
  IS_HERS,
  IS_STAFF,
  OF_PATIENT,
  protect,
} from '../../platform/database/row-security';
import type { OfPatient } from '../../platform/database/tables';
import type { Migration } from '../../platform/feature';

declare module '../../platform/database/tables' {
  interface Tables {
    stocks: Stock & OfPatient & { key: string };
    sites: SiteChoice & OfPatient;
    quickReports: QuickReport & OfPatient & { seq: Generated<number> };
  }
}

// Her period and her mistakes are hers to tell; the answers about a dose concern them both.
const SHARED_REPORT = `${IS_AT_HOME} and (author_id = ${CALLER_ID} or kind not in ('period', 'mistake'))`;

export const atHomeSchema: Migration = {
  name: '083-at-home',
  sql: `
    create table stocks (${OF_PATIENT},
      key text not null,
      name text not null,
      unit text not null,
      amount numeric,
      counted_at timestamptz not null,
      primary key (patient_id, key)
    );
    ${protect('stocks', { select: `${IS_STAFF} or ${IS_HERS}`, insert: IS_HERS, update: IS_HERS })}

    create table sites (
      dose_id uuid primary key references doses on delete cascade, ${OF_PATIENT},
      site text not null,
      chosen_at timestamptz not null
    );
    create index on sites (patient_id);
    ${protect('sites', { select: `${IS_STAFF} or ${IS_AT_HOME}`, insert: IS_AT_HOME, update: IS_AT_HOME })}

    create table quick_reports (${OF_PATIENT},
      seq bigint generated always as identity,
      client_id uuid not null,
      kind text not null,
      date date,
      dose_id uuid references doses on delete cascade,
      text text,
      author_id uuid not null,
      author_name text,
      received_at timestamptz not null,
      primary key (patient_id, client_id)
    );
    create index on quick_reports (dose_id) where dose_id is not null;
    ${protect('quick_reports', {
      select: `${IS_STAFF} or ${IS_HERS} or (${SHARED_REPORT})`,
      insert: `${IS_AT_HOME} and author_id = ${CALLER_ID}`,
    })}
  `,
};
