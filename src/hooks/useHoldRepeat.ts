import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { STEPPER_HOLD_DELAY_MS, STEPPER_REPEAT_INTERVAL_MS } from '../constants/durations';

interface HoldHandlers {
  onPressIn(): void;
  onPressOut(): void;
  onPress(): void;
}

/**
 * `Pressable` handlers that call `onStep` once for a press, and repeatedly for a hold.
 * `onLongPress` would not serve: it is cancelled once a finger has moved 10 points.
 */
export function useHoldRepeat(onStep: () => void, isDisabled: boolean): HoldHandlers {
  const [isHeld, setIsHeld] = useState(false);
  const hasRepeatedRef = useRef(false);
  if (isHeld && isDisabled) setIsHeld(false);

  const handleStep = useEffectEvent(onStep);

  useEffect(() => {
    if (!isHeld) return;
    let timeout = setTimeout(function repeatStep() {
      hasRepeatedRef.current = true;
      handleStep();
      timeout = setTimeout(repeatStep, STEPPER_REPEAT_INTERVAL_MS);
    }, STEPPER_HOLD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isHeld]);

  return {
    onPressIn() {
      hasRepeatedRef.current = false;
      setIsHeld(true);
    },
    onPressOut: () => setIsHeld(false),
    onPress() {
      if (!hasRepeatedRef.current) onStep();
      hasRepeatedRef.current = false;
    },
  };
}
