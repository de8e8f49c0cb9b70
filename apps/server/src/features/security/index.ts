import type { Feature } from '../../platform/feature';
import { authenticatorRoutes } from './authenticator';
import { lockRoutes } from './lock';
import { passwordRoutes } from './passwords';
import { policyRoutes } from './policy';
import { sessionRoutes } from './sessions';
import { securitySchema } from './tables';

export const security: Feature = {
  migrations: [securitySchema],
  routes: [
    ...passwordRoutes,
    ...sessionRoutes,
    ...lockRoutes,
    ...authenticatorRoutes,
    ...policyRoutes,
  ],
};
