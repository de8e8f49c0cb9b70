import type { Cycle } from '@ivf/domain/plans/records';
import { movedAnchors } from '@ivf/domain/protocols/anchors';
import type { Move } from '@ivf/domain/protocols/follow';
import type { AppliedProtocol } from '@ivf/domain/protocols/records';
import { daysBetween } from '@ivf/domain/time/dates';
import { dateAt } from '@ivf/domain/time/zones';
import type { Trigger } from '@ivf/domain/triggers/records';
import { anchorsSetBy, plannedVisit } from '@ivf/domain/triggers/state';
import type { ReactNode } from 'react';
import { useFormats } from '../../ui/formats';
import { Banner } from '../../ui/notices';
import { type Chart, inCycle } from '../patient-detail/chart';
import { MovePreview } from '../protocols/steps';

export interface Treatment {
  chart: Chart;
  cycle: Cycle;
  applied: AppliedProtocol | null;
}

export type Times = Pick<Trigger, 'scheduledAt' | 'retrievalAt'>;

/** A test that is booked for later than this after the retrieval is no leftover of her monitoring. */
const MONITORING_DAYS = 7;

export function moveTo(times: Times, { chart, cycle, applied }: Treatment): Move {
  const zone = chart.plan.timezone;
  const set = anchorsSetBy(times, cycle.anchors, zone);
  const after = movedAnchors(applied?.template.anchors ?? [], cycle.anchors, set, chart.today);
  return { before: cycle.anchors, after, now: chart.now, zone };
}

/** What these times do to the rest of her cycle. */
export function Consequences({ times, ...treatment }: Treatment & { times: Times }): ReactNode {
  const formats = useFormats();
  const { chart, cycle, applied } = treatment;
  const { plan } = chart;
  const retrievalDay = dateAt(times.retrievalAt, plan.timezone);
  const scansAfter = inCycle(chart, plan.events)
    .filter(
      ({ kind, status, estimated }) => kind === 'test' && status === 'scheduled' && !estimated,
    )
    .filter(
      ({ at }) =>
        at > times.scheduledAt &&
        daysBetween(retrievalDay, dateAt(at, plan.timezone)) < MONITORING_DAYS,
    )
    .map(({ title, at }) => `${title}, ${formats.moment(at)}`);
  return (
    <>
      {scansAfter.length > 0 && (
        <Banner
          text={`Still booked after the trigger, unless you cancel: ${scansAfter.join('; ')}`}
        />
      )}
      {applied && (
        <MovePreview
          {...{ applied, plan }}
          move={moveTo(times, treatment)}
          hides={(step) =>
            (step.step === 'move' && step.event.id === plannedVisit(applied, cycle.anchors)) ||
            (step.step === 'reschedule' && !!step.schedule.expectedEnd)
          }
        />
      )}
    </>
  );
}
