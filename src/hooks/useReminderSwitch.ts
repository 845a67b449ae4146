import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { enableReminder } from '../redux/reminder/reminderThunks';
import { selectSettings } from '../redux/userData/userDataSelectors';
import { settingsChanged } from '../redux/userData/userDataSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useServices } from './useServices';

interface ReminderSwitch {
  /** The setting is on and the system allows notifications. */
  isOn: boolean;
  /** The user asked for reminders, and the system does not allow notifications. */
  isBlocked: boolean;
  /** Resolves to false when permission is denied. */
  switchOn(): Promise<boolean>;
  switchOff(): void;
}

export function useReminderSwitch(): ReminderSwitch {
  const dispatch = useAppDispatch();
  const { lifecycle, notifications } = useServices();
  const reminderOn = useAppSelector((state) => selectSettings(state).reminderOn);
  const [hasPermission, setHasPermission] = useState(true);
  const [wasDenied, setWasDenied] = useState(false);

  // The permission can change on a screen above this one, and in the system settings.
  useFocusEffect(
    useCallback(() => {
      function readPermission(): void {
        notifications.hasPermission().then(setHasPermission, () => setHasPermission(false));
      }
      readPermission();
      return lifecycle.subscribe(readPermission);
    }, [lifecycle, notifications]),
  );

  return {
    isOn: reminderOn && hasPermission,
    isBlocked: !hasPermission && (reminderOn || wasDenied),
    async switchOn() {
      const isGranted = await dispatch(enableReminder());
      setHasPermission(isGranted);
      setWasDenied(!isGranted);
      return isGranted;
    },
    switchOff() {
      dispatch(settingsChanged({ reminderOn: false }));
    },
  };
}
