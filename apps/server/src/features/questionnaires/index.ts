import type { Feature } from '../../platform/feature';
import { assignmentRoutes } from './assign';
import { formRoutes } from './forms';
import { responseRoutes } from './responses';
import { questionnaireSchema } from './tables';

export const questionnaires: Feature = {
  migrations: [questionnaireSchema],
  routes: [...formRoutes, ...assignmentRoutes, ...responseRoutes],
};
