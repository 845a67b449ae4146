import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { REMINDER_CHANNEL } from '../../constants/device';
import type { NotificationService, ScheduledReminder, Unsubscribe } from '../types';

/** Reads `status`: on Android 13+, `granted` ignores whether notifications are switched off. */
function isGranted({ status }: Notifications.NotificationPermissionsStatus): boolean {
  return status === Notifications.PermissionStatus.GRANTED;
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL.id, {
      name: REMINDER_CHANNEL.name,
      importance: Notifications.AndroidImportance.DEFAULT,
      showBadge: false,
    });
  }
}

async function requestPermission(): Promise<boolean> {
  // Android 13 shows the prompt only after a channel exists.
  await createAndroidChannel();
  return isGranted(
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
}

async function scheduleReminder({ fireAtMs, title, body }: ScheduledReminder): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAtMs,
      channelId: REMINDER_CHANNEL.id,
    },
  });
}

async function replaceSchedule(reminders: readonly ScheduledReminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length > 0) {
    await createAndroidChannel();
  }
  for (const reminder of reminders) {
    // iOS rejects a trigger in the past, which would also drop the reminders after it.
    if (reminder.fireAtMs > Date.now()) {
      await scheduleReminder(reminder);
    }
  }
}

/** No notification handler is set, so nothing is shown while the app is in the foreground. */
export function createDeviceNotifications(): NotificationService {
  let previousReplacement: Promise<unknown> = Promise.resolve();
  let lastPressedId: string | undefined;

  function replaceReminders(reminders: readonly ScheduledReminder[]): Promise<void> {
    const replacement = previousReplacement.then(() => replaceSchedule(reminders));
    // The caller receives a rejection; the next replacement runs regardless.
    previousReplacement = Promise.allSettled([replacement]);
    return replacement;
  }

  function subscribeToPress(listener: () => void): Unsubscribe {
    function reportPress(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      // The press that launches the app can arrive both as the last response and as an event.
      const { identifier } = response.notification.request;
      if (identifier !== lastPressedId) {
        lastPressedId = identifier;
        listener();
      }
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportPress);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      reportPress(launchResponse);
    }
    return () => subscription.remove();
  }

  return {
    hasPermission: async () => isGranted(await Notifications.getPermissionsAsync()),
    requestPermission,
    replaceReminders,
    dismissDeliveredReminders: () => Notifications.dismissAllNotificationsAsync(),
    subscribeToPress,
  };
}
