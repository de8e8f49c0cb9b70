import { getDataRequest } from '@ivf/contract/privacy';
import { issuePatientResetCode } from '@ivf/contract/staff';
import type { ReactNode } from 'react';
import { useAction, useRoute } from '../../data/queries';
import { useUser } from '../../data/session';
import { useGo } from '../../navigation/routes';
import { useFormats } from '../../ui/formats';
import { Section } from '../../ui/layout';
import { LinkLine } from '../../ui/LinkLine';
import { Banner } from '../../ui/notices';
import { Sheet } from '../../ui/Sheet';
import { ResetCodeNote } from '../staff/ResetCodeNote';
import { ASKED } from './RequestSheet';

export function DataRequestBanner({ patientId: id }: { patientId: string }): ReactNode {
  const [{ data }, formats] = [useRoute(getDataRequest, { params: { id } }), useFormats()];
  if (!data?.request) return null;
  const { kind, requestedAt } = data.request;
  const next = 'Talk to her and close her cycles; a manager then closes her account.';
  return <Banner tone="amber" text={`${ASKED[kind]}, ${formats.moment(requestedAt)}. ${next}`} />;
}

/** What only a manager does for a patient. */
export function PatientAccount({ patientId }: { patientId: string }): ReactNode {
  const [reset, go, { role }] = [useAction(issuePatientResetCode), useGo(), useUser()];
  if (role !== 'manager') return null;
  return (
    <>
      <Section title="Account">
        <LinkLine
          title="Make a reset code"
          about="For a forgotten password"
          onPress={() => reset.mutate({ params: { id: patientId } })}
        />
        <LinkLine
          title="Audit trail"
          about="Who has viewed and changed her record"
          onPress={() => go.navigate('Audit', { patientId })}
        />
      </Section>
      {reset.error && <Banner tone="red" text={reset.error.message} />}
      {reset.data && (
        <Sheet title="Reset her password" onClose={reset.reset}>
          <ResetCodeNote {...reset.data} />
        </Sheet>
      )}
    </>
  );
}
