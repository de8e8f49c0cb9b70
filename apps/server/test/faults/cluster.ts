import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

const DEBIAN = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH. */
function program(name: string) {
  if (!existsSync(DEBIAN)) return name;
  return join(DEBIAN, String(Math.max(...readdirSync(DEBIAN).map(Number))), 'bin', name);
}

/** PostgreSQL refuses to run as root. */
function owner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

/** Listens on a free loopback port. `close` also cuts what is connected. */
export async function serveTcp(onSocket) {
  const sockets = new Set();
  const server = createServer((socket) => {
    sockets.add(socket.on('error', () => {}).once('close', () => sockets.delete(socket)));
    onSocket(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  function close() {
    for (const socket of sockets) socket.destroy();
    return new Promise((closed) => server.close(closed));
  }
  return { port: server.address().port, close };
}

/**
 * A way to a loopback port that can go silent, as a host does when its cable is pulled: nothing
 * passes and nothing is closed. Connections that lived through the silence stay dead.
 */
export async function cuttableLink(port: number) {
  let pairs = [];
  let cut = false;
  const link = await serveTcp((near) => {
    if (cut) return void near.resume();
    const far = connect(port, '127.0.0.1').on('error', () => near.destroy());
    near.once('close', () => far.destroy());
    near.pipe(far).pipe(near);
    pairs.push([near, far]);
  });
  function silence() {
    cut = true;
    for (const [near, far] of pairs) {
      near.unpipe(far).resume();
      far.unpipe(near).resume();
    }
    pairs = [];
  }
  return { ...link, silence, mend: () => void (cut = false) };
}

/** A PostgreSQL of the test's own, which it may stop. */
export async function startCluster(options = '') {
  const directory = mkdtempSync(join(tmpdir(), 'ivf-cluster-'));
  const user = owner();
  chownSync(directory, user.uid, user.gid);
  const probe = await serveTcp(() => {});
  const { port } = probe;
  await probe.close();

  const tool = (name, ...args) =>
    promisify(execFile)(program(name), ['-D', join(directory, 'data'), ...args], {
      ...user,
      cwd: directory,
    });
  const start = () =>
    tool(
      'pg_ctl',
      '-l',
      'log',
      '-o',
      `-p ${port} -k ${directory} -h 127.0.0.1 ${options}`,
      'start',
    );
  /** `immediate` is a crash: the next start replays the log. */
  const stop = (mode: 'fast' | 'immediate') => tool('pg_ctl', '-m', mode, 'stop');
  await tool(
    'initdb',
    '--no-sync',
    '--auth=trust',
    '--username=postgres',
    '--encoding=UTF8',
    '--locale=C',
  );
  await start();

  /** The settings for a new database, owned by a user who is no superuser. */
  async function newDatabase(through = port) {
    const name = `clinic_${randomUUID().slice(0, 8)}`;
    const admin = new pg.Client(`postgres://postgres@127.0.0.1:${port}/postgres`);
    await admin.connect();
    await admin.query(`create user ${name} createrole`);
    await admin.query(`create database ${name} owner ${name}`);
    await admin.end();
    return {
      DATABASE_URL: `postgres://${name}@127.0.0.1:${through}/${name}`,
      JWT_SECRET: randomUUID(),
    };
  }

  async function close() {
    await stop('immediate').catch(() => {});
    rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
  }

  return { port, start, stop, newDatabase, close };
}
