import { listReminders } from '@ivf/contract/devices';
import { remindersOf } from '@ivf/domain/reminders/reminders';
import { addMinutes, DAY_MIN } from '@ivf/domain/time/instants';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/database/pages';
import { type Feature, handle } from '../../platform/feature';
import { readRecipients } from '../notifications/recipients';
import { fireReminders, setClocks } from './firing';
import { readReminded } from './reading';
import { reminderSchema } from './tables';

const LISTED_DAYS = 7;

export const reminders: Feature = {
  migrations: [reminderSchema],
  sweeps: [fireReminders],
  // The sweep works out what changed, in a batch with others, so that her request does not wait for it.
  onPatientChange: async ({ db, now }, { id }) => {
    await setClocks(db, { patientIds: [id], dueAts: [now] });
  },
  routes: [
    handle(listReminders, async ({ db, now, caller: { userId } }, { query: { limit, cursor } }) => {
      const [recipients, planOf] = await Promise.all([
        readRecipients(db, [userId]),
        readReminded(db, [userId], now, LISTED_DAYS),
      ]);
      const after = readCursor(cursor, z.string()) ?? '';
      const end = addMinutes(now, LISTED_DAYS * DAY_MIN);
      const listed = recipients
        .flatMap((settings) => remindersOf(planOf(userId), settings, now))
        .map((reminder) => ({ ...reminder, place: `${reminder.fireAt} ${reminder.refId}` }))
        .filter(({ fireAt, place }) => now <= fireAt && fireAt <= end && place > after)
        .sort((one, other) => (one.place < other.place ? -1 : 1));
      return toPage(listed, limit, ({ place }) => place);
    }),
  ],
};
