import { listTriggers, orderTrigger } from '@ivf/contract/triggers';
import { id, instant } from '@ivf/contract/values';
import { nightOf, spanOfNight } from '@ivf/domain/triggers/night';
import { dosesOfTrigger } from '@ivf/domain/triggers/state';
import { readPage } from '../../platform/database/pages';
import { type Feature, handle } from '../../platform/feature';
import { withLogs, withState } from '../doses/store';
import { selectWaiting } from '../updates/store';
import { placeTrigger } from './order';
import { triggerSchema } from './tables';

const triggersOfNight = handle(listTriggers, async ({ db, now, caller }, { query }) => {
  const { timezone } = await db
    .selectFrom('clinics')
    .select('timezone')
    .where('id', '=', caller.clinicId)
    .executeTakeFirstOrThrow();
  const { from, before } = spanOfNight(query.date ?? nightOf(now, timezone), timezone);
  const rows = db
    .selectFrom('triggers')
    .innerJoin('patients', 'patients.id', 'triggers.patientId')
    .innerJoin('cycles', 'cycles.id', 'triggers.cycleId')
    .innerJoin('statuses', 'statuses.patientId', 'triggers.patientId')
    .selectAll('triggers')
    .select(['patients.displayName', 'phone', 'statuses.status'])
    .where('triggers.clinicId', '=', caller.clinicId)
    .where('closedAs', 'is', null)
    .where('scheduledAt', '>=', from)
    .where('scheduledAt', '<', before);
  const { items, next } = await readPage(rows, query, { scheduledAt: instant, cycleId: id });
  if (items.length === 0) return { items: [], next };

  const patientIds = items.map(({ patientId }) => patientId);
  const critical = await db
    .selectFrom('doses')
    .selectAll()
    .where('patientId', 'in', patientIds)
    .where('critical', '=', true)
    .orderBy('scheduledAt')
    .execute();
  // A log from after a stop does not stand on its dose.
  const logs = await db
    .selectFrom('doseLogs')
    .selectAll()
    .where('patientId', 'in', patientIds)
    .where(
      'doseId',
      'in',
      critical.map((dose) => dose.id),
    )
    .orderBy('seq')
    .execute();
  const doses = withLogs(critical, logs);
  const unconfirmed = (await selectWaiting(db, patientIds).execute())
    .flatMap(({ changes }) => changes)
    .filter(({ kind, settled }) => kind === 'trigger' && settled === null);
  return {
    next,
    items: items.map(({ status, ...trigger }) => ({
      ...trigger,
      red: status.computedLevel === 'red',
      reasons: status.reasons,
      confirmed: !unconfirmed.some(({ medicationId }) =>
        trigger.medicationIds.includes(medicationId),
      ),
      doses: dosesOfTrigger(trigger, doses).map(withState(now)),
    })),
  };
});

export const triggers: Feature = {
  migrations: [triggerSchema],
  routes: [
    handle(orderTrigger, (work, { params, body }) => placeTrigger(work, params.id, body)),
    triggersOfNight,
  ],
};
