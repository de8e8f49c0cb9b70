import { describe, expect, test } from 'vitest';
import { fileResults } from './filing';
import { matchPatients, PATIENT_SPELLINGS, readPatients } from './patients';
import { readRecordNumber } from './reading';
import { readResults, RESULT_SPELLINGS } from './results';
import { tableOf } from './table';

const TODAY = '2027-05-10';
const grid = (text) => text.split('\n').map((line) => line.split(';'));
const messages = ({ problems }) => problems.map(({ line, message }) => `${line} ${message}`);

describe('a table', () => {
  test('is found under a title, in the sheet that names most fields, with its cells cleaned', () => {
    const text =
      'Intake\nNotes;E-mail (work);MRN #;Name\n;;\n;a@x.org ;="0042"; Ｊo\u200b   Doe\nNotes;E-mail (work);MRN #;Name\nN/A;--;\'007;O\'Neil\n1;2;3;4;5';
    expect(tableOf([grid('Name;a;b;c;d;e'), grid(text)], PATIENT_SPELLINGS)).toEqual({
      headingLine: 2,
      columns: [
        { heading: 'Notes', sample: '1', field: null },
        { heading: 'E-mail (work)', sample: 'a@x.org', field: 'email' },
        { heading: 'MRN #', sample: '0042', field: 'recordNumber' },
        { heading: 'Name', sample: 'Jo Doe', field: 'name' },
      ],
      rows: [
        { line: 4, cells: { email: 'a@x.org', recordNumber: '0042', name: 'Jo Doe' } },
        { line: 6, cells: { recordNumber: '007', name: "O'Neil" } },
      ],
      problems: [
        { line: 7, message: expect.stringContaining('more values than there are columns') },
      ],
    });
  });

  test('with no headings is the widest grid, matched as a person says', () => {
    expect(
      tableOf([grid('a'), grid('Nana;Anna\nb;c;d'), grid('e')], PATIENT_SPELLINGS, [
        'name',
        'email',
      ]),
    ).toMatchObject({
      headingLine: 1,
      columns: [{ heading: '' }, {}, { sample: 'd', field: null }],
      rows: [{ line: 1, cells: { name: 'Nana', email: 'Anna' } }, { line: 2 }],
    });
    expect(tableOf([], PATIENT_SPELLINGS)).toMatchObject({ columns: [], rows: [] });
  });
});

