import { countStock } from '@ivf/contract/at-home';
import type { Concern } from '@ivf/domain/status/concern';
import {
  LOW_SUPPLY_DAYS,
  runningLow,
  suppliesOf,
  supplyConcerns,
} from '@ivf/domain/supplies/forecast';
import { drugKey, type Stock } from '@ivf/domain/supplies/records';
import { addDays } from '@ivf/domain/time/dates';
import { addMinutes, earliest, noLaterThan } from '@ivf/domain/time/instants';
import { dateAt } from '@ivf/domain/time/zones';
import { handle } from '../../platform/feature';
import type { PatientRow } from '../../platform/patient-row';
import { invalidField } from '../../platform/refusal';
import type { Work } from '../../platform/work';
import { ofPatient } from '../plans/owner';

export const stockRoute = handle(countStock, async (work, { body }) => {
  const { db, now, caller } = work;
  const patient = await work.changePlan(caller.userId);
  const key = drugKey(body);
  const drugs = await db
    .selectFrom('doses')
    .select(['name', 'unit'])
    .distinct()
    .where('patientId', '=', patient.id)
    .execute();
  const drug = drugs.find((one) => drugKey(one) === key);
  if (!drug) throw invalidField('name', 'Choose a drug of your plan, in its unit');

  // A count that was queued offline must not replace a later one.
  const count = { ...drug, amount: body.amount, countedAt: noLaterThan(now, body.countedAt) };
  await db
    .insertInto('stocks')
    .values({ ...ofPatient(patient), key, ...count })
    .onConflict((conflict) =>
      conflict
        .columns(['patientId', 'key'])
        .doUpdateSet(count)
        .where('stocks.countedAt', '<=', count.countedAt),
    )
    .execute();
  return undefined;
});

/** Her doses are read only if she keeps count of something. */
export async function runningOut(
  { db, now }: Work,
  { id, timezone }: PatientRow,
  stocks: Stock[],
): Promise<Concern[]> {
  const since = earliest(
    stocks.map(({ amount, countedAt }) => (amount === null ? null : countedAt)),
  );
  if (since === null) return [];
  const today = dateAt(now, timezone);
  const doses = await db
    .selectFrom('doses')
    .select(['name', 'unit', 'dose', 'date', 'dueUntil', 'logState', 'loggedAt', 'withdrawnAt'])
    .where('patientId', '=', id)
    .where('date', '<=', addDays(today, LOW_SUPPLY_DAYS))
    .where((row) => row('dueUntil', '>=', addMinutes(since, -1)).or('loggedAt', '>', since))
    .orderBy('scheduledAt')
    .execute();
  return supplyConcerns(runningLow(suppliesOf(stocks, doses, now), today));
}
