import { expect, test } from 'vitest';
import { scheduleOf } from '../orders/schedule';
import { supportConcerns } from './support';

const order = (name, lastDay, stoppedOn = null) => ({
  id: name,
  name,
  schedule: scheduleOf({ dose: 1, times: ['08:00'], startDate: '2027-01-20', endDate: lastDay }),
  stoppedAt: stoppedOn && `${stoppedOn}T13:00:00.000Z`,
});
const concerns = (...orders) => supportConcerns(orders, '2027-02-01', 'America/New_York');

test('warns three days before support runs out', () => {
  expect(concerns(order('Progesterone in oil', '2027-02-12'))).toMatchObject([
    { alert: 'support_lapsing', since: '2027-02-09T05:00:00.000Z' },
  ]);
});

test('support may end seven weeks after the transfer, and not a day sooner', () => {
  expect(concerns(order('Estrace', '2027-03-22'))).toEqual([]);
  expect(concerns(order('Estrace', '2027-03-21'))).toHaveLength(1);
});

test('another order of the same hormone takes over; one of the other hormone does not', () => {
  expect(concerns(order('Crinone', '2027-02-12'), order('PIO', null))).toEqual([]);
  expect(concerns(order('Crinone', '2027-02-12'), order('Estradiol', '2027-04-01'))).toHaveLength(
    1,
  );
});

test('a stop raises nothing, even after an earlier order ran out', () => {
  const stopped = order('PIO', '2027-04-01', '2027-02-12');
  expect(concerns(order('Crinone', '2027-02-05'), stopped)).toEqual([]);
});

test('other drugs, and courses that ended before the transfer, are not support', () => {
  expect(concerns(order('Doxycycline', '2027-02-03'), order('Estradiol', '2027-01-31'))).toEqual(
    [],
  );
  expect(concerns(order('Medroxyprogesterone', '2027-02-03'))).toEqual([]);
});
