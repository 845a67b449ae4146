import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { createDeviceLinks } from './links';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));

const links = createDeviceLinks();

test.each([
  ['android', 'https://play.google.com/store/account/subscriptions'],
  ['ios', 'https://apps.apple.com/account/subscriptions'],
])('opens the subscription page of the store on %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await links.openSubscriptionSettings();

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('rejects when no app can open the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No handler'));

  await expect(links.openUrl('https://example.com')).rejects.toThrow('No handler');
});

test('opens the system settings of the app', async () => {
  await links.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
