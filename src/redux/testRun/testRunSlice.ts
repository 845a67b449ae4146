import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  COUNTDOWN_SEC,
  DOUBLE_TAP_MS,
  GO_DISPLAY_SEC,
  LEAD_IN_SEC,
  SECOND_MS,
  STOP_SCREEN_IDLE_MS,
  STOP_SCREEN_MS,
  TEST_DURATION_SEC,
} from '../../constants/durations';
import { MAX_STAND_COUNT } from '../../constants/limits';
import {
  calculateSecondsLeft,
  isCounting,
  type RunPhase,
  type TestRun,
} from '../../services/standTest/testRun';
import type { ResultDraft } from '../../services/userData/schema';

/** `nowMs` is on the monotonic clock. */
type TimedAction<Payload = unknown> = PayloadAction<Payload & { nowMs: number }>;

const PHASE_DURATIONS_MS: Record<RunPhase, number> = {
  leadIn: LEAD_IN_SEC * SECOND_MS,
  countdown: COUNTDOWN_SEC * SECOND_MS,
  running: TEST_DURATION_SEC * SECOND_MS,
  stop: STOP_SCREEN_MS,
  pickup: 0,
};

/** A phase is timed from the moment that it shows, so a late tick never shortens the next one. */
function createPhase(
  phase: RunPhase,
  nowMs: number,
): Pick<TestRun, 'phase' | 'phaseEndsAtMs' | 'secondsLeft'> {
  const durationMs = PHASE_DURATIONS_MS[phase];
  return {
    phase,
    phaseEndsAtMs: nowMs + durationMs,
    secondsLeft: Math.ceil(durationMs / SECOND_MS),
  };
}

function addSensorStand(run: TestRun): void {
  if (run.countingMode !== 'sensor' || run.count === MAX_STAND_COUNT) return;
  run.count += 1;
  run.sensorCount = run.count;
}

const initialState: { run: TestRun | null } = { run: null };

export const testRunSlice = createSlice({
  name: 'testRun',
  initialState,
  reducers: {
    testStarted(
      state,
      action: TimedAction<Pick<TestRun, 'countingMode' | 'startedOn' | 'retestPlanId'>>,
    ) {
      const { nowMs, ...options } = action.payload;
      state.run = {
        ...options,
        ...createPhase(options.countingMode === 'sensor' ? 'leadIn' : 'countdown', nowMs),
        count: 0,
        sensorCount: null,
        doubleTapCount: 0,
        lastTapAtMs: null,
      };
    },

    timerTicked({ run }, { payload: { nowMs } }: TimedAction) {
      if (run) run.secondsLeft = calculateSecondsLeft(run, nowMs);
    },

    phaseEntered({ run }, { payload: { phase, nowMs } }: TimedAction<{ phase: RunPhase }>) {
      if (!run) return;
      Object.assign(run, createPhase(phase, nowMs));
      if (phase === 'running' && run.countingMode === 'sensor') run.sensorCount = 0;
    },

    countTapped({ run }, { payload: { nowMs } }: TimedAction) {
      if (!run || !isCounting(run, nowMs)) return;
      if (run.countingMode === 'sensor' || run.count === MAX_STAND_COUNT) return;
      run.count += 1;
      if (run.lastTapAtMs !== null && nowMs - run.lastTapAtMs < DOUBLE_TAP_MS) {
        run.doubleTapCount += 1;
      }
      run.lastTapAtMs = nowMs;
    },

    stopScreenTouched({ run }, { payload: { nowMs } }: TimedAction) {
      if (run?.phase !== 'stop' || run.countingMode !== 'manual') return;
      run.phaseEndsAtMs = Math.max(run.phaseEndsAtMs, nowMs + STOP_SCREEN_IDLE_MS);
    },

    standDetected({ run }, { payload: { nowMs } }: TimedAction) {
      if (run && isCounting(run, nowMs)) addSensorStand(run);
    },

    /** A stand was more than halfway up at the deadline. */
    finalStandDetected({ run }) {
      if (run?.phase === 'running') addSensorStand(run);
    },

    sensorLost({ run }) {
      if (run?.countingMode === 'sensor') run.countingMode = 'sensorLost';
    },

    testFinished({ run }, action: TimedAction<{ draft: ResultDraft; isInBackground: boolean }>) {
      if (run) Object.assign(run, createPhase('stop', action.payload.nowMs));
    },

    runClosed(state) {
      state.run = null;
    },
  },
  selectors: {
    selectTestRun: (state) => state.run,
    selectRunPhase: (state) => state.run?.phase,
    selectRunCount: (state) => state.run?.count ?? 0,
    selectIsJustStarted: ({ run }) =>
      run?.count === 0 && run.secondsLeft > TEST_DURATION_SEC - GO_DISPLAY_SEC,
    selectSecondsLeft: (state) => state.run?.secondsLeft ?? 0,
    selectCountingMode: (state) => state.run?.countingMode,
  },
});

export const {
  testStarted,
  timerTicked,
  phaseEntered,
  countTapped,
  stopScreenTouched,
  standDetected,
  finalStandDetected,
  sensorLost,
  testFinished,
  runClosed,
} = testRunSlice.actions;

export const {
  selectTestRun,
  selectRunPhase,
  selectRunCount,
  selectIsJustStarted,
  selectSecondsLeft,
  selectCountingMode,
} = testRunSlice.selectors;
