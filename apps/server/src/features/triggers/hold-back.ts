import { heldBack } from '@ivf/domain/triggers/given-up';
import type { Work } from '../../platform/work';
import { readDoses } from '../doses/store';

/** Follows each change to a trigger's order, and each log on its doses. */
export async function holdBackTrigger({ db, now }: Work, patientId: string): Promise<void> {
  const [triggers, medications, doses] = await Promise.all([
    db.selectFrom('triggers').selectAll().where('patientId', '=', patientId).execute(),
    db.selectFrom('medications').selectAll().where('patientId', '=', patientId).execute(),
    readDoses(db, patientId, (row) => row('critical', '=', true)),
  ]);
  for (const { id, withdrawnAt } of heldBack({ triggers, medications, doses }, now))
    await db.updateTable('doses').set({ withdrawnAt }).where('id', '=', id).execute();
}
