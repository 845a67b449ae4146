import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { KEEP_AWAKE_TAG } from '../../constants/device';
import { createDeviceKeepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe.each([
  [true, activateKeepAwakeAsync],
  [false, deactivateKeepAwake],
])('setEnabled(%s)', (isEnabled, nativeFunction) => {
  test('uses the fixed tag', async () => {
    await createDeviceKeepAwake().setEnabled(isEnabled);

    expect(nativeFunction).toHaveBeenCalledWith(KEEP_AWAKE_TAG);
  });

  test('resolves when the native call rejects', async () => {
    nativeFunction.mockRejectedValueOnce(new Error('No current activity'));

    await expect(createDeviceKeepAwake().setEnabled(isEnabled)).resolves.toBeUndefined();
  });
});
