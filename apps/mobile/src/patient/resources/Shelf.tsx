import type { Article } from '@ivf/domain/library/records';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/routes';
import { useWording } from '../../ui/language';
import { Section } from '../../ui/layout';
import { LinkLine } from '../../ui/LinkLine';
import { resourceWording } from './wording';

export function Shelf({ title, articles }: { title: string; articles: Article[] }): ReactNode {
  const words = useWording(resourceWording);
  const go = useGo();
  return (
    articles.length > 0 && (
      <Section title={title}>
        {articles.map(({ id, title, sample }) => (
          <LinkLine
            key={id}
            title={title}
            about={sample ? words.sample : null}
            onPress={() => go.navigate('Article', { id })}
          />
        ))}
      </Section>
    )
  );
}
