import { calculateReminders } from '../../services/reminder/reminderSchedule';
import { selectLoadStatus } from '../persistence/persistenceSlice';
import { selectEntitlementCache } from '../subscription/subscriptionSlice';
import type { AppThunk } from '../types';
import { selectUserData } from '../userData/userDataSelectors';
import { settingsChanged } from '../userData/userDataSlice';

/** Replaces the scheduled reminders with those that the current state calls for. */
export function scheduleReminders(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { clock, notifications }) => {
    const state = getState();
    if (selectLoadStatus(state) !== 'ready') return;
    const reminders = calculateReminders(selectUserData(state), selectEntitlementCache(state), {
      wallTimeMs: clock.getWallTimeMs(),
      localDate: clock.getLocalDate(),
    });
    // A failure needs no handling: the next change or foreground event schedules them again.
    await Promise.allSettled([
      notifications.replaceReminders(reminders),
      notifications.dismissDeliveredReminders(),
    ]);
  };
}

/** Asks for permission, and switches the reminder on only when it is granted. */
export function enableReminder(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { notifications }) => {
    const isGranted = await notifications.requestPermission().catch(() => false);
    if (!isGranted) return false;
    dispatch(settingsChanged({ reminderOn: true }));
    // After a restore the setting can be on already, and then no listener fires.
    await dispatch(scheduleReminders());
    return true;
  };
}
