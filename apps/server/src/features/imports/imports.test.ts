import { register } from '@ivf/contract/auth';
import {
  importPatients,
  importResults,
  inviteImported,
  listUninvited,
} from '@ivf/contract/imports';
import { getMonitoring } from '@ivf/contract/monitoring';
import { updatePatient } from '@ivf/contract/patients';
import excel from 'exceljs';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { PASSWORD, startTestServer } from '../../../test/harness';

let server, shared;
beforeAll(async () => {
  server = await startTestServer();
  shared = await server.newClinic();
});
afterAll(() => server.close());

const fileOf = (content) => ({ name: 'list.csv', type: 'text/csv', bytes: Buffer.from(content) });
const linesOf = (rows, separator = ',', ending = '\n') =>
  rows.map((row) => row.join(separator)).join(ending);

describe('a list of patients', () => {
  const preview = (content, query = {}) =>
    server.call(shared.manager, importPatients, {
      query: { dryRun: 'true', ...query },
      file: fileOf(content),
    });

  const HEADINGS = ['Name', 'Email', 'Date of birth', 'Record number'];
  const ROWS = [
    ['Lucía Fernández', 'lucia@example.org', '1990-03-25', '00421'],
    ['Zoë Müller', 'zoe@example.org', '1988-11-02', '00422'],
  ];
  const born = (...dates) => [HEADINGS, ...ROWS.map((row, index) => row.with(2, dates[index]))];

  async function workbook() {
    const book = new excel.Workbook();
    book.addWorksheet('Notes').addRow(['Exported in May']);
    const sheet = book.addWorksheet('Patients');
    sheet.addRows([
      HEADINGS,
      ...ROWS.map(([name, email, date, number]) => [name, email, new Date(date), Number(number)]),
    ]);
    sheet.getColumn(4).numFmt = '00000';
    return book.xlsx.writeBuffer();
  }

  test.each(
    Object.entries({
      clean: () => linesOf([HEADINGS, ...ROWS]),
      'semicolons, in Windows-1252': () =>
        Buffer.from(linesOf([HEADINGS, ...ROWS], ';', '\r\n'), 'latin1'),
      'tabs, in UTF-16': () =>
        Buffer.from(`\ufeff${linesOf([HEADINGS, ...ROWS], '\t')}`, 'utf16le'),
      'a title and empty rows': () =>
        `\ufeff${linesOf([['New patients'], [], HEADINGS, ROWS[0], ['', '', '', ''], ROWS[1], []])}`,
      'other headings, and names apart': () =>
        linesOf([
          ['MRN', 'Surname', 'first_name', ' E-mail ', 'DOB'],
          ...ROWS.map(([name, email, date, number]) => [
            `="${number}"`,
            ...name.split(' ').reverse(),
            email.toUpperCase(),
            date,
          ]),
        ]),
      'the day first': () => linesOf(born('25.03.1990', '2.11.88')),
      'the month first': () => linesOf(born('3/25/1990', '11/2/1988 12:00 AM')),
      'months in words': () => linesOf(born('25th March 1990', '02-Nov-88')),
      workbook,
    }),
  )('reads the same: %s', async (_, content) => {
    expect(await preview(await content())).toMatchObject({
      rows: ROWS.map(([name, email, dateOfBirth, recordNumber]) => ({
        name,
        email,
        dateOfBirth,
        recordNumber,
      })),
      problems: [],
    });
  });

  test('asks where both orders of day and month fit, and saves nothing until it is told', async () => {
    const file = linesOf(born('03/04/1990', '11/02/1988'));
    expect(await preview(file)).toMatchObject({
      unsettled: ['dateOrder'],
      problems: [{ line: 2, message: expect.stringContaining('order of day and month') }],
    });
    await expect(preview(file, { dryRun: 'false' })).rejects.toThrow('import_unsettled');
    expect((await preview(file, { dateOrder: 'dayFirst' })).rows).toMatchObject([
      { dateOfBirth: '1990-04-03', outcome: 'new' },
      { dateOfBirth: '1988-02-11', outcome: 'new' },
    ]);
  });

  test('lists each problem by its line, and keeps the other rows', async () => {
    const { rows, problems } = await preview(
      linesOf([
        HEADINGS,
        ROWS[0],
        ['A', 'not an address'],
        ['B', 'b@example.org', '1990-02-30'],
        ROWS[0],
        ['C', shared.nurse.email],
        ['Doe', 'Jo', 'jo@example.org', '1990-01-01', '7'],
      ]),
    );
    expect(rows).toHaveLength(1);
    expect(problems.map(({ line }) => line)).toEqual([3, 4, 5, 6, 7]);
  });

  test('takes a matching of its columns', async () => {
    const file = 'Who,Where\nAda,ada@example.org';
    expect((await preview(file)).unsettled).toEqual(['columns']);
    expect((await preview(file, { columns: 'name,email' })).rows).toMatchObject([{ name: 'Ada' }]);
  });

  test('imported twice makes no duplicate, and invites nobody until asked', async () => {
    const { manager } = await server.newClinic();
    const file = fileOf('Name,Email\nIda,ida@example.org\nUna,una@example.org');
    const uninvited = async () => (await server.call(manager, listUninvited, { query: {} })).items;
    await server.call(manager, importPatients, { query: {}, file });
    expect((await server.call(manager, importPatients, { query: {}, file })).rows).toMatchObject([
      { outcome: 'known' },
      { outcome: 'known' },
    ]);

    const [ida, ...others] = await uninvited();
    const { items } = await server.call(manager, inviteImported, {
      body: { patientIds: [ida.id] },
    });
    const body = { code: items[0].code, displayName: 'I', password: PASSWORD, consent: true };
    expect((await server.call(null, register, { body })).user.id).toBe(ida.id);
    expect([others.length, await uninvited()]).toEqual([1, others]);
  });
});