describe('patients', () => {
  const read = (text, order?) =>
    readPatients(tableOf([grid(text)], PATIENT_SPELLINGS), TODAY, order);

  test.each([
    ['Jo;;Doe', 'Jo Doe'],
    ['Jo;Other;Doe', 'Jo Doe'],
    ['Jo;Doe;', 'Jo Doe'],
    [';Jo;Doe', 'Jo Doe'],
    ['Jo;Doe, Jo;', 'Doe, Jo'],
    [';Jo Doe;Doe', 'Jo Doe'],
    ['Li;Li;', 'Li Li'],
    ['Jo;van Dam;', 'Jo van Dam'],
    [';;', null],
  ])('the names %s make %s', (names, name) => {
    expect(read(`First;Name;Last;Email\n${names};a@x.org`).rows[0].name).toBe(name);
  });

  test('each row is read, or says what is wrong with it', () => {
    const all = read(
      'Email;DOB;MRN;Phone\nJo Doe <JO@x.org>;25/3/90;421.0;555\nmailto:a@x.org\n;1990-01-01\nb@x.org;soon\nc@x.org;;4.21E+10',
    );
    expect(all).toMatchObject({ dateOrder: 'dayFirst', doubts: [] });
    expect(all.rows).toEqual([
      {
        line: 2,
        name: null,
        email: 'jo@x.org',
        dateOfBirth: '1990-03-25',
        recordNumber: '421',
        phone: '555',
      },
      { line: 3, name: null, email: 'a@x.org', dateOfBirth: null, recordNumber: null, phone: null },
    ]);
    expect(messages(all)).toEqual([
      '4 It has no email address.',
      '5 Date of birth: “soon” is not a date, or is in the future.',
      '6 A spreadsheet has shortened the record number to 4.21E+10. Save it as text.',
    ]);
    for (const value of ['A4E+1', '4E+1A', 'A1.0', '1.05'])
      expect(readRecordNumber(value)).toEqual({ value });
  });

  test('what the file leaves open is asked', () => {
    expect(read('Name\nJo')).toEqual({
      rows: [],
      problems: [],
      dateOrder: null,
      doubts: [
        { about: 'columns', line: 1, message: 'No column is matched to the email address.' },
      ],
    });
    expect(read('Email;DOB\na@x.org\nb@x.org;3/4/90').doubts).toEqual([
      { about: 'dateOrder', line: 3, message: expect.stringContaining('“3/4/90”') },
    ]);
  });

  test('a row fills blanks, overwrites nothing, and never joins two people', () => {
    const person = (email, fields = {}) => ({
      email,
      name: null,
      dateOfBirth: null,
      recordNumber: null,
      phone: null,
      ...fields,
    });
    const known = [
      person('a', { name: 'Ann', recordNumber: '0010' }),
      person('b', { dateOfBirth: '1990-01-01' }),
      person('c', { recordNumber: '3' }),
      person('d', { dateOfBirth: '1990-01-01' }),
    ];
    const rows = [
      ...[
        person('a', { name: 'Other', recordNumber: '10', phone: '555' }),
        person('b'),
        person('c', { recordNumber: '4' }),
        person('d', { dateOfBirth: '1991-01-01' }),
      ],
      ...[
        person('e', { recordNumber: 'X5' }),
        person('f', { recordNumber: 'x5' }),
        person('g', { recordNumber: '03' }),
        person('e'),
        person('staff'),
      ],
    ];
    const matched = matchPatients(
      rows.map((row, index) => ({ ...row, line: index + 1 })),
      known,
      new Set(['staff']),
    );
    expect(matched.rows).toMatchObject([
      { name: 'Ann', recordNumber: '0010', phone: '555', outcome: 'filled' },
      { outcome: 'known' },
      { email: 'e', outcome: 'new' },
    ]);
    expect(messages(matched)).toEqual([
      '3 c belongs to a patient with another record number.',
      '4 d belongs to a patient with another date of birth.',
      '6 Record number x5 belongs to e.',
      '7 Record number 03 belongs to c.',
      '8 e is also on line 5.',
      '9 staff already has an account of another kind.',
    ]);
  });
});

