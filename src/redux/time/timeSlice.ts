import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface TimeState {
  wallTimeMs: number;
  localDate: string;
}

const initialState: TimeState = { wallTimeMs: 0, localDate: '' };

/** The clock as of the last refresh: at launch, on foreground, each minute and before a command. */
export const timeSlice = createSlice({
  name: 'time',
  initialState,
  reducers: {
    timeRefreshed: (_state, action: PayloadAction<TimeState>) => action.payload,
  },
  selectors: {
    selectLocalDate: (time) => time.localDate,
    selectWallTimeMs: (time) => time.wallTimeMs,
    selectCurrentYear: (time) => Number(time.localDate.slice(0, 4)),
  },
});

export const { timeRefreshed } = timeSlice.actions;
export const { selectLocalDate, selectWallTimeMs, selectCurrentYear } = timeSlice.selectors;
