import type { ReactNode } from 'react';
import { useArticles } from '../../data/articles';
import { type RootParams, useBack } from '../../navigation/routes';
import { useWording } from '../../ui/language';
import { Markdown } from '../../ui/markdown/Markdown';
import { Banner } from '../../ui/notices';
import { LoadState, Screen } from '../../ui/Screen';
import { questionnaireWording } from '../questionnaires/wording';
import { resourceWording } from './wording';

export function ArticleScreen({ route }: { route: { params: RootParams['Article'] } }): ReactNode {
  const words = useWording(resourceWording);
  const { sample } = useWording(questionnaireWording);
  const query = useArticles();
  const article = query.data?.items.find(({ id }) => id === route.params.id);
  return (
    <Screen title={article?.title ?? words.resources} onBack={useBack()}>
      {!article && <LoadState query={query} />}
      {!article && query.data && <Banner text={words.gone} />}
      {article?.sample && <Banner text={sample} />}
      {article && <Markdown text={article.bodyMarkdown} />}
    </Screen>
  );
}
