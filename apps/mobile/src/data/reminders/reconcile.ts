import { isLogged } from '@ivf/domain/doses/standing';
import type { Dose } from '@ivf/domain/doses/records';
import type { Wanted } from './alarms';
import type { Scheduler } from './notifier';

/** The alarm of "Test my reminders", which no plan wants. */
export const TEST_ALARM = 'test';

/** Makes the system hold just these alarms, and takes down what is shown of a dose that no longer stands. */
export async function reconcile(
  scheduler: Scheduler,
  { alarms, due }: Pick<Wanted, 'alarms' | 'due'>,
  doses: readonly Dose[],
): Promise<void> {
  const held = await scheduler.scheduled();
  const kept = [TEST_ALARM, ...due, ...alarms.map(({ id }) => id)];
  // Cancelled first, since a full list drops what is added.
  for (const id of held) if (!kept.includes(id)) await scheduler.cancel(id);
  for (const alarm of alarms) if (!held.includes(alarm.id)) await scheduler.schedule(alarm);

  const stands = ({ id, version }: { id: string; version: number }): boolean =>
    doses.some(
      (dose) => dose.id === id && dose.version === version && !dose.withdrawnAt && !isLogged(dose),
    );
  for (const { id, carried } of await scheduler.shown()) {
    if (carried.doses && !carried.doses.every(stands)) await scheduler.dismiss(id);
  }
}
