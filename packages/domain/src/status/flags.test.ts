import { expect, test } from 'vitest';
import { at, course } from '../../test/orders';
import { logOf, may } from '../../test/records';
import { doseIn } from './concern';
import { offPlanConcerns, stoppedCriticalConcerns } from './flags';

const HEARD = at('05-10 12:00');

function concerns({
  critical = true,
  stopped = true,
  reviewedAt = null,
  at: taken = '08:00',
  state = 'taken',
}) {
  const order = course({ critical });
  if (stopped) order.stop(at('05-10 10:00'));
  const dose = order.log(order.doses()[0], HEARD, { state, loggedAt: at(`05-10 ${taken}`) });
  const logs = dose.logs.map((log) => ({ ...log, name: 'Ovidrel' }));
  return stoppedCriticalConcerns(logs, [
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

test('so is one that she took after its stop, and each is a cause of its own that names the dose', () => {
  const [{ reason, cause }] = concerns({ at: '11:00' });
  const [{ id }] = course().doses();
  expect([reason, cause === id, doseIn(cause), doseIn(id)]).toEqual([
    expect.stringContaining('after it was stopped'),
    false,
    id,
    id,
  ]);
  expect(concerns({ at: '11:00', state: 'skipped' })).toEqual([]);
});

test('reviewing a critical dose also settles that it was taken off her plan', () => {
  const logs = [logOf('late', 'her', { flags: ['outdated'] })];
  const open = (id, moment) =>
    offPlanConcerns(logs, [{ id, reviewedAt: moment && may(moment) }]).length;
  expect([
    open('dose', '10 08:00'),
    open('dose', '10 07:59'),
    open('dose', null),
    open('other', '10 09:00'),
  ]).toEqual([0, 1, 1, 1]);
});
