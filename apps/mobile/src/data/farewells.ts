import { logout } from '@ivf/contract/auth';
import { apiAt } from './client';
import type { Device } from './device';
import type { HeldSession } from './held-session';

const PREFIX = 'farewell/';

type Farewell = Omit<HeldSession, 'me'>;

/** Ends each session that was signed out of while the server could not be reached. */
export async function sendFarewells(device: Device): Promise<void> {
  for (const key of await device.storage.keys(PREFIX)) {
    const { serverUrl, ...body } = (await device.storage.get(key)) as Farewell;
    await apiAt(device, serverUrl)(logout, { body }).then(
      () => device.storage.remove(key),
      () => undefined,
    );
  }
}

/** Until the server hears of it, her session lives on and could still be pushed to. */
export async function sayFarewell(device: Device, farewell: Farewell): Promise<void> {
  await device.storage.set(PREFIX + farewell.sessionId, farewell);
  await sendFarewells(device);
}
