import type { Answers, Assignment, Question, Revision } from '@ivf/domain/questionnaires/records';
import type { Instant } from '@ivf/domain/time/instants';
import type { Generated, JSONColumnType } from 'kysely';
import {
  IS_CLINICIAN,
  IS_HERS,
  IS_STAFF,
  OF_PATIENT,
  protect,
} from '../../platform/database/row-security';
import type { OfPatient } from '../../platform/database/tables';
import type { Migration } from '../../platform/feature';

declare module '../../platform/database/tables' {
  interface Tables {
    questionnaires: {
      id: string;
      clinicId: string;
      /** The latest. */
      version: number;
      archived: boolean;
    };
    questionnaireVersions: {
      clinicId: string;
      questionnaireId: string;
      version: number;
      title: string;
      questions: JSONColumnType<Question[]>;
      sample: boolean;
      createdAt: Instant;
    };
    assignments: Omit<Assignment, 'title' | 'questions' | 'sample' | 'revisions'> & OfPatient;
    responseRevisions: Omit<Revision, 'answers'> &
      OfPatient & {
        seq: Generated<number>;
        assignmentId: string;
        questionnaireId: string;
        answers: JSONColumnType<Answers>;
        urgent: boolean;
      };
  }
}

const OF_VERSION = `
  questionnaire_id uuid not null,
  version integer not null,
  foreign key (questionnaire_id, version) references questionnaire_versions`;
const READERS = `${IS_STAFF} or ${IS_HERS}`;

export const questionnaireSchema: Migration = {
  name: '050-questionnaires',
  sql: `
    create table questionnaires (
      id uuid primary key,
      clinic_id uuid not null references clinics,
      version integer not null,
      archived boolean not null
    );
    create index on questionnaires (clinic_id);
    ${protect('questionnaires', { select: IS_STAFF, insert: IS_STAFF, update: IS_STAFF })}

    create table questionnaire_versions (
      clinic_id uuid not null,
      questionnaire_id uuid not null references questionnaires,
      version integer not null,
      title text not null,
      questions jsonb not null,
      sample boolean not null,
      created_at timestamptz not null,
      primary key (questionnaire_id, version)
    );
    ${protect('questionnaire_versions', { select: 'true', insert: IS_STAFF, update: IS_CLINICIAN })}

    create table assignments (
      id uuid primary key, ${OF_PATIENT}, ${OF_VERSION},
      cycle_id uuid not null references cycles on delete cascade,
      due_at date not null,
      until date,
      withdrawn_at timestamptz,
      unique (patient_id, cycle_id, questionnaire_id)
    );
    create index on assignments (cycle_id);
    ${protect('assignments', { select: READERS, insert: IS_CLINICIAN, update: IS_CLINICIAN })}

    create table response_revisions (${OF_PATIENT}, ${OF_VERSION},
      seq bigint generated always as identity,
      client_id uuid not null,
      assignment_id uuid not null references assignments on delete cascade,
      date date,
      answers jsonb not null,
      urgent boolean not null,
      received_at timestamptz not null,
      reviewed_at timestamptz,
      primary key (patient_id, client_id)
    );
    create index on response_revisions (assignment_id);
    create index on response_revisions (patient_id) where urgent and reviewed_at is null;
    ${protect('response_revisions', { select: READERS, insert: IS_HERS, update: IS_CLINICIAN })}
  `,
};
