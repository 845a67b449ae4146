import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';

import type { ApplicationService } from '../types';

export function createDeviceApplication(): ApplicationService {
  return {
    get version() {
      return Constants.expoConfig?.version ?? 'unknown';
    },
    createUuid: () => randomUUID(),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
