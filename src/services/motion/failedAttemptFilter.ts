import {
  FAILED_ATTEMPT_VELOCITY_DROP_M_PER_S,
  FAILED_ATTEMPT_WINDOW_S,
  UPRIGHT_TILT_DEG,
} from '../../constants/motion';

export interface FailedAttemptFilter {
  addMotion(stepS: number, velocityDropMPerS: number, tiltDeg: number): void;
  /** Returns true once the rise has proved to be a stand. */
  isConfirmed(): boolean;
  /** Returns true once the user has started to drop back. */
  hasDropped(): boolean;
}

/**
 * Follows a low rise that ended still tilted. It is a failed attempt if the user drops back to the
 * seated direction within FAILED_ATTEMPT_WINDOW_S, and a stand otherwise.
 */
export function createFailedAttemptFilter(): FailedAttemptFilter {
  let elapsedS = 0;
  let hasDropped = false;
  let isConfirmed = false;

  return {
    addMotion(stepS, velocityDropMPerS, tiltDeg) {
      if (elapsedS >= FAILED_ATTEMPT_WINDOW_S) return;
      elapsedS += stepS;
      hasDropped ||= velocityDropMPerS > FAILED_ATTEMPT_VELOCITY_DROP_M_PER_S;
      const isSeated = hasDropped && tiltDeg < UPRIGHT_TILT_DEG / 3;
      isConfirmed = elapsedS >= FAILED_ATTEMPT_WINDOW_S && !isSeated;
    },
    isConfirmed: () => isConfirmed,
    hasDropped: () => hasDropped,
  };
}
