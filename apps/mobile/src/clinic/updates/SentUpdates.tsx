import { getPatientPlan } from '@ivf/contract/plan';
import { confirmByPhone, listUpdates } from '@ivf/contract/updates';
import { isClinician } from '@ivf/domain/people';
import { earliest } from '@ivf/domain/time/instants';
import { hasOpenChanges, isWaiting, openChanges } from '@ivf/domain/updates/confirming';
import type { TrackedUpdate } from '@ivf/domain/updates/records';
import { openVisits } from '@ivf/domain/updates/visits';
import type { ReactNode } from 'react';
import { useAction, useList, useRoute } from '../../data/queries';
import { useUser } from '../../data/session';
import { useNow } from '../../data/useNow';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { Line, Row, Section, Stack } from '../../ui/layout';
import { Badge, Banner } from '../../ui/notices';
import { Empty, LoadState } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import type { Tone } from '../../ui/theme';
import { useChangeText } from '../../ui/useChangeText';
import { useConfirm } from '../../ui/useConfirm';
import { useVisitText } from '../../ui/useVisitText';

const LEAST_TEXT_WIDTH = 240;

const CLOSED = {
  app: 'Confirmed',
  log: 'Confirmed by her log',
  phone: 'Confirmed by phone',
  replaced: 'Replaced',
};
const SETTLED = { log: ' (confirmed by her log)', replaced: ' (replaced)' };

function stageOf(
  { closedAs, reached }: TrackedUpdate,
  late: boolean,
): { tone: Tone; word: string } {
  if (closedAs)
    return { tone: closedAs === 'replaced' ? 'accent' : 'green', word: CLOSED[closedAs] };
  return {
    tone: late ? 'amber' : 'accent',
    word: reached ? 'Reached her phone' : 'Sent, not on her phone yet',
  };
}

function UpdateLine({
  update,
  patientId,
}: {
  update: TrackedUpdate;
  patientId: string;
}): ReactNode {
  const formats = useFormats();
  const now = useNow();
  const { role } = useUser();
  const record = useAction(confirmByPhone);
  const [confirm, dialog] = useConfirm();
  const { id, changes, visits, message, closedAt, recordedByName, publishedAt, authorName } =
    update;
  const doses = useRoute(getPatientPlan, { params: { id: patientId } }).data?.doses ?? [];
  // "Tonight" is only true on the day.
  const textOf = useChangeText('clinic', isWaiting(update, now) ? now : publishedAt, doses);
  const visitText = useVisitText('clinic');
  const open = [...openChanges(update, now), ...openVisits(update, now)];
  const deadline = earliest(open.map((change) => change.deadline));
  const said = changes.map((change) => {
    const { title, text } = textOf(change);
    const line = change.kind === 'stop' ? `${change.name}: stopped` : `${title}: ${text}`;
    return change.settled && !closedAt ? line + SETTLED[change.settled] : line;
  });
  const lines = [
    ...(said.length + visits.length > 0 ? said : ['No change to her medication']),
    ...visits.map(
      (one) =>
        `${one.title}: ${visitText(one)}${one.replaced && !closedAt ? SETTLED.replaced : ''}`,
    ),
    ...(message ? [`“${message}”`] : []),
  ];
  const times = [
    `Sent ${formats.moment(publishedAt)} by ${authorName}`,
    deadline && `due by ${formats.moment(deadline)}`,
    closedAt &&
      `${update.closedAs === 'replaced' ? 'replaced' : 'confirmed'} ${formats.moment(closedAt)}`,
    recordedByName && `taken by ${recordedByName}`,
  ];

  async function recordCall(): Promise<void> {
    const question = { title: 'Has she said this back to you?', lines, yes: 'Yes, she confirmed' };
    if (await confirm(question)) record.mutate({ params: { id } });
  }

  return (
    <Line>
      <Row grow wrap>
        <Stack
          gap="xs"
          style={{ flexGrow: 1, flexBasis: LEAST_TEXT_WIDTH, alignItems: 'flex-start' }}
        >
          <Badge {...stageOf(update, deadline !== null && deadline <= now)} />
          <Text size="small">{lines.join('\n')}</Text>
          <Hint>{times.filter(Boolean).join(' · ')}</Hint>
          {record.error && <Banner tone="red" text={`Not recorded. ${record.error.message}`} />}
        </Stack>
        {isClinician(role) && isWaiting(update, now) && (
          <Button
            kind="quiet"
            label="Confirm by phone"
            busy={record.isPending}
            onPress={recordCall}
          />
        )}
      </Row>
      {dialog}
    </Line>
  );
}

/** The changes that she has yet to confirm, for the top of patient detail. */
export function WaitingUpdates({ patientId }: { patientId: string }): ReactNode {
  const { data = [] } = useList(listUpdates, { params: { id: patientId }, query: {} });
  const now = useNow();
  const waiting = data.filter((update) => hasOpenChanges(update, now));
  return (
    waiting.length > 0 && (
      <Section>
        {waiting.reverse().map((update) => (
          <UpdateLine key={update.id} update={update} patientId={patientId} />
        ))}
      </Section>
    )
  );
}

export function UpdateHistory({ patientId }: { patientId: string }): ReactNode {
  const list = useList(listUpdates, { params: { id: patientId }, query: {} });
  return (
    <>
      <LoadState query={list} />
      <Section title="What she has been told">
        {list.data?.length === 0 && (
          <Empty text="Nothing yet. Every change to her medications or visits appears here." />
        )}
        {list.data?.map((update) => (
          <UpdateLine key={update.id} update={update} patientId={patientId} />
        ))}
      </Section>
      {list.hasNextPage && (
        <Button label="Show more" busy={list.isFetchingNextPage} onPress={list.fetchNextPage} />
      )}
    </>
  );
}
