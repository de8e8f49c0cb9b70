import { urgentQuestions } from '@ivf/domain/questionnaires/answers';
import { dateAsked, isAnswerable, liveAssignments } from '@ivf/domain/questionnaires/asking';
import type { Assignment } from '@ivf/domain/questionnaires/records';
import type { PlainDate } from '@ivf/domain/time/dates';
import { dateAt } from '@ivf/domain/time/zones';
import { type ReactNode, useState } from 'react';
import { usePlan, useQueued } from '../../data/plan';
import { useNow } from '../../data/useNow';
import { type RootParams, useBack } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { useFormats } from '../../ui/formats';
import { useWording } from '../../ui/language';
import { Banner } from '../../ui/notices';
import { LoadState, Screen } from '../../ui/Screen';
import { PhoneClinic } from '../PhoneClinic';
import { patientWording } from '../wording';
import { AnswerForm } from './AnswerForm';
import { questionnaireWording } from './wording';

const DELIVERY = {
  pending: { tone: 'amber', says: 'unsent' },
  sent: { tone: 'green', says: 'sent' },
  failed: { tone: 'red', says: 'refused' },
} as const;

function Answering({ assignment, today }: { assignment: Assignment; today: PlainDate }): ReactNode {
  const words = useWording(questionnaireWording);
  const queued = useQueued();
  const back = useBack();
  // Neither midnight nor a new version changes the form under her hands.
  const [opened] = useState({ assignment, date: dateAsked(assignment, today) });
  const [sent, setSent] = useState<{ clientId: string; urgent: boolean } | null>(null);

  if (!sent) {
    return (
      <AnswerForm
        assignment={{ ...opened.assignment, revisions: assignment.revisions }}
        date={opened.date}
        onBack={back}
        onSent={(clientId, answers) => {
          const urgent = urgentQuestions(opened.assignment.questions, answers).length > 0;
          setSent({ clientId, urgent });
        }}
      />
    );
  }
  const item = queued.find(({ clientId }) => clientId === sent.clientId);
  const { tone, says } = DELIVERY[item?.outcome.state ?? 'failed'];
  return (
    <Screen title={assignment.title} onBack={back}>
      {sent.urgent && <PhoneClinic text={words.urgent} />}
      <Banner tone={tone} text={words[says]} />
      <Button kind="main" label={words.done} onPress={back} />
      <Button kind="quiet" label={words.change} onPress={() => setSent(null)} />
    </Screen>
  );
}

export function QuestionnaireScreen({
  route,
}: {
  route: { params: RootParams['Questionnaire'] };
}): ReactNode {
  const words = useWording(questionnaireWording);
  const { gone } = useWording(patientWording);
  const { plan, query } = usePlan();
  const formats = useFormats();
  const now = useNow();
  const back = useBack();
  const today = dateAt(now, formats.zone);
  const assignment = plan && liveAssignments(plan).find(({ id }) => id === route.params.id);
  if (assignment && isAnswerable(assignment, today)) {
    return <Answering key={assignment.id} assignment={assignment} today={today} />;
  }
  return (
    <Screen title={assignment?.title ?? words.questionnaires} onBack={back}>
      <LoadState query={query} />
      {plan && <Banner text={assignment ? words.startsOn(formats.date(assignment.dueAt)) : gone} />}
    </Screen>
  );
}
