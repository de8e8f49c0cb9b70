import type { PlanDose } from '@ivf/domain/doses/records';
import { isAhead } from '@ivf/domain/doses/standing';
import { loggedByOther } from '@ivf/domain/partners/sharing';
import type { Plan } from '@ivf/domain/plans/records';
import { type Instant, latest } from '@ivf/domain/time/instants';
import { type ReactNode, useState } from 'react';
import { useUser } from '../data/session';
import { useGo } from '../navigation/routes';
import { Button } from '../ui/Button';
import { useFormats } from '../ui/formats';
import { useWording } from '../ui/language';
import { Stack } from '../ui/layout';
import { Banner } from '../ui/notices';
import { DoseCard } from './DoseCard';
import { useDoseActions } from './useDoseActions';
import { patientWording } from './wording';

/** The next drug takes the card's place, where a double tap must not log it too. */
const SETTLE_MS = 1000;

/** The dose to take next, under the one that was last taken. */
export function NextDose({
  plan,
  doses,
  now,
}: {
  plan: Plan;
  doses: PlanDose[];
  now: Instant;
}): ReactNode {
  const [words, formats, go, user] = [
    useWording(patientWording),
    useFormats('own'),
    useGo(),
    useUser(),
  ];
  const { log, mayUndo, prompts } = useDoseActions(plan.doses);
  const [settling, setSettling] = useState(false);

  const next = doses.find((dose) => isAhead(dose, now));
  const taken = doses.filter(({ logState }) => logState === 'taken');
  const lastAt = latest(taken.map(({ loggedAt }) => loggedAt));
  const last = taken.findLast(({ loggedAt }) => loggedAt === lastAt);
  const by = last && loggedByOther(last, user);

  async function take(dose: PlanDose): Promise<void> {
    setSettling(true);
    await log(dose, { state: 'taken' });
    setTimeout(() => setSettling(false), SETTLE_MS);
  }

  return (
    <>
      {last?.timingWarning && <Banner tone="amber" text={words.outside(last.minutesOutside)} />}
      {last && lastAt && (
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
      {prompts}
      {next && (
        <DoseCard
          dose={next}
          lead={`${now < next.scheduledAt ? words.next : words.dueNow} · ${formats.time(next.scheduledAt)}`}
        >
          <Stack gap="xs">
            <Button
              kind="inverse"
              icon="done"
              label={words.markTaken}
              busy={settling}
              onPress={() => take(next)}
            />
            <Button
              kind="inverseQuiet"
              label={user.role === 'patient' ? words.otherOptions : words.details}
              onPress={() => go.navigate('Dose', { id: next.id })}
            />
          </Stack>
        </DoseCard>
      )}
    </>
  );
}
