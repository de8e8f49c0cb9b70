import { randomUUID } from 'node:crypto';
import { withLog } from '../src/doses/logging';
import { crowdedBy } from '../src/orders/crowding';
import { scheduleAfter } from '../src/orders/edit';
import { firstDoses } from '../src/orders/past-doses';
import { revisedDoses } from '../src/orders/revise';
import { scheduleOf } from '../src/orders/schedule';
import { instantAt } from '../src/time/zones';

export const ZONE = 'America/New_York';

/** `05-10 08:00` or `05-10 08:00:59` in 2027, at the clinic. */
export function at(moment: string) {
  const minute = instantAt(`2027-${moment.slice(0, 5)}`, moment.slice(6, 11), ZONE);
  return new Date(Date.parse(minute) + Number(moment.slice(12)) * 1000).toISOString();
}

export function medicationOf(changes = {}) {
  const { dose, times, startDate, endDate, doseAt, everyDays, steps, holds, ...fields } = {
    ...{ dose: 150, times: ['08:00'], startDate: '2027-05-10', endDate: '2027-05-15' },
    ...changes,
  };
  return {
    ...{ id: '00000000-0000-4000-8000-000000000001', cycleId: 'cycle', version: 1 },
    ...{ name: 'Gonal-f', rxcui: null, unit: 'IU', route: 'injection', instructions: null },
    ...{ method: null, concentration: null, ifMissed: null },
    ...{ windowMin: 60, critical: false, callToday: false },
    ...{ status: 'active', stoppedAt: null, stopReason: null },
    schedule: scheduleOf({ dose, times, startDate, endDate, doseAt, everyDays, steps, holds }),
    ...fields,
  };
}

/** One order and its doses, as logs, edits and a stop leave them. */
export function course(
  changes = {},
  { now = at('01-01 00:00'), choice = 'keep', zone = ZONE } = {},
) {
  let medication = medicationOf(changes);
  const byId = new Map(firstDoses(medication, choice, { now, zone }).map((one) => [one.id, one]));
  const doses = () => [...byId.values()].sort((a, b) => a.scheduledAt.localeCompare(b.scheduledAt));

  function revise(fields, now) {
    medication = { ...medication, ...fields };
    const written = revisedDoses(medication, doses(), { now, zone });
    for (const dose of written) byId.set(dose.id, dose);
    return written;
  }

  return {
    doses,
    revise,
    on: (day: string) => doses().filter(({ date }) => date === `2027-${day}`),
    log(dose, now, entry = {}) {
      const context = { authorId: 'her', now, zone, order: medication, doses: doses() };
      const whole = { clientId: randomUUID(), state: 'taken', ...entry };
      byId.set(dose.id, withLog(byId.get(dose.id), whole, context));
      return byId.get(dose.id);
    },
    edit(regimen, now, from = undefined) {
      const schedule = scheduleAfter(medication, doses(), { ...regimen, from }, { now, zone });
      return revise({ schedule, version: medication.version + 1 }, now);
    },
    crowdedBy(regimen, now) {
      const schedule = scheduleAfter(medication, doses(), regimen, { now, zone });
      return crowdedBy(medication, schedule, doses(), { now, zone });
    },
    stop: (now) => revise({ status: 'stopped', stoppedAt: now }, now),
  };
}
