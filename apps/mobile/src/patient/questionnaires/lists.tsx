import type { Plan } from '@ivf/domain/plans/records';
import { liveAssignments, standingOf } from '@ivf/domain/questionnaires/asking';
import type { Assignment } from '@ivf/domain/questionnaires/records';
import { addDays, type PlainDate } from '@ivf/domain/time/dates';
import { dateAt } from '@ivf/domain/time/zones';
import type { ReactNode } from 'react';
import { usePlan, useQueued } from '../../data/plan';
import { useConnection } from '../../data/session';
import { useNow } from '../../data/useNow';
import { ofKind } from '../../data/writes';
import { useBack, useGo } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { useWording } from '../../ui/language';
import { Section } from '../../ui/layout';
import { LinkLine } from '../../ui/LinkLine';
import { Badge, Banner } from '../../ui/notices';
import { Empty, LoadState, Screen } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { patientWording } from '../wording';
import { OfflineSince } from '../freshness';
import { questionnaireWording } from './wording';

function AssignmentLine({ one, today }: { one: Assignment; today: PlainDate }): ReactNode {
  const words = useWording(questionnaireWording);
  const { date } = useFormats();
  const go = useGo();
  const { standing } = standingOf(one, today);
  const word = words.standings[standing];
  return (
    <LinkLine
      title={one.title}
      about={one.until ? words.daily(date(one.dueAt), date(one.until)) : words.due(date(one.dueAt))}
      onPress={() => go.navigate('Questionnaire', { id: one.id })}
    >
      {standing === 'answered' || standing === 'overdue' ? (
        <Badge tone={standing === 'answered' ? 'green' : 'amber'} word={word} />
      ) : (
        <Hint>{word}</Hint>
      )}
    </LinkLine>
  );
}

function RefusedAnswers(): ReactNode {
  const words = useWording(questionnaireWording);
  const { dismiss } = useWording(patientWording);
  const queued = useQueued();
  const { outbox } = useConnection();
  return ofKind(queued, 'answer')
    .filter(({ outcome }) => outcome.state === 'failed')
    .map(({ clientId }) => (
      <Banner
        key={clientId}
        tone="red"
        text={words.refused}
        action={
          <Button
            kind="quiet"
            icon="close"
            iconOnly
            label={dismiss}
            onPress={() => outbox.discard(clientId)}
          />
        }
      />
    ));
}

/** For Today: those that are due or overdue, and today's once answered. */
export function TodaysQuestionnaires({ plan, date }: { plan: Plan; date: PlainDate }): ReactNode {
  const words = useWording(questionnaireWording);
  const go = useGo();
  const todays = liveAssignments(plan).filter((one) => {
    const { standing, date: asked } = standingOf(one, date);
    // A daily check-in is about its own days, and there is no use in asking for it long after them.
    const isStale = one.until !== null && addDays(one.until, 2) < date;
    return (standing === 'overdue' && !isStale) || asked === date;
  });
  const all = (
    <Button kind="quiet" label={words.all} onPress={() => go.navigate('Questionnaires')} />
  );
  return (
    <>
      <RefusedAnswers />
      {todays.length > 0 && (
        <Section title={words.questionnaires} action={all}>
          {todays.map((one) => (
            <AssignmentLine key={one.id} one={one} today={date} />
          ))}
        </Section>
      )}
    </>
  );
}

export function QuestionnairesScreen(): ReactNode {
  const words = useWording(questionnaireWording);
  const { plan, query } = usePlan();
  const today = dateAt(useNow(), useFormats().zone);
  const assignments = plan && liveAssignments(plan);
  return (
    <Screen title={words.questionnaires} onBack={useBack()} onRefresh={query.refetch}>
      <LoadState query={query} />
      <OfflineSince query={query} />
      <Section>
        {assignments?.length === 0 && <Empty text={words.none} />}
        {assignments?.map((one) => (
          <AssignmentLine key={one.id} one={one} today={today} />
        ))}
      </Section>
    </Screen>
  );
}
