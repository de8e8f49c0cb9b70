import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV, type MMKV } from 'react-native-mmkv';
import { createLocks, type DeviceStorage } from '../data/storage';

const KEY_NAME = 'storage-key';
// Background work has to read the key while the phone is locked.
const ACCESS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const exclusive = createLocks();
let opened: MMKV | undefined;

/** A secure store that throws is locked, not empty: a new key would lose all that is stored. */
async function encryptionKey(): Promise<string> {
  const known = await SecureStore.getItemAsync(KEY_NAME, ACCESS);
  if (known) return known;
  // MMKV takes 32 bytes of text, which is 24 bytes in base 64.
  const made = btoa(String.fromCharCode(...getRandomBytes(24)));
  await SecureStore.setItemAsync(KEY_NAME, made, ACCESS);
  return made;
}

function open(): Promise<MMKV> {
  return exclusive(
    KEY_NAME,
    async () =>
      (opened ??= createMMKV({
        id: 'ivf-companion',
        encryptionKey: await encryptionKey(),
        encryptionType: 'AES-256',
      })),
  );
}

export const storage: DeviceStorage = {
  exclusive,
  async get(key) {
    const text = (await open()).getString(key);
    return text === undefined ? undefined : (JSON.parse(text) as unknown);
  },
  async set(key, value) {
    (await open()).set(key, JSON.stringify(value));
  },
  keys: async (prefix) => (await open()).getAllKeys().filter((key) => key.startsWith(prefix)),
  async remove(key) {
    (await open()).remove(key);
  },
};
