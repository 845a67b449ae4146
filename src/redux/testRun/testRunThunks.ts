import { createAction } from '@reduxjs/toolkit';

import { createResultDraft } from '../../services/standTest/testRun';
import { selectPlanStep } from '../plan/planSelectors';
import { refreshTime } from '../time/timeThunks';
import type { AppThunk } from '../types';
import { selectResultDraft } from '../userData/userDataSelectors';
import {
  countTapped,
  phaseEntered,
  runClosed,
  selectTestRun,
  stopScreenTouched,
  testFinished,
  testStarted,
  timerTicked,
} from './testRunSlice';

/** Dispatched just before a full-length run becomes a result, so the sensor can add a last stand. */
export const deadlineReached = createAction('testRun/deadlineReached');

type StartOutcome = 'started' | 'hasUnsavedResult' | 'retestClosed';

export function startTest(options: {
  isRetest: boolean;
  usesSensor: boolean;
}): AppThunk<StartOutcome> {
  return (dispatch, getState, { clock }) => {
    if (selectTestRun(getState())) return 'started';
    if (selectResultDraft(getState())) return 'hasUnsavedResult';
    const { localDate } = dispatch(refreshTime());
    const step = selectPlanStep(getState());
    const retestPlanId = options.isRetest && step?.kind === 'retest' ? step.plan.id : null;
    if (options.isRetest && !retestPlanId) return 'retestClosed';
    dispatch(
      testStarted({
        nowMs: clock.getMonotonicTimeMs(),
        countingMode: options.usesSensor ? 'sensor' : 'manual',
        startedOn: localDate,
        retestPlanId,
      }),
    );
    return 'started';
  };
}

export function countTap(): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(countTapped({ nowMs: clock.getMonotonicTimeMs() }));
  };
}

export function extendStopScreen(): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(stopScreenTouched({ nowMs: clock.getMonotonicTimeMs() }));
  };
}

/** Turns a running test into a result draft; does nothing in any other phase. */
function finishTest({ isInBackground }: { isInBackground: boolean }): AppThunk {
  return (dispatch, getState, { application, clock }) => {
    const nowMs = clock.getMonotonicTimeMs();
    const initialRun = selectTestRun(getState());
    if (initialRun?.phase !== 'running') return;
    if (nowMs >= initialRun.phaseEndsAtMs) dispatch(deadlineReached());

    // Read again, because the sensor may have added a last stand.
    const run = selectTestRun(getState()) ?? initialRun;
    const draft = createResultDraft(run, nowMs, {
      id: application.createUuid(),
      takenAt: new Date(clock.getWallTimeMs()).toISOString(),
    });
    dispatch(testFinished({ draft, nowMs, isInBackground }));
  };
}

/** Stop early. Before "Go" it cancels the test with no result. */
export function stopTest(): AppThunk {
  return (dispatch, getState) => {
    const phase = selectTestRun(getState())?.phase;
    if (phase === 'running') dispatch(finishTest({ isInBackground: false }));
    else if (phase && phase !== 'stop') dispatch(runClosed());
  };
}

/** The app left the foreground: keeps what was counted and skips the stop screen. */
export function interruptTest(): AppThunk {
  return (dispatch, getState) => {
    if (!selectTestRun(getState())) return;
    dispatch(finishTest({ isInBackground: true }));
    dispatch(runClosed());
  };
}

export function advanceTestRun(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const run = selectTestRun(getState());
    if (!run) return;
    const nowMs = clock.getMonotonicTimeMs();
    if (nowMs < run.phaseEndsAtMs) dispatch(timerTicked({ nowMs }));
    else if (run.phase === 'leadIn') dispatch(phaseEntered({ phase: 'countdown', nowMs }));
    else if (run.phase === 'countdown') dispatch(phaseEntered({ phase: 'running', nowMs }));
    else if (run.phase === 'running') dispatch(finishTest({ isInBackground: false }));
    else if (run.countingMode !== 'manual') dispatch(phaseEntered({ phase: 'pickup', nowMs }));
    else dispatch(runClosed());
  };
}
