import fc from 'fast-check';
import { expect, test } from 'vitest';
import { doseOf, may, takenDose } from '../../test/records';
import { runningLow, suppliesOf, supplyConcerns } from './forecast';

const stock = (amount) => ({ name: 'GONAL-F', unit: 'iu', amount, countedAt: may('10 08:00') });

test('a stock is counted down by what was taken or missed since she counted it', () => {
  const doses = [
    ...[takenDose('09 08:00'), takenDose('10 08:00'), takenDose('11 08:00'), doseOf('12 08:00')],
    ...[
      doseOf('13 08:00', { logState: 'skipped' }),
      doseOf('13 09:00', { withdrawnAt: may('12 00:00') }),
    ],
    ...[takenDose('13 10:00', { name: 'Menopur' }), takenDose('13 11:00', { unit: 'mL' })],
    ...[doseOf('14 08:00'), doseOf('15 08:00')],
  ];
  const supplies = suppliesOf([450, 600, 100, null].map(stock), doses, may('14 07:00'));
  expect(supplies.map(({ left, shortFor }) => [left, shortFor?.id])).toEqual([
    [150, '15 08:00'],
    [300, undefined],
    [0, '14 08:00'],
  ]);
});

test('a stock covers exactly as many doses as it holds, whatever the decimals', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 9999 }),
      fc.integer({ min: 0, max: 15 }),
      (thousandths, count) => {
        const doses = Array.from({ length: 16 }, (_, day) =>
          doseOf(`${11 + day} 08:00`, { dose: thousandths / 1000 }),
        );
        expect(
          suppliesOf([stock((count * thousandths) / 1000)], doses, may('10 09:00'))[0].shortFor,
        ).toBe(doses[count]);
      },
    ),
  );
});

test('it is low from three days before the dose that it does not cover', () => {
  const supplies = suppliesOf([stock(0), stock(150)], [doseOf('14 08:00')], may('10 09:00'));
  expect(runningLow(supplies, '2027-05-10')).toEqual([]);
  expect(supplyConcerns(runningLow(supplies, '2027-05-11'))).toEqual([
    {
      level: 'amber',
      alert: 'running_out',
      reason: 'GONAL-F runs out on 2027-05-14',
      since: may('10 08:00'),
      until: may('14 09:01'),
      cause: `gonal-f/iu ${may('10 08:00')}`,
    },
  ]);
});
