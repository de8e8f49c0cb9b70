import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, medicationOf, ZONE } from '../../test/orders';
import { isAhead } from '../doses/standing';
import { scheduleAfter } from '../orders/edit';
import { orderOf } from '../orders/order';
import { dosesUnder } from '../orders/revise';
import { wallClock } from '../time/zones';
import { changesBetween } from './changes';
import { afterLog, openChanges } from './confirming';
import { afterLater, restated } from './restating';

const now = at('05-10 14:00');
const may = (day) => `2027-05-${day}`;
const held = (from, to = from) => ({ holds: [{ from: may(from), to: may(to) }] });
const step = (day, dose) => ({ from: may(day), dose, times: ['20:00'] });
const STOP = { fields: { status: 'stopped', stoppedAt: now } };

/** 225 IU each evening through the 15th, and what she is sent as staff change it. */
function hers(edits, { confirmed = true, from = now, ...order } = {}) {
  let moment = { now: from, zone: ZONE };
  let [orders, updates] = [{ medications: [], doses: [] }, []];
  const versions = [
    { medicationId: 'other', version: 1, prescribed: orderOf(medicationOf({ dose: 1 })) },
  ];
  function save(medication) {
    const after = {
      medications: [medication],
      doses: dosesUnder(medication, orders.doses, moment),
    };
    const changes = changesBetween(orders, after, moment);
    versions.push({
      medicationId: medication.id,
      version: medication.version,
      prescribed: orderOf(medication),
    });
    const sent = restated(changes, updates, { before: orders, after, versions }, null, moment);
    updates = updates.map((older) =>
      afterLater(older, { changes, eventIds: [], afternoon: false }, now),
    );
    updates.push({ changes: sent, visits: [], message: null, closedAs: null });
    orders = after;
  }
  save(medicationOf({ dose: 225, times: ['20:00'], ...order }));
  if (confirmed) updates = [];
  for (const { fields, logs, later, ...edit } of edits) {
    if (later) moment = { now, zone: ZONE };
    if (logs) {
      updates = updates.map((update) =>
        afterLog(update, { ...orders.doses[0], logState: 'taken' }, now),
      );
      continue;
    }
    const [old] = orders.medications;
    save({
      ...old,
      schedule: scheduleAfter(old, orders.doses, edit, moment),
      version: old.version + 1,
      ...fields,
    });
  }
  const card = updates.flatMap((update) => openChanges(update, now));
  return { card, updates, doses: orders.doses.filter((dose) => isAhead(dose, now)) };
}

const dayOf = (instant) => (instant ? wallClock(instant, ZONE).date.slice(8) : '');
const read = ({ card }) =>
  card.map(({ kind, dose, was, until }) =>
    [
      kind,
      was && `${was.dose}@${dayOf(was.at)}`,
      dose && `${dose.dose}@${dayOf(dose.at)}-${dayOf(until)}`,
    ]
      .filter(Boolean)
      .join(' '),
  );

test.each([
  [[{ dose: 150 }, { dose: 300 }], ['amount 225@10 300@10-']],
  [[{ dose: 150 }, { dose: 225 }], ['amount 150@10 225@10-']],
  [
    [{ dose: 150 }, { dose: 225 }, held(14)],
    ['hold 225@14-14', 'amount 150@10 225@10-'],
  ],
  [
    [{ dose: 150 }, { dose: 300, from: may(13) }],
    ['amount 225@10 150@10-12', 'amount 225@13 300@13-'],
  ],
  [[{ dose: 150, from: may(13) }, { dose: 75 }], ['amount 225@10 75@10-']],
  [
    [{ dose: 150 }, held(10, 11)],
    ['hold 225@10-11', 'amount 225@12 150@12-'],
  ],
  [
    [held(10, 12), held(10)],
    ['hold 225@10-10', 'extra 225@11-12'],
  ],
  [
    [held(10, 12), held(11, 12)],
    ['hold 225@11-12', 'extra 225@10-10'],
  ],
  [[held(11), held(11, 13)], ['hold 225@11-13']],
  [
    [{ endDate: may(18) }, { dose: 150 }],
    ['amount 225@10 150@10-', 'extra 150@16-'],
  ],
  [[{ endDate: may(18) }, { endDate: may(12) }], ['end 225@13-']],
  [
    [{ endDate: may(18) }, { endDate: may(16) }],
    ['end 225@17-', 'extra 225@16-'],
  ],
  [[{ everyDays: 2 }, { everyDays: 3 }], ['interval 225@11 225@13-']],
  [
    [{ dose: 150 }, { dose: 150, steps: [step(11, 300), step(12, 150)] }],
    ['amount 225@10 150@10-', 'amount 225@11 300@11-11'],
  ],
  [[{ dose: 150 }, held(12), STOP], ['stop 225@10-']],
])('after %j, none of it confirmed, she reads %j', (edits, lines) => {
  expect(read(hers(edits))).toEqual(lines);
});

test.each([
  [[{ dose: 150 }], false, ['start 150@10-']],
  [[{ dose: 150, from: may(12) }], false, ['amount 225@12 150@12-', 'start 225@10-']],
  [[held(10)], false, ['hold 225@10-10', 'start 225@11-']],
  [[{ startDate: may(13) }], false, ['start 225@10 225@13-']],
  [[{ startDate: may(13) }, { dose: 150 }], true, ['start 225@10 150@13-']],
  [[{ startDate: may(13) }, { startDate: may(10) }], true, ['start 225@10-']],
  [[STOP], false, ['stop 225@10-']],
])(
  'a drug that is yet to start, after %j (its order confirmed: %s), reads %j',
  (edits, confirmed, lines) => {
    expect(read(hers(edits, { confirmed }))).toEqual(lines);
  },
);

