import { register } from '@ivf/contract/auth';
import type { ReactNode } from 'react';
import { type RootParams, useGo } from '../navigation/routes';
import { CheckField, TextField } from '../ui/forms/fields';
import { useWording } from '../ui/language';
import { Screen } from '../ui/Screen';
import { NewPasswordField, ServerField, useEntrance } from './entrance';
import { accountWording } from './wording';

export function AcceptInviteScreen({
  route,
}: {
  route: { params?: RootParams['AcceptInvite'] };
}): ReactNode {
  const [words, go] = [useWording(accountWording), useGo()];
  const form = useEntrance(
    { server: '', code: route.params?.code ?? '', displayName: '', password: '', consent: false },
    (api, body) => api(register, { body: register.body.parse(body) }),
  );
  return (
    <Screen title={words.acceptInvite} onBack={() => go.reset({ routes: [{ name: 'SignIn' }] })}>
      <ServerField {...form.field('server')} />
      <TextField label={words.code} autoCapitalize="characters" {...form.field('code')} />
      <TextField label={words.name} autoComplete="name" {...form.field('displayName')} />
      <NewPasswordField {...form.field('password')} />
      <CheckField label={words.consent} {...form.field('consent')} />
      {form.footer(words.createAccount)}
    </Screen>
  );
}
