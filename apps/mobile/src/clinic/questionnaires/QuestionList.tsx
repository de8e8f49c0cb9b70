import type { Question } from '@ivf/domain/questionnaires/records';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import type { Bound } from '../../ui/forms/useForm';
import { Line, Row, Section, Stack } from '../../ui/layout';
import { Empty } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { TARGET } from '../../ui/theme';
import { aboutQuestion } from './question-words';
import { QuestionSheet } from './QuestionSheet';

export function QuestionList({ value: questions, onChange, error }: Bound<Question[]>): ReactNode {
  /** The place of the question being written; past the end for a new one. */
  const [open, setOpen] = useState<number | null>(null);
  const without = (index: number): Question[] => questions.filter((_, at) => at !== index);
  const put = (rest: Question[], index: number, question: Question): void =>
    onChange([...rest.slice(0, index), question, ...rest.slice(index)]);
  const add = <Button icon="add" label="Add question" onPress={() => setOpen(questions.length)} />;

  return (
    <>
      <Section title="Questions" action={add}>
        {questions.length === 0 && <Empty text="No questions yet." />}
        {questions.map((question, index) => (
          <Line key={question.id}>
            <Row grow wrap style={{ justifyContent: 'flex-end' }}>
              <Stack gap="none" style={{ flexGrow: 1, flexBasis: 5 * TARGET }}>
                <Text strong>{question.text}</Text>
                <Hint>{aboutQuestion(question)}</Hint>
              </Stack>
              <Row gap="none">
                {index > 0 && (
                  <Button
                    kind="quiet"
                    icon="up"
                    iconOnly
                    label={`Move up: ${question.text}`}
                    onPress={() => put(without(index), index - 1, question)}
                  />
                )}
                <Button
                  kind="quiet"
                  label="Edit"
                  spoken={`Edit: ${question.text}`}
                  onPress={() => setOpen(index)}
                />
                <Button
                  kind="quiet"
                  icon="close"
                  iconOnly
                  label={`Remove: ${question.text}`}
                  onPress={() => onChange(without(index))}
                />
              </Row>
            </Row>
          </Line>
        ))}
      </Section>
      {error !== undefined && (
        <Hint role="alert" colour="red">
          {error}
        </Hint>
      )}
      {open !== null && (
        <QuestionSheet
          question={questions[open]}
          onSave={(question) => put(without(open), open, question)}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
