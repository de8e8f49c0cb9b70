import { byCategory, searchArticles, suggestedArticles } from '@ivf/domain/library/browse';
import type { Article } from '@ivf/domain/library/records';
import { liveAssignments } from '@ivf/domain/questionnaires/asking';
import { toInstant } from '@ivf/domain/time/instants';
import { dateAt } from '@ivf/domain/time/zones';
import { type ReactNode, useState } from 'react';
import { useArticles } from '../../data/articles';
import { usePlan } from '../../data/plan';
import { useNow } from '../../data/useNow';
import { useGo } from '../../navigation/routes';
import { useFormats } from '../../ui/formats';
import { TextField } from '../../ui/forms/fields';
import { useWording } from '../../ui/language';
import { Section } from '../../ui/layout';
import { LinkLine } from '../../ui/LinkLine';
import { LoadState, Screen } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { questionnaireWording } from '../questionnaires/wording';
import { patientWording } from '../wording';
import { resourceWording } from './wording';

function Shelf({ title, articles }: { title: string; articles: Article[] }): ReactNode {
  const [words, go] = [useWording(resourceWording), useGo()];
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

export function ResourcesScreen(): ReactNode {
  const [words, { lastUpdated }] = [useWording(resourceWording), useWording(patientWording)];
  const { questionnaires } = useWording(questionnaireWording);
  const [query, { plan }, { time }, now, go] = [
    useArticles(),
    usePlan(),
    useFormats('own'),
    useNow(),
    useGo(),
  ];
  const [typed, setTyped] = useState('');
  const articles = query.data?.items ?? [];
  const found = searchArticles(articles, typed);
  return (
    <Screen title={words.resources} onRefresh={query.refetch}>
      <LoadState query={query} />
      {plan && liveAssignments(plan).length > 0 && (
        <Section>
          <LinkLine title={questionnaires} onPress={() => go.navigate('Questionnaires')} />
        </Section>
      )}
      {articles.length > 0 && (
        <TextField label={words.search} inputMode="search" value={typed} onChange={setTyped} />
      )}
      {plan && typed === '' && (
        <Shelf
          title={words.forYou}
          articles={suggestedArticles(articles, plan, dateAt(now, plan.timezone))}
        />
      )}
      {byCategory(found).map(([category, shelved]) => (
        <Shelf key={category} title={category} articles={shelved} />
      ))}
      {query.data && found.length === 0 && (
        <Text colour="muted">{articles.length > 0 ? words.noMatch : words.none}</Text>
      )}
      {query.data && <Hint>{lastUpdated(time(toInstant(query.dataUpdatedAt)))}</Hint>}
    </Screen>
  );
}
