import { randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import { alert as alertSchema } from '@ivf/contract/alerts';
import { patientStatus } from '@ivf/contract/status';
import { offPlanConcerns } from '@ivf/domain/status/flags';
import { withResolved } from '@ivf/domain/status/light';
import { statusOf } from '@ivf/domain/status/status';
import { CamelCasePlugin, Kysely, PGliteDialect } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  at,
  DAY,
  dose,
  factsOf,
  HOUR,
  justBefore,
  taken,
  trigger,
} from '../../../../../packages/domain/test/status';
import { claim, release, resolve } from '../alerts/actions';
import { storeOnCall, takeDuePages } from '../alerts/paging';
import { alertTablesSql } from '../alerts/tables';
import { closedAlerts, countUnclaimed, findAlert, openAlerts } from '../alerts/worklist';
import { dashboardRows, foldCounts, levelCounts } from './dashboard';
import { lockDuePatients, readStored, storeVerdict } from './store';
import { statusTablesSql } from './tables';

const TIMESTAMPTZ = 1184;
const pglite = new PGlite({ parsers: { [TIMESTAMPTZ]: (text) => new Date(text).toISOString() } });
let statements = [];
const db = new Kysely({
  dialect: new PGliteDialect({ pglite }),
  plugins: [new CamelCasePlugin()],
  log: ({ query }) => void statements.push(query.sql),
});

const [ann, bea, cy] = ['Ann', 'Bea', 'Cy'].map((name) => ({
  id: randomUUID(),
  displayName: name,
}));

beforeAll(async () => {
  for (const table of ['clinics', 'patients', 'users']) {
    await pglite.exec(`CREATE TABLE ${table} (id uuid PRIMARY KEY)`);
  }
  await pglite.exec(statusTablesSql + alertTablesSql);
  await db
    .insertInto('users')
    .values([ann, bea, cy].map(({ id }) => ({ id })))
    .execute();
});
afterAll(() => db.destroy());

async function newClinic() {
  await db.deleteFrom('patients').execute();
  const id = randomUUID();
  await db.insertInto('clinics').values({ id }).execute();
  return id;
}

async function newPatient(clinicId, doses = [], particulars = {}) {
  const patientId = randomUUID();
  await db.insertInto('patients').values({ id: patientId }).execute();
  const facts = factsOf(doses);
  Object.assign(facts.particulars, particulars, { patientId });

  async function refresh(now, resolved = []) {
    const stored = await readStored(db, patientId);
    const verdict = statusOf(facts, withResolved(stored.decisions, resolved), now);
    return storeVerdict(db, { clinicId, patientId }, stored, verdict, now);
  }
  const alerts = () => openAlerts(db, clinicId, { patientId, limit: 50 });
  async function resolveFirst(now) {
    const { causes } = await resolve(db, (await alerts())[0], ann, { note: 'Phoned her' }, now);
    await refresh(now, causes);
  }
  const level = async () => (await readStored(db, patientId)).status.level;

  await refresh(at(-HOUR));
  return { patientId, facts, refresh, alerts, resolveFirst, level };
}

