import { isAnyOf } from '@reduxjs/toolkit';

import { calculateTickDelayMs } from '../../services/standTest/testRun';
import type { StartListening } from '../types';
import {
  phaseEntered,
  runClosed,
  selectTestRun,
  testFinished,
  testStarted,
  timerTicked,
} from './testRunSlice';
import { advanceTestRun } from './testRunThunks';

/** Keeps one timeout pending while a run is timed; each tick's action schedules the next. */
export function addTestTimerListener(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(testStarted, timerTicked, phaseEntered, testFinished, runClosed),
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState, extra }) => {
      cancelActiveListeners();
      const run = selectTestRun(getState());
      if (!run || run.phase === 'pickup') return;
      await delay(calculateTickDelayMs(run, extra.clock.getMonotonicTimeMs()));
      dispatch(advanceTestRun());
    },
  });
}
