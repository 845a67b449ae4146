import { isSessionStale } from '../../services/plan/session';
import type { AppThunk } from '../types';
import { selectSessionDraft } from '../userData/userDataSelectors';
import { sessionExpired } from '../userData/userDataSlice';
import { timeRefreshed } from './timeSlice';

/** Reads the clock into the store, and records a session that was left on an earlier date. */
export function refreshTime(): AppThunk<{ timestamp: string; localDate: string }> {
  return (dispatch, getState, { clock }) => {
    const wallTimeMs = clock.getWallTimeMs();
    const localDate = clock.getLocalDate();
    dispatch(timeRefreshed({ wallTimeMs, localDate }));

    const session = selectSessionDraft(getState());
    if (session && isSessionStale(session, localDate, wallTimeMs)) dispatch(sessionExpired());

    return { timestamp: new Date(wallTimeMs).toISOString(), localDate };
  };
}
