import type { WriteResult } from '../../services/persistence/userDataRepository';
import { EMPTY_USER_DATA } from '../../services/userData/emptyUserData';
import type { UserData } from '../../services/userData/schema';
import { refreshTime } from '../time/timeThunks';
import type { AppThunk } from '../types';
import { selectUserData } from '../userData/userDataSelectors';
import { userDataLoaded } from '../userData/userDataSlice';
import {
  loadFailed,
  replacementFailed,
  replacementStarted,
  selectIsReplacing,
  selectLoadStatus,
  writeFinished,
  writeStarted,
} from './persistenceSlice';

export function loadUserData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository }) => {
    const result = await repository.load();
    // An overlapping load must not reset changes made since the first one finished.
    if (selectLoadStatus(getState()) === 'ready') return;
    if (result.status === 'loaded') dispatch(userDataLoaded(result.data));
    else if (result.status === 'empty') dispatch(userDataLoaded(EMPTY_USER_DATA));
    else dispatch(loadFailed(result.status));
    dispatch(refreshTime());
  };
}

export function saveUserData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository }) => {
    if (selectLoadStatus(getState()) !== 'ready') return;
    dispatch(writeStarted());
    // This write would overwrite the replacement. It is repeated if the replacement fails.
    if (selectIsReplacing(getState())) return;
    const data = selectUserData(getState());
    const result = await repository.save(data);
    if (selectUserData(getState()) === data) dispatch(writeFinished(result));
  };
}

/** Replaces all or nothing: the state changes only after `data` is in storage. */
export function replaceUserData(data: UserData): AppThunk<Promise<WriteResult>> {
  return async (dispatch, getState, { repository }) => {
    // If the earlier replacement failed, its rewrite of the current data would undo this one.
    if (selectIsReplacing(getState())) return 'writeFailed';
    dispatch(replacementStarted());
    const result = await repository.save(data);
    if (result === 'saved') {
      dispatch(userDataLoaded(data));
      dispatch(refreshTime());
    } else {
      dispatch(replacementFailed());
      // iOS keeps the value of a failed write in memory, so the current data is written again.
      await dispatch(saveUserData());
    }
    return result;
  };
}

function resetUserData(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const result = await dispatch(replaceUserData(EMPTY_USER_DATA));
    if (result !== 'saved') throw new Error(`Writing the empty user data ended with "${result}"`);
  };
}

/** Keeps the entitlement. Rejects when something could not be deleted. */
export function deleteAllData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repository, files }) => {
    await Promise.all([repository.deleteRecoveryCopies(), files.deleteTemporaryFiles()]);
    await dispatch(resetUserData());
  };
}

/** Starts with empty data after a failed load, but only once a recovery copy is stored. */
export function resetInvalidData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repository }) => {
    await repository.createRecoveryCopy();
    await dispatch(resetUserData());
  };
}
