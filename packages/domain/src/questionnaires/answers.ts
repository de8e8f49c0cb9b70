import { type Answer, type Answers, type Question, SCALE_TOP } from './records';

/** Whether a question of this type can have this answer. */
export function fits({ type }: Pick<Question, 'type'>, answer: Answer): boolean {
  if (type === 'yesno') return typeof answer === 'boolean';
  if (type === 'text') return typeof answer === 'string';
  if (typeof answer !== 'number' || answer < 0) return false;
  return type === 'number' || (Number.isInteger(answer) && answer <= SCALE_TOP);
}

/** Whether any answer could meet the question's rule. One that none can would be a silent alarm. */
export function canBeUrgent(question: Pick<Question, 'type' | 'urgentWhen'>): boolean {
  const rule = question.urgentWhen;
  return !!rule && fits(question, 'equals' in rule ? rule.equals : rule.atLeast);
}

export function isUrgent({ urgentWhen }: Question, answer: Answer | undefined): boolean {
  if (!urgentWhen) return false;
  if ('equals' in urgentWhen) return answer === urgentWhen.equals;
  return typeof answer === 'number' && answer >= urgentWhen.atLeast;
}

export function urgentQuestions(questions: readonly Question[], answers: Answers): Question[] {
  return questions.filter((question) => isUrgent(question, answers[question.id]));
}
