import { REPEATED_PRESS_MS } from '../../constants/durations';
import type { ClockService } from '../types';

const MAX_TREMOR_DISTANCE = 48;

interface PressPosition {
  pageX: number;
  pageY: number;
}

export interface PressFilter {
  /** Records the press, and returns true when it only repeats the previous one. */
  isRepeatedPress(position: PressPosition): boolean;
}

/**
 * A tremor can press twice, and the second press lands on whichever button has replaced the first.
 * The filter therefore spans all screens. A TalkBack activation has no position and passes.
 */
export function createPressFilter(clock: ClockService): PressFilter {
  let lastPress: (PressPosition & { timeMs: number }) | null = null;

  return {
    isRepeatedPress({ pageX, pageY }) {
      const previousPress = lastPress;
      const timeMs = clock.getMonotonicTimeMs();
      lastPress = { pageX, pageY, timeMs };
      return (
        previousPress !== null &&
        timeMs - previousPress.timeMs < REPEATED_PRESS_MS &&
        Math.hypot(pageX - previousPress.pageX, pageY - previousPress.pageY) < MAX_TREMOR_DISTANCE
      );
    },
  };
}
