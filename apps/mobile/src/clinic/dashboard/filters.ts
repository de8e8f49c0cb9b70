import { getDashboard } from '@ivf/contract/status';
import { type Route, useNavigationState } from '@react-navigation/native';
import type { z } from 'zod';

/** What was searched for is not among them: a name stays out of the browser's history. */
const filters = getDashboard.query.pick({
  level: true,
  nurseId: true,
  phase: true,
  awaitsUpdate: true,
});

export type Filters = z.infer<typeof filters>;

/** What the dashboard's address narrows it to. A mistyped address lists everyone. */
export function filtersOf(route: Pick<Route<string>, 'params'> | undefined): Filters {
  return filters.safeParse(route?.params).data ?? {};
}

/** For a screen that lies over the dashboard. */
export function useDashboardFilters(): Filters {
  return filtersOf(
    useNavigationState(({ routes }) =>
      routes[0]?.state?.routes.find(({ name }) => name === 'Dashboard'),
    ),
  );
}
