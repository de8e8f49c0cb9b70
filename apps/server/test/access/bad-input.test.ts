// Runs in a project of its own, whose heap is capped. LONG=1 sends every generated input.
import { MAX_FILE_BYTES } from '@ivf/contract/files';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../harness';
import { imageBomb, rangeBomb, workbookBomb } from './bombs';
import { BAD_BODIES, BAD_TEXT, BAD_VALUES, placesOf } from './mutations';
import { ACCESS } from './table';
import { undoing } from './undo';
import { newWorld } from './world';

/** Of the inputs to one part of a route: those that its schema refuses, and those that get past it. */
const SAMPLE = process.env.LONG
  ? { refused: Infinity, passed: Infinity }
  : { refused: 40, passed: 6 };
const MEMORY_GROWTH_MB = 600;

const peakMb = () => Math.round(process.resourceUsage().maxRSS / 1024);
const tally = { requests: 0, slowestMs: 0 };
let server, world, startMb;
beforeAll(async () => {
  server = await startTestServer({ env: { RATE_LIMIT: '10000000' } });
  world = await newWorld(server);
  startMb = peakMb();
});
afterAll(async () => {
  console.log('Bad input:', { ...tally, startMb, peakMb: peakMb() });
  await server.close();
});

async function counted(sending) {
  const start = performance.now();
  const reply = await sending();
  tally.requests++;
  tally.slowestMs = Math.max(tally.slowestMs, Math.round(performance.now() - start));
  return reply;
}

const some = (cases, most) =>
  cases.length <= most
    ? cases
    : fc.sample(fc.shuffledSubarray(cases, { minLength: most, maxLength: most }), 1)[0];

const shown = (value) => String(JSON.stringify(value)).slice(0, 40);

function expectNamedCause(reply, about) {
  expect
    .soft(reply.statusCode >= 400 && reply.statusCode < 500, `${about} got ${reply.statusCode}`)
    .toBe(true);
  if (reply.statusCode < 400) return;
  expect
    .soft(reply.json(), about)
    .toMatchObject({ code: expect.any(String), detail: expect.stringMatching(/\w/) });
}

function casesOf(key, part, { input, known }) {
  const operation = world.operations[key];
  const places = [...placesOf(operation[part], input[part], known)].slice(1);
  return places.flatMap(({ path, put }) =>
    (part === 'body' ? BAD_VALUES : BAD_TEXT).map((value) => {
      const changed = put(value);
      const issues = operation.route[part].safeParse(changed).error?.issues;
      const sent = part === 'params' ? put(encodeURIComponent(value)) : changed;
      return {
        about: `${part}.${path.join('.')} = ${shown(value)}`,
        input: { ...input, [part]: sent },
        issues,
      };
    }),
  );
}

const routes = Object.entries(ACCESS).map(([key, [role]]) => [key, role]);

test.each(routes)('%s', async (key, role) => {
  const { route } = world.operations[key];
  const caller = world.people[role] ?? null;
  await undoing(server, async (again) => {
    const valid = await world.inputOf(key, caller ?? world.people.patient);
    const send = (input) => counted(() => server.send(caller, route, input));

    for (const part of ['params', 'query', 'body'].filter((one) => route[one])) {
      const cases = casesOf(key, part, valid);
      for (const { about, input, issues } of some(
        cases.filter((one) => one.issues),
        SAMPLE.refused,
      )) {
        const reply = await send(input);
        expectNamedCause(reply, about);
        if (part !== 'params')
          expect.soft(reply.json().detail, about).toContain(String(issues[0].path[0] ?? ''));
      }
      // Odd but allowed, such as the year 2199 or quotes in a name: served or refused, never a fault.
      for (const { about, input } of some(
        cases.filter((one) => !one.issues),
        SAMPLE.passed,
      )) {
        const reply = await again(() => send(input));
        if (reply.statusCode >= 400) expectNamedCause(reply, about);
      }
    }

    if (route.body || route.upload) {
      const url = `/api${route.path.replace(/:(\w+)/g, (_, name) => valid.input.params[name])}`;
      for (const [type, body] of BAD_BODIES) {
        const headers = { 'content-type': type, authorization: `Bearer ${caller?.accessToken}` };
        const reply = await counted(() =>
          server.app.inject({ method: route.method, url, query: valid.input.query, headers, body }),
        );
        expectNamedCause(reply, `${type} ${shown(String(body))}`);
      }
    }

    if (route.upload) {
      const files = {
        'bomb.png': imageBomb(),
        'bomb.xlsx': workbookBomb(),
        'lying.xlsx': workbookBomb(1000),
        'ranges.xlsx': await rangeBomb(),
        'commas.csv': Buffer.alloc(MAX_FILE_BYTES, ','),
        'cut.png': imageBomb().subarray(0, 20),
        'empty.csv': Buffer.alloc(0),
        'nul.csv': Buffer.alloc(1000),
        'large.pdf': Buffer.alloc(MAX_FILE_BYTES + 1, '%PDF-'),
      };
      for (const [name, bytes] of Object.entries(files)) {
        expectNamedCause(
          await again(() => send({ ...valid.input, file: { name, type: 'image/png', bytes } })),
          name,
        );
      }
    }
  });
});

test('the process stays within its memory, native libraries included', () => {
  expect(peakMb() - startMb).toBeLessThan(MEMORY_GROWTH_MB);
});
