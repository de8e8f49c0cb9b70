import type { Feature } from '../../platform/feature';
import { embryoRoute } from './embryos';
import { holdingRoutes } from './holding';
import { outcomeRoutes } from './outcomes';
import { resultSchema } from './tables';

export const results: Feature = {
  migrations: [resultSchema],
  routes: [embryoRoute, ...outcomeRoutes, ...holdingRoutes],
};
