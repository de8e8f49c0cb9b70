import type { Moment } from '@ivf/domain/orders/generate';
import { pastDosesOf } from '@ivf/domain/orders/past-doses';
import { regimenOf } from '@ivf/domain/orders/schedule';
import { type Anchors, inOrder } from '@ivf/domain/protocols/anchors';
import {
  hasBegun,
  type Move,
  type Step,
  stepsToFollow,
  visitsLeftBehind,
} from '@ivf/domain/protocols/follow';
import type { AppliedProtocol } from '@ivf/domain/protocols/records';
import type { Plan } from '@ivf/domain/plans/records';
import { dateAt } from '@ivf/domain/time/zones';
import type { ReactNode } from 'react';
import { Fact } from '../../ui/Fact';
import { type Formats, useFormats } from '../../ui/formats';
import { Section } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { Empty } from '../../ui/Screen';
import { scheduleLines } from '../editor/describe';
import { ANCHOR_NAMES } from './points';

/** A drug whose first times are over starts with its next dose, which staff must know. */
export function lateStarts(steps: Step[], moment: Moment, formats: Formats): string[] {
  return steps.flatMap((step) => {
    if (step.step !== 'prescribe' && step.step !== 'reschedule') return [];
    const { schedule } = step;
    const drug = step.step === 'prescribe' ? step.drug : step.medication;
    if ('schedule' in drug && regimenOf(drug.schedule).startDate === regimenOf(schedule).startDate)
      return [];
    const past = pastDosesOf({ critical: false, ...drug, schedule }, moment);
    if (!past) return [];
    const { count, nextAt } = past;
    const start = nextAt && (nextAt <= moment.now ? 'now, with the dose of' : 'on');
    const next = nextAt ? `She starts ${start} ${formats.moment(nextAt)}.` : 'None is left.';
    return `${drug.name}: ${count} of its times ${count === 1 ? 'is' : 'are'} already over. ${next}`;
  });
}

type Said = [what: string, change: string];

function anchorLines(before: Anchors, after: Anchors, formats: Formats): Said[] {
  const said = ({ date, estimated }: { date: string; estimated: boolean }): string =>
    `${estimated ? 'about ' : ''}${formats.date(date)}`;
  return inOrder(after).flatMap(({ anchor, ...is }): Said[] => {
    const was = before[anchor];
    return was && said(was) !== said(is)
      ? [[ANCHOR_NAMES[anchor], `${said(was)} → ${said(is)}`]]
      : [];
  });
}

function stepLine(step: Step, { now, zone }: Moment, formats: Formats): Said {
  const today = dateAt(now, zone);
  switch (step.step) {
    case 'prescribe':
      return [
        `${step.drug.name} is ordered`,
        scheduleLines({ ...step.drug, ...step }, today, formats).join('\n'),
      ];
    case 'reschedule':
      return [
        step.medication.name,
        scheduleLines({ ...step.medication, ...step }, today, formats).join('\n'),
      ];
    case 'stop':
      return [step.medication.name, 'Stops, since it would end before it starts'];
    case 'book':
      return [step.visit.title, formats.moment(step.at)];
    case 'move':
      return [
        step.event.title,
        `${step.event.estimated ? 'about ' : ''}${formats.moment(step.event.at)} → ${step.estimated ? 'about ' : ''}${formats.moment(step.at)}`,
      ];
    case 'assign':
      return ['Questionnaire', `From ${formats.date(step.dueAt)}`];
    case 'suggest':
      return ['Article', `From ${formats.date(step.date)}`];
  }
}

interface Props {
  applied: AppliedProtocol;
  plan: Plan;
  move: Move;
  /** What the form around it already shows. */
  hides?: (step: Step) => boolean;
}

/** All that follows from moving the anchors, before anything is saved. */
export function MovePreview({ applied, plan, move, hides }: Props): ReactNode {
  const formats = useFormats();
  const steps = stepsToFollow(applied, plan, move).filter((step) => !hides?.(step));
  const begun = applied.template.drugs.flatMap(({ start }, index): string[] => {
    const medication = plan.medications.find(({ id }) => id === applied.medicationIds[index]);
    const moves = move.before[start.anchor]?.date !== move.after[start.anchor]?.date;
    return medication && moves && hasBegun(medication, plan, move.now)
      ? [
          `${medication.name} does not move: she has taken a dose, or one is unlogged. To pause it, hold it.`,
        ]
      : [];
  });
  const left = visitsLeftBehind(applied, plan, move).map(
    ({ title, at }) =>
      `${title} stays on ${formats.moment(at)}, since its new time has passed. Move or cancel it yourself.`,
  );
  const lines = [
    ...anchorLines(move.before, move.after, formats),
    // Articles move with their days, which nobody needs to check.
    ...steps.filter(({ step }) => step !== 'suggest').map((step) => stepLine(step, move, formats)),
  ];
  return (
    <>
      {[...begun, ...left, ...lateStarts(steps, move, formats)].map((text) => (
        <Banner key={text} tone="amber" text={text} />
      ))}
      <Section title="What this changes">
        {lines.length === 0 && <Empty text="Nothing else moves." />}
        {lines.map(([label, value], index) => (
          <Fact key={index} label={label} value={value} />
        ))}
      </Section>
    </>
  );
}
