import type { Feature } from '../../platform/feature';
import { cycleRoutes } from './cycles';
import { diaryRoutes } from './diary';
import { readingRoutes } from './reading';
import { planSchema } from './tables';

export const plans: Feature = {
  migrations: [planSchema],
  routes: [...cycleRoutes, ...diaryRoutes, ...readingRoutes],
};
