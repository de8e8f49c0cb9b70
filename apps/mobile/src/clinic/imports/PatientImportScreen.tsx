import { importPatients } from '@ivf/contract/imports';
import type { PatientField } from '@ivf/domain/imports/patients';
import type { ReactNode } from 'react';
import { useApi } from '../../data/queries';
import { useBack } from '../../navigation/routes';
import { Screen } from '../../ui/Screen';
import { identityOf } from '../patients/identity';
import { ImportSteps } from './ImportSteps';
import { Uninvited } from './Uninvited';
import { useImport } from './useImport';

const FIELD_NAMES: Record<PatientField, string> = {
  name: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  email: 'Email',
  dateOfBirth: 'Date of birth',
  recordNumber: 'Record number',
  phone: 'Phone',
};

const OUTCOMES = {
  new: 'New',
  filled: 'Already here; her blanks are filled',
  known: 'Already here',
};

export function PatientImportScreen(): ReactNode {
  const api = useApi();
  const run = useImport((input) => api(importPatients, input));
  return (
    <Screen title="Import patients" onBack={useBack()}>
      <ImportSteps
        run={run}
        noun="patient"
        about="A CSV or xlsx file with an email address for each patient, and any of name, date of birth, record number and phone. You see a preview first, and nobody is invited until you say so."
        fieldNames={FIELD_NAMES}
        show={(row) => ({
          line: row.line,
          title: row.name ?? row.email,
          details: identityOf(row),
          outcome: OUTCOMES[row.outcome],
        })}
      />
      {!run.preview && <Uninvited />}
    </Screen>
  );
}
