import { expect, test } from 'vitest';
import { submitResponse } from './assignments';
import { login, register, setUpClinic } from './auth';
import { logDose } from './doses';
import { inLanguage } from './messages';

const contracts = import.meta.glob(['./*.ts', '!./*.test.ts'], { eager: true });
const untranslated = (messages) => messages.filter((one) => inLanguage(one, 'es') === one);

test('a number is carried over, and English or unknown text is left alone', () => {
  expect(inLanguage('Use at most 500 characters', 'es')).toBe('Usa como máximo 500 caracteres');
  expect(inLanguage('Use at most 500 characters', 'en')).toBe('Use at most 500 characters');
  expect(inLanguage('constructor', 'es')).toBe('constructor');
});

test('every refusal of a route that a patient can call is in Spanish too', () => {
  const refusals = Object.values(contracts)
    .flatMap(Object.values)
    .filter((one) => one !== setUpClinic && one.path !== '/health')
    .filter(({ who }) => who === 'anyone' || who?.includes('patient'))
    .flatMap(({ problems = [] }) => problems.map(({ detail }) => detail));
  expect(refusals).toContain('Email or password incorrect');
  expect(untranslated(refusals)).toEqual([]);
});

test.each([
  [login, { email: 'pat', password: '' }],
  [login, { email: 'pat@example.org', password: 'x'.repeat(300) }],
  [register, { code: '', password: 'short', displayName: 'x'.repeat(101), consent: false }],
  [logDose, { state: 'skipped' }],
  [submitResponse, { answers: {} }],
  [submitResponse, { answers: { weight: 1e9, more: 'x'.repeat(2001) } }],
])('what she can mistype gets a message in Spanish (%#)', ({ body }, typed) => {
  const ids = { clientId: crypto.randomUUID(), cycleId: crypto.randomUUID() };
  const { issues } = body.safeParse({ ...ids, ...typed }).error;
  expect(untranslated(issues.map(({ message }) => message))).toEqual([]);
});
