import {
  approveQuestionnaire,
  createQuestionnaire,
  getQuestionnaire,
  updateQuestionnaire,
} from '@ivf/contract/questionnaires';
import type { Questionnaire } from '@ivf/domain/questionnaires/records';
import { type ReactNode, useState } from 'react';
import { useAction, useRoute } from '../../data/queries';
import { type RootParams, useBack } from '../../navigation/routes';
import { CheckField, TextField } from '../../ui/forms/fields';
import { useForm } from '../../ui/forms/useForm';
import { LoadState, Screen } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { SampleNotice } from '../SampleNotice';
import { QuestionList } from './QuestionList';

function Builder({ stored }: { stored?: Questionnaire }): ReactNode {
  const create = useAction(createQuestionnaire);
  const update = useAction(updateQuestionnaire);
  const approve = useAction(approveQuestionnaire);
  const back = useBack();
  // The version on screen, whatever a later fetch brings.
  const [{ title = '', questions = [], archived = false, version: baseVersion = 1 }] = useState<
    Partial<Questionnaire>
  >(stored ?? {});
  const form = useForm({ title, questions, archived }, async (values) => {
    const body = createQuestionnaire.body.parse(values);
    await (stored
      ? update.mutateAsync({ params: { id: stored.id }, body: { ...values, ...body, baseVersion } })
      : create.mutateAsync({ body }));
    back();
  });
  const unchanged = JSON.stringify(form.values) === JSON.stringify({ title, questions, archived });

  return (
    <Screen title={stored?.title ?? 'New questionnaire'} onBack={() => form.leave(back)}>
      {stored?.sample && (
        <SampleNotice
          error={approve.error}
          onApprove={
            unchanged
              ? () => approve.mutate({ params: { id: stored.id }, body: { baseVersion } })
              : undefined
          }
        />
      )}
      <TextField label="Title" {...form.field('title')} />
      <QuestionList {...form.field('questions')} />
      {stored && (
        <>
          <CheckField label="Archived: no longer offered" {...form.field('archived')} />
          <Hint>
            A patient who already has it keeps her version until it is assigned to her again. Past
            answers stay with the questions that she read.
          </Hint>
        </>
      )}
      {form.footer('Save questionnaire')}
    </Screen>
  );
}

export function NewQuestionnaireScreen(): ReactNode {
  return <Builder />;
}

export function BuilderScreen({
  route,
}: {
  route: { params: RootParams['Questionnaire'] };
}): ReactNode {
  const query = useRoute(getQuestionnaire, { params: { id: route.params.id } });
  const back = useBack();
  // A copy from an earlier visit may be a version behind.
  if (query.data && query.isFetchedAfterMount) return <Builder stored={query.data} />;
  return (
    <Screen title="Questionnaire" onBack={back}>
      <LoadState query={query} />
    </Screen>
  );
}
