import type { Partner } from '@ivf/domain/partners/records';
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
    partners: Partner & OfPatient;
  }
}

/** She herself, or a partner with whom she shares her results. */
export const SEES_RESULTS = `(${IS_HERS} or
  (${IS_AT_HOME} and exists (select from partners where partners.id = ${CALLER_ID} and sees_results)))`;

export const partnerSchema: Migration = {
  name: '015-partners',
  sql: `
    create table partners (
      id uuid primary key references users on delete cascade, ${OF_PATIENT},
      display_name text not null,
      sign_in_name text not null,
      joined_at timestamptz,
      dose_reminders text not null,
      visit_reminders boolean not null,
      sees_results boolean not null
    );
    create index on partners (patient_id);
    ${protect('partners', { select: `${IS_STAFF} or ${IS_HERS} or id = ${CALLER_ID}`, update: IS_HERS })}
  `,
};
