import { issueStaffResetCode, type StaffMember, updateStaff } from '@ivf/contract/staff';
import type { ReactNode } from 'react';
import { useAction } from '../../data/queries';
import { useUser } from '../../data/session';
import { useGo } from '../../navigation/routes';
import { ChoiceField } from '../../ui/forms/fields';
import { Section } from '../../ui/layout';
import { LinkLine } from '../../ui/LinkLine';
import { Banner } from '../../ui/notices';
import { Sheet } from '../../ui/Sheet';
import { Hint } from '../../ui/Text';
import { useConfirm } from '../../ui/useConfirm';
import { ResetCodeNote } from './ResetCodeNote';

export const STAFF_ROLES = { nurse: 'Nurse', doctor: 'Doctor', manager: 'Manager' };
const SIGNED_OUT =
  'They are signed out on every device at once, and get no pages until they sign in.';

export function StaffSheet({
  member,
  onClose,
}: {
  member: StaffMember;
  onClose: () => void;
}): ReactNode {
  const update = useAction(updateStaff);
  const reset = useAction(issueStaffResetCode);
  const [confirm, dialog] = useConfirm();
  const go = useGo();
  const me = useUser();
  const { id, displayName: name, email, role, deactivatedAt, hasAuthenticator } = member;
  const params = { id };

  async function changeRole(to: StaffMember['role']): Promise<void> {
    const title = `Make ${name} a ${to}?`;
    if (to !== role && (await confirm({ title, lines: [SIGNED_OUT], yes: 'Change role' }))) {
      update.mutate({ params, body: { role: to } });
    }
  }

  async function deactivate(): Promise<void> {
    const lines = [
      'They are signed out on every device at once, and cannot sign in again.',
      'What they wrote stays, under their name. Check who is on call afterwards.',
    ];
    if (await confirm({ title: `Deactivate ${name}?`, lines, yes: 'Deactivate' })) {
      update.mutate({ params, body: { active: false } });
    }
  }

  const error = update.error ?? reset.error;
  const canReset = !deactivatedAt && id !== me.id;
  return (
    <Sheet title={name} onClose={onClose}>
      <Hint>{email}</Hint>
      {error && <Banner tone="red" text={error.message} />}
      <ChoiceField
        label="Role"
        options={STAFF_ROLES}
        value={role}
        onChange={(to) => void changeRole(to)}
      />
      {reset.data && <ResetCodeNote {...reset.data} />}
      <Section>
        {canReset && (
          <LinkLine
            title="Make a reset code"
            about="For a forgotten password"
            onPress={() => reset.mutate({ params, body: {} })}
          />
        )}
        {canReset && hasAuthenticator && (
          <LinkLine
            title="Make a code for a lost phone"
            about="Resets the authenticator as well as the password"
            onPress={() => reset.mutate({ params, body: { lostAuthenticator: true } })}
          />
        )}
        <LinkLine
          title="Audit trail"
          about="What they have viewed and changed"
          onPress={() => {
            onClose();
            go.navigate('Audit', { actorId: id });
          }}
        />
        {deactivatedAt ? (
          <LinkLine
            title="Reactivate"
            onPress={() => update.mutate({ params, body: { active: true } })}
          />
        ) : (
          <LinkLine
            title="Deactivate"
            about="For someone who has left"
            onPress={() => void deactivate()}
          />
        )}
      </Section>
      {dialog}
    </Sheet>
  );
}
