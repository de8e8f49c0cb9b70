import type { DoseLog as Log, LogFlag, PlanDose } from '@ivf/domain/doses/records';
import { isOnPlan } from '@ivf/domain/doses/standing';
import { stateAt } from '@ivf/domain/doses/state';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { type Formats, useFormats } from '../../ui/formats';
import { Line, Section, Stack } from '../../ui/layout';
import { Badge } from '../../ui/notices';
import { Empty } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { type Chart, inCycle } from './chart';
import { PhonedDoseSheet } from './PhonedDoseSheet';

const STATES = {
  due: { word: 'Due', tone: 'accent' },
  snoozed: { word: 'Snoozed', tone: 'accent' },
  taken: { word: 'Taken', tone: 'green' },
  skipped: { word: 'Skipped', tone: 'amber' },
  missed: { word: 'Missed', tone: 'red' },
} as const;

const FLAGS: Record<LogFlag, string> = {
  early: 'before the window opened',
  heard_after_stop: 'taken before the stop, heard of after it',
  too_soon: 'soon after another dose',
  outdated: 'her screen showed an outdated amount',
  withdrawn: 'the dose had been withdrawn',
  after_stop: 'after the stop',
  by_phone: 'reported by phone',
  doubled: 'somebody else had logged it too',
};

function told(
  { state, loggedAt, receivedAt, skipReason, flags, authorName }: Log,
  formats: Formats,
): string {
  const logged = formats.moment(loggedAt);
  const received = formats.moment(receivedAt);
  const what = `${state === 'due' ? 'Undone' : STATES[state].word} ${logged}`;
  return [
    what,
    skipReason,
    logged !== received && `received ${received}`,
    ...flags.map((flag) => FLAGS[flag]),
    authorName && `logged by ${authorName}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function DoseLog(chart: Chart): ReactNode {
  const formats = useFormats();
  const [phoned, setPhoned] = useState<PlanDose | null>(null);
  const doses = inCycle(chart, chart.plan.doses)
    .filter((dose) => dose.logs.length > 0 || (isOnPlan(dose) && dose.date <= chart.today))
    .reverse();
  return (
    <>
      <Section title="Dose log">
        {doses.length === 0 && <Empty text="No doses have been due yet." />}
        {doses.map((dose) => (
          <Line key={dose.id}>
            <Stack gap="none" grow>
              <Text
                size="small"
                strong
              >{`${formats.moment(dose.scheduledAt)} · ${dose.name} ${formats.amount(dose)}`}</Text>
              {dose.timingWarning && (
                <Hint strong colour="amber">{`${dose.minutesOutside} min outside the window`}</Hint>
              )}
              {dose.logs.map((log) => (
                <Hint key={log.clientId}>{told(log, formats)}</Hint>
              ))}
            </Stack>
            <Stack gap="none" style={{ alignItems: 'flex-end' }}>
              {isOnPlan(dose) ? (
                <Badge {...STATES[stateAt(dose, chart.now)]} />
              ) : (
                <Hint>Withdrawn</Hint>
              )}
              {chart.editable &&
                (dose.logState !== 'taken' ||
                  dose.critical ||
                  dose.timingWarning ||
                  dose.logs.at(-1)?.flags.includes('by_phone')) && (
                  <Button
                    kind="quiet"
                    label="By phone"
                    spoken={`By phone: ${dose.name}, ${formats.moment(dose.scheduledAt)}`}
                    onPress={() => setPhoned(dose)}
                  />
                )}
            </Stack>
          </Line>
        ))}
      </Section>
      {phoned && <PhonedDoseSheet dose={phoned} onClose={() => setPhoned(null)} />}
    </>
  );
}
