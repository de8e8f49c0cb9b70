import { login } from '@ivf/contract/auth';
import type { ReactNode } from 'react';
import { useGo } from '../navigation/routes';
import { Button } from '../ui/Button';
import { TextField } from '../ui/forms/fields';
import { useWording } from '../ui/language';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ServerField, useEntrance } from './entrance';
import { accountWording } from './wording';

export function SignInScreen(): ReactNode {
  const [words, go] = [useWording(accountWording), useGo()];
  const form = useEntrance({ server: '', email: '', password: '' }, (api, body) =>
    api(login, { body: login.body.parse(body) }),
  );
  return (
    <Screen title="IVF Companion">
      <Text colour="muted">{words.tagline}</Text>
      <ServerField {...form.field('server')} />
      <TextField
        label={words.email}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        {...form.field('email')}
      />
      <TextField
        label={words.password}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        {...form.field('password')}
      />
      {form.footer(words.signIn)}
      <Button kind="quiet" label={words.haveCode} onPress={() => go.navigate('AcceptInvite')} />
    </Screen>
  );
}