describe("a laboratory's results", () => {
  async function laboratory() {
    const clinic = await server.newClinic();
    const body = { displayName: 'Pat Doe', dateOfBirth: '1990-03-25', recordNumber: '00421' };
    await server.call(clinic.nurse, updatePatient, { params: { id: clinic.patient.userId }, body });
    return {
      ...clinic,
      load: (content, query = {}) =>
        server.call(clinic.manager, importResults, { query, file: fileOf(content) }),
      stored: async () =>
        (await server.call(clinic.nurse, getMonitoring, { params: clinic.cycle })).measurements,
    };
  }

  test.each([
    'MRN;Date;Test;Result;Unit\n421;2027-05-10;E2;3120;pmol/L\n421;2027-05-10;hCG;<5;IU/L\n421;2027-05-10;Progesterone;1,2;ng/mL',
    'Record number,Estradiol (pmol/L),hCG (IU/L),Progesterone (ng/mL)\n00421,3120,< 5,1.2',
  ])(
    'are matched by record number, stored once, and a pregnancy test is held (%#)',
    async (file) => {
      const { load, stored } = await laboratory();
      expect((await load(file)).problems).toEqual([]);
      await load(file);
      expect(await stored()).toMatchObject([
        {
          date: '2027-05-10',
          finding: { kind: 'estradiol', value: 3120, unit: 'pmol/L' },
          held: false,
        },
        { finding: { kind: 'hcg', value: 5, comparator: '<' }, held: true },
        { finding: { kind: 'progesterone', value: 1.2, unit: 'ng/mL' } },
      ]);
    },
  );

  test('with no unit, or a number that can be read two ways, are asked about', async () => {
    const { load, stored } = await laboratory();
    const file = 'MRN;Estradiol\n421;1,500';
    expect((await load(file, { dryRun: 'true' })).unsettled).toEqual(['decimalMark', 'units']);
    await load(file, { decimalMark: 'point', units: 'conventional' });
    expect(await stored()).toMatchObject([{ finding: { value: 1500, unit: 'pg/mL' } }]);
  });

  test('are left out where the patient is unknown, was born on another day, or has two values', async () => {
    const { load, stored } = await laboratory();
    const { problems } = await load('MRN,DOB,LH\n999,,4\n421,1991-01-01,4\n421,,5\n421,,6');
    expect(problems.map(({ message }) => message)).toEqual([
      'No patient has record number 999.',
      'Record 421 is Pat Doe, who was not born on 1991-01-01.',
      'Line 5 gives Pat Doe another LH on the same day.',
      'Line 4 gives Pat Doe another LH on the same day.',
    ]);
    expect(await stored()).toEqual([]);
  });
});
