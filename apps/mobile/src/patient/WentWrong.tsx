import type { Dose } from '@ivf/domain/doses/records';
import { needsReview } from '@ivf/domain/doses/review';
import type { Instant } from '@ivf/domain/time/instants';
import type { ReactNode } from 'react';
import { useWording } from '../ui/language';
import { PhoneClinic } from './PhoneClinic';
import { reportWording } from './reports/wording';
import { patientWording } from './wording';

/** Tells her to phone about a critical dose that was missed, skipped or mistimed. */
export function WentWrong({ dose, now }: { dose: Dose; now: Instant }): ReactNode {
  const [{ wentWrong }, { phoneNow }] = [useWording(patientWording), useWording(reportWording)];
  if (!needsReview(dose, now)) return null;
  const how = dose.logState === 'taken' || dose.logState === 'skipped' ? dose.logState : 'missed';
  return <PhoneClinic text={(phone) => `${wentWrong[how](dose.name)} ${phoneNow(phone)}`} />;
}
