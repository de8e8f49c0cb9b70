import { getSecurity, removeAuthenticator, renewRecoveryCodes } from '@ivf/contract/security';
import { type ReactNode, useState } from 'react';
import { PasswordField } from '../../account/security/PasswordField';
import { SecurityScreen } from '../../account/security/SecurityScreen';
import { useAction, useRoute } from '../../data/queries';
import { useForm } from '../../ui/forms/useForm';
import { Section } from '../../ui/layout';
import { LinkLine } from '../../ui/LinkLine';
import { Sheet } from '../../ui/Sheet';
import { AuthenticatorSetup } from './AuthenticatorSetup';
import { RecoveryCodes } from './RecoveryCodes';

const TASKS = {
  setUp: 'Set up an authenticator app',
  renew: 'New recovery codes',
  remove: 'Remove the authenticator',
};

function WithPassword({
  submit,
  run,
}: {
  submit: string;
  run: (body: { password: string }) => Promise<unknown>;
}): ReactNode {
  const form = useForm({ password: '' }, (values) => run(removeAuthenticator.body.parse(values)));
  return (
    <>
      <PasswordField label="Your password" autoFocus {...form.field('password')} />
      {form.footer(submit)}
    </>
  );
}

function Renew({ onDone }: { onDone: () => void }): ReactNode {
  const renew = useAction(renewRecoveryCodes);
  if (renew.data) return <RecoveryCodes codes={renew.data.recoveryCodes} onDone={onDone} />;
  return <WithPassword submit="Replace my codes" run={(body) => renew.mutateAsync({ body })} />;
}

function Authenticator(): ReactNode {
  const { data } = useRoute(getSecurity, {});
  const remove = useAction(removeAuthenticator);
  const [task, setTask] = useState<keyof typeof TASKS>();
  const close = (): void => setTask(undefined);
  if (!data) return null;
  const { authenticator, authenticatorRequired, justSignedIn } = data;
  return (
    <>
      <Section title="Authenticator app">
        <LinkLine
          title={authenticator ? 'Move to a new phone' : TASKS.setUp}
          about={
            authenticator ? 'Signing in asks for a code' : 'Signing in needs only your password'
          }
          onPress={() => setTask('setUp')}
        />
        {authenticator && (
          <LinkLine
            title={TASKS.renew}
            about={`${authenticator.recoveryCodesLeft} left`}
            onPress={() => setTask('renew')}
          />
        )}
        {authenticator && !authenticatorRequired && (
          <LinkLine title={TASKS.remove} onPress={() => setTask('remove')} />
        )}
      </Section>
      {task && (
        <Sheet title={TASKS[task]} onClose={close}>
          {task === 'setUp' && (
            <AuthenticatorSetup askPassword={!!authenticator || !justSignedIn} onDone={close} />
          )}
          {task === 'renew' && <Renew onDone={close} />}
          {task === 'remove' && (
            <WithPassword
              submit="Remove"
              run={(body) => remove.mutateAsync({ body }).then(close)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

export function StaffSecurityScreen(): ReactNode {
  return (
    <SecurityScreen>
      <Authenticator />
    </SecurityScreen>
  );
}
