import { expect, test } from 'vitest';
import { clinicZone } from './clinic';

test.each([
  ['america/new_york', 'America/New_York'],
  [' New York ', 'America/New_York'],
  ['utc', 'UTC'],
  ['EST', undefined],
  ['Atlantis', undefined],
])('a clinic’s zone typed as %j is %s', (typed, zone) => {
  expect(clinicZone.safeParse(typed).data).toBe(zone);
});
