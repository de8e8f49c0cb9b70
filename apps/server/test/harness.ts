import { randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import { listAlerts } from '@ivf/contract/alerts';
import { register } from '@ivf/contract/auth';
import { createCycle } from '@ivf/contract/cycles';
import { logDose } from '@ivf/contract/doses';
import { createMedication } from '@ivf/contract/medications';
import { invitePartner } from '@ivf/contract/partners';
import { createInvite } from '@ivf/contract/patients';
import { getPlan } from '@ivf/contract/plan';
import { confirmUpdate } from '@ivf/contract/updates';
import { dateAt, instantAt } from '@ivf/domain/time/zones';
import pg from 'pg';
import { features } from '../src/features';
import { createClinic } from '../src/features/accounts/clinics';
import { openEmbedded } from '../src/platform/database/embedded';
import { openPostgres } from '../src/platform/database/postgres';
import { createApp } from '../src/platform/http/app';
import { callerOf, localClient } from '../src/platform/http/local-call';
import { openLog } from '../src/platform/log';
import { createServices } from '../src/platform/services';
import { readSettings } from '../src/platform/settings';
import { asSystem } from '../src/platform/work';

export const ZONE = 'America/New_York';
export const PASSWORD = 'correct horse battery';

/** `2027-05-10 08:00` at the clinic. */
export const at = (moment: string) => instantAt(moment.slice(0, 10), moment.slice(11), ZONE);

let blank: Promise<Blob>;

/** Loading an empty database takes a fifth of the time that making one does. */
async function dumpBlank() {
  const pglite = await PGlite.create();
  const dump = await pglite.dumpDataDir('none');
  await pglite.close();
  return dump;
}

/** A new database: on the PostgreSQL at TEST_DATABASE_URL if that is set, else embedded. */
export async function freshDatabase(url = process.env.TEST_DATABASE_URL) {
  if (!url) return openEmbedded(undefined, await (blank ??= dumpBlank()));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Pool({ connectionString: url, max: 1 });
  await admin.query(`create database ${name}`);
  const database = await openPostgres(new URL(`/${name}`, url).href);
  async function close() {
    await database.close();
    await admin.query(`drop database ${name} with (force)`);
    await admin.end();
  }
  return { ...database, close };
}

/** The real server on a loopback port, with a clock that moves only when told to. */
export async function startTestServer({
  env = {},
  webRoot = undefined,
  open = freshDatabase,
  logTo = undefined,
  port = 0,
} = {}) {
  let now = at('2027-05-10 07:00');
  const database = await open();
  const settings = readSettings({ JWT_SECRET: randomUUID(), LOG_LEVEL: 'error', ...env });
  const services = await createServices(
    settings,
    database,
    features,
    () => now,
    openLog(settings, logTo),
  );
  const app = await createApp(services, webRoot);
  const url = await app.listen({ host: '127.0.0.1', port });
  const { call, send } = localClient(app, services);

  /** Moves the clock, to a clinic time or an instant, and runs every sweep dry. */
  async function travel(moment: string) {
    now = moment.endsWith('Z') ? new Date(moment).toISOString() : at(moment);
    for (const sweep of features.flatMap((feature) => feature.sweeps ?? [])) {
      while (await sweep(services));
    }
  }

  async function accept(code: string, displayName: string) {
    const body = { code, displayName, password: PASSWORD, consent: true };
    const signedIn = await call(null, register, { body });
    return { ...callerOf(signedIn), ...signedIn, email: signedIn.user.email };
  }

  /** A clinic with a manager, a nurse, and a patient whose cycle starts today. */
  async function newClinic(moment = '2027-05-10 07:00', patientName = 'Pat Doe') {
    now = at(moment);
    const address = () => `${randomUUID().slice(0, 8)}@example.org`;
    const details = {
      name: 'Harbour Fertility',
      timezone: ZONE,
      urgentPhone: '555 0100',
      staffMfa: false,
      idleLockMin: null,
      demo: false,
    };
    const { inviteCode } = await asSystem(services, (work) =>
      createClinic(work, services.tokens, { ...details, managerEmail: address() }),
    );
    const manager = await accept(inviteCode, 'Max Manager');
    const join = async (role, name) =>
      accept((await call(manager, createInvite, { body: { email: address(), role } })).code, name);
    const nurse = await join('nurse', 'Nora Nurse');
    const patient = await join('patient', patientName);
    const startDate = dateAt(now, ZONE);
    const cycle = await call(nurse, createCycle, {
      params: { id: patient.userId },
      body: { name: 'IVF 1', startDate },
    });
    async function confirm(her = patient) {
      for (const { id } of (await call(her, getPlan, {})).updates)
        await call(her, confirmUpdate, { params: { id } });
    }
    const usual = {
      name: 'Gonal-f',
      dose: 150,
      unit: 'IU',
      route: 'injection',
      times: ['08:00'],
      windowMin: 60,
      startDate,
      endDate: null,
    };
    return {
      manager,
      nurse,
      patient,
      cycle,
      join,
      usual,
      confirm,
      async addPartner(sharing = {}) {
        const body = {
          displayName: 'Sam',
          doseReminders: 'all',
          visitReminders: true,
          seesResults: false,
          ...sharing,
        };
        return accept((await call(patient, invitePartner, { body })).code, 'Samuel');
      },
      /** Orders a medication, which she confirms. */
      async order(fields = {}) {
        const medication = await call(nurse, createMedication, {
          params: { id: cycle.id },
          body: { ...usual, ...fields },
        });
        await confirm();
        return medication;
      },
      doses: async () => (await call(patient, getPlan, {})).doses,
      alerts: async () => (await call(nurse, listAlerts, { query: {} })).items,
      log: (dose, fields = {}, by = patient) =>
        send(by, logDose, {
          params: { id: dose.id },
          body: { clientId: randomUUID(), state: 'taken', ...fields },
        }),
    };
  }

  async function close() {
    await app.close();
    await database.close();
  }

  return { app, url, services, call, send, travel, newClinic, close };
}
