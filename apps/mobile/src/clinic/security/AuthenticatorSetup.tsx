import type { ReplyOf } from '@ivf/contract/route';
import { beginAuthenticator, confirmAuthenticator } from '@ivf/contract/security';
import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { PasswordField } from '../../account/security/PasswordField';
import { useAction } from '../../data/queries';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { TextField } from '../../ui/forms/fields';
import { useForm } from '../../ui/forms/useForm';
import { Section } from '../../ui/layout';
import { QrCode } from '../../ui/QrCode';
import { Text } from '../../ui/Text';
import { RecoveryCodes } from './RecoveryCodes';

type Pairing = ReplyOf<typeof beginAuthenticator>;

function Begin({
  askPassword,
  onBegun,
}: {
  askPassword: boolean;
  onBegun: (pairing: Pairing) => void;
}): ReactNode {
  const begin = useAction(beginAuthenticator);
  const form = useForm({ password: '' }, async (values) => {
    onBegun(
      await begin.mutateAsync({
        body: askPassword || begin.isError ? beginAuthenticator.body.parse(values) : {},
      }),
    );
  });
  return (
    <>
      <Text>
        Each sign-in will ask for a six-digit code from an authenticator app on your phone, such as
        Microsoft Authenticator, Google Authenticator or your password manager.
      </Text>
      {(askPassword || begin.isError) && (
        <PasswordField label="Your password" {...form.field('password')} />
      )}
      {form.footer('Continue')}
    </>
  );
}

function Pair({
  pairing,
  onPaired,
}: {
  pairing: Pairing;
  onPaired: (codes: string[]) => void;
}): ReactNode {
  const confirm = useAction(confirmAuthenticator);
  const form = useForm({ code: '' }, async (values) => {
    const reply = await confirm.mutateAsync({ body: confirmAuthenticator.body.parse(values) });
    onPaired(reply.recoveryCodes);
  });
  return (
    <>
      <Text>Add an account in the authenticator app. Scan this picture, or enter the key.</Text>
      <QrCode value={pairing.uri} label="QR code for your authenticator app" />
      <Section>
        <Fact label="Key" value={pairing.secret.replace(/.{4}(?=.)/g, '$& ')} />
      </Section>
      <Button label="Copy key" onPress={() => setStringAsync(pairing.secret)} />
      <TextField
        label="Code from the app"
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.field('code')}
      />
      {form.footer('Confirm')}
    </>
  );
}

export function AuthenticatorSetup({
  askPassword,
  onDone,
}: {
  askPassword: boolean;
  onDone: () => void;
}): ReactNode {
  const [pairing, setPairing] = useState<Pairing>();
  const [codes, setCodes] = useState<string[]>();
  if (codes) return <RecoveryCodes codes={codes} onDone={onDone} />;
  if (pairing) return <Pair pairing={pairing} onPaired={setCodes} />;
  return <Begin askPassword={askPassword} onBegun={setPairing} />;
}
