import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { REMINDER_CHANNEL } from '../../constants/device';
import { createDeviceNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const HOUR_MS = 3_600_000;

let notifications;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  notifications = createDeviceNotifications();
});

describe('permission', () => {
  test.each([
    ['granted', true],
    ['denied', false],
    ['undetermined', false],
  ])('a request that ends as %s resolves to %s', async (status, expectedResult) => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status });

    expect(await notifications.requestPermission()).toBe(expectedResult);
  });

  test('is absent when Android grants it but notifications are switched off', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, status: 'denied' });

    expect(await notifications.hasPermission()).toBe(false);
  });

  test('creates the Android channel before prompting', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
    await notifications.requestPermission();

    expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });
});

describe('replaceReminders', () => {
  let scheduledRequests;

  beforeEach(() => {
    scheduledRequests = [];
    Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
      scheduledRequests = [];
    });
    Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
      scheduledRequests.push(request);
    });
  });

  function createReminder(title, delayMs = HOUR_MS) {
    return { fireAtMs: Date.now() + delayMs, title, body: 'Body' };
  }

  function listScheduledTitles() {
    return scheduledRequests.map(({ content }) => content.title);
  }

  test('schedules a one-shot date trigger on the reminder channel', async () => {
    const reminder = createReminder('Title');
    await notifications.replaceReminders([reminder]);

    expect(scheduledRequests).toEqual([
      {
        content: { title: 'Title', body: 'Body', sound: true },
        trigger: { type: 'date', date: reminder.fireAtMs, channelId: REMINDER_CHANNEL.id },
      },
    ]);
  });

  test('creates the Android channel when permission was never requested', async () => {
    await notifications.replaceReminders([createReminder('Title')]);

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      REMINDER_CHANNEL.id,
      expect.objectContaining({ name: REMINDER_CHANNEL.name }),
    );
  });

  test('applies overlapping calls in call order', async () => {
    await Promise.all([
      notifications.replaceReminders([createReminder('First'), createReminder('Second')]),
      notifications.replaceReminders([createReminder('Third')]),
    ]);

    expect(listScheduledTitles()).toEqual(['Third']);
  });

  test('skips a reminder whose time has passed', async () => {
    await notifications.replaceReminders([createReminder('Past', -1), createReminder('Future')]);

    expect(listScheduledTitles()).toEqual(['Future']);
  });

  test('a failed call does not block the next', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Alarm limit'));
    await expect(notifications.replaceReminders([createReminder('First')])).rejects.toThrow(
      'Alarm limit',
    );
    await notifications.replaceReminders([createReminder('Second')]);

    expect(listScheduledTitles()).toEqual(['Second']);
  });
});

test('dismisses delivered reminders', async () => {
  await notifications.dismissDeliveredReminders();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

describe('subscribeToPress', () => {
  let lastResponse, nativeListener, listener;

  beforeEach(() => {
    lastResponse = null;
    nativeListener = null;
    listener = jest.fn();
    Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
    Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
    Notifications.addNotificationResponseReceivedListener.mockImplementation((callback) => {
      nativeListener = callback;
      return { remove: () => (nativeListener = null) };
    });
  });

  function emitPress(identifier) {
    lastResponse = { notification: { request: { identifier } } };
    nativeListener?.(lastResponse);
  }

  test('reports each press', () => {
    notifications.subscribeToPress(listener);
    emitPress('monday');
    emitPress('tuesday');

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('reports the press that launched the app', () => {
    emitPress('monday');
    notifications.subscribeToPress(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports the launch press once when it also arrives as an event', () => {
    emitPress('monday');
    notifications.subscribeToPress(listener);
    emitPress('monday');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not replay a handled press after a JavaScript reload', () => {
    notifications.subscribeToPress(jest.fn());
    emitPress('monday');
    createDeviceNotifications().subscribeToPress(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing after unsubscribing', () => {
    const unsubscribe = notifications.subscribeToPress(listener);
    unsubscribe();
    emitPress('monday');

    expect(listener).not.toHaveBeenCalled();
  });
});
