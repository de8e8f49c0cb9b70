import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

const NOW_AND_THEN = 'sync-now-and-then';
const ON_PUSH = 'sync-on-push';
const EVERY_MIN = 60;

/** Has the system run `sync` while the app is closed, as far as it is willing to. Call it as the app loads. */
export function syncInBackground(sync: () => Promise<void>): void {
  defineTask(NOW_AND_THEN, () =>
    sync().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
  defineTask(ON_PUSH, sync);
  // The user can forbid background work, and her reminders do not depend on it.
  void Promise.allSettled([
    BackgroundTask.registerTaskAsync(NOW_AND_THEN, { minimumInterval: EVERY_MIN }),
    Notifications.registerTaskAsync(ON_PUSH),
  ]);
}
