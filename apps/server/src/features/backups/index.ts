import type { Instant } from '@ivf/domain/time/instants';
import { IS_AT_HOME, OF_PATIENT, protect } from '../../platform/database/row-security';
import type { OfPatient } from '../../platform/database/tables';
import type { Feature } from '../../platform/feature';
import { heldPlan } from './restored';

declare module '../../platform/database/tables' {
  interface Tables {
    /** Her plan's revision in a backup that was restored, and the epoch that the restore ended. */
    restoredPlans: OfPatient & {
      epoch: string;
      revision: number;
      restoredAt: Instant;
      /** A later one that her phone has said it held. */
      heldRevision: number | null;
      reportedAt: Instant | null;
    };
  }
}

export const backups: Feature = {
  migrations: [
    {
      name: '100-restores',
      sql: `
        create table restored_plans (
          ${OF_PATIENT},
          epoch uuid not null,
          revision integer not null,
          restored_at timestamptz not null,
          held_revision integer,
          reported_at timestamptz,
          primary key (patient_id, epoch)
        );
        ${protect('restored_plans', { select: IS_AT_HOME, update: IS_AT_HOME })}`,
    },
  ],
  routes: [heldPlan],
};
