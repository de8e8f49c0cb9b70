import * as SecureStore from 'expo-secure-store';
import type { HeldSession, SessionKeeper } from '../data/held-session';
import { storage } from './storage';

const KEY = 'session';
const ACCESS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keeper: SessionKeeper = {
  pageOrigin: null,
  async load() {
    const held = (await storage.get(KEY)) as HeldSession | undefined;
    const refreshToken = await SecureStore.getItemAsync(KEY, ACCESS);
    return held && refreshToken ? { ...held, refreshToken } : null;
  },
  async save({ refreshToken = '', ...held }) {
    await SecureStore.setItemAsync(KEY, refreshToken, ACCESS);
    await storage.set(KEY, held);
  },
  async forget() {
    await SecureStore.deleteItemAsync(KEY, ACCESS);
    await storage.remove(KEY);
  },
};
