import type { Feature } from '../../platform/feature';
import { closedAlerts, openAlerts } from './lists';
import { resolve } from './resolve';
import { alertSchema } from './tables';

export const alerts: Feature = {
  migrations: [alertSchema],
  routes: [openAlerts, closedAlerts, resolve],
};
