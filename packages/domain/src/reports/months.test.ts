import { expect, test } from 'vitest';
import { monthStarts } from './months';

test('the months of a report end with the start of the next', () => {
  expect(monthStarts('2027-01-31', 2)).toEqual(['2026-12-01', '2027-01-01', '2027-02-01']);
});
