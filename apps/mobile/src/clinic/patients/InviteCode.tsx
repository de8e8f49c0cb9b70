import type { createInvite } from '@ivf/contract/patients';
import type { ReplyOf } from '@ivf/contract/route';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { webLink } from '../../account/invite-link';
import { useConnection } from '../../data/session';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { useFormats } from '../../ui/formats';
import { Section } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { QrCode } from '../../ui/QrCode';

export const ROLE_NAMES = {
  patient: 'Patient',
  nurse: 'Nurse',
  doctor: 'Doctor',
  manager: 'Manager',
};

/** A code that has just been made. Only its seal is stored, so it cannot be shown again. */
export function InviteCode({
  email,
  made: { sent, code, expiresAt },
}: {
  email: string;
  made: ReplyOf<typeof createInvite>;
}): ReactNode {
  const { moment } = useFormats();
  const { serverUrl: server } = useConnection();
  return (
    <>
      <Banner
        tone={sent ? 'green' : 'amber'}
        text={sent ? 'Invite sent' : 'Invite not sent, copy code instead'}
      />
      <Section>
        <Fact label="For" value={email} />
        <Fact label="Invite code" value={code} />
        <Fact label="Works once, until" value={moment(expiresAt)} />
      </Section>
      <QrCode label="The invite, to scan with her phone" value={webLink({ server, code })} />
      <Button kind="main" label="Copy code" onPress={() => setStringAsync(code)} />
    </>
  );
}
