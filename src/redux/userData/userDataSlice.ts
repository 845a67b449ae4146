import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_USER_DATA } from '../../services/userData/emptyUserData';
import type { UserData } from '../../services/userData/schema';
import { testFinished } from '../testRun/testRunSlice';
import { planReducers } from './planReducers';
import { settingsReducers } from './settingsReducers';
import { testReducers } from './testReducers';

/** The persisted state. One slice, so that a change across tests and plans is one transaction. */
export const userDataSlice = createSlice({
  name: 'userData',
  initialState: EMPTY_USER_DATA,
  reducers: {
    /** The payload is already in storage, so this action causes no write. */
    userDataLoaded: (_data, action: PayloadAction<UserData>) => action.payload,
    ...settingsReducers,
    ...testReducers,
    ...planReducers,
  },
  extraReducers: (builder) => {
    builder.addCase(testFinished, (data, action) => {
      data.resultDraft = action.payload.draft;
    });
  },
});

export const {
  userDataLoaded,
  settingsChanged,
  profileChanged,
  resultDraftEdited,
  resultDraftDiscarded,
  resultDraftSaved,
  testEdited,
  testDeleted,
  planStarted,
  sessionStarted,
  setConfirmed,
  nextSetStarted,
  sessionFinished,
  sessionExpired,
} = userDataSlice.actions;
