import { question as questionSchema } from '@ivf/contract/questionnaires';
import type { Question, QuestionType } from '@ivf/domain/questionnaires/records';
import { readAnswer, typedAnswer } from '@ivf/domain/questionnaires/typing';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { ChoiceField, TextField } from '../../ui/forms/fields';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { TYPE_NAMES } from './question-words';

interface Props {
  question?: Question;
  onSave: (question: Question) => void;
  onClose: () => void;
}

const URGENT_MEANS = 'She is told to phone, she turns red, and whoever is on call is paged.';

function typedRule({ urgentWhen: rule }: Pick<Question, 'urgentWhen'>): string {
  return typedAnswer(rule && ('equals' in rule ? rule.equals : rule.atLeast));
}

function ruleOf(type: QuestionType, typed: string): object | undefined {
  const value = readAnswer({ type }, typed);
  if (value === undefined) return undefined;
  // A number that cannot be read is left for the schema to refuse.
  return type === 'yesno' ? { equals: value } : { atLeast: value ?? -1 };
}

export function QuestionSheet({ question, onSave, onClose }: Props): ReactNode {
  const initial = {
    text: question?.text ?? '',
    type: question?.type ?? 'yesno',
    unit: question?.unit ?? '',
    urgentWhen: typedRule(question ?? {}),
  };
  const form = useForm(initial, async ({ text, type, unit, urgentWhen }) => {
    // The API allows rules that this form cannot write, and those survive other edits.
    const ruleKept = type === initial.type && urgentWhen === initial.urgentWhen;
    const saved = await questionSchema.parseAsync({
      id: question?.id ?? randomUUID(),
      text,
      type,
      unit: (type === 'number' && unit.trim()) || undefined,
      urgentWhen: ruleKept ? question?.urgentWhen : ruleOf(type, urgentWhen),
    });
    onSave(saved);
    onClose();
  });
  const { type } = form.values;
  const urgent = form.field('urgentWhen');
  return (
    <FormSheet title="Question" form={form} submit="Keep question" onClose={onClose}>
      <TextField label="What she is asked" autoFocus {...form.field('text')} />
      <ChoiceField
        label="Answer"
        options={TYPE_NAMES}
        value={type}
        onChange={(chosen) => {
          form.field('type').onChange(chosen);
          if (chosen !== type) urgent.onChange('');
        }}
      />
      {type === 'number' && (
        <TextField label="Unit (optional)" autoCapitalize="none" {...form.field('unit')} />
      )}
      {type === 'yesno' && (
        <ChoiceField
          label="Urgent answer"
          hint={URGENT_MEANS}
          options={{ '': 'Neither', yes: 'Yes', no: 'No' }}
          {...urgent}
        />
      )}
      {(type === 'scale' || type === 'number') && (
        <TextField
          label="Urgent from (optional)"
          hint={`At this answer or above. ${URGENT_MEANS}`}
          inputMode="decimal"
          {...urgent}
        />
      )}
    </FormSheet>
  );
}