describe('results', () => {
  const read = (text, options = {}) =>
    readResults(tableOf([grid(text)], RESULT_SPELLINGS), TODAY, options);
  const values = (text, options = {}) =>
    read(text, options).rows.map(
      ({ finding: { kind, value, unit } }) => `${kind} ${value} ${unit}`,
    );

  test.each([
    ['Progesterone (17-OH)', 0],
    ['Progesterone (17α-hydroxy)', 0],
    ['Estradiol (free)', 0],
    ['Estradiol (17-beta)', 1],
    ['Progesterone (P4)', 1],
  ])('a test named %s is read %i time(s), in a row or as a heading', (name, count) => {
    expect(values(`MRN;Test;Result\n42;${name};3.1`, { units: 'si' })).toHaveLength(count);
    expect(values(`MRN;${name}\n42;3.1`, { units: 'si' })).toHaveLength(count);
  });

  test('a column that may hold the dates is not passed over for today', () => {
    const file = 'MRN;Date taken in;LH\n42;2027-05-08;3';
    expect(read(file).doubts).toMatchObject([
      { message: 'No column is matched to the sample date.' },
    ]);
    expect(read(file, { date: '2027-05-08' }).rows).toMatchObject([{ date: '2027-05-08' }]);
    expect(read('MRN;Note;LH\n42;x;3').rows).toMatchObject([{ date: TODAY }]);
  });

  test.each([
    [
      'MRN;Test;Result;Unit\n1;Serum E2;850;pg/mL\n1;LH, plasma;4',
      ['estradiol 850 pg/mL', 'lh 4 IU/L'],
    ],
    ['MRN;Test;Result [pmol/L]\n1;E2;850', ['estradiol 850 pmol/L']],
    ['MRN;Estradiol pg/mL;LH, IU/L\n1;850;4', ['estradiol 850 pg/mL', 'lh 4 IU/L']],
    ['MRN;Test;Result\n1;Progesterone nmol/l;3', ['progesterone 3 nmol/L']],
    [
      'MRN;Test;Result;FSH\n1;P4 (ng/mL);.5;7\n1;E2;850 pg/mL',
      ['fsh 7 IU/L', 'progesterone 0.5 ng/mL', 'estradiol 850 pg/mL'],
    ],
    ['MRN;LH;E2 (pg/mL)\n1;12,25;1.500', ['estradiol 1500 pg/mL', 'lh 12.25 IU/L']],
    ['MRN;LH;E2 (pg/mL)\n1;12.25;1.500', ['estradiol 1.5 pg/mL', 'lh 12.25 IU/L']],
    ['MRN;LH;FSH\n1;1.234,5;1,500', ['lh 1234.5 IU/L', 'fsh 1.5 IU/L']],
  ])('are read from %j', (text, expected) => {
    expect(values(text)).toEqual(expected);
    expect(read(text)).toMatchObject({ problems: [], doubts: [] });
  });

  test('wait for whatever the file leaves open', () => {
    const text = 'MRN;LH;FSH;E2;P4\n1;1,5;2.5\n2;1,500\n3;;;850;2';
    expect(read(text)).toMatchObject({
      rows: { length: 2 },
      problems: [],
      doubts: [
        { about: 'decimalMark', line: 3, message: expect.stringContaining('“1,500” could be') },
        { about: 'units', line: 4, message: expect.stringContaining('“850” has no unit') },
      ],
    });
    expect(values(text, { decimalMark: 'point', units: 'conventional' }).slice(2)).toEqual([
      'lh 1500 mIU/mL',
      'estradiol 850 pg/mL',
      'progesterone 2 ng/mL',
    ]);
    expect(read('MRN;Date;LH\n1;3/4/27;5')).toMatchObject({
      rows: [],
      problems: [],
      doubts: [{ about: 'dateOrder' }],
    });
    expect(
      ['LH\n5', 'MRN;Test\n1;LH', 'MRN;Result\n1;5'].map((one) =>
        read(one).doubts[0].message.slice(24),
      ),
    ).toEqual(['the record number.', 'a test and its result.', 'a test and its result.']);
    expect([read('MRN;LH\n1;5'), read('MRN;DOB;LH\n1;x;5', { date: '2027-05-09' })]).toMatchObject([
      { rows: [{ date: TODAY, born: null }] },
      { rows: [{ date: '2027-05-09', born: 'x' }] },
    ]);
  });

  test('say what is wrong with each line', () => {
    const all = read(
      `MRN;Test;Result;Date\n;LH;5\n1;;5\n1;TSH;1,500\n1E+9;LH;5\n1;LH;5\n1;LH;5;soon\n1;LH;high;${TODAY}`,
    );
    expect(all.doubts).toEqual([]);
    expect(messages(all)).toEqual([
      '2 It has no record number.',
      '3 It has no result that names its test.',
      '4 “TSH” is not a test that is recorded here.',
      expect.stringContaining('5 A spreadsheet'),
      '6 It has no date.',
      expect.stringContaining('7 “soon”'),
      '8 LH “high”: Give a number, such as 850 or <5.',
    ]);
  });

  describe('are filed', () => {
    const lh = (fields = {}) => ({
      kind: 'lh',
      value: 5,
      unit: 'IU/L',
      comparator: null,
      ...fields,
    });
    const cycle = (id, startDate, closed = null) => ({
      id,
      patientId: 'ann',
      startDate,
      closedAs: closed && 'completed',
      closedAt: closed && `${closed}T12:00:00.000Z`,
    });
    const patient = (id, recordNumber, dateOfBirth = null) => ({
      id,
      displayName: id,
      recordNumber,
      dateOfBirth,
    });
    const files = {
      zone: 'UTC',
      patients: [
        patient('ann', '001', '1990-04-03'),
        patient('bea', '2'),
        patient('cy', '3'),
        patient('di', '03'),
        patient('eve', null),
      ],
      cycles: [
        cycle('may', '2027-05-01'),
        cycle('april', '2027-04-01'),
        cycle('january', '2027-01-01', '2027-02-01'),
      ],
      measurements: [
        { cycleId: 'april', date: TODAY, finding: lh({ value: 1 }) },
        { cycleId: 'may', date: TODAY, finding: lh() },
      ],
    };
    const file = (...results) =>
      fileResults(
        results.map((one, index) => ({
          line: index + 1,
          recordNumber: '1',
          born: null,
          date: TODAY,
          finding: lh(),
          ...one,
        })),
        files,
      );

    test('under the cycle that was running, or was about to start', () => {
      const { rows } = file(
        ...['2027-02-01', '2027-02-02', '2027-04-30', '2027-05-01'].map((date) => ({
          date,
          born: '3/4/90',
        })),
      );
      expect(rows.map(({ cycleId, outcome }) => `${cycleId} ${outcome}`)).toEqual([
        'january new',
        'april new',
        'april new',
        'may new',
      ]);
    });

    test('once, in place of a value that differs', () => {
      expect(file({}, {}, { finding: lh({ kind: 'fsh' }) })).toMatchObject({
        rows: [{ line: 1, outcome: 'known', before: null }, { outcome: 'new' }],
        problems: [],
      });
      for (const change of [{ value: 6 }, { unit: 'U/L' }, { comparator: '<' }]) {
        expect(file({ finding: lh(change) }).rows).toMatchObject([
          { outcome: 'replaces', before: lh() },
        ]);
      }
    });

    test('under nobody where it is in doubt', () => {
      expect(
        messages(
          file(
            { recordNumber: '9' },
            { recordNumber: '3' },
            { recordNumber: '2', born: '1/1/90' },
            { born: '5/4/90' },
            {},
            { finding: lh({ value: 6 }) },
          ),
        ),
      ).toEqual([
        '1 No patient has record number 9.',
        '2 2 patients have record number 3.',
        `3 bea has no cycle on ${TODAY}.`,
        '4 Record 1 is ann, who was not born on 5/4/90.',
        '5 Line 6 gives ann another LH on the same day.',
        '6 Line 5 gives ann another LH on the same day.',
      ]);
    });
  });
});

test.each([
  ['OKAFOR, Amara', []],
  ['Ámara Bello', []],
  ['A. O.', []],
  ['PT4210', []],
  ['Wrong Person', ['Record 1 is Amara Okafor, not Wrong Person.']],
])('a result for her record number under the name %s', (named, messages) => {
  const result = {
    line: 2,
    recordNumber: '1',
    born: null,
    named,
    date: TODAY,
    finding: { kind: 'lh', value: 4 },
  };
  const { problems } = fileResults([result], {
    zone: 'UTC',
    patients: [{ id: 'her', displayName: 'Amara Okafor', recordNumber: '1', dateOfBirth: null }],
    cycles: [{ id: 'ivf', patientId: 'her', startDate: TODAY, closedAt: null }],
    measurements: [],
  });
  expect(problems.map(({ message }) => message)).toEqual(messages);
});
