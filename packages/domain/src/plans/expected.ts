import { leavesNoEmbryo, standingReport } from '../results/embryos';
import { isBadNews } from '../results/outcomes';
import type { ClinicEvent, Plan } from './records';

export type Foreseen = Pick<Plan, 'cycles' | 'events' | 'embryoReports' | 'outcomes'>;

/** Her visits, but for the estimates of a cycle that has ended badly or has no embryo left. */
export function expectedEvents(plan: Foreseen): ClinicEvent[] {
  const hasEnded = (cycleId: string): boolean =>
    leavesNoEmbryo(standingReport(plan, cycleId)) ||
    plan.outcomes.some((outcome) => outcome.cycleId === cycleId && isBadNews(outcome));
  return plan.events.filter(({ cycleId, estimated }) => !estimated || !hasEnded(cycleId));
}
