import { forgotPassword, resetPassword } from '@ivf/contract/security';
import { type ReactNode, useState } from 'react';
import { openApi } from '../../data/session';
import { type RootParams, useGo } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/forms/fields';
import { useForm } from '../../ui/forms/useForm';
import { useWording } from '../../ui/language';
import { Banner } from '../../ui/notices';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { NewPasswordField, ServerField } from '../entrance';
import { accountWording } from '../wording';
import { securityWording } from './wording';

type Step = 'ask' | 'mailSent' | 'noMail' | 'haveCode' | 'done';

export function ResetPasswordScreen({
  route,
}: {
  route: { params?: RootParams['ResetPassword'] };
}): ReactNode {
  const words = useWording(securityWording);
  const account = useWording(accountWording);
  const go = useGo();
  const code = route.params?.code ?? '';
  const [step, setStep] = useState<Step>(code ? 'haveCode' : 'ask');
  const form = useForm({ server: '', email: '', code, password: '' }, async (values) => {
    const api = openApi(values.server);
    if (step === 'ask') {
      const reply = await api(forgotPassword, { body: forgotPassword.body.parse(values) });
      setStep(reply.serverSendsMail ? 'mailSent' : 'noMail');
    } else {
      await api(resetPassword, { body: resetPassword.body.parse(values) });
      setStep('done');
    }
  });
  const toSignIn = (): void => go.reset({ routes: [{ name: 'SignIn' }] });

  if (step === 'done') {
    return (
      <Screen title={words.forgotTitle}>
        <Banner tone="green" text={words.resetDone} />
        <Button kind="main" label={account.signIn} onPress={toSignIn} />
      </Screen>
    );
  }
  return (
    <Screen title={words.forgotTitle} onBack={toSignIn}>
      <ServerField {...form.field('server')} />
      {step === 'ask' ? (
        <>
          <Text colour="muted">{words.forgotIntro}</Text>
          <TextField
            label={account.email}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            {...form.field('email')}
          />
          {form.footer(words.sendCode)}
          <Button kind="quiet" label={words.haveCode} onPress={() => setStep('haveCode')} />
        </>
      ) : (
        <>
          {step !== 'haveCode' && <Banner text={words[step]} />}
          <TextField label={words.resetCode} autoCapitalize="characters" {...form.field('code')} />
          <NewPasswordField {...form.field('password')} />
          {form.footer(words.setPassword)}
        </>
      )}
    </Screen>
  );
}
