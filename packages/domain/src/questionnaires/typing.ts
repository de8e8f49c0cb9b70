import { amountText, readAmount } from '../typing/amounts';
import type { Answer, Question } from './records';

/** An answer as its field holds it: `yes`, `7`, `61.5` or her words. Empty if there is none. */
export function typedAnswer(answer: Answer | undefined): string {
  if (typeof answer === 'boolean') return answer ? 'yes' : 'no';
  return typeof answer === 'number' ? amountText(answer) : (answer ?? '');
}

/** Undefined for a field that is empty, and null for a number that cannot be read safely. */
export function readAnswer(
  { type, unit = '' }: Pick<Question, 'type' | 'unit'>,
  typed: string,
): Answer | null | undefined {
  const text = typed.trim();
  if (text === '') return undefined;
  if (type === 'text') return text;
  if (type === 'yesno') return text === 'yes';
  // She may repeat the question's unit, but another unit is another number.
  const hasUnit = unit !== '' && text.toLowerCase().endsWith(unit.toLowerCase());
  const number = hasUnit ? text.slice(0, -unit.length).trim() : text;
  if (/^0+([.,]0*)?$/.test(number)) return 0;
  const reading = readAmount(number);
  return 'value' in reading ? reading.value : null;
}
