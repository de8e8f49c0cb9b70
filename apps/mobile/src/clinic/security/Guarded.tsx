import { unlockSession } from '@ivf/contract/security';
import { type ReactNode, use, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { PasswordField } from '../../account/security/PasswordField';
import { followServer } from '../../data/live';
import { useAction } from '../../data/queries';
import { useConnection } from '../../data/session';
import { Button } from '../../ui/Button';
import { useForm } from '../../ui/forms/useForm';
import { Screen } from '../../ui/Screen';
import { CoverContext } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { AuthenticatorSetup } from './AuthenticatorSetup';
import { useGuard } from './useGuard';

function SignOut(): ReactNode {
  return <Button kind="quiet" label="Sign out" onPress={useConnection().signOut} />;
}

function LockScreen(): ReactNode {
  const unlock = useAction(unlockSession);
  const { me } = useConnection();
  const form = useForm({ password: '' }, (values) =>
    unlock.mutateAsync({ body: unlockSession.body.parse(values) }),
  );
  return (
    <Screen title="Locked">
      <Text colour="muted">{me.displayName} is signed in. Urgent pages still arrive.</Text>
      <PasswordField label="Password" autoFocus {...form.field('password')} />
      {form.footer('Unlock')}
      <SignOut />
    </Screen>
  );
}

/** Hides the hub while its session is locked, and until an authenticator that it needs is set up. */
export function Guarded({ children }: { children: ReactNode }): ReactNode {
  const coverAbove = use(CoverContext);
  const { settled, security, locked, onActivity } = useGuard();
  // It outlasts `mustEnrol`, since her recovery codes come after that has cleared.
  const [enrolling, setEnrolling] = useState(false);
  if (security?.mustEnrol && !enrolling) setEnrolling(true);
  const connection = useConnection();
  const admitted = settled && !enrolling;
  useEffect(() => (admitted ? followServer(connection) : undefined), [admitted, connection]);
  const shown = admitted && !locked;
  const cover = locked ? <LockScreen /> : null;
  // The first report starts the server's timer.
  const onShown = useEffectEvent(onActivity);
  useEffect(() => {
    if (shown) onShown();
  }, [shown]);

  const activity = {
    onTouchStart: onActivity,
    onPointerDown: onActivity,
    onKeyDownCapture: onActivity,
    onWheel: onActivity,
  };
  return (
    <>
      {cover}
      {enrolling && !locked && (
        <Screen title="Protect your account">
          <AuthenticatorSetup
            askPassword={!security?.justSignedIn}
            onDone={() => setEnrolling(false)}
          />
          <SignOut />
        </Screen>
      )}
      {admitted && (
        <CoverContext value={coverAbove ?? cover}>
          <View style={{ flex: 1, display: locked ? 'none' : 'flex' }} {...(shown && activity)}>
            {children}
          </View>
        </CoverContext>
      )}
    </>
  );
}
