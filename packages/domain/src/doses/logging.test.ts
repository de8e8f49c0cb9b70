import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { at, course } from '../../test/orders';
import { addMinutes } from '../time/instants';
import { isEarly, snoozeOutlastsWindow, takenTooClose } from './questions';
import { logToCorrect } from './standing';
import { stateAt } from './state';

function first(changes = {}) {
  const order = course(changes);
  const [dose] = order.doses();
  return { ...order, dose, take: (moment, entry) => order.log(dose, at(moment), entry) };
}
const skip = { state: 'skipped', skipReason: 'Ran out' };

describe('the window of 08:00, 60 minutes', () => {
  test.each([
    ['08:10', 0],
    ['09:00:59', 0],
    ['09:01', 1],
    ['09:30', 30],
    ['06:59:01', 0],
    ['06:59', 1],
  ])('a log at %s is %d min outside it', (time, minutesOutside) => {
    const timingWarning = minutesOutside > 0;
    expect(first().take(`05-10 ${time}`)).toMatchObject({ minutesOutside, timingWarning });
  });

  test('an unlogged dose is due through its last minute, then missed', () => {
    expect(stateAt(first().dose, at('05-10 09:00:59'))).toBe('due');
    expect(stateAt(first().dose, at('05-10 09:01'))).toBe('missed');
  });

  test('a late log carries a warning exactly when the dose had been missed', () => {
    const [windows, seconds] = [
      fc.integer({ min: 0, max: 240 }),
      fc.integer({ min: 0, max: 18_000 }),
    ];
    fc.assert(
      fc.property(windows, seconds, (windowMin, late) => {
        const { dose, log } = first({ windowMin });
        const now = new Date(Date.parse(dose.scheduledAt) + late * 1000).toISOString();
        expect(log(dose, now).timingWarning).toBe(stateAt(dose, now) === 'missed');
      }),
    );
  });
});

test('01:30 on the night the clocks go back, logged at 06:45Z, is 15 min outside', () => {
  const { dose, log } = first({ times: ['01:30'], startDate: '2027-11-07', endDate: '2027-11-07' });
  expect(log(dose, '2027-11-07T06:45:00.000Z').minutesOutside).toBe(15);
});

describe('a log', () => {
  test('made on time and synced late carries no warning', () => {
    expect(first().take('05-10 13:00', { loggedAt: at('05-10 08:10') })).toMatchObject({
      loggedAt: at('05-10 08:10'),
      timingWarning: false,
      logs: [{ receivedAt: at('05-10 13:00') }],
    });
  });

  test('with a time in the future takes the time of receipt', () => {
    const dose = first().take('05-10 08:10', { loggedAt: at('05-10 11:00') });
    expect(dose.loggedAt).toBe(at('05-10 08:10'));
  });

  test('sent twice is one log', () => {
    const { take } = first();
    const once = take('05-10 08:10', { clientId: 'a' });
    expect(take('05-10 11:00', { clientId: 'a' })).toEqual(once);
  });

  test('skipped at 08:02 and changed to taken at 09:30 keeps the skip in its history', () => {
    const { take } = first();
    const supersedes = take('05-10 08:02', skip).logClientId;
    expect(take('05-10 09:30', { supersedes })).toMatchObject({
      logState: 'taken',
      timingWarning: true,
      skipReason: null,
      logs: [skip, { state: 'taken' }],
    });
  });

  test('of taken gives way only to one that names it', () => {
    const { take } = first();
    const supersedes = take('05-10 08:00').logClientId;
    expect(take('05-10 08:01', skip).logState).toBe('taken');
    expect(take('05-10 08:02', { ...skip, supersedes }).logState).toBe('skipped');
  });

  test('that is undone leaves the dose due, and stays in its history', () => {
    const { take } = first();
    take('05-10 08:00');
    const undone = take('05-10 08:01', { state: 'due' });
    expect([undone.logState, undone.loggedAt, undone.logs.length]).toEqual(['due', null, 2]);
  });

  test('of taken outranks skipped, and skipped snoozed, in whatever order they arrive', () => {
    const RANKS = ['taken', 'skipped', 'snoozed'];
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...RANKS), { minLength: 1 }), (states) => {
        const { take } = first();
        const last = states.map((state) => take('05-10 08:00', { state, snoozeMin: 15 })).at(-1);
        expect(last.logState).toBe(RANKS.find((state) => states.includes(state)));
      }),
    );
  });
});

describe('the app asks', () => {
  test('before the window opens, and the log is flagged', () => {
    const { dose, take } = first();
    expect([at('05-10 06:59'), at('05-10 07:00')].map((now) => isEarly(dose, now))).toEqual([
      true,
      false,
    ]);
    expect(take('05-10 06:59').logs[0].flags).toEqual(['early']);
  });

  test('before a second dose within half the gap, and not at half', () => {
    const { dose, take, doses, log } = first({ times: ['08:00', '12:00'] });
    expect(take('05-10 11:20').timingWarning).toBe(true);
    const noon = doses()[1];
    expect(stateAt(noon, at('05-10 12:00'))).toBe('due');
    expect(takenTooClose(noon, doses(), at('05-10 13:19'))?.id).toBe(dose.id);
    expect(takenTooClose(noon, doses(), at('05-10 13:20'))).toBeUndefined();
    expect(log(noon, at('05-10 12:00')).logs[0].flags).toEqual(['too_soon']);
  });

  test('before a snooze that runs past the window, which it never lengthens', () => {
    const { dose, take } = first();
    const snooze = (time, snoozeMin) => take(`05-10 ${time}`, { state: 'snoozed', snoozeMin });
    expect(snooze('08:05', 15).snoozeUntil).toBe(at('05-10 08:20'));
    expect(snooze('08:20', 15).snoozeUntil).toBe(at('05-10 08:35'));
    expect(snoozeOutlastsWindow(dose, 60, dose.scheduledAt)).toBe(false);
    expect(snoozeOutlastsWindow(dose, 60, addMinutes(dose.scheduledAt, 1))).toBe(true);
    expect(stateAt(snooze('08:40', 60), at('05-10 09:01'))).toBe('missed');
  });
});

test('a dose that was logged as taken after its stop can be taken back', () => {
  const order = course();
  order.stop(at('05-10 10:00'));
  const log = (state) => order.log(order.doses()[0], at('05-10 11:00'), { state });
  expect(logToCorrect(log('skipped'))).toBeUndefined();
  expect(logToCorrect(log('taken'))).toMatchObject({ state: 'taken', flags: ['after_stop'] });
  const undone = log('due');
  expect([logToCorrect(undone), undone.logs.at(-1).flags]).toEqual([undefined, []]);
});
