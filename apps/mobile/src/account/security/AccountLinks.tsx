import { lockSession } from '@ivf/contract/security';
import { isStaff } from '@ivf/domain/people';
import type { ReactNode } from 'react';
import { useAction } from '../../data/queries';
import { useUser } from '../../data/session';
import { useGo } from '../../navigation/routes';
import { partnerWording } from '../../patient/partners/wording';
import { useWording } from '../../ui/language';
import { Section } from '../../ui/layout';
import { LinkLine } from '../../ui/LinkLine';
import { remindersWording } from '../reminders/wording';
import { securityWording } from './wording';

export function AccountLinks(): ReactNode {
  const words = useWording(securityWording);
  const go = useGo();
  const { role } = useUser();
  const reminding = useWording(remindersWording);
  const helpers = useWording(partnerWording);
  const lock = useAction(lockSession);
  return (
    <Section>
      <LinkLine
        title={isStaff(role) ? 'Pages and pushes' : reminding.reminders}
        about={reminding.about}
        onPress={() => go.navigate('Reminders')}
      />
      <LinkLine
        title={reminding.notifications}
        about={reminding.aboutNotifications}
        onPress={() => go.navigate('Notifications')}
      />
      {role === 'patient' && (
        <LinkLine
          title={helpers.partners}
          about={helpers.about}
          onPress={() => go.navigate('Partners')}
        />
      )}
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
