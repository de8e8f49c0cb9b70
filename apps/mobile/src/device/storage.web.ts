import type { DeviceStorage } from '../data/storage';

const STORE = 'values';
let database: Promise<IDBDatabase> | undefined;

function open(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('ivf-companion');
    request.onupgradeneeded = () => request.result.createObjectStore(STORE);
    request.onsuccess = () => {
      resolve(request.result);
    };
    request.onerror = () => {
      reject(new Error('The browser’s storage cannot be opened.', { cause: request.error }));
    };
  });
}

/** Resolves at the commit, since a full disk fails the transaction and not the request. */
async function run(
  mode: IDBTransactionMode,
  ask: (store: IDBObjectStore) => IDBRequest,
): Promise<unknown> {
  const transaction = (await (database ??= open())).transaction(STORE, mode, {
    durability: 'strict',
  });
  const request = ask(transaction.objectStore(STORE));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => {
      resolve(request.result);
    };
    transaction.onabort = () => {
      reject(new Error('The browser’s storage failed.', { cause: transaction.error }));
    };
  });
}

export const storage: DeviceStorage = {
  exclusive: async (name, task) => await navigator.locks.request(name, task),
  get: (key) => run('readonly', (store) => store.get(key)),
  async set(key, value) {
    await run('readwrite', (store) => store.put(value, key));
  },
  keys: (prefix) =>
    run('readonly', (store) =>
      store.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`)),
    ) as Promise<string[]>,
  async remove(key) {
    await run('readwrite', (store) => store.delete(key));
  },
};
