import { isUrgent } from '@ivf/domain/questionnaires/answers';
import { type Question, SCALE_TOP } from '@ivf/domain/questionnaires/records';
import { readAnswer } from '@ivf/domain/questionnaires/typing';
import type { ReactNode } from 'react';
import { ChoiceField, TextField } from '../../ui/forms/fields';
import type { Bound } from '../../ui/forms/useForm';
import { useWording } from '../../ui/language';
import { Stack } from '../../ui/layout';
import { PhoneClinic } from '../PhoneClinic';
import { questionnaireWording } from './wording';

const SCALE = Object.fromEntries(Array.from({ length: SCALE_TOP + 1 }, (_, at) => [at, `${at}`]));

/** An urgent answer tells her to phone as she gives it, before anything is sent. */
export function QuestionField({
  question,
  onSubmit,
  ...field
}: Bound<string> & { question: Question }): ReactNode {
  const words = useWording(questionnaireWording);
  const { type, text: label, unit } = question;
  const controls = {
    yesno: <ChoiceField label={label} options={words.yesNo} {...field} />,
    scale: <ChoiceField label={label} hint={words.scale} options={SCALE} {...field} />,
    number: (
      <TextField label={unit ? `${label} (${unit})` : label} inputMode="decimal" {...field} />
    ),
    text: <TextField label={label} multiline {...field} />,
  };
  return (
    <Stack gap="s">
      {controls[type]}
      {isUrgent(question, readAnswer(question, field.value) ?? undefined) && (
        <PhoneClinic text={words.urgent} />
      )}
    </Stack>
  );
}
