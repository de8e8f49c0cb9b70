import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { at, course, medicationOf, ZONE } from '../../test/orders';
import { scheduleAfter } from '../orders/edit';
import { firstDoses } from '../orders/past-doses';
import { dosesUnder } from '../orders/revise';
import { changesBetween } from './changes';
import { afterLog, isWaiting, openChanges, unconfirmedConcerns } from './confirming';
import { deadlineOf } from './deadline';
import { afterLater } from './restating';

const now = at('05-11 14:00');
const moment = { now, zone: ZONE };
const NONE = { medications: [], doses: [] };

function ordered(fields = {}) {
  const medication = medicationOf({ dose: 225, times: ['20:00'], ...fields });
  return { medications: [medication], doses: firstDoses(medication, 'keep', moment) };
}

function edited({ medications: [old], doses }, regimen, fields = {}, from = '2027-05-11') {
  const schedule = scheduleAfter(old, doses, { ...regimen, from }, moment);
  const medication = { ...old, schedule, version: old.version + 1, ...fields };
  return { medications: [medication], doses: dosesUnder(medication, doses, moment) };
}

const told = (before, ...edit) => changesBetween(before, edited(before, ...edit), moment);
const STOP = [{}, { status: 'stopped', stoppedAt: now }];
const hold = (from, to = from) => ({ from: `2027-${from}`, to: `2027-${to}` });

