import { createProtocol, updateProtocol } from '@ivf/contract/protocols';
import { hoursBefore } from '@ivf/contract/triggers';
import type { Protocol, Template } from '@ivf/domain/protocols/records';
import { USUAL_HOURS_BEFORE } from '@ivf/domain/triggers/records';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useAction } from '../../data/queries';
import { TextField } from '../../ui/forms/fields';
import { typedNumber } from '../../ui/forms/typed';
import { useForm } from '../../ui/forms/useForm';
import { Banner } from '../../ui/notices';
import { Screen } from '../../ui/Screen';
import { TriggerDrugList } from '../triggers/TriggerDrugList';
import { AnchorList } from './AnchorList';
import { DrugList } from './DrugList';
import { pointText } from './points';
import { ArticleList, QuestionnaireList } from './ReadingLists';
import { VisitList } from './VisitList';

const BLANK: Template = {
  anchors: [],
  drugs: [],
  visits: [],
  questionnaires: [],
  articles: [],
  trigger: null,
};

interface Props {
  /** What the form starts from: the protocol to change or to copy, or nothing. */
  protocol?: Protocol;
  copying?: boolean;
  onSaved: (id: string) => void;
  onClose: () => void;
}

export function ProtocolEditor({ protocol, copying, onSaved, onClose }: Props): ReactNode {
  const create = useAction(createProtocol);
  const update = useAction(updateProtocol);
  const { trigger, ...lists } = protocol?.template ?? BLANK;
  const changing = copying ? undefined : protocol;
  const form = useForm(
    {
      ...lists,
      name: protocol ? `${protocol.name}${copying ? ' (copy)' : ''}` : '',
      medications: trigger?.medications ?? [],
      hours: String(trigger?.hoursBefore ?? USUAL_HOURS_BEFORE),
    },
    async ({ name, medications, hours, ...template }) => {
      const typed = z.object({ hours: typedNumber(hoursBefore) }).parse({ hours });
      const usual = medications.length > 0 ? { hoursBefore: typed.hours, medications } : null;
      const body = createProtocol.body.parse({ name, template: { ...template, trigger: usual } });
      const saved = await (changing
        ? update.mutateAsync({
            params: { id: changing.id },
            body: { ...body, baseVersion: changing.version },
          })
        : create.mutateAsync({ body }));
      onSaved(saved.id);
    },
  );
  const anchors = ['start' as const, ...form.values.anchors.map(({ anchor }) => anchor)];
  const days = { anchors, when: pointText };
  return (
    <Screen title={changing ? 'Edit protocol' : 'New protocol'} onBack={() => form.leave(onClose)}>
      {changing?.approvedAt && (
        <Banner text="Saving takes the approval away until a doctor gives it again. Cycles under way do not change." />
      )}
      <TextField label="Name" {...form.field('name')} />
      <AnchorList anchors={anchors} {...form.field('anchors')} />
      <DrugList {...days} {...form.field('drugs')} />
      <TriggerDrugList {...form.field('medications')} />
      {form.values.medications.length > 0 && (
        <TextField
          label="Trigger: hours before retrieval"
          inputMode="decimal"
          {...form.field('hours')}
        />
      )}
      <VisitList {...days} {...form.field('visits')} />
      <QuestionnaireList {...days} {...form.field('questionnaires')} />
      <ArticleList {...days} {...form.field('articles')} />
      {form.footer('Save protocol')}
    </Screen>
  );
}
