/** What outlives the app on this device. Values are plain JSON. */
export interface DeviceStorage {
  get: (key: string) => Promise<unknown>;
  set: (key: string, value: unknown) => Promise<void>;
  remove: (key: string) => Promise<void>;
  keys: (prefix: string) => Promise<string[]>;
  /** Runs `task` once no other holder of `name`, in any tab, is running. */
  exclusive: <T>(name: string, task: () => Promise<T>) => Promise<T>;
}

/** Where all that the device stores for one user lies, so that signing out can clear it. */
export function keyOf(userId: string, name = ''): string {
  return `user/${userId}/${name}`;
}

export async function removeAll(storage: DeviceStorage, prefix: string): Promise<void> {
  await Promise.all((await storage.keys(prefix)).map(storage.remove));
}

/** `exclusive` for a storage that only one process opens. */
export function createLocks(): DeviceStorage['exclusive'] {
  const tails = new Map<string, Promise<unknown>>();
  return (name, task) => {
    const result = (tails.get(name) ?? Promise.resolve()).then(task, task);
    tails.set(name, result);
    return result;
  };
}

export function memoryStorage(): DeviceStorage {
  const values = new Map<string, unknown>();
  return {
    get: (key) => Promise.resolve(values.get(key)),
    set: (key, value) => Promise.resolve(void values.set(key, value)),
    remove: (key) => Promise.resolve(void values.delete(key)),
    keys: (prefix) => Promise.resolve([...values.keys()].filter((key) => key.startsWith(prefix))),
    exclusive: createLocks(),
  };
}
