import type { PlanDose } from '@ivf/domain/doses/records';
import { calledOff, movedCritical } from '@ivf/domain/partners/news';
import type { Plan } from '@ivf/domain/plans/records';
import type { Instant } from '@ivf/domain/time/instants';
import type { ReactNode } from 'react';
import { useFormats } from '../../ui/formats';
import { useWording } from '../../ui/language';
import { Banner } from '../../ui/notices';
import { useTriggerTime } from '../../ui/useTriggerTime';
import { partnerWording } from './wording';

/** For a partner whom she has chosen to remind of doses, and who may give the next. */
export function PartnerNews({ plan, now }: { plan: Plan; now: Instant }): ReactNode {
  const words = useWording(partnerWording);
  const formats = useFormats('own');
  const triggerTime = useTriggerTime(now, 'own');
  const say = ({ scheduledAt: at }: PlanDose): string => formats.beside(at, triggerTime(at));
  const moved = movedCritical(plan.doses, now).map((dose) => words.moved(dose.name, say(dose)));
  const off = calledOff(plan, now).map(
    (dose) => `${dose.name}, ${formats.beside(dose.scheduledAt)}`,
  );
  if (plan.partners[0]?.doseReminders === 'none') return null;
  // Apart, so that "do not give" is never read as being about a dose that has moved.
  return (
    <>
      {moved.length > 0 && <Banner tone="amber" text={moved.join('\n')} />}
      {off.length > 0 && <Banner tone="amber" text={[words.calledOff, ...off].join('\n')} />}
    </>
  );
}
