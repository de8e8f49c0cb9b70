import type { Plan } from '@ivf/domain/plans/records';
import type { Connection } from './connection';
import { keyOf } from './storage';
import { ofKind } from './writes';

type Held = Pick<Plan, 'epoch' | 'clinicRevision'>;

/**
 * A new epoch means that the server was restored from a backup. It may have lost what this device
 * sent it, and changes by staff that only this device still knows of.
 */
export async function noteEpoch(
  {
    me,
    device: { storage },
    outbox,
    write,
  }: Pick<Connection, 'me' | 'device' | 'outbox' | 'write'>,
  { epoch, clinicRevision }: Held,
): Promise<void> {
  const key = keyOf(me.id, 'epoch');
  await storage.exclusive(key, async () => {
    const held = (await storage.get(key)) as Held | undefined;
    if (held?.epoch === epoch && held.clinicRevision >= clinicRevision) return;
    if (held && held.epoch !== epoch) {
      // They count places in a thread that may since have been renumbered.
      for (const { clientId } of ofKind(await outbox.load(), 'read'))
        await outbox.discard(clientId);
      await outbox.requeueSent();
      await write('heldPlan', { body: held });
    }
    await storage.set(key, { epoch, clinicRevision } satisfies Held);
  });
}
