import { submitResponse } from '@ivf/contract/assignments';
import { answer } from '@ivf/contract/questionnaires';
import type { Answers, Assignment, Question } from '@ivf/domain/questionnaires/records';
import { responseOn } from '@ivf/domain/questionnaires/responses';
import { readAnswer, typedAnswer } from '@ivf/domain/questionnaires/typing';
import type { PlainDate } from '@ivf/domain/time/dates';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useConnection } from '../../data/session';
import { useAskToLeave } from '../../navigation/useAskToLeave';
import { useFormats } from '../../ui/formats';
import { useForm } from '../../ui/forms/useForm';
import { useWording } from '../../ui/language';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { QuestionField } from './QuestionField';
import { questionnaireWording } from './wording';

interface Props {
  assignment: Assignment;
  date: PlainDate | null;
  onSent: (clientId: string, answers: Answers) => void;
  onBack: () => void;
}

/** Fields go by position, since the form would read a dot in a question's id as a path. */
const fieldAt = (index: number): string => `q${index}`;

/** Throws with a message for each field that cannot be read. */
function answersIn(
  questions: Question[],
  typed: Record<string, string>,
  unreadable: string,
): Answers {
  const fields = questions.map((question, index) => {
    const read = z.string().transform((text): unknown => readAnswer(question, text));
    const readable = read.refine((value) => value !== null, unreadable);
    return [fieldAt(index), readable.pipe(answer.optional())] as const;
  });
  const read = z.object(Object.fromEntries(fields)).parse(typed);
  return Object.fromEntries(
    questions.flatMap(({ id }, index) => {
      const value = read[fieldAt(index)];
      return value === undefined ? [] : [[id, value]];
    }),
  );
}

export function AnswerForm({ assignment, date, onSent, onBack }: Props): ReactNode {
  const words = useWording(questionnaireWording);
  const formats = useFormats();
  const { write, device } = useConnection();
  const { questionnaireId, cycleId, version, title, questions, revisions } = assignment;
  const response = responseOn(revisions, date);
  // An answer to another version may have meant something else.
  const before = response?.version === version ? response.answers : {};

  const form = useForm(
    Object.fromEntries(questions.map(({ id }, index) => [fieldAt(index), typedAnswer(before[id])])),
    async (typed, confirm) => {
      const answers = answersIn(questions, typed, words.unreadable);
      const clientId = device.randomId();
      const body = submitResponse.body.parse({ clientId, cycleId, version, date, answers });
      const blank = questions.filter(({ id, type }) => type !== 'text' && !(id in answers));
      const ask = { title: words.blankTitle, lines: blank.map(({ text }) => text) };
      if (blank.length > 0 && !(await confirm({ ...ask, yes: words.sendAnyway }))) return;
      await write('answer', { params: { id: questionnaireId }, body }).catch(() => {
        throw new Error(words.notStored);
      });
      onSent(clientId, answers);
    },
  );

  useAskToLeave(form);

  return (
    <Screen title={title} onBack={onBack}>
      <Stack gap="none">
        <Hint>
          {date ? words.forDay(formats.date(date)) : words.due(formats.date(assignment.dueAt))}
        </Hint>
        {assignment.sample && <Hint>{words.sample}</Hint>}
      </Stack>
      <Stack gap="xl">
        {questions.map((question, index) => (
          <QuestionField key={question.id} question={question} {...form.field(fieldAt(index))} />
        ))}
      </Stack>
      {form.footer(response ? words.update : words.send)}
    </Screen>
  );
}
