import { expect, test } from 'vitest';
import { doseOf, logOf, may, takenDose } from '../../test/records';
import { doubledLog } from '../doses/doubled';
import { doubledConcerns, missingTriggerConcerns, reportedConcerns } from './concerns';
import { dayToMove } from './period';
import { askedIfTwice, triggerStocks } from './questions';

const report = (kind, fields = {}) => ({
  ...{
    kind,
    clientId: kind,
    date: null,
    doseId: 'dose',
    text: null,
    authorName: null,
    receivedAt: may('10 08:00'),
  },
  ...{ name: 'Ovidrel', medicationId: 'hcg', critical: false, reviewedAt: null, ...fields },
});
const said = (concerns) =>
  concerns.map(({ level, alert, reason }) => `${level} ${alert}: ${reason}`);

test('each report says what happened, and one about a trigger pages until it is reviewed', () => {
  const reports = [
    report('period', { date: '2027-05-09', doseId: null, text: 'Heavy' }),
    report('mistake', { name: null, doseId: null, text: 'Spilled', authorName: 'Sam' }),
    report('given_twice'),
    report('given_once'),
  ];
  expect(said(reportedConcerns(reports))).toEqual([
    'amber period_started: Period started on 9 May: “Heavy”',
    'amber dose_mistake: Mistake with a dose: “Spilled” (Sam)',
    'red double_dose: Ovidrel may have been given twice',
  ]);
  const onTrigger = (reviewedAt) =>
    reportedConcerns([report('mistake', { critical: true, reviewedAt })]);
  expect(said(onTrigger(null))).toEqual([
    'red dose_mistake: Mistake with Ovidrel',
    'red critical_dose: Mistake with Ovidrel',
  ]);
  expect([onTrigger(may('10 07:59')).length, onTrigger(may('10 08:00')).length]).toEqual([2, 1]);
});

test('a dose that two people logged is asked about, and alerts after ten minutes with no answer', () => {
  const logs = [logOf('hers', 'pat'), logOf('his', 'sam')];
  expect(doubledConcerns([logOf('other', 'sam', { doseId: 'other' }), ...logs], [])).toMatchObject([
    {
      level: 'amber',
      alert: 'double_dose',
      cause: 'his',
      since: may('10 08:10'),
      reason: expect.stringContaining('Gonal-f was logged by two'),
    },
  ]);
  const asked = (...quickReports) => [
    askedIfTwice({ doses: [{ logs }, { logs: [] }], quickReports }).length,
    doubledConcerns(logs, quickReports).length,
  ];
  expect(
    asked(
      report('mistake'),
      report('given_once', { doseId: 'other' }),
      report('given_once', { receivedAt: may('10 07:59') }),
    ),
  ).toEqual([1, 1]);
  expect(asked(report('mistake'), report('given_once'))).toEqual([0, 0]);
});

test.each([
  { authorId: 'pat' },
  { supersedes: 'hers' },
  { flags: ['by_phone'] },
  { state: 'skipped' },
])('a second log with %j is no double', (fields) => {
  expect(doubledLog([logOf('hers', 'pat'), logOf('his', 'sam', fields)])).toBeUndefined();
});

test('each drug of a trigger is asked about once, and her last answer holds when it is moved', () => {
  const ovidrel = { name: 'Ovidrel', medicationId: 'hcg' };
  const doses = [
    doseOf('10 19:00'),
    doseOf('10 20:00', { ...ovidrel, withdrawnAt: may('10 09:00') }),
    doseOf('10 21:00', ovidrel),
    doseOf('10 21:01', { name: 'Lupron', medicationId: 'agonist' }),
    doseOf('11 09:00', ovidrel),
  ];
  const quickReports = [
    report('trigger_not_at_home', { doseId: '10 20:00' }),
    report('trigger_at_home', { doseId: '10 20:00' }),
    report('mistake', { doseId: '10 21:00' }),
  ];
  const stocks = (count) =>
    triggerStocks(
      {
        triggers: [{ medicationIds: ['hcg', 'agonist'] }],
        doses,
        quickReports: quickReports.slice(0, count),
      },
      may('10 10:00'),
    ).map(({ dose, atHome }) => [dose.id, atHome]);
  expect(stocks(3)).toEqual([
    ['10 21:00', true],
    ['10 21:01', null],
  ]);
  expect(stocks(1)[0]).toEqual(['10 21:00', false]);

  expect(
    said(
      missingTriggerConcerns(
        [quickReports[0], quickReports[2]],
        [doses[2], doses[3], takenDose('10 21:00', ovidrel)],
      ),
    ),
  ).toEqual(['red trigger_not_at_home: Does not have her trigger at home: Ovidrel']);
  expect(missingTriggerConcerns(quickReports, doses)).toEqual([]);
});

test('a period moves day 1, or the next key day where it comes after a long lead-in', () => {
  const cycle = (estimated, fields = {}) => ({
    closedAs: null,
    anchors: {
      start: { date: '2027-05-01', estimated: false },
      stimulation: { date: '2027-05-20', estimated },
    },
    ...fields,
  });
  expect(
    dayToMove(
      [cycle(true, { closedAs: 'completed' }), cycle(true, { anchors: {} }), cycle(false)],
      '2027-05-15',
    ),
  ).toMatchObject({ cycle: cycle(false), anchor: 'start', to: { date: '2027-05-15' } });
  expect(dayToMove([cycle(true)], '2027-05-21')).toMatchObject({
    anchor: 'stimulation',
    to: { date: '2027-05-20' },
  });
  expect(
    ['2027-05-20', '2027-05-21'].map((date) => dayToMove([cycle(false)], date)?.anchor),
  ).toEqual(['stimulation', undefined]);
});
