import { changePassword } from '@ivf/contract/security';
import { type ReactNode, useState } from 'react';
import { useAction } from '../../data/queries';
import { useBack } from '../../navigation/routes';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { useWording } from '../../ui/language';
import { Section } from '../../ui/layout';
import { LinkLine } from '../../ui/LinkLine';
import { Banner } from '../../ui/notices';
import { Screen } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { NewPasswordField } from '../entrance';
import { Devices } from './Devices';
import { PasswordField } from './PasswordField';
import { securityWording } from './wording';

function ChangePassword({ onClose }: { onClose: (changed: boolean) => void }): ReactNode {
  const words = useWording(securityWording);
  const change = useAction(changePassword);
  const form = useForm({ currentPassword: '', password: '' }, async (values) => {
    await change.mutateAsync({ body: changePassword.body.parse(values) });
    onClose(true);
  });
  const title = words.changePassword;
  return (
    <FormSheet title={title} form={form} submit={title} onClose={() => onClose(false)}>
      <PasswordField label={words.currentPassword} {...form.field('currentPassword')} />
      <NewPasswordField {...form.field('password')} />
      <Hint>{words.signsOutOthers}</Hint>
    </FormSheet>
  );
}

/** `children` are the parts that only staff have. */
export function SecurityScreen({ children }: { children?: ReactNode }): ReactNode {
  const words = useWording(securityWording);
  const [password, setPassword] = useState<'kept' | 'changing' | 'changed'>('kept');
  return (
    <Screen title={words.title} onBack={useBack()}>
      {password === 'changed' && <Banner tone="green" text={words.changed} />}
      <Section>
        <LinkLine title={words.changePassword} onPress={() => setPassword('changing')} />
      </Section>
      {children}
      <Devices />
      {password === 'changing' && (
        <ChangePassword onClose={(changed) => setPassword(changed ? 'changed' : 'kept')} />
      )}
    </Screen>
  );
}
