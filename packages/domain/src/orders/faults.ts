import { type Method, type Route, ROUTE_OF } from './records';
import type { Dosing, Regimen } from './schedule';

export interface Fault {
  field: string;
  message: string;
}

function hasStrayTime({ doseAt = {}, times }: Dosing): boolean {
  return Object.keys(doseAt).some((time) => !times.includes(time));
}

/** What is wrong between the fields of an order that are each valid. */
export function faultsOf(order: Regimen & { route: Route; method?: Method | null }): Fault[] {
  const { startDate, endDate, steps = [], holds = [], method, route } = order;
  const checks: [boolean, string, string][] = [
    [endDate !== null && endDate < startDate, 'endDate', 'The end is before the start'],
    [hasStrayTime(order), 'doseAt', 'Give amounts only for the times of the order'],
    [steps.some(hasStrayTime), 'steps', 'Give amounts only for the times of the step'],
    [
      steps.some(({ from }, index) => from <= (steps[index - 1]?.from ?? startDate)),
      'steps',
      'Each change must come after the start and after the change before it',
    ],
    [
      steps.some(({ from }) => endDate !== null && from > endDate),
      'steps',
      'The order ends before this change',
    ],
    [holds.some(({ from, to }) => to < from), 'holds', 'A hold ends before it starts'],
    [!!method && ROUTE_OF[method] !== route, 'method', 'This does not go with the route'],
  ];
  return checks.filter(([wrong]) => wrong).map(([, field, message]) => ({ field, message }));
}
