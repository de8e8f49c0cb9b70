import { listQuestionnaires } from '@ivf/contract/questionnaires';
import type { ReactNode } from 'react';
import { useList } from '../../data/queries';
import { useBack, useGo } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/layout';
import { LinkLine } from '../../ui/LinkLine';
import { Badge } from '../../ui/notices';
import { LoadState, Screen } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { useWidth } from '../../ui/theme';

export function QuestionnairesScreen(): ReactNode {
  const list = useList(listQuestionnaires, { query: {} });
  const go = useGo();
  const phone = useWidth() === 'phone';
  const add = (
    <Button
      kind="main"
      icon="add"
      iconOnly={phone}
      label="New"
      spoken="New questionnaire"
      onPress={() => go.navigate('NewQuestionnaire')}
    />
  );
  return (
    <Screen title="Questionnaires" onBack={useBack()} action={add} onRefresh={list.refetch}>
      <LoadState query={list} />
      <Section>
        {list.data?.map(({ id, title, questions: { length }, sample, archived }) => (
          <LinkLine
            key={id}
            title={title}
            about={`${length} ${length === 1 ? 'question' : 'questions'}${archived ? ' · Archived' : ''}`}
            onPress={() => go.navigate('Questionnaire', { id })}
          >
            {sample && <Badge tone="amber" word="Sample" />}
          </LinkLine>
        ))}
      </Section>
      {list.hasNextPage && (
        <Button label="Show more" busy={list.isFetchingNextPage} onPress={list.fetchNextPage} />
      )}
      <Hint>A nurse or doctor assigns one from a patient’s record, under Answers.</Hint>
    </Screen>
  );
}
