import { listResponses, withdrawAssignment } from '@ivf/contract/assignments';
import { standingOf } from '@ivf/domain/questionnaires/asking';
import type { Assignment } from '@ivf/domain/questionnaires/records';
import { type ReactNode, useState } from 'react';
import { useAction, useList } from '../../data/queries';
import { Button } from '../../ui/Button';
import { type Formats, useFormats } from '../../ui/formats';
import { Line, Row, Section, Stack } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { Empty, LoadState } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { TARGET } from '../../ui/theme';
import { useConfirm } from '../../ui/useConfirm';
import { type Chart, inCycle } from '../patient-detail/chart';
import { AssignSheet } from './AssignSheet';
import { ResponseLine } from './ResponseLine';
import { Trends } from './Trends';

const STANDINGS = {
  upcoming: 'not due yet',
  due: 'not answered yet today',
  overdue: 'overdue',
  answered: 'answered',
};

function termsOf(one: Assignment, today: string, { date }: Formats): string {
  const dates = one.until
    ? `Daily, ${date(one.dueAt)} to ${date(one.until)}`
    : `Due ${date(one.dueAt)}`;
  const standing = one.withdrawnAt ? 'withdrawn' : STANDINGS[standingOf(one, today).standing];
  return [dates, standing, one.sample && 'sample'].filter(Boolean).join(' · ');
}

/** Her questionnaires in the cycle on screen, with her answers and their history. */
export function Answers(chart: Chart): ReactNode {
  const params = { id: chart.plan.patientId };
  const responses = useList(listResponses, { params, query: { limit: 200 } });
  const formats = useFormats();
  const withdrawal = useAction(withdrawAssignment);
  const [confirm, dialog] = useConfirm();
  const [open, setOpen] = useState<{ assignment?: Assignment } | null>(null);
  const assignments = inCycle(chart, chart.plan.assignments);

  async function withdraw({ id, title }: Assignment): Promise<void> {
    const lines = ['She is no longer asked or reminded. Her answers stay.'];
    if (await confirm({ title: `Withdraw ${title}?`, lines, yes: 'Withdraw' })) {
      withdrawal.mutate({ params: { id } });
    }
  }

  const add = chart.editable && (
    <Button
      kind="main"
      icon="add"
      label="Ask"
      spoken="Ask a questionnaire"
      onPress={() => setOpen({})}
    />
  );
  return (
    <>
      <Section title="Questionnaires" action={add}>
        {assignments.length === 0 && <Empty text="She has not been asked any in this cycle." />}
      </Section>
      <LoadState query={responses} />
      {withdrawal.error && (
        <Banner tone="red" text={`Not withdrawn. ${withdrawal.error.message}`} />
      )}
      {assignments.map((one) => (
        <Section key={one.id}>
          <Line>
            <Row grow wrap>
              <Stack gap="none" style={{ flexGrow: 1, flexBasis: 5 * TARGET }}>
                <Text role="heading" aria-level={3} strong>
                  {one.title}
                </Text>
                <Hint>{termsOf(one, chart.today, formats)}</Hint>
              </Stack>
              {chart.editable && !one.withdrawnAt && (
                <Row gap="none">
                  <Button
                    kind="quiet"
                    label="Dates"
                    spoken={`Dates of ${one.title}`}
                    onPress={() => setOpen({ assignment: one })}
                  />
                  <Button
                    kind="quiet"
                    label="Withdraw"
                    spoken={`Withdraw ${one.title}`}
                    onPress={() => withdraw(one)}
                  />
                </Row>
              )}
            </Row>
          </Line>
          <Trends assignment={one} />
          {responses.data
            ?.filter(({ assignmentId }) => assignmentId === one.id)
            .map((response, index) => (
              <ResponseLine key={response.id} response={response} latest={index === 0} />
            ))}
        </Section>
      ))}
      {responses.hasNextPage && (
        <Button label="Show earlier answers" onPress={responses.fetchNextPage} />
      )}
      {open && <AssignSheet chart={chart} {...open} onClose={() => setOpen(null)} />}
      {dialog}
    </>
  );
}
