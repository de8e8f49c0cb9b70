import { byCategory } from '@ivf/domain/library/browse';
import type { ReactNode } from 'react';
import { useArticles } from '../../data/articles';
import { useUser } from '../../data/session';
import { useBack, useGo } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { Section } from '../../ui/layout';
import { LinkLine } from '../../ui/LinkLine';
import { Badge } from '../../ui/notices';
import { LoadState, Screen } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';

export function LibraryScreen(): ReactNode {
  const query = useArticles();
  const { role } = useUser();
  const { moment } = useFormats();
  const go = useGo();
  const add = role === 'manager' && (
    <Button
      kind="main"
      icon="add"
      label="New"
      spoken="New article"
      onPress={() => go.navigate('NewArticle')}
    />
  );
  return (
    <Screen title="Library" onBack={useBack()} action={add} onRefresh={query.refetch}>
      <LoadState query={query} />
      {query.data?.items.length === 0 && (
        <Text colour="muted">No articles yet. The manager writes them.</Text>
      )}
      {byCategory(query.data?.items ?? []).map(([category, articles]) => (
        <Section key={category} title={category}>
          {articles.map(({ id, title, published, sample, updatedAt }) => (
            <LinkLine
              key={id}
              title={title}
              about={`${sample ? 'Sample · ' : ''}${moment(updatedAt)}`}
              onPress={() => go.navigate('Article', { id })}
            >
              {published ? <Badge tone="green" word="Published" /> : <Hint>Draft</Hint>}
            </LinkLine>
          ))}
        </Section>
      ))}
    </Screen>
  );
}
