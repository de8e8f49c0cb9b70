import type { ResponseReply } from '@ivf/contract/assignments';
import { isUrgent, urgentQuestions } from '@ivf/domain/questionnaires/answers';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { Line, Row, Stack } from '../../ui/layout';
import { Badge } from '../../ui/notices';
import { Hint, Text } from '../../ui/Text';
import { COLUMN } from '../../ui/theme';
import { answerText } from './question-words';

type Revision = ResponseReply['revisions'][number];

function AnswerTable({ revision, lead }: { revision: Revision; lead: string }): ReactNode {
  const { moment } = useFormats();
  const { questions, answers, receivedAt, reviewedAt } = revision;
  return (
    <Stack gap="xs" style={{ maxWidth: COLUMN }}>
      <Hint strong>
        {`${lead} ${moment(receivedAt)}${reviewedAt ? ` · reviewed ${moment(reviewedAt)}` : ''}`}
      </Hint>
      {questions.map((question) => {
        const urgent = isUrgent(question, answers[question.id]);
        return (
          <Row key={question.id} gap="m" style={{ alignItems: 'flex-start' }}>
            <Hint style={{ flex: 3 }}>{question.text}</Hint>
            <Text
              selectable
              size="small"
              strong={urgent}
              colour={urgent ? 'red' : 'ink'}
              style={{ flex: 2 }}
            >
              {answerText(question, answers[question.id]) + (urgent ? ' (urgent)' : '')}
            </Text>
          </Row>
        );
      })}
    </Stack>
  );
}

/** One response. Opened, it shows every revision, the latest first. */
export function ResponseLine({
  response: { date, revisions },
  latest,
}: {
  response: ResponseReply;
  latest: boolean;
}): ReactNode {
  const formats = useFormats();
  const urgent = revisions.filter((one) => urgentQuestions(one.questions, one.answers).length > 0);
  const waiting = urgent.some(({ reviewedAt }) => reviewedAt === null);
  const [chosen, setOpen] = useState<boolean | null>(null);
  const open = chosen ?? (latest || waiting);
  const title = date ? formats.date(date) : 'Her answers';
  return (
    <Line>
      <Stack grow>
        <Row>
          <Row grow wrap>
            <Text strong>{title}</Text>
            {urgent.length > 0 && (
              <Badge
                tone={waiting ? 'red' : 'accent'}
                word={waiting ? 'Urgent' : 'Urgent, reviewed'}
              />
            )}
            {revisions.length > 1 && <Hint>{`Sent ${revisions.length} times`}</Hint>}
          </Row>
          <Button
            kind="quiet"
            label={open ? 'Hide' : 'Show'}
            spoken={`${open ? 'Hide' : 'Show'} ${title}`}
            onPress={() => setOpen(!open)}
          />
        </Row>
        {open &&
          [...revisions]
            .reverse()
            .map((one, index) => (
              <AnswerTable
                key={one.clientId}
                revision={one}
                lead={index === 0 ? 'Sent' : 'Earlier, sent'}
              />
            ))}
      </Stack>
    </Line>
  );
}
