import type { Feature } from '../../platform/feature';
import { cycleRoutes } from './cycles';
import { diaryRoutes } from './diary';
import { readingRoutes } from './reading';
import { planSchema } from './tables';
import { todayRoute } from './today';

export const plans: Feature = {
  migrations: [planSchema],
  routes: [...cycleRoutes, ...diaryRoutes, ...readingRoutes, todayRoute],
};
