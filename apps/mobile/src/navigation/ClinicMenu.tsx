import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useUser } from '../data/session';
import { Section } from '../ui/layout';
import { LinkLine } from '../ui/LinkLine';
import { Screen } from '../ui/Screen';
import { GROUPS, pagesFor } from './clinic-pages';
import { useGo } from './routes';

/** The Clinic tab: what is not done every hour, by role. */
export function ClinicMenu(): ReactNode {
  const { role, clinic } = useUser();
  const go = useGo();
  return (
    <Screen title={clinic.name}>
      {GROUPS.map((group) => {
        const lines = pagesFor(role).flatMap(({ name, link }) =>
          link?.group === group ? (
            <LinkLine
              key={name}
              {...link}
              onPress={() => go.dispatch(CommonActions.navigate(name))}
            />
          ) : (
            []
          ),
        );
        return (
          lines.length > 0 && (
            <Section key={group} title={group}>
              {lines}
            </Section>
          )
        );
      })}
    </Screen>
  );
}
