import type { Order } from './records';

export type Drafted = Pick<Order, 'name' | 'unit' | 'route' | 'schedule' | 'windowMin'> &
  Partial<Order>;

/** The fields of an order alone, with those that were left out at their defaults. */
export function orderOf(draft: Drafted): Order {
  const { name, unit, route, schedule, windowMin, critical = false, callToday = false } = draft;
  const { rxcui = null, method = null, concentration = null } = draft;
  const { instructions = null, ifMissed = null } = draft;
  return {
    name,
    rxcui,
    unit,
    route,
    method,
    concentration,
    schedule,
    windowMin,
    critical,
    callToday,
    instructions,
    ifMissed,
  };
}
