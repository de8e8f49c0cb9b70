import { listTriggers, type NightTrigger } from '@ivf/contract/triggers';
import { stateAt } from '@ivf/domain/doses/state';
import { addDays } from '@ivf/domain/time/dates';
import type { Instant } from '@ivf/domain/time/instants';
import { nightOf } from '@ivf/domain/triggers/night';
import { type ReactNode, useState } from 'react';
import { useList } from '../../data/queries';
import { useNow } from '../../data/useNow';
import { useBack } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { Line, Row, Section, Stack } from '../../ui/layout';
import { Badge } from '../../ui/notices';
import { Empty, LoadState, Screen } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { useTriggerTime } from '../../ui/useTriggerTime';
import { Unclaimed } from '../alerts/Unclaimed';
import { ConnectionWarning } from '../status/ConnectionWarning';
import { LevelBadge } from '../status/LevelBadge';
import { WithPatient } from '../WithPatient';

function DoseState({
  dose,
  now,
}: {
  dose: NightTrigger['doses'][number];
  now: Instant;
}): ReactNode {
  const formats = useFormats();
  const state = stateAt(dose, now);
  if (state === 'taken' && dose.loggedAt) {
    return (
      <Badge
        tone={dose.timingWarning ? 'red' : 'green'}
        word={`Taken ${formats.time(dose.loggedAt)}${dose.timingWarning ? ', outside its window' : ''}`}
      />
    );
  }
  if (state === 'due') return <Hint>{`Due ${formats.time(dose.scheduledAt)}`}</Hint>;
  return <Badge tone="red" word={state === 'skipped' ? 'Skipped' : 'Not logged'} />;
}

function Account({ trigger, now }: { trigger: NightTrigger; now: Instant }): ReactNode {
  const formats = useFormats();
  const say = useTriggerTime(now);
  const { displayName, phone, scheduledAt, retrievalAt, confirmed, doses, red, reasons } = trigger;
  return (
    <Stack gap="xs" grow>
      <Row wrap>
        <Text strong>{displayName}</Text>
        {red && <LevelBadge level="red" />}
        {phone !== null && <Hint>{phone}</Hint>}
        {doses.length === 0 ? (
          <Hint>Stopped or held back</Hint>
        ) : (
          (confirmed || doses.some(({ logState }) => logState !== 'taken')) && (
            <Badge
              tone={confirmed ? 'green' : 'amber'}
              word={confirmed ? 'Time confirmed' : 'Time not confirmed'}
            />
          )
        )}
      </Row>
      {red && (
        <Text size="small" numberOfLines={2}>
          {reasons.join(' · ')}
        </Text>
      )}
      <Hint>{`Trigger ${say(scheduledAt)}, for ${formats.moment(retrievalAt)}`}</Hint>
      {doses.map((dose) => (
        <Row key={dose.id} wrap>
          <Text size="small">{`${dose.name} ${formats.amount(dose)}`}</Text>
          <DoseState dose={dose} now={now} />
        </Row>
      ))}
    </Stack>
  );
}

export function TriggersScreen(): ReactNode {
  const formats = useFormats();
  const now = useNow();
  const back = useBack();
  const [nightsAhead, setNightsAhead] = useState(0);
  const date = addDays(nightOf(now, formats.zone), nightsAhead);
  const list = useList(listTriggers, { query: { date } });
  const nights = (
    <Row gap="none">
      <Button
        kind="quiet"
        icon="back"
        iconOnly
        label="Night before"
        onPress={() => setNightsAhead(nightsAhead - 1)}
      />
      <Button
        kind="quiet"
        icon="forward"
        iconOnly
        label="Night after"
        onPress={() => setNightsAhead(nightsAhead + 1)}
      />
    </Row>
  );
  return (
    <WithPatient>
      {(open, openId) => (
        <Screen
          wide
          title={nightsAhead === 0 ? 'Triggers tonight' : 'Triggers'}
          onBack={back}
          onRefresh={list.refetch}
        >
          <ConnectionWarning />
          <LoadState query={list} />
          <Section
            title={`${formats.date(date)} into ${formats.date(addDays(date, 1))}`}
            action={nights}
          >
            {list.data?.length === 0 && <Empty text="No triggers are ordered for this night." />}
            {list.data?.map((trigger) => (
              <Line
                key={trigger.cycleId}
                selected={trigger.patientId === openId}
                onPress={() => open(trigger.patientId)}
              >
                <Account trigger={trigger} now={now} />
              </Line>
            ))}
          </Section>
          {list.hasNextPage && (
            <Button label="Show more" busy={list.isFetchingNextPage} onPress={list.fetchNextPage} />
          )}
          <Unclaimed />
        </Screen>
      )}
    </WithPatient>
  );
}
