import { AppState } from 'react-native';

import type { LifecycleService } from '../types';

export function createDeviceLifecycle(): LifecycleService {
  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active' || appState === 'background') {
          listener(appState);
        }
      });
      return () => subscription.remove();
    },
  };
}
