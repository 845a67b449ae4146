import { REPEATED_PRESS_MS, TREMOR_INTERVAL_MS } from '../../constants/durations';
import type { ClockService } from '../types';

/** Reaches from the center of a main button to the center of the button below it. */
const MAX_TREMOR_DISTANCE = 90;

interface PressPosition {
  pageX: number;
  pageY: number;
}

export interface PressFilter {
  recordTouchStart(): void;
  /** Records the press, and returns true when it only repeats the previous one. */
  isRepeatedPress(position: PressPosition): boolean;
}

/**
 * A tremor can press twice, and the second press lands on whichever button has replaced the first.
 * The filter therefore spans all screens. A TalkBack activation has no position and passes.
 */
export function createPressFilter(clock: ClockService): PressFilter {
  let touchStartMs = 0;
  let blockedUntilMs = -Infinity;
  let lastPosition: PressPosition | null = null;

  return {
    recordTouchStart() {
      touchStartMs = clock.getMonotonicTimeMs();
    },

    isRepeatedPress({ pageX, pageY }) {
      const isRepeated =
        lastPosition !== null &&
        touchStartMs < blockedUntilMs &&
        Math.hypot(pageX - lastPosition.pageX, pageY - lastPosition.pageY) < MAX_TREMOR_DISTANCE;

      // An ignored press blocks for less time, so that deliberate retries are not locked out.
      const blockDurationMs = isRepeated ? TREMOR_INTERVAL_MS : REPEATED_PRESS_MS;
      blockedUntilMs = Math.max(blockedUntilMs, clock.getMonotonicTimeMs() + blockDurationMs);
      lastPosition = { pageX, pageY };
      return isRepeated;
    },
  };
}
