import type { Unlock } from './unlock';

/** A page cannot ask for the device's passcode. */
export const unlock: Unlock = {
  available: () => Promise.resolve(false),
  ask: () => Promise.resolve(true),
  hidePreview: () => Promise.resolve(),
};
