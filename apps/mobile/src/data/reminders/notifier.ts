import type { DeviceReport, PushAddress } from '@ivf/contract/devices';
import type { NoticeText } from '@ivf/domain/notices/records';
import type { Permission } from '@ivf/domain/reminders/reach';
import type { Instant } from '@ivf/domain/time/instants';
import type { Language } from '@ivf/domain/wording';

/** What a notification carries, so that a tap or a button lands on the right dose. */
export interface Carried {
  link: string;
  /** Each with the version of the order that the notification showed. */
  doses?: { id: string; version: number }[];
}

export interface Alarm extends NoticeText {
  /** Follows from all the rest, so an alarm that differs in any way is another alarm. */
  id: string;
  fireAt: Instant;
  carried: Carried;
  buttons: 'takenOrSnooze' | 'taken' | 'snooze' | null;
  /** Delivered as an alarm clock, which no battery saver delays. */
  clock: boolean;
}

/** The system's list of notifications that are yet to fire. */
export interface Scheduler {
  scheduled: () => Promise<string[]>;
  schedule: (alarm: Alarm) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Those that have fired and are still on screen. */
  shown: () => Promise<{ id: string; carried: Partial<Carried> }[]>;
  dismiss: (id: string) => Promise<void>;
}

export interface Standing extends Pick<DeviceReport, 'platform' | 'zone' | 'exact'> {
  permission: Permission;
  /** The device's locales, best first. */
  locales: string[];
}

export interface Tapped {
  button: 'taken' | 'snooze' | null;
  carried: Carried;
}

/** The platform's notifications. */
export interface Notifier {
  /** Null in a browser, which cannot schedule anything. */
  scheduler: Scheduler | null;
  /** Names channels and buttons in her language. */
  prepare: (language: Language) => Promise<void>;
  standing: () => Promise<Standing>;
  /** Asks for what is missing, or opens the settings if it may no longer ask. */
  ask: () => Promise<void>;
  /** Null where there is no push service, or no permission. */
  pushAddress: (serverKey: () => Promise<string>) => Promise<PushAddress | null>;
  show: (notice: NoticeText & { id: string; link: string }) => Promise<void>;
  /** Calls back with each tap, the one that opened the app included. Returns the stop. */
  onTap: (listener: (tapped: Tapped) => void) => () => void;
  /** On signing out: nothing more fires, shows or arrives. */
  clear: () => Promise<void>;
}
