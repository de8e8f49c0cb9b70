import type { Article, Suggestion } from '@ivf/domain/library/records';
import {
  IS_CLINICIAN,
  IS_HERS,
  IS_MANAGER,
  IS_STAFF,
  protect,
} from '../../platform/database/row-security';
import type { Migration } from '../../platform/feature';

declare module '../../platform/database/tables' {
  interface Tables {
    articles: Article & { clinicId: string };
    suggestions: Suggestion & OfPatient;
  }
}

export const librarySchema: Migration = {
  name: '051-library',
  sql: `
    create table articles (
      id uuid primary key,
      clinic_id uuid not null references clinics,
      category text not null,
      title text not null,
      body_markdown text not null,
      published boolean not null,
      sample boolean not null,
      version integer not null,
      updated_at timestamptz not null
    );
    create index on articles (clinic_id, id);
    ${protect('articles', { select: `${IS_STAFF} or published`, insert: IS_MANAGER, update: IS_STAFF, delete: IS_MANAGER })}

    -- The article may be deleted while a protocol still names it, so it is no foreign key.
    create table suggestions (
      clinic_id uuid not null,
      patient_id uuid not null references patients on delete cascade,
      cycle_id uuid not null references cycles on delete cascade,
      article_id uuid not null,
      date date not null,
      primary key (patient_id, cycle_id, article_id)
    );
    ${protect('suggestions', { select: `${IS_STAFF} or ${IS_HERS}`, insert: IS_CLINICIAN, update: IS_CLINICIAN })}
  `,
};
