import { codeNeeded, login, wrongCredentials } from '@ivf/contract/auth';
import { type ReactNode, useState } from 'react';
import { isProblem } from '../data/errors';
import { useGo } from '../navigation/routes';
import { Button } from '../ui/Button';
import { TextField } from '../ui/forms/fields';
import { useWording } from '../ui/language';
import { Screen } from '../ui/Screen';
import { Hint, Text } from '../ui/Text';
import { Interruption } from '../ui/forms/useForm';
import { ServerField, useEntrance } from './entrance';
import { PasswordField } from './security/PasswordField';
import { securityWording } from './security/wording';
import { accountWording } from './wording';

/** A pause is answered as a wrong password is, so the screen explains it before it can happen. */
const HINT_AFTER_TRIES = 3;

export function SignInScreen(): ReactNode {
  const words = useWording(accountWording);
  const security = useWording(securityWording);
  const go = useGo();
  const [asksCode, setAsksCode] = useState(false);
  const [wrongTries, setWrongTries] = useState(0);
  const form = useEntrance({ server: '', email: '', password: '', code: '' }, (api, body) =>
    api(login, { body: login.body.parse(body) }).catch((error: unknown) => {
      if (isProblem(error, wrongCredentials)) setWrongTries((tries) => tries + 1);
      if (!isProblem(error, codeNeeded) || asksCode) throw error;
      setAsksCode(true);
      throw new Interruption();
    }),
  );
  return (
    <Screen title="IVF Companion">
      <Text colour="muted">{words.tagline}</Text>
      <ServerField {...form.field('server')} />
      <TextField
        label={words.email}
        hint={words.orName}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        {...form.field('email')}
      />
      <PasswordField label={words.password} {...form.field('password')} />
      {asksCode && (
        <TextField
          label="Code"
          hint="The six digits in your authenticator app, or a recovery code."
          autoFocus
          autoComplete="one-time-code"
          autoCapitalize="characters"
          {...form.field('code')}
        />
      )}
      {form.footer(words.signIn)}
      {wrongTries >= HINT_AFTER_TRIES && <Hint>{security.pauseHint}</Hint>}
      <Button kind="quiet" label={words.haveCode} onPress={() => go.navigate('AcceptInvite')} />
      <Button kind="quiet" label={security.forgot} onPress={() => go.navigate('ResetPassword')} />
    </Screen>
  );
}
