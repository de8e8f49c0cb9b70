import { expect, test } from 'vitest';
import { ROUTES } from '../orders/records';
import { FORMULARY, searchFormulary } from './search';

test('the formulary has over 100 coded products, each once, with a route', () => {
  const codes = FORMULARY.flatMap(({ rxcui }) => rxcui ?? []);
  expect(codes.length).toBeGreaterThan(100);
  expect(new Set(codes).size).toBe(codes.length);
  for (const { route } of FORMULARY) expect(ROUTES).toContain(route);
});

test.each([
  ['Gonal-f', 'Gonal-f'],
  ['gonalf', 'Gonal-f'],
  [' GONAL F ', 'Gonal-f'],
  ['menotropins', 'Menopur'],
  ['hCG', 'Ovidrel'],
  ['PIO', 'Progesterone in oil'],
  ['progesterone in oil', 'Progesterone in oil'],
  ['relix', 'Ganirelix'],
  ['Rekovelle', 'Follitropin delta'],
])('"%s" finds %s first', (query, plainName) => {
  expect(searchFormulary(query)[0].plainName).toBe(plainName);
});

test('words may come in any order, with a strength', () => {
  expect(searchFormulary('200 progesterone')[0].rxcui).toBe('312641');
  expect(searchFormulary('patch').map(({ unit }) => unit)).toContain('patch');
});

test('Lupron finds the daily vial first, and every depot says that it is one', () => {
  const found = searchFormulary('lupron');
  expect(found[0].rxcui).toBe('545835');
  const branded = found.filter(({ name }) => name.includes('[Lupron]'));
  expect(branded).toHaveLength(2);
  for (const { plainName } of branded) expect(plainName).toMatch(/Depot.*long-acting/);
});

test.each(['', '(', 'no such drug'])('"%s" finds nothing', (query) => {
  expect(searchFormulary(query)).toEqual([]);
});
