import type { Instant } from '@ivf/domain/time/instants';
import type { ClientParts } from './client';
import type { SessionKeeper } from './held-session';
import type { Notifier } from './reminders/notifier';
import type { DeviceStorage } from './storage';

/** All that the data layer asks of the phone or browser that it runs on. */
export interface Device extends Pick<ClientParts, 'fetch' | 'formPart'> {
  storage: DeviceStorage;
  keeper: SessionKeeper;
  notifier: Notifier;
  now: () => Instant;
  randomId: () => string;
}
