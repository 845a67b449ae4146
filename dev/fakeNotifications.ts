import type { NotificationService, ScheduledReminder } from '../src/services/types';

export interface FakeNotifications extends NotificationService {
  /** `undetermined` becomes `granted` on request. */
  permission: 'undetermined' | 'granted' | 'denied';
  permissionRequestCount: number;
  reminders: readonly ScheduledReminder[];
  /** With no subscriber, the press is held for the next one, as when it launches the app. */
  pressReminder(): void;
}

export function createFakeNotifications(
  permission: FakeNotifications['permission'] = 'undetermined',
): FakeNotifications {
  let pressListener: (() => void) | null = null;
  let hasLaunchPress = false;

  const fake: FakeNotifications = {
    permission,
    permissionRequestCount: 0,
    reminders: [],
    pressReminder() {
      hasLaunchPress = pressListener === null;
      pressListener?.();
    },
    hasPermission: async () => fake.permission === 'granted',
    async requestPermission() {
      fake.permissionRequestCount += 1;
      if (fake.permission === 'undetermined') fake.permission = 'granted';
      return fake.permission === 'granted';
    },
    async replaceReminders(reminders) {
      fake.reminders = reminders;
    },
    dismissDeliveredReminders: async () => {},
    subscribeToPress(listener) {
      pressListener = listener;
      if (hasLaunchPress) fake.pressReminder();
      return () => {
        pressListener = null;
      };
    },
  };
  return fake;
}
