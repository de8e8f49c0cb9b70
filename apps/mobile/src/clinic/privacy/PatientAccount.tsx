import type { Patient } from '@ivf/contract/patients';
import { erasePatient, getDataRequest } from '@ivf/contract/privacy';
import { issuePatientResetCode } from '@ivf/contract/staff';
import { type ReactNode, useState } from 'react';
import { useAction, useRoute } from '../../data/queries';
import { useUser } from '../../data/session';
import { useGo } from '../../navigation/routes';
import { useFormats } from '../../ui/formats';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { Section } from '../../ui/layout';
import { LinkLine } from '../../ui/LinkLine';
import { Banner } from '../../ui/notices';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { ResendSheet } from '../patients/ResendSheet';
import { ResetCodeNote } from '../staff/ResetCodeNote';
import { ASKED, KEEP_BY_LAW, TypeHerName } from './RequestSheet';

export function DataRequestBanner({ patientId: id }: { patientId: string }): ReactNode {
  const [{ data }, formats] = [useRoute(getDataRequest, { params: { id } }), useFormats()];
  if (!data?.request) return null;
  const { kind, requestedAt } = data.request;
  const next = 'Talk to her and close her cycles; a manager then closes her account.';
  return <Banner tone="amber" text={`${ASKED[kind]}, ${formats.moment(requestedAt)}. ${next}`} />;
}

function EraseSheet({ patient, onClose }: { patient: Patient; onClose: () => void }): ReactNode {
  const [erase, go] = [useAction(erasePatient), useGo()];
  const form = useForm({ displayName: '' }, async (values) => {
    await erase.mutateAsync({ params: { id: patient.id }, body: erasePatient.body.parse(values) });
    go.reset({ routes: [{ name: 'Tabs' }] });
  });
  return (
    <FormSheet title="Erase her record?" form={form} submit="Erase for good" onClose={onClose}>
      <Text>{KEEP_BY_LAW}</Text>
      <TypeHerName {...form.field('displayName')} />
    </FormSheet>
  );
}

/** What only a manager does for a patient. */
export function PatientAccount({ patient }: { patient: Patient }): ReactNode {
  const [reset, go, { role }] = [useAction(issuePatientResetCode), useGo(), useUser()];
  const [open, setOpen] = useState<'invite' | 'erase' | null>(null);
  if (role !== 'manager') return null;
  const [joined, close] = [patient.joinedAt !== null, (): void => setOpen(null)];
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
        <LinkLine
          title={joined ? 'Invite her again' : 'Send her a new invite'}
          about={joined ? 'If the wrong person joined, or she has a new email address' : undefined}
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
