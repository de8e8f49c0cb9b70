import { withdrawOutcome } from '@ivf/contract/results';
import type { Cycle, Plan } from '@ivf/domain/plans/records';
import { carriedOver, standingReport } from '@ivf/domain/results/embryos';
import { wantsCall } from '@ivf/domain/results/holding';
import { pregnancyOn } from '@ivf/domain/results/outcomes';
import { type ReactNode, useState } from 'react';
import { useAction } from '../../data/queries';
import { Funnel, useEmbryoText } from '../../results/Funnel';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { useFormats } from '../../ui/formats';
import { Line, Section, Stack } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { Empty } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { useConfirm } from '../../ui/useConfirm';
import { type Chart, inCycle } from '../patient-detail/chart';
import { EmbryoSheet } from './EmbryoSheet';
import { OUTCOME_NAMES, OutcomeSheet } from './OutcomeSheet';

function Retrieval({
  plan,
  cycle,
  title,
  editable,
}: {
  plan: Plan;
  cycle: Cycle;
  title: string;
  editable: boolean;
}): ReactNode {
  const formats = useFormats();
  const describe = useEmbryoText();
  const report = standingReport(plan, cycle.id);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Section
        title={title}
        action={
          editable && (
            <Button label="Update" spoken={`Update: ${title}`} onPress={() => setOpen(true)} />
          )
        }
      >
        {!report && <Empty text="Nothing reported yet." />}
        {report && (
          <>
            <Funnel report={report} />
            {report.embryos.map(describe).map(([name, about]) => (
              <Fact key={name} label={name} value={about} />
            ))}
            <Fact label="Line for her" value={report.comment} />
            <Fact
              label="Next update"
              value={report.nextUpdateOn && formats.date(report.nextUpdateOn)}
            />
            <Fact
              label={report.held ? 'Held since' : 'She can see this'}
              value={formats.moment(report.reportedAt)}
            />
          </>
        )}
      </Section>
      {open && <EmbryoSheet plan={plan} cycleId={cycle.id} onClose={() => setOpen(false)} />}
    </>
  );
}

function OutcomeSection({ chart, cycle }: { chart: Chart; cycle: Cycle }): ReactNode {
  const formats = useFormats();
  const withdrawal = useAction(withdrawOutcome);
  const [confirm, dialog] = useConfirm();
  const [open, setOpen] = useState(false);
  const [outcome] = inCycle(chart, chart.plan.outcomes);
  const pregnancy = outcome?.transfer && pregnancyOn(chart.today, outcome.transfer);

  async function withdraw(): Promise<void> {
    const lines = [
      'It leaves her screen. Stopped medications and cancelled visits stay as they are.',
    ];
    if (await confirm({ title: 'Withdraw this outcome?', lines, yes: 'Withdraw outcome' }))
      withdrawal.mutate({ params: { id: cycle.id } });
  }

  return (
    <>
      <Section
        title="Outcome"
        action={chart.editable && <Button label="Record outcome" onPress={() => setOpen(true)} />}
      >
        {!outcome && <Empty text="None recorded." />}
        {outcome && (
          <Line>
            <Stack gap="none" grow>
              <Text strong>{OUTCOME_NAMES[outcome.kind]}</Text>
              {pregnancy && (
                <Text>{`${pregnancy.weeks}+${pregnancy.days} weeks, due ${formats.fullDate(pregnancy.dueDate)}`}</Text>
              )}
              <Hint>
                {[formats.moment(outcome.recordedAt), outcome.comment].filter(Boolean).join(' · ')}
              </Hint>
            </Stack>
            {chart.editable && <Button kind="quiet" label="Withdraw" onPress={withdraw} />}
          </Line>
        )}
      </Section>
      {withdrawal.error && <Banner tone="red" text={withdrawal.error.message} />}
      {open && <OutcomeSheet chart={chart} cycle={cycle} onClose={() => setOpen(false)} />}
      {dialog}
    </>
  );
}

/** Results come late, so they can be entered for a closed cycle too. */
export function ResultsPart(chart: Chart): ReactNode {
  const { plan, editable } = chart;
  const cycle = chart.cycle ?? plan.cycles.at(-1);
  if (!cycle) return <Hint>She has no cycle yet.</Hint>;
  const choice = wantsCall(plan.resultChoice)
    ? 'A person calls her first'
    : 'She wants to see results at once';
  return (
    <>
      <Hint>{`${choice}${plan.resultChoice ? '' : ' (she has not chosen yet)'}.`}</Hint>
      <OutcomeSection chart={{ ...chart, cycle }} cycle={cycle} />
      {!cycle.followsCycleId && (
        <Retrieval {...{ plan, cycle, editable }} title="Eggs and embryos" />
      )}
      {carriedOver(plan, cycle).map((earlier) => (
        <Retrieval
          key={earlier.cycle.id}
          {...{ plan, editable }}
          cycle={earlier.cycle}
          title={`From ${earlier.cycle.name}`}
        />
      ))}
    </>
  );
}
