import { isAnyOf } from '@reduxjs/toolkit';

import { createDayDoneCue, createRestCue, createSetCue } from '../../services/text/spokenText';
import { selectActivePlan } from '../plan/planSelectors';
import type { StartListening } from '../types';
import { selectSessionDraft } from '../userData/userDataSelectors';
import {
  nextSetStarted,
  sessionFinished,
  sessionStarted,
  setConfirmed,
} from '../userData/userDataSlice';
import { playCue } from './cueThunks';

export function addSessionCueListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(sessionStarted, nextSetStarted),
    effect: (_action, { dispatch, getState }) => {
      const session = selectSessionDraft(getState());
      if (session?.restEndsAt === null) dispatch(playCue({ speech: createSetCue(session) }));
    },
  });

  startListening({
    matcher: isAnyOf(setConfirmed, sessionFinished),
    effect: (_action, { dispatch, getState, getOriginalState }) => {
      const previousSession = selectSessionDraft(getOriginalState());
      const session = selectSessionDraft(getState());
      if (!previousSession || session === previousSession) return;
      if (session) {
        dispatch(playCue({ speech: createRestCue(session), haptic: 'pulse' }));
        return;
      }
      const day = selectActivePlan(getState())?.days[previousSession.dayNumber - 1];
      if (day) dispatch(playCue({ speech: createDayDoneCue(day), haptic: 'alert' }));
    },
  });
}
