import type { Form, Question } from './records';

const alarm = (id: string, text: string): Question => ({
  id,
  type: 'yesno',
  text,
  urgentWhen: { equals: true },
});

/** Written by a model and checked by no clinician. Each clinic gets a copy to correct and approve. */
export const SAMPLE_QUESTIONNAIRES = {
  'ohss-check-in': {
    title: 'Daily check-in: symptoms and weight',
    questions: [
      { id: 'weight', type: 'number', text: 'Your weight this morning', unit: 'kg' },
      alarm('gain', 'Have you gained more than 1 kg (2 lb) since yesterday?'),
      { id: 'bloating', type: 'scale', text: 'How bloated is your belly?' },
      { id: 'pain', type: 'scale', text: 'How strong is any pain?', urgentWhen: { atLeast: 7 } },
      alarm('vomiting', 'Have you been vomiting?'),
      alarm('urine', 'Is your urine dark, or much less than usual?'),
      alarm('breath', 'Are you short of breath, or do you have chest or calf pain?'),
      alarm('other', 'Have you fainted, had a fever or bled heavily?'),
      { id: 'more', type: 'text', text: 'Anything else that your team should know?' },
    ],
  },
  wellbeing: {
    title: 'How treatment is going',
    questions: [
      { id: 'injections', type: 'scale', text: 'How hard are you finding the injections?' },
      { id: 'supplies', type: 'yesno', text: 'Do you have enough medication for three more days?' },
      { id: 'talk', type: 'yesno', text: 'Would you like to talk to a counsellor?' },
      alarm('pain', 'Are you in severe pain?'),
      { id: 'more', type: 'text', text: 'Anything else that your team should know?' },
    ],
  },
} satisfies Record<string, Pick<Form, 'title' | 'questions'>>;
