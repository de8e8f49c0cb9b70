import { getMe } from '@ivf/contract/auth';
import { type DeviceReport, getPushKey, reportDevice } from '@ivf/contract/devices';
import { getPlan } from '@ivf/contract/plan';
import { isStaff } from '@ivf/domain/people';
import type { Plan } from '@ivf/domain/plans/records';
import { addMinutes, HOUR_MIN } from '@ivf/domain/time/instants';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Connection } from '../connection';
import type { Me } from '../held-session';
import { createLocks } from '../storage';
import { withQueued } from '../writes';
import { wantedAlarms } from './alarms';
import type { Standing } from './notifier';
import { reconcile } from './reconcile';

export interface ReminderKeeper {
  /** As last seen. Null until the system has been asked. */
  standing: StoreApi<(Standing & Pick<DeviceReport, 'armedUntil'>) | null>;
  /** Whether the server has this device's push address. */
  takesPush: () => boolean;
  /** Brings the system's alarms into line with her plan, then tells the server. It needs no network. */
  refresh: () => Promise<void>;
  /** Resolves once no alarm is being set, and none will be. */
  stop: () => Promise<void>;
}

type Parts = Pick<Connection, 'me' | 'device' | 'api' | 'queries' | 'outbox'>;
type Facts = Omit<DeviceReport, 'push'>;

function localeOf(locales: string[], language: string): string {
  const [plain] = locales.flatMap(
    (tag) => new RegExp(`^${language}(-([A-Z]{2}|\\d{3}))?\\b`).exec(tag)?.[0] ?? [],
  );
  return plain ?? language;
}

export function keepReminders({ me, device, api, queries, outbox }: Parts): ReminderKeeper {
  const { notifier, now } = device;
  const standing = createStore<ReturnType<ReminderKeeper['standing']['getState']>>(() => null);
  const inTurn = createLocks();
  let stopped = false;
  let told: { report: string; at: string } | undefined;
  let push: DeviceReport['push'] = null;

  async function arm(): Promise<Facts | null> {
    const user = queries.getQueryData<Me>([getMe.path, {}]) ?? me;
    const plan = queries.getQueryData<Plan>([getPlan.path, {}]);
    // With no plan to go by, the alarms that are set are the best that she has.
    if (stopped || !(plan || isStaff(me.role))) return null;
    await notifier.prepare(user.language);
    const { locales, ...state } = await notifier.standing();
    const reader = {
      locale: localeOf(locales, user.language),
      zone: state.zone ?? user.clinic.timezone,
    };
    const seen = plan && withQueued(plan, outbox.items.getState(), now(), me.id);
    const wanted =
      notifier.scheduler && seen && wantedAlarms(seen, { ...user, ...state, ...reader }, now());
    if (notifier.scheduler)
      await reconcile(notifier.scheduler, wanted ?? { alarms: [], due: [] }, seen?.doses ?? []);

    const rings = state.permission === 'granted' ? wanted : null;
    const armedUntil = rings?.armedUntil ?? null;
    standing.setState({ ...state, locales, armedUntil }, true);
    return {
      ...state,
      locale: reader.locale,
      epoch: plan?.epoch ?? null,
      revision: plan?.clinicRevision ?? null,
      armedUntil,
      // An inexact alarm can come late, so the server is to push as well.
      armed: state.exact ? (rings?.armed ?? []) : [],
    };
  }

  async function tell(facts: Facts): Promise<void> {
    const serverKey = async (): Promise<string> => (await api(getPushKey, {})).key;
    const address =
      facts.permission === 'granted'
        ? (push ?? (await notifier.pushAddress(serverKey).catch(() => null)))
        : null;
    // How far ahead it is armed moves with the clock, which alone is no news.
    const report = JSON.stringify({
      ...facts,
      armedUntil: facts.armedUntil?.slice(0, 10),
      address,
    });
    if (stopped || (told?.report === report && now() < addMinutes(told.at, HOUR_MIN))) return;
    await api(reportDevice, { body: { ...facts, push: address } });
    [told, push] = [{ report, at: now() }, address];
  }

  let waiting: Promise<void> | null = null;
  let latest: Facts | null = null;
  async function pass(): Promise<void> {
    const facts = await inTurn('alarms', () => {
      waiting = null;
      return arm();
    });
    latest = facts;
    // In a turn of its own, so that a slow network never holds up the next alarm.
    await inTurn('report', async () => {
      if (facts && facts === latest) await tell(facts).catch(() => undefined);
    });
  }

  return {
    standing,
    takesPush: () => push !== null,
    // Whatever failed is tried again at the next refresh.
    refresh: () => (waiting ??= pass().catch(() => undefined)),
    stop() {
      stopped = true;
      return inTurn('alarms', () => Promise.resolve());
    },
  };
}
