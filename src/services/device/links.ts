import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { SUBSCRIPTION_SETTINGS_URL } from '../../constants/device';
import type { LinkService } from '../types';

async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export function createDeviceLinks(): LinkService {
  return {
    openUrl,
    openSubscriptionSettings: () =>
      openUrl(SUBSCRIPTION_SETTINGS_URL[Platform.OS === 'ios' ? 'ios' : 'android']),
    openAppSettings: () => Linking.openSettings(),
  };
}
