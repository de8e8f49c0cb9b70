import { expect, test } from 'vitest';
import { steadyRows } from './steadyRows';

const row = (patientId, level = 'green') => ({ patientId, level });
const shown = [row('ada'), row('bo'), row('cy')];

test('one change makes one new row, although the others move down', () => {
  const rows = steadyRows(shown, [row('cy', 'red'), row('ada'), row('bo')], false);
  expect(rows.map(({ patientId }) => patientId)).toEqual(['cy', 'ada', 'bo']);
  expect(rows.filter((one) => !shown.includes(one))).toEqual([row('cy', 'red')]);
});

test('under her pointer a row changes where it stands', () => {
  expect(steadyRows(shown, [row('di', 'red'), row('cy', 'red'), row('bo')], true)).toEqual([
    row('ada'),
    row('bo'),
    row('cy', 'red'),
    row('di', 'red'),
  ]);
});

test('a patient who is on two pages is drawn once, as the later page has her', () => {
  expect(steadyRows([], [row('ada', 'red'), row('ada')], false)).toEqual([row('ada')]);
});
