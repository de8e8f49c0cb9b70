import { expect, test } from 'vitest';
import { at, course } from '../../test/orders';
import { heardLateConcerns } from './flags';

const HEARD = at('05-10 12:00');

function concerns({ critical = true, stopped = true, reviewedAt = null }) {
  const order = course({ critical });
  if (stopped) order.stop(at('05-10 10:00'));
  const dose = order.log(order.doses()[0], HEARD, { loggedAt: at('05-10 08:00') });
  const logs = dose.logs.map((log) => ({ ...log, name: 'Ovidrel' }));
  return heardLateConcerns(logs, [
    { id: 'other', reviewedAt: HEARD },
    { ...dose, reviewedAt },
  ]);
}

test('a critical dose that was taken before its stop, and heard of after, is red until reviewed anew', () => {
  expect(concerns({ reviewedAt: at('05-10 10:00') })).toMatchObject([
    {
      level: 'red',
      alert: 'critical_dose',
      since: HEARD,
      until: null,
      reason: expect.stringContaining('did take Ovidrel'),
    },
  ]);
  expect(
    [{}, { reviewedAt: HEARD }, { critical: false }, { stopped: false }].map(
      (one) => concerns(one).length,
    ),
  ).toEqual([1, 0, 0, 0]);
});
