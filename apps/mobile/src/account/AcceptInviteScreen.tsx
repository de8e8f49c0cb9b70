import { register } from '@ivf/contract/auth';
import { type ReactNode, use } from 'react';
import { type RootParams, useGo } from '../navigation/routes';
import { CheckField, TextField } from '../ui/forms/fields';
import { LanguageContext, useWording } from '../ui/language';
import { Screen } from '../ui/Screen';
import { NewPasswordField, ServerField, useEntrance } from './entrance';
import { type InviteLink, readInviteLink } from './invite-link';
import { InviteShortcut } from './InviteShortcut';
import { accountWording } from './wording';

export function AcceptInviteScreen({
  route,
}: {
  route: { params?: RootParams['AcceptInvite'] };
}): ReactNode {
  const words = useWording(accountWording);
  const go = useGo();
  const language = use(LanguageContext);
  const form = useEntrance(
    {
      server: route.params?.server ?? '',
      code: route.params?.code ?? '',
      displayName: '',
      password: '',
      consent: false,
    },
    (api, body) => api(register, { body: register.body.parse({ ...body, language }) }),
  );
  const server = form.field('server');
  const code = form.field('code');
  function take(invite: InviteLink): void {
    server.onChange(invite.server);
    code.onChange(invite.code);
  }
  function type(text: string): void {
    const pasted = readInviteLink(text);
    if (pasted) take(pasted);
    else code.onChange(text);
  }
  return (
    <Screen title={words.acceptInvite} onBack={() => go.reset({ routes: [{ name: 'SignIn' }] })}>
      <InviteShortcut code={code.value} onInvite={take} />
      <ServerField {...server} hint={words.checkServer} />
      <TextField label={words.code} autoCapitalize="characters" {...code} onChange={type} />
      <TextField label={words.name} autoComplete="name" {...form.field('displayName')} />
      <NewPasswordField {...form.field('password')} />
      <CheckField label={words.consent} {...form.field('consent')} />
      {form.footer(words.createAccount)}
    </Screen>
  );
}
