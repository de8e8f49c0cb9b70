import { approveArticle } from '@ivf/contract/articles';
import type { ReactNode } from 'react';
import { useArticles } from '../../data/articles';
import { useAction } from '../../data/queries';
import { useUser } from '../../data/session';
import { type RootParams, useBack } from '../../navigation/routes';
import { Markdown } from '../../ui/markdown/Markdown';
import { Banner } from '../../ui/notices';
import { LoadState, Screen } from '../../ui/Screen';
import { SampleNotice } from '../SampleNotice';
import { ArticleEditor } from './ArticleEditor';

export function NewArticleScreen(): ReactNode {
  return <ArticleEditor />;
}

/** The manager edits it. Other staff read it, and a doctor can approve a sample. */
export function ArticleScreen({ route }: { route: { params: RootParams['Article'] } }): ReactNode {
  const query = useArticles();
  const { role } = useUser();
  const approve = useAction(approveArticle);
  const back = useBack();
  const article = query.data?.items.find(({ id }) => id === route.params.id);
  if (article && role === 'manager') return <ArticleEditor article={article} />;
  return (
    <Screen title={article?.title ?? 'Article'} onBack={back}>
      <LoadState query={query} />
      {!article && query.data && <Banner text="This article has been deleted." />}
      {article?.sample && (
        <SampleNotice
          error={approve.error}
          onApprove={() =>
            approve.mutate({ params: { id: article.id }, body: { baseVersion: article.version } })
          }
        />
      )}
      {article && <Markdown text={article.bodyMarkdown} />}
    </Screen>
  );
}
