import { cautionsOf } from '../orders/cautions';
import type { Medication } from '../orders/records';
import { dateAt } from '../time/zones';
import { type Move, type Records, stepsToFollow } from './follow';
import type { AppliedProtocol } from './records';

/** What staff must confirm about the drugs that a move orders, beside hers as it leaves them. */
export function cautionsOfMove(applied: AppliedProtocol, records: Records, move: Move): string[] {
  const steps = stepsToFollow(applied, records, move);
  const hers = records.medications.flatMap((medication): Medication | [] => {
    const step = steps.find((one) => 'medication' in one && one.medication === medication);
    if (step?.step === 'reschedule') return { ...medication, schedule: step.schedule };
    return step ? [] : medication;
  });
  return steps.flatMap((step) =>
    step.step === 'prescribe'
      ? cautionsOf(
          { rxcui: null, ...step.drug, schedule: step.schedule },
          hers,
          dateAt(move.now, move.zone),
        )
      : [],
  );
}
