import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { register } from '@ivf/contract/auth';
import { createCycle } from '@ivf/contract/cycles';
import { createInvite } from '@ivf/contract/patients';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { serve } from '../../../../scripts/serve.js';

// The built server as a process of its own, on the real clock. Each test's are ended with it.

const SERVER = 'dist/server.js';

export const PASSWORD = 'correct horse battery';
export const LONG = !!process.env.LONG;

export function scratchDir() {
  const directory = mkdtempSync(join(tmpdir(), 'ivf-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true, maxRetries: 3 }));
  return directory;
}

export const cli = (env, ...args) =>
  promisify(execFile)(process.execPath, [SERVER, ...args], { env }).then(
    (done) => ({ ...done, code: 0 }),
    (failure) => failure,
  );

export async function startNode(env) {
  const { ready, kill, printed } = serve({ DEMO: '0', ...env });
  onTestFinished(() => kill().then(() => {}));
  const url = await ready;

  async function send(user, route, { params = {}, query = {}, body } = {}) {
    const path = route.path.replace(/:(\w+)/g, (_, name) => params[name]);
    const reply = await fetch(`${url}/api${path}?${new URLSearchParams(query)}`, {
      method: route.method,
      headers: {
        ...(user && { authorization: `Bearer ${user.accessToken}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    return { status: reply.status, body: JSON.parse((await reply.text()) || 'null') };
  }

  async function call(user, route, input?) {
    const { status, body } = await send(user, route, input);
    if (status >= 400) throw new Error(`${route.path}: ${JSON.stringify(body)}`);
    return body;
  }

  /** Every item of a list. */
  async function all(user, route) {
    const items = [];
    for (let page = { next: undefined }; page.next !== null; items.push(...page.items))
      page = await call(user, route, {
        query: { limit: 200, ...(page.next && { cursor: page.next }) },
      });
    return items;
  }

  /** `closed` gives the code with which the server closes it. */
  async function openSocket({ accessToken: token }) {
    const socket = new WebSocket(`${url.replace('http', 'ws')}/api/ws`);
    const frames = [];
    const closed = new Promise((done) => socket.once('close', done));
    socket.on('message', (data) => frames.push(JSON.parse(data.toString())));
    await once(socket, 'open');
    socket.on('error', () => {}).send(JSON.stringify({ type: 'auth', token }));
    await Promise.race([once(socket, 'message'), closed]);
    const types = () => frames.map(({ type }) => type);
    async function heard(type) {
      while (!types().includes(type)) await once(socket, 'message');
    }
    return { types, heard, closed };
  }

  return { url, kill, send, call, all, openSocket, printed };
}

export const today = () => new Date().toISOString().slice(0, 10);

/** Returns the manager's code. With the embedded database, before a server starts. */
export async function createClinic(env) {
  const { stdout, stderr } = await cli(
    env,
    ...['clinic', 'create', '--name', 'Harbour', '--timezone', 'UTC', '--staff-mfa', 'off'],
    ...['--manager-email', 'max@example.org', '--json'],
  );
  if (!stdout) throw new Error(stderr);
  return JSON.parse(stdout).inviteCode;
}

/** Joins a manager, a nurse, and a patient with a cycle. */
export async function staffClinic({ call }, inviteCode: string) {
  const accept = (code, displayName) =>
    call(null, register, {
      body: { code, displayName, password: PASSWORD, consent: true },
    });
  const manager = await accept(inviteCode, 'Max Manager');
  async function join(role, name) {
    const email = `${randomUUID().slice(0, 8)}@example.org`;
    return accept((await call(manager, createInvite, { body: { email, role } })).code, name);
  }
  const [nurse, patient] = [await join('nurse', 'Nora Nurse'), await join('patient', 'Pat Doe')];
  const cycle = await call(nurse, createCycle, {
    params: { id: patient.user.id },
    body: { name: 'IVF 1', startDate: today() },
  });
  return { manager, nurse, patient, cycle, join };
}

/** The input for an order of one dose a day, on three days from tomorrow. */
export function orderFor(cycle, name: string, fields = {}) {
  const day = (ahead) => new Date(Date.now() + ahead * 86_400_000).toISOString().slice(0, 10);
  const usual = { dose: 150, unit: 'IU', route: 'injection', times: ['20:00'], windowMin: 60 };
  return {
    params: { id: cycle.id },
    body: { name, ...usual, startDate: day(1), endDate: day(3), ...fields },
  };
}
