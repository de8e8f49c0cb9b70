import { updateMe } from '@ivf/contract/auth';
import type { ReactNode } from 'react';
import { useQueued } from '../data/plan';
import { useAction } from '../data/queries';
import { useConnection, useUser } from '../data/session';
import { Button } from '../ui/Button';
import { Fact } from '../ui/Fact';
import { ChoiceField } from '../ui/forms/fields';
import { useWording } from '../ui/language';
import { Section } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { useConfirm } from '../ui/useConfirm';
import { AccountLinks } from './security/AccountLinks';
import { accountWording } from './wording';

export function ProfileScreen(): ReactNode {
  const [words, user, connection] = [useWording(accountWording), useUser(), useConnection()];
  const unsent = useQueued().some(({ outcome }) => outcome.state === 'pending');
  const update = useAction(updateMe);
  const [confirm, dialog] = useConfirm();

  async function signOut(): Promise<void> {
    if (
      unsent &&
      !(await confirm({ title: words.signOut, lines: [words.unsent], yes: words.signOut }))
    )
      return;
    await connection.signOut();
  }

  return (
    <Screen title={words.profile}>
      <Section>
        <Fact label={words.name} value={user.displayName} />
        <Fact label={words.email} value={user.email} />
        <Fact label={words.clinic} value={user.clinic.name} />
        <Fact label={words.urgentPhone} value={user.clinic.urgentPhone} />
      </Section>
      {user.role === 'patient' && (
        <ChoiceField
          label={words.language}
          options={{ en: 'English', es: 'Español' }}
          value={user.language}
          error={update.error?.message}
          onChange={(language) => update.mutate({ body: { language } })}
        />
      )}
      <AccountLinks />
      <Button label={words.signOut} onPress={signOut} />
      {dialog}
    </Screen>
  );
}