describe('stored status', () => {
  test('is due at the instant a window closes, and writes nothing while nothing changes', async () => {
    const clinicId = await newClinic();
    const { patientId, refresh } = await newPatient(clinicId, [dose(0)]);

    statements = [];
    expect(await refresh(at(30))).toBe(false);
    expect(statements.map((text) => text.split(' ')[0])).toEqual(['select', 'select']);

    expect(await lockDuePatients(db, justBefore(at(61)), 10)).toEqual([]);
    expect(await lockDuePatients(db, at(61), 10)).toEqual([{ clinicId, patientId }]);
    expect(await refresh(at(61))).toBe(true);
    expect(await lockDuePatients(db, at(61), 10)).toEqual([]);
  });

  test('lists red, amber, green in pages, filters them, and counts them', async () => {
    const other = await newClinic();
    const clinicId = await newClinic();
    await newPatient(other);
    const patients = [
      await newPatient(clinicId, [], { displayName: 'ada', assignedNurseId: ann.id }),
      await newPatient(clinicId, [], { displayName: 'Bo', phase: 'stimulation' }),
      await newPatient(clinicId, [dose(0)], { displayName: 'Mia', awaitingUpdate: true }),
      await newPatient(clinicId, [dose(0), dose(1)], { displayName: 'Zoe' }),
    ];
    await foldCounts(db);
    for (const { refresh } of patients) await refresh(at(2 * HOUR));
    const names = async (filters, page = { limit: 50 }) =>
      (await dashboardRows(db, clinicId, filters, page)).map(({ item }) => item.displayName);

    expect(await names({})).toEqual(['Zoe', 'Mia', 'ada', 'Bo']);
    const [first, second] = await dashboardRows(db, clinicId, {}, { limit: 2 });
    expect(patientStatus.parse(first.item).reasons).toContain('2 missed doses');
    expect(await names({}, { limit: 2, after: second.key })).toEqual(['ada', 'Bo']);
    expect(await names({ level: 'red' })).toEqual(['Zoe']);
    expect(await names({ nurseId: ann.id.toUpperCase() })).toEqual(['ada']);
    expect(await names({ phase: 'stimulation' })).toEqual(['Bo']);
    expect(await names({ awaitingUpdate: 'true' })).toEqual(['Mia']);

    expect(await levelCounts(db, clinicId)).toEqual({ red: 1, amber: 1, green: 2 });
    await db.deleteFrom('patients').where('id', '=', patients[0].patientId).execute();
    await foldCounts(db);
    expect(await db.selectFrom('statusCountChanges').selectAll().execute()).toEqual([]);
    expect(await levelCounts(db, clinicId)).toEqual({ red: 1, amber: 1, green: 1 });
  });
});

describe('an ordinary alert', () => {
  test('is one for the patient and kind, and closes by itself when its cause goes', async () => {
    const clinicId = await newClinic();
    const her = await newPatient(clinicId, [dose(0), dose(HOUR), dose(2 * HOUR)]);
    await her.refresh(at(2 * HOUR + 1));
    const [opened] = await her.alerts();
    await her.refresh(at(3 * HOUR + 1));
    expect(await her.alerts()).toMatchObject([
      { id: opened.id, kind: 'missed_dose', level: 'red', reasons: ['3 missed doses'] },
    ]);
    expect(await takeDuePages(db, async () => [ann], at(DAY), 10)).toEqual([]);

    await her.refresh(at(2 * DAY + HOUR));
    expect(await her.alerts()).toEqual([]);
    const [closed] = await closedAlerts(db, clinicId, { limit: 5 });
    expect(alertSchema.parse(closed)).toMatchObject({ id: opened.id, resolvedByName: null });
    const after = [closed.closedAt, closed.id];
    expect(await closedAlerts(db, clinicId, { limit: 5, after })).toEqual([]);
  });

  test('once resolved, stays shut for the same cause and opens for a new one', async () => {
    const her = await newPatient(await newClinic(), [dose(0), dose(HOUR), dose(DAY)]);
    await her.refresh(at(3 * HOUR));
    await her.resolveFirst(at(3 * HOUR));
    await her.refresh(at(4 * HOUR));
    expect(await her.alerts()).toEqual([]);
    expect(await her.level()).toBe('red');

    await her.refresh(at(DAY + 61));
    expect(await her.alerts()).toMatchObject([{ reasons: ['3 missed doses'] }]);
  });

  test('for a drug taken after its stop waits for a person, who also ends the amber', async () => {
    const her = await newPatient(await newClinic());
    her.facts.concerns = offPlanConcerns([
      { clientId: 'a', name: 'Gonal-f', receivedAt: at(0), flags: ['withdrawn', 'after_stop'] },
      { clientId: 'b', name: 'Menopur', receivedAt: at(0), flags: ['early'] },
    ]);
    await her.refresh(at(30 * DAY));
    expect(await her.alerts()).toMatchObject([
      { kind: 'taken_after_stop', reasons: ['Took Gonal-f after it was stopped'] },
    ]);
    expect(await her.level()).toBe('amber');

    await her.resolveFirst(at(30 * DAY));
    await her.refresh(at(31 * DAY));
    expect(await her.alerts()).toEqual([]);
    expect(await her.level()).toBe('green');
  });
});

