import { createArticle, deleteArticle, updateArticle } from '@ivf/contract/articles';
import { byCategory } from '@ivf/domain/library/browse';
import type { Article } from '@ivf/domain/library/records';
import { type ReactNode, useState } from 'react';
import { useArticles } from '../../data/articles';
import { useAction } from '../../data/queries';
import { useBack } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { CheckField, ChoiceField, TextField } from '../../ui/forms/fields';
import { useForm } from '../../ui/forms/useForm';
import { Line, Row, Section, Stack } from '../../ui/layout';
import { Markdown } from '../../ui/markdown/Markdown';
import { Banner } from '../../ui/notices';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { COLUMN, useWidth } from '../../ui/theme';
import { useConfirm } from '../../ui/useConfirm';
import { SampleNotice } from '../SampleNotice';

const BLANK = {
  title: '',
  category: '',
  bodyMarkdown: '',
  topic: 'general',
  guideFor: '',
  published: false,
};
const TOPICS = {
  general: 'To everyone',
  pregnancy: 'Only during a pregnancy',
  support: 'Also on Today after bad news',
};
const MARKDOWN = '## Heading, **bold**, - list, > note, [words](https://…). Pictures become links.';
const BODY_LINES = 16;

function Delete({ article, onDeleted }: { article: Article; onDeleted: () => void }): ReactNode {
  const deletion = useAction(deleteArticle);
  const [confirm, dialog] = useConfirm();
  async function remove(): Promise<void> {
    const lines = ['This cannot be undone. To hide it for now, unpublish it instead.'];
    if (await confirm({ title: `Delete ${article.title}?`, lines, yes: 'Delete article' })) {
      deletion.mutate({ params: { id: article.id } }, { onSuccess: onDeleted });
    }
  }
  return (
    <>
      {deletion.error && <Banner tone="red" text={`Not deleted. ${deletion.error.message}`} />}
      <Button kind="quiet" label="Delete" onPress={remove} />
      {dialog}
    </>
  );
}

export function ArticleEditor({ article }: { article?: Article }): ReactNode {
  const create = useAction(createArticle);
  const update = useAction(updateArticle);
  const back = useBack();
  const beside = useWidth() !== 'phone';
  const library = useArticles().data?.items ?? [];
  // The version on screen, whatever a later fetch brings.
  const [opened] = useState(article);
  const initial = opened ? { ...opened, guideFor: opened.guideFor.join('\n') } : BLANK;
  const form = useForm<typeof BLANK>(initial, async (values) => {
    const guideFor = values.guideFor.split(/[\n;]|, /).filter((name) => name.trim() !== '');
    const body = createArticle.body.parse({ ...values, guideFor });
    await (opened
      ? update.mutateAsync({
          params: { id: opened.id },
          body: { ...body, baseVersion: opened.version },
        })
      : create.mutateAsync({ body }));
    back();
  });
  const categories = Object.fromEntries(byCategory(library).map(([name]) => [name, name]));
  const [Panes, pane] = beside ? [Row, { flex: 1, maxWidth: COLUMN }] : [Stack, {}];

  return (
    <Screen wide title={opened?.title ?? 'New article'} onBack={() => form.leave(back)}>
      <Panes gap="xl" style={beside && { alignItems: 'flex-start' }}>
        <Stack gap="l" style={pane}>
          {article?.sample && <SampleNotice error={null} />}
          <TextField label="Title" {...form.field('title')} />
          <Stack gap="s">
            <TextField label="Category" {...form.field('category')} />
            <Chips label="Categories in use" options={categories} {...form.field('category')} />
          </Stack>
          <TextField
            label="Text"
            hint={MARKDOWN}
            multiline
            lines={BODY_LINES}
            {...form.field('bodyMarkdown')}
          />
          <TextField
            label="Step-by-step guide for (optional)"
            hint="One drug on each line, named as in its orders. Its doses then open this article."
            multiline
            lines={2}
            {...form.field('guideFor')}
          />
          <ChoiceField label="Shown" options={TOPICS} {...form.field('topic')} />
          <CheckField label="Published: patients can read it" {...form.field('published')} />
          {form.footer('Save article')}
          {opened && <Delete article={opened} onDeleted={back} />}
        </Stack>
        <Stack style={pane}>
          <Section title="Preview">
            <Line>
              <Stack grow>
                <Text size="title">{form.values.title}</Text>
                <Markdown
                  text={
                    form.values.bodyMarkdown || 'What you write shows here as she will read it.'
                  }
                />
              </Stack>
            </Line>
          </Section>
        </Stack>
      </Panes>
    </Screen>
  );
}
