import type { Assignment } from '@ivf/domain/questionnaires/records';
import { responsesOf } from '@ivf/domain/questionnaires/responses';
import { daysBetween } from '@ivf/domain/time/dates';
import type { ReactNode } from 'react';
import { useFormats } from '../../ui/formats';
import { Line, Row, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { answerText } from './question-words';

const DAYS_SHOWN = 7;

/** A check-in's numbers, such as weight, over the last days that she answered this version. */
export function Trends({ assignment }: { assignment: Assignment }): ReactNode {
  const formats = useFormats();
  const days = responsesOf(assignment.revisions)
    .flatMap(({ date, version, answers }) =>
      date && version === assignment.version ? { date, answers } : [],
    )
    .sort((one, other) => daysBetween(other.date, one.date))
    .slice(-DAYS_SHOWN);
  if (days.length < 2) return null;
  return assignment.questions
    .filter(({ type }) => type === 'number')
    .map((question) => (
      <Line key={question.id}>
        <Stack grow gap="xs">
          <Text strong>{question.text}</Text>
          <Row wrap gap="l">
            {days.map(({ date, answers }) => (
              <Stack key={date} gap="none">
                <Hint>{formats.date(date)}</Hint>
                <Text>{answerText(question, answers[question.id])}</Text>
              </Stack>
            ))}
          </Row>
        </Stack>
      </Line>
    ));
}
