import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findingText, readFollicles, readQuantity } from './typing';
import { converted } from './units';

const estradiol = (typed) => readQuantity('estradiol', typed, 'pg/mL');

test.each([
  ['850', 850, 'pg/mL', null],
  [' < 5 ', 5, 'pg/mL', '<'],
  ['>3000', 3000, 'pg/mL', '>'],
  ['0', 0, 'pg/mL', null],
  ['12,5', 12.5, 'pg/mL', null],
  ['3 120 PMOL/l', 3120, 'pmol/L', null],
])('reads %j', (typed, value, unit, comparator) => {
  expect(estradiol(typed)).toEqual({ value: { kind: 'estradiol', value, unit, comparator } });
});

test.each([
  ['1,500', /1500 or 1.5/],
  ['-4', /Give a number/],
  ['high', /Give a number/],
  ['12 mIU/mL', /pg\/mL or/],
])('refuses %j', (typed, message) => expect(estradiol(typed).problem).toMatch(message));

test('converts between the two systems and keeps the comparator', () => {
  expect(converted(estradiol('<100').value, 'si')).toEqual({
    kind: 'estradiol',
    value: 367.1,
    unit: 'pmol/L',
    comparator: '<',
  });
  const progesterone = readQuantity('progesterone', '31.8 nmol/L', 'ng/mL').value;
  expect(converted(progesterone, 'conventional')).toMatchObject({ value: 10, unit: 'ng/mL' });
  expect(readQuantity('progesterone', '2 µg/L', 'ng/mL').value.unit).toBe('mcg/L');
});

test('a value that needs no conversion is not rounded', () => {
  const hcg = readQuantity('hcg', '123456', 'mIU/mL').value;
  expect(converted(hcg, 'si')).toMatchObject({ value: 123456, unit: 'IU/L' });
});

test('reads follicles as they are called out', () => {
  expect(readFollicles('12x3, 18mm 16.5;14,13')).toEqual({ value: [18, 16.5, 14, 13, 12, 12, 12] });
  expect(readFollicles('None')).toEqual({ value: [] });
  expect(readFollicles('16,5').problem).toMatch(/16.5 or 16, 5/);
  expect(readFollicles('18x16').problem).toMatch(/one size for each/);
  expect(readFollicles('1816').problem).toMatch(/not a size/);
  expect(readFollicles(',').problem).toMatch(/not a size/);
});

test('what a field shows reads back the same', () => {
  fc.assert(
    fc.property(fc.nat(9_999_999), fc.constantFrom('<', '>', null), (thousandths, comparator) => {
      const finding = { kind: 'estradiol', value: thousandths / 1000, unit: 'pg/mL', comparator };
      expect(estradiol(findingText(finding))).toEqual({ value: finding });
    }),
  );
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 10, max: 400 })), (tenths) => {
      const sizes = tenths.map((size) => size / 10).sort((one, other) => other - one);
      expect(readFollicles(findingText({ kind: 'follicles_left', sizes }))).toEqual({
        value: sizes,
      });
    }),
  );
});

test.each([
  ['lining', '50', 'mm', undefined],
  ['lining', '95', 'mm', 'No lining is 95 mm thick. Is a decimal point missing?'],
  ['lining', '9 cm', 'mm', 'No lining is 9 cm thick. Is a decimal point missing?'],
  ['estradiol', '95', 'pg/mL', undefined],
])('%s of %s', (kind, typed, unit, problem) => {
  expect(readQuantity(kind, typed, unit).problem).toBe(problem);
});
