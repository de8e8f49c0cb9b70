import { expect, test } from 'vitest';
import { seriesOf, unitFor } from './series';

test("a series holds one kind, by day, in the clinic's units", () => {
  const findings = [
    { kind: 'estradiol', value: 100, unit: 'pg/mL' },
    { kind: 'follicles_left', sizes: [12] },
  ];
  const monitoring = {
    labUnits: 'si',
    measurements: findings.map((finding) => ({ date: '2027-05-10', finding })),
  };
  expect(
    findings.map(({ kind }) => [unitFor(kind, 'si'), seriesOf(monitoring, kind).get('2027-05-10')]),
  ).toMatchObject([
    ['pmol/L', { value: 367.1 }],
    ['mm', { sizes: [12] }],
  ]);
});
