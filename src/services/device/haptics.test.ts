import { impactAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { ALERT_VIBRATION_PATTERN_MS } from '../../constants/device';
import { createDeviceHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

test('a pulse is a heavy impact', async () => {
  await createDeviceHaptics().playPulse();

  expect(impactAsync).toHaveBeenCalledWith('heavy');
});

test.each(['android', 'ios'])(
  'an alert on %s uses the pattern of that platform',
  async (platform) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();

    await createDeviceHaptics().playAlert();

    expect(vibrate).toHaveBeenLastCalledWith(ALERT_VIBRATION_PATTERN_MS[platform]);
  },
);
