import { AccessibilityInfo, Dimensions, type HostInstance, PixelRatio } from 'react-native';

import type { AccessibilityService } from '../types';

export function createDeviceAccessibility(): AccessibilityService {
  return {
    getFontScale: () => PixelRatio.getFontScale(),

    subscribeToFontScale(listener) {
      const subscription = Dimensions.addEventListener('change', () => listener());
      return () => subscription.remove();
    },

    announce: (text) => AccessibilityInfo.announceForAccessibility(text),

    focusView(view) {
      AccessibilityInfo.sendAccessibilityEvent(view as HostInstance, 'focus');
    },
  };
}
