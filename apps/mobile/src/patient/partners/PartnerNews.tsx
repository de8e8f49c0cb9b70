import { calledOff, movedCritical } from '@ivf/domain/partners/news';
import type { Plan } from '@ivf/domain/plans/records';
import type { Instant } from '@ivf/domain/time/instants';
import type { ReactNode } from 'react';
import { useWording } from '../../ui/language';
import { Banner } from '../../ui/notices';
import { useTriggerTime } from '../../ui/useTriggerTime';
import { partnerWording } from './wording';

/** For a partner whom she has chosen to remind of doses, and who may give the next. */
export function PartnerNews({ plan, now }: { plan: Plan; now: Instant }): ReactNode {
  const [words, say] = [useWording(partnerWording), useTriggerTime(now, 'own')];
  if (plan.partners[0]?.doseReminders === 'none') return null;
  return [
    ...movedCritical(plan.doses, now).map((dose) => words.moved(dose.name, say(dose.scheduledAt))),
    ...calledOff(plan, now).map((dose) => words.calledOff(dose.name, say(dose.scheduledAt))),
  ].map((text) => <Banner key={text} tone="amber" text={text} />);
}
