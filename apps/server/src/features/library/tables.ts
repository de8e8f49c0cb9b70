import type { Article, Suggestion } from '@ivf/domain/library/records';
import type { Generated } from 'kysely';
import {
  IS_CLINICIAN,
  IS_HERS,
  IS_MANAGER,
  IS_STAFF,
  OF_PATIENT,
  protect,
} from '../../platform/database/row-security';
import type { OfPatient } from '../../platform/database/tables';
import type { Migration } from '../../platform/feature';

declare module '../../platform/database/tables' {
  interface Tables {
    articles: Omit<Article, 'topic' | 'guideFor'> & {
      clinicId: string;
      topic: Generated<Article['topic']>;
      guideFor: Generated<string[]>;
    };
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
      topic text not null default 'general',
      guide_for text[] not null default '{}',
      published boolean not null,
      sample boolean not null,
      version integer not null,
      updated_at timestamptz not null
    );
    create index on articles (clinic_id, id);
    ${protect('articles', { select: `${IS_STAFF} or published`, insert: IS_MANAGER, update: IS_STAFF, delete: IS_MANAGER })}

    -- The article may be deleted while a protocol still names it, so it is no foreign key.
    create table suggestions (
      ${OF_PATIENT},
      cycle_id uuid not null references cycles on delete cascade,
      article_id uuid not null,
      date date not null,
      primary key (patient_id, cycle_id, article_id)
    );
    create index on suggestions (cycle_id);
    ${protect('suggestions', { select: `${IS_STAFF} or ${IS_HERS}`, insert: IS_CLINICIAN, update: IS_CLINICIAN })}
  `,
};
