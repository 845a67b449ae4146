import {
  MAX_RISE_M,
  MIN_DESCENT_M,
  MIN_RISE_FRACTION,
  MIN_RISE_M,
  MOVING_JERK_G_PER_S,
  PAUSE_DURATION_S,
  PAUSE_VELOCITY_M_PER_S,
  PEAK_VELOCITY_FRACTION,
  SMOOTHING_TIME_CONSTANT_S,
  TRUNK_STRAIGHTENING_DEG,
  UPRIGHT_TILT_DEG,
} from '../../constants/motion';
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

  function countStand(tiltDeg: number): void {
    count += 1;
    const hasStraightened = tiltDeg < peakTiltDeg - TRUNK_STRAIGHTENING_DEG;
    if (hasStraightened || tiltDeg < UPRIGHT_TILT_DEG / 2) trunkStandCount += 1;
    const riseM = Math.min(heightM, MAX_RISE_M);
    usualRiseM = ((usualRiseM ?? riseM) + riseM) / 2;
    isStanding = true;
    startMovement();
  }

  function trackRise(tiltDeg: number): void {
    if (heightM < 0) startMovement();
    peakVelocityMPerS = Math.max(peakVelocityMPerS, velocityMPerS);
    peakTiltDeg = Math.max(peakTiltDeg, tiltDeg);
    const isHighEnough = heightM > Math.max(MIN_RISE_M, MIN_RISE_FRACTION * (usualRiseM ?? 0));
    const hasPeaked = velocityMPerS < PEAK_VELOCITY_FRACTION * peakVelocityMPerS;
    if (isHighEnough && hasPeaked) countStand(tiltDeg);
  }

  function trackDescent(): void {
    if (heightM < -MIN_DESCENT_M) isStanding = false;
    if (heightM > 0 || !isStanding) startMovement();
  }

  function trackPause(frame: MotionFrame): void {
    const isPausing =
      Math.abs(velocityMPerS) < PAUSE_VELOCITY_M_PER_S && frame.jerkGPerS < MOVING_JERK_G_PER_S;
    pauseS = isPausing ? pauseS + frame.stepS : 0;
    if (pauseS > PAUSE_DURATION_S) {
      pauseS = 0;
      startMovement();
    }
  }

  return {
    addFrame(frame, tiltDeg) {
      ({ heightM, velocityMPerS } = estimator.addFrame(frame, tiltDeg));
      if (isStanding) trackDescent();
      else trackRise(tiltDeg);
      trackPause(frame);
    },
    getCount: () => count,
    getTrunkStandCount: () => trunkStandCount,
    isPastHalfway() {
      const halfwayM = usualRiseM === null ? MIN_RISE_M : usualRiseM / 2;
      const currentHeightM = heightM + velocityMPerS * SMOOTHING_TIME_CONSTANT_S;
      return !isStanding && velocityMPerS > 0 && currentHeightM > halfwayM;
    },
  };
}
