/** What outlives the app on this device. Values are plain JSON. */
export interface DeviceStorage {
  get: (key: string) => Promise<unknown>;
  set: (key: string, value: unknown) => Promise<void>;
  remove: (key: string) => Promise<void>;
  /** Runs `task` once no other holder of `name`, in any tab, is running. */
  exclusive: <T>(name: string, task: () => Promise<T>) => Promise<T>;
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
