import { expect, test } from 'vitest';
import { readAnswer, typedAnswer } from './typing';

const weight = { type: 'number', unit: 'kg' };

test.each([
  ['61,5', 61.5],
  [' 61.5 KG ', 61.5],
  ['0', 0],
  ['', undefined],
  ['135 lb', null],
  ['61.500', null],
  ['-2', null],
])('a weight typed as "%s" is %s', (typed, read) => {
  expect(readAnswer(weight, typed)).toBe(read);
});

test.each([
  ['yesno', false],
  ['yesno', true],
  ['scale', 0],
  ['number', 61.125],
  ['text', 'no'],
])('the %s answer %s comes back from its field unchanged', (type, answer) => {
  expect(readAnswer({ type }, typedAnswer(answer))).toBe(answer);
});
