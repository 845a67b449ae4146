import { isAnyOf } from '@reduxjs/toolkit';

import { createStopCue, SPOKEN_TEXT } from '../../services/text/spokenText';
import {
  countTapped,
  phaseEntered,
  runClosed,
  selectCountingMode,
  selectRunCount,
  selectRunPhase,
  selectSecondsLeft,
  sensorLost,
  standDetected,
  testFinished,
  testStarted,
} from '../testRun/testRunSlice';
import type { RootState, StartListening } from '../types';
import { selectSettings } from '../userData/userDataSelectors';
import { playCue, playNumberCue, stopSpeech } from './cueThunks';

const isCountAction = isAnyOf(countTapped, standDetected);

function selectCountdownNumber(state: RootState): number | null {
  return selectRunPhase(state) === 'countdown' ? selectSecondsLeft(state) : null;
}

export function addTestCueListeners(startListening: StartListening): void {
  startListening({
    actionCreator: testStarted,
    effect: (action, { dispatch, getState }) => {
      // With the voice off, no cue would interrupt the spoken instructions.
      if (!selectSettings(getState()).voiceOn) dispatch(stopSpeech());
      if (action.payload.countingMode === 'sensor')
        dispatch(playCue({ speech: SPOKEN_TEXT.leadIn }));
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectCountdownNumber(state) !== selectCountdownNumber(previousState),
    effect: (_action, { dispatch, getState }) => {
      const countdownNumber = selectCountdownNumber(getState());
      if (countdownNumber) dispatch(playNumberCue(countdownNumber));
    },
  });

  startListening({
    actionCreator: phaseEntered,
    effect: (action, { dispatch, getState }) => {
      if (action.payload.phase !== 'running') return;
      // With the phone out of sight, the tone marks "Go" even when speech is off or muted.
      const hasTone = selectCountingMode(getState()) !== 'manual';
      dispatch(playCue({ speech: SPOKEN_TEXT.go, haptic: 'alert', hasTone }));
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      isCountAction(action) && selectRunCount(state) > selectRunCount(previousState),
    effect: (_action, { dispatch, getState }) =>
      dispatch(playNumberCue(selectRunCount(getState()))),
  });

  startListening({
    actionCreator: sensorLost,
    effect: (_action, { dispatch }) =>
      dispatch(playCue({ speech: SPOKEN_TEXT.sensorLost, haptic: 'alert' })),
  });

  startListening({
    actionCreator: testFinished,
    effect: ({ payload: { draft, isInBackground } }, { dispatch }) => {
      if (isInBackground) return;
      dispatch(playCue({ speech: createStopCue(draft), haptic: 'alert', hasTone: true }));
    },
  });

  startListening({
    actionCreator: runClosed,
    effect: (_action, { dispatch, getOriginalState }) => {
      const phase = selectRunPhase(getOriginalState());
      if (phase === 'leadIn' || phase === 'countdown') dispatch(stopSpeech());
    },
  });
}
