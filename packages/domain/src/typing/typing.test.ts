import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { amountText, formatAmount, readAmount } from './amounts';
import { readTimes } from './times';

describe('an amount', () => {
  test.each([
    ['37,5', 37.5],
    ['.5', 0.5],
    ['0.025', 0.025],
    ['0,25', 0.25],
    ['1.5', 1.5],
    ['.05', 0.05],
    [' 150 ', 150],
    ['150.', 150],
    ['１５０', 150],
    ['10 000', 10_000],
    ['10\u202f000', 10_000],
    ['1,500.5', 1500.5],
    ['1.500,5', 1500.5],
    ['1,000,000', 1_000_000],
  ])('%s is read as %d', (typed, value) => expect(readAmount(typed)).toEqual({ value }));

  test.each([
    ['10,000', '10000 or 10.'],
    ['1.500', '1500 or 1.5.'],
    ['1,500', '1500 or 1.5.'],
  ])('%s is ambiguous, and both readings are offered', (typed, readings) => {
    expect(readAmount(typed).problem).toContain(readings);
  });

  test.each(['', '.', '0', '-5', '1e3', '1 5', '1.2.3', '½', '1/2', '150 mg', '75-150', '0x10'])(
    '"%s" gets a message',
    (typed) => expect(readAmount(typed)).toHaveProperty('problem'),
  );

  test('put in a field is read back the same', () => {
    expect(readAmount(amountText(1.125))).toEqual({ value: 1.125 });
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 1e8 }),
        fc.integer({ min: 0, max: 4 }),
        (digits, places) => {
          const value = digits / 10 ** places;
          expect(readAmount(amountText(value))).toEqual({ value });
        },
      ),
    );
  });

  test('is shown with a leading zero, no trailing zero, and thousands grouped', () => {
    expect(formatAmount(0.05, 'mL')).toBe('0.05 mL');
    expect(formatAmount(1, 'mg')).toBe('1 mg');
    expect(formatAmount(0.0125, 'mg')).toBe('0.0125 mg');
    expect(formatAmount(10_000, 'IU')).toBe('10,000 IU');
    expect(formatAmount(0.25, 'mg', 'de')).toBe('0,25 mg');
  });
});

describe('times', () => {
  test.each([
    ['8pm', ['20:00']],
    ['20.00', ['20:00']],
    ['8:30 P.M.', ['20:30']],
    ['2000', ['20:00']],
    ['20h30', ['20:30']],
    ['12am', ['00:00']],
    ['12 pm', ['12:00']],
    ['8pm, 08.00', ['08:00', '20:00']],
    ['8 am and noon', ['08:00', '12:00']],
  ])('%s is read as %j', (typed, value) => expect(readTimes(typed)).toEqual({ value }));

  test.each(['', '8', '08,15', '24:00', '13pm', '8:60', '8.5', '8pm 20:00', 'tonight'])(
    '"%s" gets a message',
    (typed) => expect(readTimes(typed)).toHaveProperty('problem'),
  );
});