describe('what she is told', () => {
  test('a new order starts with its first dose that is not over', () => {
    expect(changesBetween(NONE, ordered(), moment)).toMatchObject([
      { kind: 'start', name: 'Gonal-f', dose: { dose: 225, at: at('05-11 20:00') } },
    ]);
  });

  test.each([
    [3, 4, '05-14', '05-13'],
    [1, 2, '05-12', '05-11'],
    [3, 1, '05-11', undefined],
  ])(
    'every %i days to every %i is one change, with her next dose',
    (was, everyDays, next, gone) => {
      const changes = told(ordered({ everyDays: was, endDate: '2027-05-25' }), { everyDays });
      expect(changes).toMatchObject([
        { kind: 'interval', everyDays, dose: { at: at(`${next} 20:00`) } },
      ]);
      expect(changes[0].was?.at).toBe(gone && at(`${gone} 20:00`));
    },
  );

  test('doses that are added keep their interval, and a last one that is dropped is a hold', () => {
    expect(told(ordered({ everyDays: 2 }), { endDate: '2027-05-26' })).toMatchObject([
      { kind: 'extra', everyDays: 2, dose: { at: at('05-16 20:00') }, lastAt: at('05-26 20:00') },
    ]);
    expect(told(ordered(), { endDate: null })).toMatchObject([{ kind: 'extra', lastAt: null }]);
    expect(told(ordered({ everyDays: 3 }), { everyDays: 7 })).toMatchObject([
      { kind: 'hold', dose: { at: at('05-13 20:00') } },
    ]);
  });

  test('a new amount gives both amounts and the first dose', () => {
    expect(told(ordered(), { dose: 150 })).toMatchObject([
      {
        kind: 'amount',
        was: { dose: 225 },
        dose: { dose: 150, at: at('05-11 20:00') },
        until: null,
        onlyAt: [],
      },
    ]);
  });

  test('an amount that changes at one time of day names that time', () => {
    const twice = ordered({ times: ['08:00', '20:00'] });
    expect(told(twice, { dose: 225, doseAt: { '08:00': 75 } })).toMatchObject([
      { kind: 'amount', dose: { dose: 75 }, until: null, onlyAt: [at('05-12 08:00')] },
    ]);
  });

  test('the same amount from another concentration is a new amount to draw', () => {
    const concentration = { dose: 225, draw: 1, drawUnit: 'mL' };
    const weaker = { concentration: { ...concentration, draw: 2 } };
    expect(told(ordered({ concentration }), {}, weaker)).toMatchObject([
      { kind: 'amount', was: { draw: 1 }, dose: { draw: 2 } },
    ]);
  });

  test('two holds are told apart, and lifting one adds its doses back', () => {
    const holds = [hold('05-11', '05-12'), hold('05-14')];
    expect(told(ordered(), { holds })).toMatchObject([
      { kind: 'hold', dose: { at: at('05-11 20:00') }, until: at('05-12 20:00') },
      { kind: 'hold', dose: { at: at('05-14 20:00') }, until: at('05-14 20:00') },
    ]);
    expect(told(edited(ordered(), { holds }), { holds: [holds[0]] })).toMatchObject([
      { kind: 'extra', dose: { at: at('05-14 20:00') }, until: at('05-14 20:00') },
    ]);
  });

  test.each([
    ['time', [{ times: ['21:00'] }], '05-11 21:00'],
    ['end', [{ endDate: '2027-05-12' }], '05-13 20:00'],
    ['extra', [{ endDate: null }], '05-16 20:00'],
    ['details', [{}, { instructions: 'In the thigh' }], '05-11 20:00'],
    ['stop', STOP, '05-11 20:00'],
  ])('%s', (kind, edit, first) => {
    expect(told(ordered(), ...edit)).toMatchObject([{ kind, dose: { at: at(first) } }]);
  });

  test('an order that has not begun and is moved just has a new start', () => {
    const ahead = ordered({ startDate: '2027-05-13' });
    expect(told(ahead, { startDate: '2027-05-14', endDate: '2027-05-16' })).toMatchObject([
      { kind: 'start', dose: { at: at('05-14 20:00') } },
    ]);
  });

  test('a hold that outlasts the doses made so far is told with its last day', () => {
    const open = ordered({ endDate: null });
    const soon = { medications: open.medications, doses: open.doses.slice(0, 3) };
    const held = edited(soon, { holds: [hold('05-11', '05-20')] });
    expect(changesBetween(soon, { ...held, doses: held.doses.slice(0, 3) }, moment)).toMatchObject([
      { kind: 'hold', until: at('05-20 20:00') },
    ]);
  });

  test('dropping the repeat of a trigger restates the trigger, and never says that it is stopped', () => {
    const [first, repeat] = [11, 12].map((day) => {
      const one = ordered({
        id: `00000000-0000-4000-8000-0000000000${day}`,
        startDate: `2027-05-${day}`,
        endDate: `2027-05-${day}`,
      });
      one.medications[0].schedule.at = at(`05-${day} 20:00`);
      return one;
    });
    const both = (other) => ({
      medications: [...first.medications, ...other.medications],
      doses: [...first.doses, ...other.doses],
    });
    expect(changesBetween(both(repeat), both(edited(repeat, ...STOP)), moment)).toMatchObject([
      { kind: 'trigger', dose: { at: at('05-11 20:00') } },
    ]);
  });

  test('what changes nothing for her is no news', () => {
    expect(told(ordered(), {}, { callToday: true })).toEqual([]);
    expect(told(ordered({ startDate: '2027-05-01', endDate: '2027-05-05' }), ...STOP)).toEqual([]);
    const open = ordered({ endDate: null });
    expect(told({ ...open, doses: open.doses.slice(0, 20) }, {})).toEqual([]);
  });

  test('an edit is told exactly when it changes a dose that she has still to take', () => {
    const regimens = fc.record({
      dose: fc.constantFrom(150, 225),
      times: fc.subarray(['08:00', '15:00', '20:00'], { minLength: 1 }),
      endDate: fc.constantFrom('2027-05-12', '2027-05-15'),
      holds: fc.subarray([hold('05-11'), hold('05-12', '05-13'), hold('05-15')]),
    });
    const ahead = ({ doses }) =>
      doses
        .filter((one) => !one.withdrawnAt && one.dueUntil >= now)
        .map((one) => [one.id, one.scheduledAt, one.dose]);
    fc.assert(
      fc.property(regimens, regimens, (first, second) => {
        const before = edited(ordered(), first);
        const after = edited(before, second);
        const differs = JSON.stringify(ahead(before)) !== JSON.stringify(ahead(after));
        expect(changesBetween(before, after, moment).length > 0).toBe(differs);
      }),
    );
  });
});

describe('the deadline', () => {
  test.each([
    ['an hour before the dose', '05-11 16:00', '05-11 17:00', '05-11 15:00'],
    ['half an hour before closing, if sooner', '05-11 20:00', '05-11 17:00', '05-11 16:30'],
    ['by the dose alone on a day when the clinic is shut', '05-11 20:00', null, '05-11 19:00'],
    ['at least 15 minutes after publishing', '05-11 14:30', '05-11 17:00', '05-11 14:15'],
  ])('is %s', (_, dose, closing, deadline) => {
    const tuesday = closing && { opens: '07:00', closes: closing.slice(6) };
    expect(deadlineOf(at(dose), [null, null, tuesday], moment)).toBe(at(deadline));
  });
});

