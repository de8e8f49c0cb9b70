import { lockSession } from '@ivf/contract/security';
import { isStaff } from '@ivf/domain/people';
import type { ReactNode } from 'react';
import { useAction } from '../../data/queries';
import { useUser } from '../../data/session';
import { useGo } from '../../navigation/routes';
import { useWording } from '../../ui/language';
import { Section } from '../../ui/layout';
import { LinkLine } from '../../ui/LinkLine';
import { securityWording } from './wording';

export function AccountLinks(): ReactNode {
  const [words, go, { role }] = [useWording(securityWording), useGo(), useUser()];
  const lock = useAction(lockSession);
  return (
    <Section>
      <LinkLine title={words.title} onPress={() => go.navigate('Security')} />
      {role === 'patient' && (
        <LinkLine title={words.yourData} onPress={() => go.navigate('YourData')} />
      )}
      {isStaff(role) && (
        <LinkLine
          title="Lock this screen"
          about={lock.error?.message}
          onPress={() => lock.mutate({})}
        />
      )}
    </Section>
  );
}
