import { isAnyOf } from '@reduxjs/toolkit';

import { SENSOR_WATCHDOG_INTERVAL_MS } from '../../constants/durations';
import { createStandDetector } from '../../services/motion/standDetector';
import type { StandDetector } from '../../services/motion/types';
import { isCounting } from '../../services/standTest/testRun';
import type { StartListening } from '../types';
import {
  finalStandDetected,
  phaseEntered,
  runClosed,
  selectCountingMode,
  selectTestRun,
  sensorLost,
  standDetected,
  testFinished,
  testStarted,
} from './testRunSlice';
import { advanceTestRun, deadlineReached } from './testRunThunks';

/** Counted in intervals, not in elapsed time, so that a stalled JS thread is not a lost sensor. */
const MAX_EMPTY_INTERVAL_COUNT = 3;

/** Samples go straight to the detector; only a detected stand is dispatched. */
export function addSensorListeners(startListening: StartListening): void {
  let activeDetector: StandDetector | null = null;

  startListening({
    matcher: isAnyOf(testStarted, testFinished, runClosed),
    effect: async (action, { cancelActiveListeners, delay, dispatch, getState, extra }) => {
      cancelActiveListeners();
      activeDetector = null;
      if (!testStarted.match(action) || selectCountingMode(getState()) !== 'sensor') return;

      const detector = createStandDetector();
      activeDetector = detector;
      let emptyIntervalCount = 0;
      const unsubscribe = extra.motion.subscribe((sample) => {
        emptyIntervalCount = 0;
        const nowMs = extra.clock.getMonotonicTimeMs();
        const run = selectTestRun(getState());
        // When the timer is late, the last stand must still be judged by the pose at the deadline.
        if (run?.phase === 'running' && !isCounting(run, nowMs)) dispatch(advanceTestRun());
        else if (detector.addSample(sample)) dispatch(standDetected({ nowMs }));
      });

      try {
        while (emptyIntervalCount < MAX_EMPTY_INTERVAL_COUNT) {
          emptyIntervalCount += 1;
          await delay(SENSOR_WATCHDOG_INTERVAL_MS);
        }
        dispatch(sensorLost());
      } finally {
        unsubscribe();
      }
    },
  });

  startListening({
    actionCreator: phaseEntered,
    effect: (action) => {
      if (action.payload.phase === 'running') activeDetector?.startCounting();
    },
  });

  startListening({
    actionCreator: deadlineReached,
    effect: (_action, { dispatch }) => {
      if (activeDetector?.finishCounting()) dispatch(finalStandDetected());
    },
  });
}
