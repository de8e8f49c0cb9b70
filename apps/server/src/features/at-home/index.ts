import type { Feature } from '../../platform/feature';
import { quickReportRoute } from './quick-reports';
import { siteRoute } from './sites';
import { stockRoute } from './supplies';
import { atHomeSchema } from './tables';

/** What only she and her partner can know: her supplies, her injection sites, and what has happened. */
export const atHome: Feature = {
  migrations: [atHomeSchema],
  routes: [stockRoute, siteRoute, quickReportRoute],
};
