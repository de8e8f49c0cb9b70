import type { Answer, Question, QuestionType } from '@ivf/domain/questionnaires/records';
import { SCALE_TOP } from '@ivf/domain/questionnaires/records';

export const TYPE_NAMES: Record<QuestionType, string> = {
  yesno: 'Yes or no',
  scale: `Scale, 0 to ${SCALE_TOP}`,
  number: 'Number',
  text: 'Free text',
};

export function answerText({ type, unit }: Question, answer: Answer | undefined): string {
  if (answer === undefined) return 'Not answered';
  if (typeof answer === 'boolean') return answer ? 'Yes' : 'No';
  return type === 'scale' ? `${answer} of ${SCALE_TOP}` : [answer, unit].join(' ').trim();
}

/** Its type, and which answers are urgent. */
export function aboutQuestion(question: Question): string {
  const { type, unit, urgentWhen: rule } = question;
  const urgent =
    rule &&
    ('equals' in rule
      ? `urgent if ${answerText(question, rule.equals)}`
      : `urgent from ${answerText(question, rule.atLeast)} up`);
  return [TYPE_NAMES[type], unit, urgent].filter(Boolean).join(' · ');
}
