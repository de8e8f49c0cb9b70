import { branchesOf, sampleOf } from './samples';

const nested = (depth) => JSON.parse(`${'['.repeat(depth)}${']'.repeat(depth)}`);
const cursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');
const NOBODY = '00000000-0000-4000-8000-000000000000';

export const BAD_TEXT = [
  ...[
    '',
    'a\0b',
    `'"; drop table users; --\\%_`,
    '__proto__',
    'constructor',
    'ﷺ'.repeat(20),
    NOBODY,
  ],
  ...['2027-02-30', '0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31', '24:00'],
  ...['2027-05-10T25:00:00Z', '1900-01-01T00:00:00+23:59', '2199-12-31T23:59:59-23:59'],
  ...[
    '-1',
    '1e999',
    '99999999999999999999',
    cursor('a\0'),
    cursor(['a\0', NOBODY]),
    cursor(2 ** 53 - 1),
  ],
];

export const BAD_VALUES = [
  ...BAD_TEXT,
  ...[
    '\ud800',
    'x'.repeat(300_000),
    undefined,
    null,
    true,
    {},
    [],
    [null],
    { 'a\0': 1 },
    nested(2000),
  ],
  ...[0, -1, 0.5, 5e-324, 2 ** 15, 2 ** 31, -(2 ** 53) + 1, 2 ** 53 - 1, 1e308],
];

/** Every place in a value that fits the schema, optional ones too, with a way to put something there. */
export function* placesOf(given, valid, known, path = []) {
  yield { path, put: (value) => value };
  const branches = branchesOf(given);
  for (const schema of branches) {
    const fits = valid && typeof valid === 'object' && branches.length === 1;
    const base = fits ? valid : sampleOf(schema, known);
    const members = { ...schema.properties };
    if (schema.items) members[0] = schema.items;
    // A record: its keys are the caller's own.
    if (schema.propertyNames)
      for (const key of Object.keys(base)) members[key] = schema.additionalProperties;
    for (const [key, member] of Object.entries(members)) {
      const inner = base[key] ?? sampleOf(member, known, key);
      for (const { path: place, put } of placesOf(member, inner, known, [...path, key])) {
        yield {
          path: place,
          put: (value) => Object.assign(structuredClone(base), { [key]: put(value) }),
        };
      }
    }
  }
}

/** Bodies that no schema gets to see: the media type, and the bytes. */
export const BAD_BODIES = [
  ['application/json', '{"a":'],
  ['application/json', '{"__proto__":{"role":"manager"}}'],
  ['application/json', `${'['.repeat(200_000)}${']'.repeat(200_000)}`],
  ['application/json', `"${'x'.repeat(2 ** 20)}"`],
  ['application/json', Buffer.of(0x22, 0xff, 0xfe, 0x22)],
  ['application/xml', '<a/>'],
  ['multipart/form-data', 'no boundary'],
  [
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut short',
  ],
];
