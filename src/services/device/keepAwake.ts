import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { KEEP_AWAKE_TAG } from '../../constants/device';
import type { KeepAwakeService } from '../types';

export function createDeviceKeepAwake(): KeepAwakeService {
  return {
    async setEnabled(isEnabled) {
      try {
        if (isEnabled) {
          await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
        } else {
          await deactivateKeepAwake(KEEP_AWAKE_TAG);
        }
      } catch {
        // Android rejects when the app has no activity, and then it has no screen to keep on.
      }
    },
  };
}
