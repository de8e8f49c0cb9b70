import type { Dose } from '../doses/records';
import type { Method } from '../orders/records';
import type { Plan } from '../plans/records';
import type { Instant } from '../time/instants';

/** The sites of each area, in the order of their rotation. Left and right are her own. */
export const AREAS = {
  belly: ['belly_lower_left', 'belly_lower_right', 'belly_upper_left', 'belly_upper_right'],
  thighs: ['thigh_left', 'thigh_right'],
  buttocks: ['buttock_left', 'buttock_right'],
} as const;
export const SITES = [...AREAS.belly, ...AREAS.thighs, ...AREAS.buttocks] as const;
export type Site = (typeof SITES)[number];

/** Where one dose goes in. It counts as used once the dose is taken. */
export interface SiteChoice {
  doseId: string;
  site: Site;
  chosenAt: Instant;
}

type Area = readonly Site[];

/** The usual area comes first. */
const AREAS_OF: Partial<Record<Method, Area[]>> = {
  subcutaneous: [AREAS.belly, AREAS.thighs],
  intramuscular: [AREAS.buttocks],
};

/** All of them, where the order does not say how it is injected. */
export function sitesFor({ method }: Pick<Dose, 'method'>): readonly Site[] {
  return (method && AREAS_OF[method]?.flat()) ?? SITES;
}

export interface SiteUse {
  site: Site;
  dose: Dose;
  usedAt: Instant;
}

/** Oldest first. */
export function siteUses({ sites, doses }: Pick<Plan, 'sites' | 'doses'>): SiteUse[] {
  return sites
    .flatMap(({ doseId, site }) => {
      const dose = doses.find(({ id, logState }) => id === doseId && logState === 'taken');
      return dose?.loggedAt ? { site, dose, usedAt: dose.loggedAt } : [];
    })
    .sort((one, other) => one.usedAt.localeCompare(other.usedAt));
}

/**
 * The site that has rested longest, in the area that she last used for such an injection. The app
 * does not guess between skin and muscle, so an order that names neither waits for her first site.
 */
export function suggestedSite(
  uses: readonly SiteUse[],
  { method, name }: Pick<Dose, 'method' | 'name'>,
): Site | undefined {
  const last = uses.findLast(({ dose }) => (method ? dose.method === method : dose.name === name));
  const areas: Area[] = Object.values(AREAS);
  const area = last
    ? areas.find((one) => one.includes(last.site))
    : method && AREAS_OF[method]?.[0];
  const lastUse = (site: Site): number => uses.findLastIndex((use) => use.site === site);
  return area?.reduce((best, site) => (lastUse(site) < lastUse(best) ? site : best));
}
