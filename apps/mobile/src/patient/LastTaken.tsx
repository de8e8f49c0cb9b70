import type { PlanDose } from '@ivf/domain/doses/records';
import { needsReview } from '@ivf/domain/doses/review';
import { logThatStands } from '@ivf/domain/doses/standing';
import { loggedByOther } from '@ivf/domain/partners/sharing';
import { isOffPlan } from '@ivf/domain/status/flags';
import { type Instant, latest, minutesBetween } from '@ivf/domain/time/instants';
import type { ReactNode } from 'react';
import { useUser } from '../data/session';
import { Button } from '../ui/Button';
import { useFormats } from '../ui/formats';
import { useWording } from '../ui/language';
import { Banner } from '../ui/notices';
import { PhoneClinic } from './PhoneClinic';
import type { DoseActions } from './useDoseActions';
import { patientWording } from './wording';

/** After this its Undo is on the dose's own screen, and not above her next dose. */
const FRESH_MIN = 60;

/** The dose that was last taken, with anything that she should know about its log. */
export function LastTaken({
  doses,
  now,
  actions: { log, mayUndo },
}: {
  doses: PlanDose[];
  now: Instant;
  actions: DoseActions;
}): ReactNode {
  const words = useWording(patientWording);
  const formats = useFormats('own');
  const user = useUser();
  const taken = doses.filter(({ logState }) => logState === 'taken');
  const lastAt = latest(taken.map(({ loggedAt }) => loggedAt));
  const last = taken.findLast(({ loggedAt }) => loggedAt === lastAt);
  if (!last || !lastAt) return null;

  const by = loggedByOther(last, user);
  const standing = logThatStands(last);
  const isFresh = !!standing && minutesBetween(standing.receivedAt, now) < FRESH_MIN;
  // Today has already told her to phone about it.
  const isTold = needsReview(last, now);
  return (
    <>
      {last.timingWarning && isFresh && !isTold && (
        <Banner tone="amber" text={words.outside(last.minutesOutside)} />
      )}
      {standing && isOffPlan(standing) && !isTold && (
        <PhoneClinic tone="amber" text={() => words.offPlan(last.name)} />
      )}
      {isFresh && (
        <Banner
          tone="green"
          text={words.takenAt(last.name, formats.time(lastAt)) + (by ? ` (${by})` : '')}
          action={
            mayUndo(last) && (
              <Button kind="quiet" label={words.undo} onPress={() => log(last, { state: 'due' })} />
            )
          }
        />
      )}
    </>
  );
}
