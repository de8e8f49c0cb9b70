import { Platform } from 'react-native';

const IS_IOS = Platform.OS === 'ios';
const [IOS_KEEPS, ANDROID_ALLOWS] = [64, 500];

/** What the system holds, for tests to read and change. */
export const system = {
  pending: new Map(),
  shown: new Map(),
  channels: new Map(),
  categories: new Map(),
  listeners: new Set(),
  status: 'granted',
  exact: true,
};

const permission = (status) => ({ status, granted: status === 'granted', canAskAgain: true });
const listed = (map) => [...map.values()];

function schedule(request) {
  const { identifier, content, trigger } = request;
  if (content.categoryIdentifier && !system.categories.has(content.categoryIdentifier))
    throw new Error('No such category');
  if (!IS_IOS && !system.channels.has(trigger.channelId)) throw new Error('No such channel');
  if (!trigger.date) return system.shown.set(identifier, { request });
  if (!IS_IOS && system.pending.size >= ANDROID_ALLOWS)
    throw new Error('Maximum limit of concurrent alarms 500 reached');

  system.pending.set(identifier, { ...request, exact: IS_IOS || system.exact });
  // iOS keeps the soonest, and says nothing.
  const beyond = listed(system.pending)
    .sort((one, other) => one.trigger.date - other.trigger.date)
    .slice(IOS_KEEPS);
  if (IS_IOS) for (const dropped of beyond) system.pending.delete(dropped.identifier);
}

/** Stands in for the functions of expo-notifications, within each platform's limits. */
export const notifications = {
  setNotificationHandler() {},
  scheduleNotificationAsync: async (request) => schedule(request),
  getAllScheduledNotificationsAsync: async () => listed(system.pending),
  cancelScheduledNotificationAsync: async (id) => system.pending.delete(id),
  cancelAllScheduledNotificationsAsync: async () => system.pending.clear(),
  getPresentedNotificationsAsync: async () => listed(system.shown),
  dismissNotificationAsync: async (id) => system.shown.delete(id),
  dismissAllNotificationsAsync: async () => system.shown.clear(),
  setNotificationChannelAsync: async (id, channel) => system.channels.set(id, channel),
  setNotificationCategoryAsync: async (id, actions) => system.categories.set(id, actions),
  getPermissionsAsync: async () => permission(system.status),
  requestPermissionsAsync: async () => permission((system.status = 'granted')),
  getExactAlarmPermissionsAsync: async () => ({ granted: IS_IOS || system.exact }),
  requestExactAlarmPermissionsAsync: async () => ({ granted: (system.exact = true) }),
  // As in a build that names no Expo project, so that the server calls no push service.
  getExpoPushTokenAsync: () => Promise.reject(new Error('No projectId')),
  unregisterForNotificationsAsync: async () => {},
  registerTaskAsync: async () => {},
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
  addNotificationResponseReceivedListener(listener) {
    system.listeners.add(listener);
    return { remove: () => system.listeners.delete(listener) };
  },
};

/** The alarm rings, and she presses one of its buttons. */
export function answer(request, actionIdentifier) {
  system.pending.delete(request.identifier);
  system.shown.set(request.identifier, { request });
  for (const listener of system.listeners)
    listener({ actionIdentifier, notification: { request } });
}
