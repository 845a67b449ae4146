import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';

import { createDeviceApplication } from './application';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const application = createDeviceApplication();

test('reads the version from the app config', () => {
  expect(application.version).toBe('2.3.4');
});

test('creates a new UUID on each call', () => {
  randomUUID.mockReturnValueOnce('first').mockReturnValueOnce('second');

  expect([application.createUuid(), application.createUuid()]).toEqual(['first', 'second']);
});

test('hides the splash screen', () => {
  application.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
