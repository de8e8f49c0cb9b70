import { listArticles, MAX_ARTICLES } from '@ivf/contract/articles';
import { listQuestionnaires } from '@ivf/contract/questionnaires';
import type { Anchor, Point } from '@ivf/domain/protocols/anchors';
import type { Template } from '@ivf/domain/protocols/records';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useRoute } from '../../data/queries';
import { CheckField, ChoiceField } from '../../ui/forms/fields';
import { FormSheet, useForm } from '../../ui/forms/useForm';
import type { ListProps } from './DrugList';
import { ItemList, type ItemSheetProps } from './ItemList';
import { pointAsTyped, PointField, typedPoint } from './points';

interface Reading {
  id: string;
  on: Point;
  until?: Point | null;
}

const typedReading = z.object({
  id: z.string().min(1, 'Choose one'),
  on: typedPoint,
  until: typedPoint.nullable(),
});
const ALL = { query: { limit: MAX_ARTICLES } };

interface Choices {
  noun: 'Questionnaire' | 'Article';
  /** By id; undefined until they have loaded. */
  titles: Record<string, string> | undefined;
}

function ReadingSheet({
  item,
  noun,
  titles = {},
  anchors,
  onSave,
  onClose,
}: ItemSheetProps<Reading> & Choices & { anchors: readonly Anchor[] }): ReactNode {
  const form = useForm(
    {
      id: item?.id ?? '',
      on: pointAsTyped(item?.on),
      until: pointAsTyped(item?.until ?? item?.on),
      daily: !!item?.until,
    },
    ({ daily, until, ...values }) =>
      onSave(typedReading.parse({ ...values, until: daily ? until : null })),
  );
  return (
    <FormSheet title={noun} form={form} submit={`Keep ${noun.toLowerCase()}`} onClose={onClose}>
      <ChoiceField label="Which one" options={titles} {...form.field('id')} />
      <PointField label="Day" anchors={anchors} {...form.field('on')} />
      {noun === 'Questionnaire' && (
        <CheckField label="Ask again each day" {...form.field('daily')} />
      )}
      {form.values.daily && (
        <PointField label="Last day" anchors={anchors} {...form.field('until')} />
      )}
    </FormSheet>
  );
}

function ReadingList({
  value,
  anchors,
  when,
  noun,
  titles,
  ...list
}: ListProps<Reading> & Choices): ReactNode {
  return (
    <ItemList
      {...list}
      title={`${noun}s`}
      noun={noun.toLowerCase()}
      items={value}
      describe={({ id, on, until }) => [
        titles ? (titles[id] ?? `Deleted ${noun.toLowerCase()}`) : noun,
        until ? `Each day, ${when(on)} → ${when(until)}` : when(on),
      ]}
    >
      {(sheet) => <ReadingSheet {...sheet} {...{ noun, titles, anchors }} />}
    </ItemList>
  );
}

export function QuestionnaireList({
  value,
  onChange,
  ...list
}: ListProps<Template['questionnaires'][number]>): ReactNode {
  const all = useRoute(listQuestionnaires, ALL).data?.items;
  const usable = all?.filter(
    ({ id, archived }) => !archived || value.some((one) => one.questionnaireId === id),
  );
  return (
    <ReadingList
      {...list}
      noun="Questionnaire"
      titles={usable && Object.fromEntries(usable.map(({ id, title }) => [id, title]))}
      value={value.map(({ questionnaireId, ...days }) => ({ id: questionnaireId, ...days }))}
      onChange={
        onChange &&
        ((items) =>
          onChange(items.map(({ id, on, until = null }) => ({ questionnaireId: id, on, until }))))
      }
    />
  );
}

export function ArticleList({
  value,
  onChange,
  ...list
}: ListProps<Template['articles'][number]>): ReactNode {
  const all = useRoute(listArticles, ALL).data?.items;
  return (
    <ReadingList
      {...list}
      noun="Article"
      titles={
        all &&
        Object.fromEntries(
          all.map(({ id, title, published }) => [
            id,
            published ? title : `${title} (not published)`,
          ]),
        )
      }
      value={value.map(({ articleId, on }) => ({ id: articleId, on }))}
      onChange={
        onChange && ((items) => onChange(items.map(({ id, on }) => ({ articleId: id, on }))))
      }
    />
  );
}