describe('a page', () => {
  async function missedTrigger(...more) {
    const clinicId = await newClinic();
    await storeOnCall(db, clinicId, [cy.id]);
    await storeOnCall(db, clinicId, [bea.id, ann.id]);
    const her = await newPatient(clinicId, [trigger(0), ...more]);
    await her.refresh(at(16));
    return { ...her, clinicId, alert: async () => (await her.alerts())[0] };
  }
  async function pagedAt(now, clinicians = [ann, bea, cy]) {
    const pages = await takeDuePages(db, async () => clinicians, now, 10);
    return pages.flatMap(({ to }) => to.map(({ displayName }) => displayName));
  }

  test('goes down the on-call list every 10 minutes, and in the end to everyone', async () => {
    await missedTrigger();
    expect(await pagedAt(at(16))).toEqual(['Bea']);
    expect(await pagedAt(justBefore(at(26)))).toEqual([]);
    expect(await pagedAt(at(26))).toEqual(['Ann']);
    expect(await pagedAt(at(36))).toEqual(['Ann', 'Bea', 'Cy']);
    expect(await pagedAt(at(DAY))).toEqual([]);
  });

  test('passes over somebody who has left', async () => {
    await missedTrigger();
    expect(await pagedAt(at(16), [ann, cy])).toEqual(['Ann']);
  });

  test('stops while it is claimed, and goes on when it is handed back', async () => {
    const { clinicId, alert } = await missedTrigger();
    await pagedAt(at(16));
    expect(await countUnclaimed(db, clinicId)).toBe(1);
    await claim(db, await alert(), bea, {}, at(17));
    expect(await countUnclaimed(db, clinicId)).toBe(0);
    expect(await pagedAt(at(40))).toEqual([]);

    expect((await claim(db, await alert(), cy, {}, at(41))).refused.code).toBe('alert_claimed');
    await claim(db, await alert(), cy, { takeOver: true }, at(41));
    expect((await release(db, await alert(), bea, at(42))).refused.code).toBe('alert_claimed');
    await release(db, await alert(), cy, at(42));
    expect(await pagedAt(at(42))).toEqual(['Ann']);
  });

  test('starts again for a new cause, which must be read before it is resolved', async () => {
    const { clinicId, alert, refresh } = await missedTrigger(trigger(12 * HOUR));
    await pagedAt(at(16));
    await claim(db, await alert(), bea, {}, at(17));
    const { id, version } = await alert();

    const later = at(12 * HOUR + 16);
    await refresh(later);
    expect(await alert()).toMatchObject({ id, claimedBy: null });
    expect(await pagedAt(later)).toEqual(['Bea']);

    const stale = await resolve(db, await alert(), bea, { note: 'Phoned', version }, later);
    expect(stale.refused.code).toBe('alert_changed');
    expect((await resolve(db, await alert(), bea, { note: 'Phoned' }, later)).causes).toHaveLength(
      2,
    );
    expect(await pagedAt(at(DAY))).toEqual([]);
    const closed = await findAlert(db, clinicId, id);
    expect(closed).toMatchObject({ note: 'Phoned', resolvedByName: 'Bea' });
    expect((await claim(db, closed, ann, {}, later)).refused.code).toBe('alert_closed');
  });

  test('stays on the worklist when an on-time log arrives, but wakes nobody else', async () => {
    const her = await missedTrigger();
    await pagedAt(at(16));
    her.facts.doses = [taken(0, { critical: true })];
    await her.refresh(at(20));
    expect(await her.level()).toBe('green');
    expect(await her.alerts()).toMatchObject([{ kind: 'critical_dose', causeGone: true }]);
    expect(await pagedAt(at(26))).toEqual([]);
  });

  test('heads the worklist, ahead of older alerts', async () => {
    const { clinicId } = await missedTrigger();
    const other = await newPatient(clinicId, [dose(-5 * HOUR), dose(-4 * HOUR)]);
    const [first] = await openAlerts(db, clinicId, { limit: 1 });
    expect(first.kind).toBe('critical_dose');
    const after = [first.rank, first.openedAt, first.id];
    expect(await openAlerts(db, clinicId, { limit: 5, after })).toEqual(await other.alerts());
  });
});
