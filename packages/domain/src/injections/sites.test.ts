import { expect, test } from 'vitest';
import { may, takenDose } from '../../test/records';
import { AREAS, SITES, sitesFor, siteUses, suggestedSite } from './sites';

const [SKIN, MUSCLE, UNSAID] = [
  { method: 'subcutaneous' },
  { method: 'intramuscular' },
  { method: null, name: 'Gonal-f' },
];
const used = (dose, ...sites) => sites.map((site) => ({ site, dose }));

test('a site counts once its dose is taken, in the order of taking', () => {
  const doses = [
    takenDose('11 08:00'),
    takenDose('10 08:00'),
    takenDose('12 08:00', { logState: 'skipped' }),
  ];
  const sites = doses.map(({ id }, index) => ({ doseId: id, site: SITES[index] }));
  expect(siteUses({ doses, sites })).toMatchObject([
    { site: SITES[1], usedAt: may('10 08:00') },
    { site: SITES[0] },
  ]);
});

test('the site that has rested longest is next, in the area that she last used for such an injection', () => {
  expect([SKIN, MUSCLE, UNSAID].map((dose) => sitesFor(dose).length)).toEqual([6, 2, 8]);
  expect([SKIN, MUSCLE, UNSAID].map((dose) => suggestedSite([], dose))).toEqual([
    'belly_lower_left',
    'buttock_left',
    undefined,
  ]);
  const round = used(SKIN, ...AREAS.belly, 'belly_lower_left');
  expect(suggestedSite([...round, ...used(MUSCLE, 'buttock_left')], SKIN)).toBe(
    'belly_lower_right',
  );
  expect(suggestedSite([...round, ...used(SKIN, 'thigh_left')], SKIN)).toBe('thigh_right');
  expect(suggestedSite([...used(UNSAID, 'buttock_left'), ...round], UNSAID)).toBe('buttock_right');
});
