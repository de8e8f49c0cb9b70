import { expect, test } from 'vitest';
import { doseOf, may } from '../../test/records';
import { afterLater, takingOver } from './replacing';

const NOW = may('10 12:00');
const update = (changes) => ({ changes, visits: [], message: null, closedAs: null });
const changeOf = (kind, fields = {}) => ({
  ...{ kind, medicationId: 'fsh', name: 'Gonal-f', until: null, onlyAt: [], settled: null },
  ...{ was: null, deadline: may('10 20:00'), ...fields },
});
const shown = (moment, dose = 225) => ({ at: may(moment), dose });

test.each([
  ['its last days', { from: 11, to: 12 }, 10],
  ['its last day', { from: 12, to: null }, 11],
  ['days in its middle', { from: 11, to: 11 }, 12],
  ['days after it', { from: 13, to: 14 }, 12],
  ['days of another drug', { from: 11, to: 12, medicationId: 'other' }, 12],
])(
  'a hold through the 12th, when %s are given back',
  (_, { from, to, medicationId = 'fsh' }, last) => {
    const evening = (day) => day && may(`${day} 20:00`);
    const change = (kind, first, until) => ({
      ...{ kind, medicationId: 'fsh', onlyAt: [], settled: null },
      ...{ dose: { at: evening(first) }, until: evening(until) },
    });
    const doses = [10, 11, 12, 13].map((day) => doseOf(`${day} 20:00`));
    const later = {
      changes: [{ ...change('extra', from, to), medicationId }],
      visits: [],
      afternoon: false,
    };
    const { changes } = afterLater(update([change('hold', 10, 12)]), later, NOW, doses);
    expect(changes).toMatchObject([{ settled: null, until: evening(last) }]);
  },
);

test.each([
  ['trigger', shown('11 21:30'), 'first'],
  ['trigger', shown('10 21:00'), 'second'],
  ['start', shown('12 21:00'), 'first'],
  ['start', shown('10 21:00'), 'second'],
  ['interval', shown('12 21:00'), 'first'],
  ['amount', shown('11 21:00', 300), 'first'],
  ['amount', shown('11 21:00'), 'second'],
  ['stop', null, 'second'],
])(
  'a %s to %j, over a change that she has not confirmed, says that it was the %s',
  (kind, dose, believed) => {
    const was = { first: shown('10 21:00'), second: shown('11 21:00', 150) };
    const older = changeOf(kind, { was: was.first, dose: was.second });
    const other = { ...older, medicationId: 'other', name: 'Other', deadline: may('10 13:00') };
    const later = changeOf(kind, { was: was.second, dose, deadline: may('11 20:00') });
    expect(takingOver([later], [update([other, older])], NOW, [])).toEqual([
      { ...later, was: was[believed], deadline: may('10 20:00') },
    ]);
  },
);

test('"do not start yet" outlives a new amount, but not the day that it was about', () => {
  const putOff = [update([changeOf('start', { was: shown('10 20:00'), dose: shown('13 20:00') })])];
  const lower = changeOf('amount', { was: shown('13 20:00'), dose: shown('13 20:00', 150) });
  expect(
    [NOW, may('10 20:00')].flatMap((now) => takingOver([lower], putOff, now, [])),
  ).toMatchObject([
    { kind: 'start', dose: lower.dose, was: shown('10 20:00') },
    { kind: 'start', was: null },
  ]);
});

test('a repeat of the trigger is set against its own old time', () => {
  const injections = (first, repeat) =>
    Object.entries({ first, repeat }).map(([medicationId, [was, dose]]) =>
      changeOf('trigger', { medicationId, was: shown(was), dose: shown(dose) }),
    );
  const older = injections(['10 21:30', '10 22:00'], ['11 09:30', '11 10:00']);
  const later = injections(['10 22:00', '10 22:30'], ['11 10:00', '11 10:30']);
  expect(takingOver(later, [update(older)], NOW, []).map(({ was }) => was)).toEqual([
    shown('10 21:30'),
    shown('11 09:30'),
  ]);
});

test.each([
  [['10 20:00'], ['11 20:00'], 'replaced'],
  [['10 20:00'], ['10 14:00', '10 20:00'], 'replaced'],
  [['10 20:00'], ['10 14:00'], null],
  [['10 14:00', '10 20:00'], ['10 20:00'], null],
  [[], ['10 20:00'], null],
])('an amount at %j, after another at %j, is %s', (olderAt, laterAt, closedAs) => {
  const [older, later] = [olderAt, laterAt].map((times) =>
    changeOf('amount', { dose: shown('10 20:00'), onlyAt: times.map(may) }),
  );
  expect(
    afterLater(update([older]), { changes: [later], visits: [], afternoon: false }, NOW).closedAs,
  ).toBe(closedAs);
});
