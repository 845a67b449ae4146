import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type {
  LoadFailure,
  WriteFailure,
  WriteResult,
} from '../../services/persistence/userDataRepository';
import { userDataLoaded } from '../userData/userDataSlice';

interface PersistenceState {
  loadStatus: 'loading' | 'ready' | LoadFailure;
  /** True while a restore or a deletion writes the data that will replace `userData`. */
  isReplacing: boolean;
  hasUnsavedChanges: boolean;
  /** The outcome of the last write, kept until a later one succeeds. */
  writeFailure: WriteFailure | null;
}

const initialState: PersistenceState = {
  loadStatus: 'loading',
  isReplacing: false,
  hasUnsavedChanges: false,
  writeFailure: null,
};

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState,
  reducers: {
    loadFailed(state, action: PayloadAction<LoadFailure>) {
      state.loadStatus = action.payload;
    },
    writeStarted(state) {
      state.hasUnsavedChanges = true;
    },
    writeFinished(state, { payload: result }: PayloadAction<WriteResult>) {
      state.hasUnsavedChanges = result !== 'saved';
      state.writeFailure = result === 'saved' ? null : result;
    },
    replacementStarted(state) {
      state.isReplacing = true;
    },
    replacementFailed(state) {
      state.isReplacing = false;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(userDataLoaded, () => ({ ...initialState, loadStatus: 'ready' as const }));
  },
  selectors: {
    selectLoadStatus: (state) => state.loadStatus,
    selectIsReplacing: (state) => state.isReplacing,
    selectIsSaved: (state) => !state.hasUnsavedChanges,
    selectWriteFailure: (state) => state.writeFailure,
  },
});

export const { loadFailed, writeStarted, writeFinished, replacementStarted, replacementFailed } =
  persistenceSlice.actions;
export const { selectLoadStatus, selectIsReplacing, selectIsSaved, selectWriteFailure } =
  persistenceSlice.selectors;
