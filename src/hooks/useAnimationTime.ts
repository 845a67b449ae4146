import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useReduceMotion } from './useReduceMotion';

const FRAME_INTERVAL_MS = 40;

/** Milliseconds of animation so far. Holds still on a covered screen and under Reduce Motion. */
export function useAnimationTime(): number {
  const isFocused = useIsFocused();
  const isReduced = useReduceMotion();
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    if (!isFocused || isReduced) return;
    const interval = setInterval(
      () => setElapsedMs((previousMs) => previousMs + FRAME_INTERVAL_MS),
      FRAME_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [isFocused, isReduced]);

  return isReduced ? 0 : elapsedMs;
}
