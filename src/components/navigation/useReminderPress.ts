import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../../hooks/useServices';
import { openFromHome } from './openFromHome';
import type { RouteParams } from './routes';

/** A press on a reminder must not discard work in progress, nor skip the safety text. */
const UNINTERRUPTIBLE_ROUTES = ['FirstRun', 'TestRun', 'TestResult', 'Session'];

/** Opens Today when a reminder is pressed. `navigation` is null until the navigator is ready. */
export function useReminderPress(navigation: NavigationContainerRef<RouteParams> | null): void {
  const { notifications } = useServices();
  useEffect(() => {
    if (!navigation) return;
    return notifications.subscribeToPress(() => {
      const routes = navigation.getRootState()?.routes ?? [];
      if (routes.some((route) => UNINTERRUPTIBLE_ROUTES.includes(route.name))) return;
      openFromHome(navigation, { name: 'Today' });
    });
  }, [navigation, notifications]);
}
