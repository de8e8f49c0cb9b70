import type { FileData } from '@ivf/contract/files';
import { fromByteArray, toByteArray } from 'base64-js';
import type { Outbox } from './outbox';
import { type DeviceStorage, keyOf } from './storage';

/** The files of queued writes. They lie beside the outbox, which must stay quick to read and write. */
export interface QueuedFiles {
  /** `queue` adds the write that the file belongs to. */
  keep: (clientId: string, file: FileData, queue: () => Promise<void>) => Promise<void>;
  read: (clientId: string) => Promise<FileData | undefined>;
  /** Removes those whose writes have left the outbox. */
  tidy: (outbox: Outbox) => Promise<void>;
}

export function queuedFiles(storage: DeviceStorage, userId: string): QueuedFiles {
  const prefix = keyOf(userId, 'file/');
  return {
    keep: (clientId, file, queue) =>
      storage.exclusive(prefix, async () => {
        await storage.set(prefix + clientId, { ...file, bytes: fromByteArray(file.bytes) });
        await queue();
      }),
    async read(clientId) {
      const stored = (await storage.get(prefix + clientId)) as
        Record<keyof FileData, string> | undefined;
      return stored && { ...stored, bytes: toByteArray(stored.bytes) };
    },
    tidy: (outbox) =>
      storage.exclusive(prefix, async () => {
        const wanted = new Set((await outbox.load()).map(({ clientId }) => prefix + clientId));
        for (const key of await storage.keys(prefix))
          if (!wanted.has(key)) await storage.remove(key);
      }),
  };
}
