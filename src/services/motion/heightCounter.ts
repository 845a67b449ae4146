import {
  BRISK_VELOCITY_DROP_M_PER_S,
  DESCENT_VELOCITY_DROP_M_PER_S,
  HALFWAY_RISE_FRACTION,
  MAX_FAILED_ATTEMPT_RISE_M,
  MAX_RISE_M,
  MAX_THIGH_RISE_M,
  MAX_TRUNK_LEAN_DEG,
  MIN_DESCENT_M,
  MIN_RISE_FRACTION,
  MIN_RISE_M,
  MIN_STRAIGHTENED_RISE_M,
  MOVING_JERK_G_PER_S,
  PAUSE_DURATION_S,
  PAUSE_VELOCITY_M_PER_S,
  PEAK_VELOCITY_FRACTION,
  SMOOTHING_TIME_CONSTANT_S,
  TRUNK_STRAIGHTENING_DEG,
  UPRIGHT_TILT_DEG,
} from '../../constants/motion';
import { createFailedAttemptFilter, type FailedAttemptFilter } from './failedAttemptFilter';
import { createHeightEstimator } from './heightEstimator';
import type { MotionFrame } from './motionFilter';
import type { RestPose } from './restTracker';

interface HeightCounter {
  addFrame(frame: MotionFrame, tiltDeg: number): void;
  getCount(): number;
  /** Returns how many of the counted stands ended the way a trunk does: upright or straightening. */
  getTrunkStandCount(): number;
  /** Returns true when an uncounted rise is more than halfway up, allowing for filter lag. */
  isPastHalfway(): boolean;
}

/** Counts rises that alternate with descents. Made for the trunk, whose tilt peaks twice a stand. */
export function createHeightCounter(seatedPose: RestPose): HeightCounter {
  const estimator = createHeightEstimator(seatedPose);
  let count = 0;
  let trunkStandCount = 0;
  let isStanding = false;
  let usualRiseM: number | null = null;
  let pauseS = 0;
  /** Set while the only stand so far is withheld as a possible failed attempt. */
  let doubtfulStand: FailedAttemptFilter | null = null;
  /** Velocity at the moment that the last stand was counted. */
  let standVelocityMPerS = 0;
  /** Highest velocity reached by accelerating since the last stand or pause. */
  let upswingVelocityMPerS = 0;
  // The current movement, measured from its lowest point when seated and its highest when standing.
  let heightM = 0;
  let velocityMPerS = 0;
  let peakVelocityMPerS = 0;
  let peakTiltDeg = 0;

  function startMovement(): void {
    estimator.resetHeight();
    heightM = 0;
    peakVelocityMPerS = 0;
    peakTiltDeg = 0;
  }

  function hasStraightened(tiltDeg: number): boolean {
    const isThighLike = peakTiltDeg > MAX_TRUNK_LEAN_DEG && heightM < MAX_THIGH_RISE_M;
    return !isThighLike && tiltDeg < peakTiltDeg - TRUNK_STRAIGHTENING_DEG;
  }

  function isAtTopOfRise(tiltDeg: number): boolean {
    const minRiseM = hasStraightened(tiltDeg) ? MIN_STRAIGHTENED_RISE_M : MIN_RISE_M;
    const isHighEnough = heightM > Math.max(minRiseM, MIN_RISE_FRACTION * (usualRiseM ?? 0));
    return isHighEnough && velocityMPerS < PEAK_VELOCITY_FRACTION * peakVelocityMPerS;
  }

  /**
   * Detects a stand that drift hides from `isAtTopOfRise` during continuous movement. Not used for
   * the first stand: there is little drift yet, and dropping back onto the seat looks similar.
   */
  function hasReversedBriskly(): boolean {
    return (
      count > 0 &&
      upswingVelocityMPerS > BRISK_VELOCITY_DROP_M_PER_S / 2 &&
      upswingVelocityMPerS - velocityMPerS > BRISK_VELOCITY_DROP_M_PER_S
    );
  }

  function countStand(tiltDeg: number): void {
    count += 1;
    const isTrunkStand = hasStraightened(tiltDeg) || tiltDeg < UPRIGHT_TILT_DEG / 2;
    if (isTrunkStand) trunkStandCount += 1;
    // A second stand confirms the first: some pockets rise this little on every stand.
    const isDoubtful = count === 1 && !isTrunkStand && heightM < MAX_FAILED_ATTEMPT_RISE_M;
    doubtfulStand = isDoubtful ? createFailedAttemptFilter() : null;
    const riseM = Math.min(Math.max(heightM, MIN_RISE_M), MAX_RISE_M);
    usualRiseM = ((usualRiseM ?? riseM) + riseM) / 2;
    isStanding = true;
    standVelocityMPerS = velocityMPerS;
    upswingVelocityMPerS = 0;
    startMovement();
  }

  function trackRise(tiltDeg: number, isAccelerating: boolean): void {
    if (heightM < 0) startMovement();
    if (isAccelerating) upswingVelocityMPerS = Math.max(upswingVelocityMPerS, velocityMPerS);
    peakVelocityMPerS = Math.max(peakVelocityMPerS, velocityMPerS);
    peakTiltDeg = Math.max(peakTiltDeg, tiltDeg);
    if (isAtTopOfRise(tiltDeg) || hasReversedBriskly()) countStand(tiltDeg);
  }

  function trackDescent(): void {
    const velocityDropMPerS = standVelocityMPerS - velocityMPerS;
    if (heightM < -MIN_DESCENT_M || velocityDropMPerS > DESCENT_VELOCITY_DROP_M_PER_S) {
      isStanding = false;
    }
    if (heightM > 0 || !isStanding) startMovement();
  }

  function trackPause(frame: MotionFrame): void {
    const isPausing =
      Math.abs(velocityMPerS) < PAUSE_VELOCITY_M_PER_S && frame.jerkGPerS < MOVING_JERK_G_PER_S;
    pauseS = isPausing ? pauseS + frame.stepS : 0;
    if (pauseS > PAUSE_DURATION_S) {
      pauseS = 0;
      upswingVelocityMPerS = 0;
      startMovement();
    }
  }

  return {
    addFrame(frame, tiltDeg) {
      const previousVelocityMPerS = velocityMPerS;
      ({ heightM, velocityMPerS } = estimator.addFrame(frame, tiltDeg));
      doubtfulStand?.addMotion(frame.stepS, standVelocityMPerS - velocityMPerS, tiltDeg);
      if (doubtfulStand?.isConfirmed()) doubtfulStand = null;
      if (isStanding) trackDescent();
      else trackRise(tiltDeg, velocityMPerS > previousVelocityMPerS);
      trackPause(frame);
    },
    getCount: () => (doubtfulStand === null ? count : 0),
    getTrunkStandCount: () => trunkStandCount,
    isPastHalfway() {
      if (doubtfulStand !== null) return !doubtfulStand.hasDropped();
      const halfwayM = usualRiseM === null ? MIN_RISE_M : HALFWAY_RISE_FRACTION * usualRiseM;
      const currentHeightM = heightM + velocityMPerS * SMOOTHING_TIME_CONSTANT_S;
      return !isStanding && velocityMPerS > 0 && currentHeightM > halfwayM;
    },
  };
}
