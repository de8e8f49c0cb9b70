import type { Cycle } from '@ivf/domain/plans/records';
import { freedOfTrigger } from '@ivf/domain/triggers/lapsed';
import type { Work } from '../../platform/work';
import { readPlan } from '../plans/reading';

/** Lets an insemination go ahead without its trigger, whose doses stay on her record. */
export async function dropLapsedTrigger(work: Work, cycle: Cycle): Promise<Cycle> {
  const freed = freedOfTrigger(await readPlan(work, cycle.patientId), cycle, work.now);
  if (freed !== cycle)
    await work.db.deleteFrom('triggers').where('cycleId', '=', cycle.id).execute();
  return freed;
}
