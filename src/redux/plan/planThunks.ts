import { refreshTime } from '../time/timeThunks';
import type { AppThunk } from '../types';
import {
  nextSetStarted,
  planStarted,
  sessionStarted,
  setConfirmed,
} from '../userData/userDataSlice';
import { selectPlanStep } from './planSelectors';

export function startPlan(baselineTestId: string): AppThunk {
  return (dispatch, _getState, { application }) => {
    const { localDate } = dispatch(refreshTime());
    dispatch(planStarted({ planId: application.createUuid(), baselineTestId, localDate }));
  };
}

export function startNextSet(): AppThunk {
  return (dispatch) => {
    const { timestamp } = dispatch(refreshTime());
    dispatch(nextSetStarted({ timestamp }));
  };
}

/** Starts or resumes today's session. Returns false when the plan offers none. */
export function startSession(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const { timestamp, localDate } = dispatch(refreshTime());
    const step = selectPlanStep(getState());
    if (step?.kind !== 'session') return false;
    dispatch(
      sessionStarted({
        ...step.prescription,
        planId: step.plan.id,
        dayNumber: step.dayNumber,
        repsDone: [],
        startedOn: localDate,
        lastActiveAt: timestamp,
        restEndsAt: null,
      }),
    );
    return true;
  };
}

export function confirmSet(setIndex: number, standCount: number): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const timestamp = new Date(clock.getWallTimeMs()).toISOString();
    dispatch(setConfirmed({ setIndex, standCount, timestamp }));
  };
}
