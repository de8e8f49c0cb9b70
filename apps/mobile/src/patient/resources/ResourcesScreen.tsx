import { byCategory, fitFor, searchArticles, suggestedArticles } from '@ivf/domain/library/browse';
import { liveAssignments } from '@ivf/domain/questionnaires/asking';
import { presentOutcome } from '@ivf/domain/results/outcomes';
import { dateAt } from '@ivf/domain/time/zones';
import { type ReactNode, useState } from 'react';
import { useArticles } from '../../data/articles';
import { usePlan } from '../../data/plan';
import { useNow } from '../../data/useNow';
import { useGo } from '../../navigation/routes';
import { SearchField } from '../../ui/forms/SearchField';
import { useWording } from '../../ui/language';
import { Section } from '../../ui/layout';
import { LinkLine } from '../../ui/LinkLine';
import { LoadState, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { questionnaireWording } from '../questionnaires/wording';
import { LastUpdated } from '../freshness';
import { Shelf } from './Shelf';
import { resourceWording } from './wording';

export function ResourcesScreen(): ReactNode {
  const words = useWording(resourceWording);
  const { questionnaires } = useWording(questionnaireWording);
  const query = useArticles();
  const { plan } = usePlan();
  const now = useNow();
  const go = useGo();
  const [typed, setTyped] = useState('');
  const outcome = plan ? presentOutcome(plan, dateAt(now, plan.timezone)) : null;
  const articles = fitFor(query.data?.items ?? [], outcome);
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
        <SearchField label={words.search} value={typed} onChange={setTyped} />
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
      {query.data && <LastUpdated at={query.dataUpdatedAt} />}
    </Screen>
  );
}
