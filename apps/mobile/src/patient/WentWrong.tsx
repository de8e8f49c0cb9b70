import type { Dose } from '@ivf/domain/doses/records';
import { needsReview } from '@ivf/domain/doses/review';
import type { Instant } from '@ivf/domain/time/instants';
import type { ReactNode } from 'react';
import { useWording } from '../ui/language';
import { PhoneClinic } from './PhoneClinic';
import { reportWording } from './reports/wording';
import { patientWording } from './wording';

/** Tells her, once, to phone about the critical doses that were missed, skipped or mistimed. */
export function WentWrong({ doses, now }: { doses: Dose[]; now: Instant }): ReactNode {
  const { wentWrong } = useWording(patientWording);
  const { phoneNow } = useWording(reportWording);
  const faults = doses
    .filter((dose) => needsReview(dose, now))
    .map(({ logState, name }) =>
      wentWrong[logState === 'taken' || logState === 'skipped' ? logState : 'missed'](name),
    );
  return (
    faults.length > 0 && (
      <PhoneClinic text={(phone) => [...new Set(faults), phoneNow(phone)].join(' ')} />
    )
  );
}
