import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { ALERT_VIBRATION_PATTERN_MS } from '../../constants/device';
import type { HapticsService } from '../types';

export function createDeviceHaptics(): HapticsService {
  return {
    // The lighter styles are too weak on Android.
    playPulse: () => impactAsync(ImpactFeedbackStyle.Heavy),

    // The patterns in expo-haptics vibrate for 150 ms at most, too close to a pulse.
    async playAlert() {
      Vibration.vibrate(ALERT_VIBRATION_PATTERN_MS[Platform.OS === 'ios' ? 'ios' : 'android']);
    },
  };
}
