import { assignQuestionnaire } from '@ivf/contract/assignments';
import { listQuestionnaires } from '@ivf/contract/questionnaires';
import type { Assignment } from '@ivf/domain/questionnaires/records';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useAction, useList } from '../../data/queries';
import { useFormats } from '../../ui/formats';
import { CheckField, ChoiceField } from '../../ui/forms/fields';
import { PickerField } from '../../ui/forms/PickerField';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import { Row } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { LoadState } from '../../ui/Screen';
import { type Chart, inCycle, useCycleId } from '../patient-detail/chart';

interface Props {
  chart: Chart;
  assignment?: Assignment;
  onClose: () => void;
}

const typedAssignment = assignQuestionnaire.body.extend({
  questionnaireId: z.uuid('Choose a questionnaire'),
});

export function AssignSheet({ chart, assignment, onClose }: Props): ReactNode {
  const assign = useAction(assignQuestionnaire);
  const cycleId = useCycleId(chart);
  const formats = useFormats();
  const list = useList(listQuestionnaires, { query: { limit: 200 } });
  const initial = {
    questionnaireId: assignment?.questionnaireId ?? '',
    daily: !!assignment?.until,
    dueAt: assignment?.dueAt ?? chart.today,
    until: assignment?.until ?? '',
  };
  const form = useForm(initial, async ({ daily, until, ...values }) => {
    const body = typedAssignment.parse({ ...values, until: daily ? until : null });
    await assign.mutateAsync({ params: { id: await cycleId(body.dueAt) }, body });
    onClose();
  });

  const { daily, questionnaireId } = form.values;
  const offered = (list.data ?? []).filter(({ archived }) => !archived);
  const heldOf = (id: string): Assignment | undefined =>
    inCycle(chart, chart.plan.assignments).find((one) => one.questionnaireId === id);
  const held = heldOf(questionnaireId);
  const choose = (id: string): void => {
    const until = heldOf(id)?.until;
    form.field('questionnaireId').onChange(id);
    if (!until || until < chart.today) return;
    form.field('daily').onChange(true);
    form.field('until').onChange(until);
  };
  const newer =
    held && list.data?.some((one) => one.id === questionnaireId && one.version > held.version);
  return (
    <FormSheet
      title={assignment?.title ?? 'Ask a questionnaire'}
      form={form}
      submit="Assign"
      onClose={onClose}
    >
      <LoadState query={list} />
      {!assignment && (
        <ChoiceField
          label="Questionnaire"
          options={Object.fromEntries(
            offered.map(({ id, title, sample }) => [id, sample ? `${title} (sample)` : title]),
          )}
          {...form.field('questionnaireId')}
          onChange={choose}
        />
      )}
      {held && !assignment && (
        <Banner text="She already has this one in this cycle. Its dates move, and her answers stay." />
      )}
      {!daily && held?.until && held.until >= chart.today && (
        <Banner
          tone="amber"
          text={`She is asked it every day until ${formats.date(held.until)}. Saving it as a single one ends that.`}
        />
      )}
      {!daily && held?.revisions.some(({ date }) => date === null) && (
        <Banner
          tone="amber"
          text="She has answered it, and will not be asked again. To ask again, choose every day, with the same first and last day."
        />
      )}
      {newer && <Banner text="It has been edited since. She gets the new version." />}
      <CheckField label="Ask it every day" {...form.field('daily')} />
      <Row wrap gap="m">
        <PickerField
          grow
          mode="date"
          label={daily ? 'First day' : 'Due date'}
          {...form.field('dueAt')}
        />
        {daily && <PickerField grow mode="date" label="Last day" {...form.field('until')} />}
      </Row>
    </FormSheet>
  );
}
