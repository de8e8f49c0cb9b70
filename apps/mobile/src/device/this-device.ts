import { toInstant } from '@ivf/domain/time/instants';
import { randomUUID } from 'expo-crypto';
import type { Device } from '../data/device';
import { formPart } from './files';
import { keeper } from './held-session';
import { notifier } from './notifier';
import { storage } from './storage';

export const thisDevice: Device = {
  fetch: (...request) => fetch(...request),
  formPart,
  storage,
  keeper,
  notifier,
  now: () => toInstant(Date.now()),
  randomId: randomUUID,
};
