import type { Patient } from '@ivf/contract/patients';
import { getDataRequest } from '@ivf/contract/privacy';
import { issuePatientResetCode } from '@ivf/contract/staff';
import { type ReactNode, useState } from 'react';
import { useAction, useRoute } from '../../data/queries';
import { useUser } from '../../data/session';
import { useGo } from '../../navigation/routes';
import { useFormats } from '../../ui/formats';
import { Section } from '../../ui/layout';
import { LinkLine } from '../../ui/LinkLine';
import { Banner } from '../../ui/notices';
import { Sheet } from '../../ui/Sheet';
import { ResendSheet } from '../patients/ResendSheet';
import { ResetCodeNote } from '../staff/ResetCodeNote';
import { EmailSheet, EraseSheet } from './account-sheets';
import { ASKED } from './RequestSheet';

export function DataRequestBanner({ patientId: id }: { patientId: string }): ReactNode {
  const { data } = useRoute(getDataRequest, { params: { id } });
  const formats = useFormats();
  if (!data?.request) return null;
  const { kind, requestedAt } = data.request;
  const next = 'Talk to her and close her cycles; a manager then closes her account.';
  return <Banner tone="amber" text={`${ASKED[kind]}, ${formats.moment(requestedAt)}. ${next}`} />;
}

/** What only a manager does for a patient. */
export function PatientAccount({ patient }: { patient: Patient }): ReactNode {
  const reset = useAction(issuePatientResetCode);
  const go = useGo();
  const { role } = useUser();
  const [open, setOpen] = useState<'email' | 'invite' | 'erase' | null>(null);
  if (role !== 'manager') return null;
  const joined = patient.joinedAt !== null;
  const close = (): void => setOpen(null);
  return (
    <>
      <Section title="Account">
        {joined && (
          <LinkLine
            title="Make a reset code"
            about="For a forgotten password"
            onPress={() => reset.mutate({ params: { id: patient.id } })}
          />
        )}
        {joined && <LinkLine title="Change her email address" onPress={() => setOpen('email')} />}
        <LinkLine
          title={joined ? 'The wrong person joined' : 'Send her a new invite'}
          about={joined ? 'Sign them out, and invite her again' : undefined}
          onPress={() => setOpen('invite')}
        />
        <LinkLine
          title="Audit trail"
          about="Who has viewed and changed her record"
          onPress={() => go.navigate('Audit', { patientId: patient.id })}
        />
        {!joined && <LinkLine title="Erase her record" onPress={() => setOpen('erase')} />}
      </Section>
      {open === 'invite' && <ResendSheet invite={patient} patient={{ joined }} onClose={close} />}
      {open === 'email' && <EmailSheet patient={patient} onClose={close} />}
      {open === 'erase' && <EraseSheet patient={patient} onClose={close} />}
      {reset.error && <Banner tone="red" text={reset.error.message} />}
      {reset.data && (
        <Sheet title="Reset her password" onClose={reset.reset}>
          <ResetCodeNote {...reset.data} />
        </Sheet>
      )}
    </>
  );
}