test('an amount at one time of day is told once, and apart from one at another', () => {
  const twice = { times: ['15:00', '20:00'] };
  const amounts = (...edits) =>
    hers(
      edits.map((doseAt) => ({ doseAt })),
      twice,
    ).card.map(({ dose }) => dose.dose);
  expect(amounts({ '20:00': 150 }, { '20:00': 75 })).toEqual([75]);
  expect(amounts({ '20:00': 150 }, { '15:00': 75 })).toEqual([75, 150]);
});

test('what is told again keeps its deadline, which is before the earlier of its times', () => {
  const deadlines = (...edits) => hers(edits).card.map(({ deadline }) => deadline);
  expect(deadlines({ startDate: may(13) })).toEqual([at('05-10 19:00')]);
  expect(deadlines({ dose: 150, from: may(13) })).toEqual([at('05-13 19:00')]);
  expect(deadlines(held(10), { holds: [] }, { dose: 150, from: may(13) })).toEqual(
    Array(2).fill(at('05-10 19:00')),
  );
});

test('a log still confirms an amount that was told again', () => {
  const { updates, doses } = hers([{ dose: 150 }, held(14)]);
  const after = afterLog(updates.at(-1), { ...doses[0], logState: 'taken' }, now);
  expect(openChanges(after, now).map(({ kind }) => kind)).toEqual(['hold']);
});

test('an amount that she has logged is the one that a later amount is set against', () => {
  expect(read(hers([{ dose: 300, ...held(14) }, { logs: true }, { dose: 250 }]))).toEqual([
    'hold 225@14-14',
    'amount 300@10 250@10-',
  ]);
});

test('a trigger gives way to the same drug ordered anew, and another drug to nothing', () => {
  const older = (kind, name) => ({ kind, name, medicationId: 'old', until: null, settled: null });
  const update = {
    changes: [older('trigger', 'Ovidrel'), older('trigger', 'Lupron'), older('start', 'Ovidrel')],
    visits: [],
    closedAs: null,
  };
  const left = (kind) =>
    afterLater(
      update,
      { changes: [{ kind, name: 'Ovidrel', medicationId: 'new' }], eventIds: [] },
      now,
    ).changes.map(({ settled }) => settled);
  expect([left('trigger'), left('start')]).toEqual([
    ['replaced', null, null],
    [null, null, null],
  ]);
});

test('however many changes she has not confirmed, each line of her card is true of her doses, and no new amount goes untold', () => {
  const day = fc.integer({ min: 10, max: 17 });
  const edit = fc.oneof(
    fc.record({ dose: fc.constantFrom(75, 150, 225), from: fc.constantFrom(10, 11, 12).map(may) }),
    fc.record({ times: fc.constantFrom(['20:00'], ['21:00'], ['15:00', '20:00']) }),
    fc.record({ endDate: fc.integer({ min: 12, max: 18 }).map(may) }),
    fc.tuple(day, fc.nat(2)).map(([from, more]) => held(from, from + more)),
    fc.constant({ holds: [] }),
    fc.constant({ dose: 150, steps: [step(11, 300), step(12, 150)] }),
  );
  fc.assert(
    fc.property(
      fc.array(edit, { minLength: 1, maxLength: 5 }),
      fc.boolean(),
      (edits, confirmed) => {
        const { card, doses } = hers(edits, { confirmed });
        for (const { dose, scheduledAt } of confirmed
          ? doses.filter((one) => one.dose !== 225)
          : [])
          expect(card.some(({ dose: told }) => told.dose === dose && told.at <= scheduledAt)).toBe(
            true,
          );
        for (const { kind, dose: told, until, onlyAt } of card) {
          const dose = doses.find(({ scheduledAt }) => scheduledAt === told.at);
          const within = doses.filter(
            ({ scheduledAt }) => told.at <= scheduledAt && scheduledAt <= (until ?? scheduledAt),
          );
          if (kind === 'end') expect(within).toEqual([]);
          else if (kind === 'hold') expect(dose).toBeUndefined();
          else expect(dose.dose).toBe(told.dose);
          if (kind === 'amount' && until && onlyAt.length === 0)
            expect(within.at(-1).dose).toBe(told.dose);
        }
      },
    ),
  );
});

test('a new time is told again from today, although today’s old time has passed meanwhile', () => {
  const edits = [{ times: ['20:00'] }, { dose: 150, later: true }];
  const { card } = hers(edits, { times: ['08:00'], from: at('05-10 06:00') });
  expect(card.find(({ kind }) => kind === 'time')).toMatchObject({
    dose: { at: at('05-10 20:00') },
    was: { at: at('05-10 08:00') },
  });
});

test('a time that is dropped on the last day is not told as the whole day', () => {
  const [change] = hers([{ times: ['20:00'] }], {
    times: ['15:00', '20:00'],
    endDate: may(10),
  }).card;
  expect(change).toMatchObject({ kind: 'hold', onlyAt: [at('05-10 15:00')] });
});
