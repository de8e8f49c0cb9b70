import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';
import { expect, test, vi } from 'vitest';
import { storage } from './storage';

vi.mock('expo-crypto', () => ({ getRandomBytes: vi.fn() }));
vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: vi.fn(),
  setItemAsync: vi.fn(),
}));
vi.mock('react-native-mmkv', () => ({ createMMKV: vi.fn(() => ({ getString: () => '[1,2]' })) }));

test('a locked phone makes no new key, and opens with the old one once unlocked', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('locked')).mockResolvedValue('old');
  await expect(storage.get('queue')).rejects.toThrow('locked');
  expect(await storage.get('queue')).toEqual([1, 2]);
  expect(SecureStore.setItemAsync).not.toHaveBeenCalled();
  expect(createMMKV).toHaveBeenCalledExactlyOnceWith(
    expect.objectContaining({ encryptionKey: 'old', encryptionType: 'AES-256' }),
  );
});
