import type { PlanDose } from '@ivf/domain/doses/records';
import { logThatStands } from '@ivf/domain/doses/standing';
import { loggedByOther } from '@ivf/domain/partners/sharing';
import { isOffPlan } from '@ivf/domain/status/flags';
import { latest } from '@ivf/domain/time/instants';
import type { ReactNode } from 'react';
import { useUser } from '../data/session';
import { Button } from '../ui/Button';
import { useFormats } from '../ui/formats';
import { useWording } from '../ui/language';
import { Banner } from '../ui/notices';
import { PhoneClinic } from './PhoneClinic';
import type { DoseActions } from './useDoseActions';
import { patientWording } from './wording';

/** The dose that was last taken, with anything that she should know about its log. */
export function LastTaken({
  doses,
  actions: { log, mayUndo },
}: {
  doses: PlanDose[];
  actions: DoseActions;
}): ReactNode {
  const [words, formats, user] = [useWording(patientWording), useFormats('own'), useUser()];
  const taken = doses.filter(({ logState }) => logState === 'taken');
  const lastAt = latest(taken.map(({ loggedAt }) => loggedAt));
  const last = taken.findLast(({ loggedAt }) => loggedAt === lastAt);
  if (!last || !lastAt) return null;

  const by = loggedByOther(last, user);
  const standing = logThatStands(last);
  return (
    <>
      {last.timingWarning && <Banner tone="amber" text={words.outside(last.minutesOutside)} />}
      {standing && isOffPlan(standing) && (
        <PhoneClinic tone="amber" text={() => words.offPlan(last.name)} />
      )}
      <Banner
        tone="green"
        text={words.takenAt(last.name, formats.time(lastAt)) + (by ? ` (${by})` : '')}
        action={
          mayUndo(last) && (
            <Button kind="quiet" label={words.undo} onPress={() => log(last, { state: 'due' })} />
          )
        }
      />
    </>
  );
}