describe('confirming', () => {
  const updateOf = (changes, more = {}) => ({
    ...{ id: 'u', message: null, visits: [], closedAs: null, closedAt: null, ...more },
    changes: changes.map((one) => ({ ...one, deadline: at('05-11 16:30'), settled: null })),
  });
  const kinds = (update, time = now) => openChanges(update, time).map(({ kind }) => kind);

  test('a log confirms the amount that it showed, and not one that it did not', () => {
    const update = updateOf(told(ordered(), { dose: 150 }));
    const hers = course({ dose: 225, times: ['20:00'] });
    hers.edit({ dose: 150 }, now);
    const outdated = hers.log(hers.on('05-11')[0], at('05-11 20:00'), { shownVersion: 1 });
    expect(afterLog(update, outdated, now)).toEqual(update);
    const skipped = hers.log(hers.on('05-12')[0], at('05-12 20:00'), { state: 'skipped' });
    expect(afterLog(update, skipped, now)).toEqual(update);
    const taken = hers.log(hers.on('05-13')[0], at('05-13 20:00'));
    expect(afterLog(update, taken, now).closedAs).toBe('log');
  });

  test('a log never confirms a hold, a stop or a trigger', () => {
    const trigger = ordered({ startDate: '2027-05-11', endDate: '2027-05-11' });
    trigger.medications[0].schedule.at = at('05-11 20:00');
    const update = updateOf([
      ...told(ordered(), { dose: 150, holds: [hold('05-12')] }),
      ...told(ordered(), ...STOP),
      ...changesBetween(NONE, trigger, moment),
    ]);
    const taken = (dose) => ({ ...trigger.doses[0], logState: 'taken', version: 9, dose });
    expect(kinds(afterLog(afterLog(update, taken(150), now), taken(225), now))).toEqual([
      'hold',
      'stop',
      'trigger',
    ]);
  });

  test('"no change" never alerts, and gives way to the next afternoon update', () => {
    const update = updateOf([]);
    expect(isWaiting(update, now)).toBe(true);
    expect(unconfirmedConcerns([update], now)).toEqual([]);
    expect(
      afterLater(
        update,
        { changes: told(ordered(), { dose: 150 }), eventIds: [], afternoon: false },
        now,
      ),
    ).toEqual(update);
    expect(afterLater(update, { changes: [], eventIds: [], afternoon: true }, now).closedAs).toBe(
      'replaced',
    );
  });

  test('a hold lapses a day after its last dose; a stop never does', () => {
    const update = updateOf([
      ...told(ordered(), { holds: [hold('05-12')] }),
      ...told(ordered(), ...STOP),
    ]);
    expect(kinds(update, at('05-13 19:59'))).toEqual(['hold', 'stop']);
    expect(kinds(update, at('05-13 20:00'))).toEqual(['stop']);
  });
});

describe('a change that moves a first dose names the old time', () => {
  test('a start that is put off, and not one that comes sooner', () => {
    const was = (startDate) => told(ordered({ startDate: '2027-05-13' }), { startDate })[0].was?.at;
    expect([was('2027-05-14'), was('2027-05-12')]).toEqual([at('05-13 20:00'), undefined]);
  });

  test('a trigger, whose injections are told in order of time', () => {
    const injection = (id, moment, version) => {
      const day = `2027-${moment.slice(0, 5)}`;
      const { schedule, ...fields } = medicationOf({ startDate: day, endDate: day, version });
      return {
        ...fields,
        id: fields.id.replace(/1$/, id),
        schedule: { ...schedule, at: at(moment) },
      };
    };
    const orders = (...medications) => ({
      medications,
      doses: medications.flatMap((one) => firstDoses(one, 'keep', moment)),
    });
    const repeat = injection('2', '05-12 09:00', 1);
    const changes = changesBetween(
      orders(repeat, injection('1', '05-11 21:00', 1)),
      orders(repeat, injection('1', '05-11 22:00', 2)),
      moment,
    );
    expect(changes.map(({ dose, was }) => [dose.at, was?.at])).toEqual([
      [at('05-11 22:00'), at('05-11 21:00')],
      [at('05-12 09:00'), undefined],
    ]);
  });
});

test('another drug names the one that it replaces, and new instructions name none', () => {
  const former = (fields) => told(ordered(), {}, fields)[0].formerName;
  expect([former({ name: 'Puregon' }), former({ instructions: 'Cold' })]).toEqual([
    'Gonal-f',
    null,
  ]);
});
