import type { Feature } from '../../platform/feature';
import { protocolCycleRoutes } from './cycles';
import { protocolRoutes } from './library';
import { protocolSchema } from './tables';

export const protocols: Feature = {
  migrations: [protocolSchema],
  routes: [...protocolRoutes, ...protocolCycleRoutes],
};
