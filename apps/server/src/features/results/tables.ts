import type { EggCounts, Embryo, EmbryoReport } from '@ivf/domain/results/embryos';
import type { HeldResult, ResultChoice } from '@ivf/domain/results/holding';
import type { CycleOutcome, Transfer } from '@ivf/domain/results/outcomes';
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
import { SEES_RESULTS } from '../partners/tables';

declare module '../../platform/database/tables' {
  interface Tables {
    embryoReports: Omit<EmbryoReport, 'counts' | 'embryos'> &
      OfPatient & {
        seq: Generated<number>;
        counts: JSONColumnType<EggCounts>;
        embryos: JSONColumnType<Embryo[]>;
        authorId: string;
      };
    outcomes: Omit<CycleOutcome, 'transfer'> &
      OfPatient & { transfer: JSONColumnType<Transfer | null, string | null, string | null> };
    heldResults: HeldResult & OfPatient;
    resultChoices: ResultChoice & OfPatient;
  }
}

export const resultSchema: Migration = {
  name: '082-results',
  sql: `
    create table embryo_reports (
      id uuid primary key, ${OF_PATIENT},
      cycle_id uuid not null references cycles on delete cascade,
      seq bigint generated always as identity,
      counts jsonb not null,
      embryos jsonb not null,
      comment text,
      next_update_on date,
      author_id uuid not null references users,
      reported_at timestamptz not null,
      held boolean not null
    );
    create index on embryo_reports (patient_id, seq);
    create index on embryo_reports (cycle_id);
    create index on embryo_reports (author_id);
    ${protect('embryo_reports', {
      select: `${IS_STAFF} or (${SEES_RESULTS} and not held)`,
      insert: IS_CLINICIAN,
      update: IS_CLINICIAN,
    })}

    create table outcomes (
      cycle_id uuid primary key references cycles on delete cascade, ${OF_PATIENT},
      kind text not null,
      transfer jsonb,
      comment text,
      recorded_at timestamptz not null
    );
    create index on outcomes (patient_id);
    ${protect('outcomes', {
      select: `${IS_STAFF} or ${SEES_RESULTS}`,
      insert: IS_CLINICIAN,
      update: IS_CLINICIAN,
      delete: IS_CLINICIAN,
    })}

    create table held_results (
      id uuid primary key, ${OF_PATIENT},
      kind text not null,
      held_at timestamptz not null,
      opened_at timestamptz
    );
    create index on held_results (patient_id);
    ${protect('held_results', { select: IS_STAFF, insert: IS_STAFF, delete: IS_STAFF })}

    create table result_choices (${OF_PATIENT} primary key,
      call_first boolean not null,
      chosen_at timestamptz not null
    );
    ${protect('result_choices', { select: `${IS_STAFF} or ${IS_HERS}`, insert: IS_HERS, update: IS_HERS })}
  `,
};
