import { reminderWording } from '@ivf/domain/reminders/text';
import type { Language } from '@ivf/domain/wording';
import * as System from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Carried, Notifier, Scheduler, Tapped } from '../data/reminders/notifier';
import { whereabouts } from './whereabouts';

const CHANNELS = {
  reminders: { en: 'Reminders and plan changes', es: 'Recordatorios y cambios del plan' },
  messages: { en: 'Messages', es: 'Mensajes' },
};

System.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

const scheduler: Scheduler = {
  scheduled: async () =>
    (await System.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  async schedule({ id, title, body, fireAt, carried, buttons, clock }) {
    await System.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: { ...carried },
        sound: 'default',
        interruptionLevel: 'timeSensitive',
        categoryIdentifier: buttons ?? undefined,
      },
      trigger: {
        type: System.SchedulableTriggerInputTypes.DATE,
        date: Date.parse(fireAt),
        channelId: 'reminders',
        delivery: clock ? 'alarmClock' : 'bestEffort',
      },
    });
  },
  cancel: (id) => System.cancelScheduledNotificationAsync(id),
  shown: async () =>
    (await System.getPresentedNotificationsAsync()).map(({ request }) => ({
      id: request.identifier,
      carried: request.content.data ?? {},
    })),
  dismiss: (id) => System.dismissNotificationAsync(id),
};

let preparedIn: Language | undefined;

async function prepare(language: Language): Promise<void> {
  if (preparedIn === language) return;
  for (const [id, name] of Object.entries(CHANNELS)) {
    await System.setNotificationChannelAsync(id, {
      name: name[language],
      importance: id === 'reminders' ? System.AndroidImportance.MAX : System.AndroidImportance.HIGH,
      lockscreenVisibility: System.AndroidNotificationVisibility.PRIVATE,
    });
  }
  // iOS tells an app that is not running of a button only by opening it.
  const button = (identifier: 'taken' | 'snooze'): System.NotificationAction => ({
    identifier,
    buttonTitle: reminderWording[language][identifier],
    options: { opensAppToForeground: true, isAuthenticationRequired: true },
  });
  await System.setNotificationCategoryAsync('takenOrSnooze', [button('taken'), button('snooze')]);
  await System.setNotificationCategoryAsync('taken', [button('taken')]);
  await System.setNotificationCategoryAsync('snooze', [button('snooze')]);
  preparedIn = language;
}

function tappedOf({ actionIdentifier, notification }: System.NotificationResponse): Tapped {
  const button =
    actionIdentifier === 'taken' || actionIdentifier === 'snooze' ? actionIdentifier : null;
  return {
    button,
    carried: { link: '/', ...(notification.request.content.data as Partial<Carried>) },
  };
}

export const notifier: Notifier = {
  scheduler,
  prepare,
  async standing() {
    const [{ status }, exact] = await Promise.all([
      System.getPermissionsAsync(),
      System.getExactAlarmPermissionsAsync(),
    ]);
    return {
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
      permission: status,
      exact: exact.granted,
      ...whereabouts(),
    };
  },
  async ask() {
    const { granted, canAskAgain } = await System.getPermissionsAsync();
    if (granted) await System.requestExactAlarmPermissionsAsync();
    else await (canAskAgain ? System.requestPermissionsAsync() : Linking.openSettings());
  },
  // It rejects in a build that names no Expo project, which then reminds by itself alone.
  pushAddress: async () => ({ service: 'expo', to: (await System.getExpoPushTokenAsync()).data }),
  async show({ id, title, body, link }) {
    await System.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { link }, sound: 'default' },
      trigger: { channelId: 'messages' },
    });
  },
  onTap(listener) {
    function heard(response: System.NotificationResponse | null): void {
      if (!response) return;
      // Or the next launch would act on it again.
      System.clearLastNotificationResponse();
      void System.dismissNotificationAsync(response.notification.request.identifier);
      listener(tappedOf(response));
    }
    heard(System.getLastNotificationResponse());
    const subscription = System.addNotificationResponseReceivedListener(heard);
    return () => subscription.remove();
  },
  async clear() {
    await System.cancelAllScheduledNotificationsAsync();
    await System.dismissAllNotificationsAsync();
    await System.unregisterForNotificationsAsync().catch(() => undefined);
  },
};
