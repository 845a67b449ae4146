import { MINUTE_MS } from '../../constants/durations';
import { loadEntitlementCache } from '../../services/persistence/entitlementStorage';
import type { Unsubscribe } from '../../services/types';
import { selectWriteFailure } from '../persistence/persistenceSlice';
import { loadUserData, saveUserData } from '../persistence/persistenceThunks';
import { scheduleReminders } from '../reminder/reminderThunks';
import { entitlementCacheLoaded } from '../subscription/subscriptionSlice';
import { refreshEntitlement } from '../subscription/subscriptionThunks';
import { interruptTest } from '../testRun/testRunThunks';
import { refreshTime } from '../time/timeThunks';
import type { AppThunk } from '../types';

function loadStoredState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { files, storage }) => {
    dispatch(entitlementCacheLoaded(await loadEntitlementCache(storage)));
    await dispatch(loadUserData());
    await Promise.allSettled([dispatch(refreshEntitlement()), files.deleteTemporaryFiles()]);
  };
}

/** Fires on each whole minute, so the date changes at midnight in any time zone. */
function startMinuteTimer(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { clock }) => {
    let timeout: ReturnType<typeof setTimeout>;
    function handleTick(): void {
      dispatch(refreshTime());
      timeout = setTimeout(handleTick, MINUTE_MS - (clock.getWallTimeMs() % MINUTE_MS));
    }
    handleTick();
    return () => clearTimeout(timeout);
  };
}

function handleAppStateChange(appState: 'active' | 'background'): AppThunk {
  return (dispatch, getState) => {
    if (selectWriteFailure(getState())) void dispatch(saveUserData());
    if (appState === 'background') {
      dispatch(interruptTest());
      return;
    }
    dispatch(refreshTime());
    void dispatch(scheduleReminders());
    void dispatch(refreshEntitlement());
  };
}

/** Loads the stored state and subscribes to the device's events. Returns the clean-up function. */
export function startApp(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { billing, lifecycle }) => {
    const unsubscribeFunctions = [
      dispatch(startMinuteTimer()),
      lifecycle.subscribe((appState) => dispatch(handleAppStateChange(appState))),
      billing.subscribeToChanges(() => void dispatch(refreshEntitlement())),
    ];
    void dispatch(loadStoredState());
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
