import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { useServices } from './useServices';

/** A press that follows the end of a touch within this interval came from that touch. */
const TOUCH_TO_PRESS_MS = 300;

interface TapHandlers {
  onTouchStart(): void;
  onTouchEnd(event: GestureResponderEvent): void;
  onTouchCancel(event: GestureResponderEvent): void;
  onPress(): void;
}

/**
 * `Pressable` handlers that call `onTap` exactly once per finger or activation.
 *
 * `onPress` alone misses a finger that slides off, and a second finger while one rests.
 * `onTouchStart` alone misses screen readers and switch access, which activate without a touch.
 */
export function useTapHandlers(onTap: () => void): TapHandlers {
  const { clock } = useServices();
  const touchEndMsRef = useRef(-Infinity);

  function recordTouchEnd({ nativeEvent }: GestureResponderEvent): void {
    // The press fires when the last finger lifts, however long it has rested.
    if (nativeEvent.touches.length === 0) touchEndMsRef.current = clock.getMonotonicTimeMs();
  }

  return {
    onTouchStart() {
      // A press can be delivered before the end event of its own touch.
      touchEndMsRef.current = Infinity;
      onTap();
    },
    onTouchEnd: recordTouchEnd,
    onTouchCancel: recordTouchEnd,
    onPress() {
      if (clock.getMonotonicTimeMs() - touchEndMsRef.current > TOUCH_TO_PRESS_MS) onTap();
    },
  };
}
