import { updateMe } from '@ivf/contract/auth';
import { isStaff } from '@ivf/domain/people';
import { currentCycle } from '@ivf/domain/plans/cycles';
import { dateAt } from '@ivf/domain/time/zones';
import type { ReactNode } from 'react';
import { usePlan, useQueued } from '../data/plan';
import { useAction } from '../data/queries';
import { useConnection, useUser } from '../data/session';
import { useNow } from '../data/useNow';
import { isUnsent } from '../data/writes';
import { partnerWording } from '../patient/partners/wording';
import { Button } from '../ui/Button';
import { Fact } from '../ui/Fact';
import { ChoiceField } from '../ui/forms/fields';
import { useMessages, useWording } from '../ui/language';
import { Section } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { useConfirm } from '../ui/useConfirm';
import { AccountLinks } from './security/AccountLinks';
import { UnlockSetting } from './UnlockGate';
import { accountWording } from './wording';

function CycleName(): ReactNode {
  const words = useWording(accountWording);
  const { plan } = usePlan();
  const now = useNow();
  return (
    <Fact
      label={words.cycle}
      value={plan && currentCycle(plan.cycles, dateAt(now, plan.timezone))?.name}
    />
  );
}

export function ProfileScreen(): ReactNode {
  const say = useMessages();
  const { signInName, helping } = useWording(partnerWording);
  const words = useWording(accountWording);
  const user = useUser();
  const connection = useConnection();
  const unsent = useQueued().some(isUnsent);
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
        <Fact label={user.partnerOf ? signInName : words.email} value={user.email} />
        <Fact label={helping} value={user.patientName} />
        <Fact label={words.clinic} value={user.clinic.name} />
        {!isStaff(user.role) && <CycleName />}
        <Fact label={words.urgentPhone} value={user.clinic.urgentPhone} />
      </Section>
      {!isStaff(user.role) && (
        <ChoiceField
          label={words.language}
          options={{ en: 'English', es: 'Español' }}
          value={user.language}
          error={update.error ? say(update.error.message) : undefined}
          onChange={(language) => update.mutate({ body: { language } })}
        />
      )}
      <AccountLinks />
      <UnlockSetting />
      <Button label={words.signOut} onPress={signOut} />
      {dialog}
    </Screen>
  );
}
