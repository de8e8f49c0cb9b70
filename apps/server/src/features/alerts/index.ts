import type { Feature } from '../../platform/feature';
import { claimRoutes } from './claims';
import { closedAlerts, openAlerts } from './lists';
import { onCallRoutes } from './on-call';
import { sendPages } from './paging';
import { resolve } from './resolve';
import { alertSchema } from './tables';

export const alerts: Feature = {
  migrations: [alertSchema],
  routes: [openAlerts, closedAlerts, resolve, ...claimRoutes, ...onCallRoutes],
  sweeps: [sendPages],
};
