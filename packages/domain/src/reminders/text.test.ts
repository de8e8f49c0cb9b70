import { expect, test } from 'vitest';
import { may } from '../../test/records';
import { linkOf, reminderText } from './text';

const reader = { language: 'en', locale: 'en-GB', zone: 'Europe/Madrid' };
const reminder = (fields = {}) => ({
  ...{
    refType: 'dose',
    refId: 'a',
    name: 'Gonal-f',
    amount: { dose: 150, unit: 'IU' },
    purpose: 'advance',
  },
  ...{ at: may('11 08:00'), fireAt: may('10 16:00'), critical: false, ...fields },
});

test('a notification names each thing at her own time, under the title of the most pressing', () => {
  expect(reminderText([reminder(), reminder({ name: 'Menopur', purpose: 'due' })], reader)).toEqual(
    {
      title: 'Time for your dose',
      body: expect.stringMatching(/^Gonal-f 150.IU at 10:00\nMenopur 150.IU at 10:00$/),
    },
  );
  expect(
    reminderText([reminder({ purpose: 'due' }), reminder({ critical: true })], reader).title,
  ).toBe('A dose is coming up. The exact time matters.');

  const visit = { refType: 'event', name: 'Scan', amount: null };
  expect(
    reminderText([reminder(visit), reminder({ ...visit, fireAt: may('11 07:00') })], reader),
  ).toEqual({ title: 'Coming up at your clinic', body: 'Scan tomorrow at 10:00\nScan at 10:00' });
  expect(
    reminderText([reminder({ refType: 'questionnaire', name: 'Check-in' })], reader).body,
  ).toBe('Check-in');
});

test('a tap opens the one dose, or Today for several', () => {
  expect([linkOf([reminder()]), linkOf([reminder(), reminder()])]).toEqual(['/doses/a', '/today']);
});
