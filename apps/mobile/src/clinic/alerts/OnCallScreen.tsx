import { type Clinician, getOnCall, setOnCall } from '@ivf/contract/on-call';
import { CLAIM_WITHIN_MIN, onCall } from '@ivf/domain/status/paging';
import type { ReactNode } from 'react';
import { useAction, useRoute } from '../../data/queries';
import { useBack } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Line, Row, Section, Stack } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { Empty, LoadState, Screen } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { TARGET } from '../../ui/theme';
import { COVER_WARNINGS } from './Cover';

function Person({ person, children }: { person: Clinician; children: ReactNode }): ReactNode {
  const ways = [person.byPush && 'push', person.byEmail && 'email'].filter(Boolean);
  return (
    <Line>
      <Row grow wrap>
        <Stack gap="none" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 4 * TARGET }}>
          <Text strong>{person.displayName}</Text>
          <Hint colour={ways.length > 0 ? 'muted' : 'amber'}>
            {ways.length > 0 ? `By ${ways.join(' and ')}` : 'Only while the hub is open'}
          </Hint>
        </Stack>
        {children}
      </Row>
    </Line>
  );
}

export function OnCallScreen(): ReactNode {
  const query = useRoute(getOnCall, {});
  const save = useAction(setOnCall);
  const { clinicians = [], cover } = query.data ?? {};
  const listed = onCall(clinicians);
  const others = clinicians.filter(({ position }) => position === null);
  const without = (person: Clinician): Clinician[] => listed.filter((one) => one !== person);
  const action = (label: string, person: Clinician, list: Clinician[]): ReactNode => (
    <Button
      kind="quiet"
      label={label}
      spoken={`${label}: ${person.displayName}`}
      busy={save.isPending || query.isFetching}
      onPress={() => save.mutate({ body: { userIds: list.map(({ id }) => id) } })}
    />
  );

  return (
    <Screen title="On call" onBack={useBack()} onRefresh={query.refetch}>
      <Text colour="muted">
        {`A critical dose or an urgent answer pages the first person here. If nobody claims it in ${CLAIM_WITHIN_MIN} minutes it goes to the next, and in the end to every nurse and doctor.`}
      </Text>
      <LoadState query={query} />
      {save.error && <Banner tone="red" text={`Not saved. ${save.error.message}`} />}
      {cover === 'unreachable' && (
        <Banner
          tone="amber"
          text={`${COVER_WARNINGS[cover]} Have them turn on notifications in their Profile, or have your administrator set a mail relay.`}
        />
      )}
      {query.data && (
        <Section title="Paged in this order">
          {listed.length === 0 && (
            <Empty
              text={
                clinicians.length > 0
                  ? 'Nobody, so every nurse and doctor is paged at once.'
                  : 'No nurse or doctor has joined yet. Invite them under Clinic, Staff.'
              }
            />
          )}
          {listed.map((person, index) => (
            <Person key={person.id} person={person}>
              {index > 0 && action('Make first', person, [person, ...without(person)])}
              {action('Remove', person, without(person))}
            </Person>
          ))}
        </Section>
      )}
      {others.length > 0 && (
        <Section title="Not on call">
          {others.map((person) => (
            <Person key={person.id} person={person}>
              {action('Put on call', person, [...listed, person])}
            </Person>
          ))}
        </Section>
      )}
    </Screen>
  );
}
