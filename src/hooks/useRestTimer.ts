import { useEffect, useEffectEvent, useState } from 'react';

import { REST_WARNING_SEC } from '../constants/durations';
import { playCue } from '../redux/cues/cueThunks';
import { calculateRestSecondsLeft } from '../services/plan/session';
import { createRestOverCue, SPOKEN_TEXT } from '../services/text/spokenText';
import type { SessionDraft } from '../services/userData/schema';
import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';

const POLL_INTERVAL_MS = 200;

/** Returns the seconds left on the wall clock, which keeps running while the screen is locked. */
export function useRestTimer(session: SessionDraft, restEndsAt: string): number {
  const dispatch = useAppDispatch();
  const { clock } = useServices();

  function readSecondsLeft(): number {
    return calculateRestSecondsLeft(restEndsAt, session.restSec, clock.getWallTimeMs());
  }

  const [secondsLeft, setSecondsLeft] = useState(readSecondsLeft);
  const isOver = secondsLeft === 0;

  const handlePoll = useEffectEvent(() => setSecondsLeft(readSecondsLeft()));
  useEffect(() => {
    if (isOver) return;
    const interval = setInterval(() => handlePoll(), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isOver]);

  const playTimerCue = useEffectEvent((seconds: number) => {
    if (seconds === REST_WARNING_SEC) dispatch(playCue({ speech: SPOKEN_TEXT.restWarning }));
    if (seconds === 0) {
      dispatch(playCue({ speech: createRestOverCue(session), haptic: 'alert', hasTone: true }));
    }
  });
  useEffect(() => playTimerCue(secondsLeft), [secondsLeft]);

  return secondsLeft;
}
