import type { PlanDose } from '../doses/records';
import { isAhead } from '../doses/standing';
import { DAY_MIN, type Instant, minutesBetween } from '../time/instants';
import { type Moment, occasionsOf } from './generate';
import type { Medication, Schedule } from './records';
import { dosesUnder } from './revise';

type Pair = [Instant, Instant];

function neighbours(doses: { scheduledAt: Instant }[]): Pair[] {
  const moments = doses.map(({ scheduledAt }) => scheduledAt).sort();
  return moments.slice(1).map((at, index) => [moments[index] ?? at, at]);
}

/** Between two doses with the same amounts and times. It is Infinity for a single dose. */
function shortestGapMin({ segments, ...schedule }: Schedule, moment: Moment): number {
  const pairs = segments.flatMap((segment) =>
    neighbours(occasionsOf({ ...schedule, segments: [segment] }, moment)),
  );
  return Math.min(...pairs.map((pair) => minutesBetween(...pair)));
}

/**
 * Two doses that a change of schedule brings within half of the shortest gap that either version
 * has, as when 23:30 becomes 00:30.
 */
export function crowdedBy(
  medication: Medication,
  schedule: Schedule,
  hers: readonly PlanDose[],
  moment: Moment,
): Pair | undefined {
  const pairsOf = (version: Medication): Pair[] =>
    neighbours(
      dosesUnder(version, hers, moment).filter(
        (dose) => dose.logState === 'taken' || isAhead(dose, moment.now),
      ),
    );
  const before = new Set(pairsOf(medication).map(String));
  const usual = Math.min(
    ...[medication.schedule, schedule].map((one) => shortestGapMin(one, moment)),
  );
  return pairsOf({ ...medication, schedule }).find(
    (pair) => !before.has(String(pair)) && minutesBetween(...pair) < Math.min(usual, DAY_MIN) / 2,
  );
}
