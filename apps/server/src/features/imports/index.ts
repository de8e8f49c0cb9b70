import type { Feature } from '../../platform/feature';
import { inviteRoutes } from './invites';
import { onePatient, patientImport } from './patients';
import { resultImport } from './results';

export const imported: Feature = {
  migrations: [
    {
      name: '110-imports',
      sql: `
        create index on patients (clinic_id, ltrim(lower(record_number), '0'));
        create index on patients (clinic_id, search_text, id) where joined_at is null;`,
    },
  ],
  routes: [patientImport, onePatient, resultImport, ...inviteRoutes],
};
