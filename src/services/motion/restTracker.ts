import {
  MAX_REST_AGE_S,
  MIN_REST_DURATION_S,
  REST_AVERAGING_TIME_S,
  REST_TOLERANCE_G,
} from '../../constants/motion';
import type { MotionFrame } from './motionFilter';
import { getDistance, interpolateVector, type Vector } from './vector';

/** Mean reading over a period in which the phone kept its direction. */
export interface RestPose {
  gravity: Vector;
  magnitudeG: number;
  /** Difference between the latest magnitude and the mean. Large while the phone still settles. */
  magnitudeResidualG: number;
  /** Averaging time, at most REST_AVERAGING_TIME_S. */
  durationS: number;
}

interface RestTracker {
  addFrame(frame: MotionFrame): void;
  /** Returns the pose since the last change of direction, however brief, or null before a frame. */
  getCurrentPose(): RestPose | null;
  /** Returns the last pose held for MIN_REST_DURATION_S, unless it ended MAX_REST_AGE_S ago. */
  getRecentRest(): RestPose | null;
}

function extendPose(pose: RestPose | null, frame: MotionFrame): RestPose {
  if (pose === null || getDistance(pose.gravity, frame.gravity) > REST_TOLERANCE_G) {
    return {
      gravity: frame.gravity,
      magnitudeG: frame.magnitudeG,
      magnitudeResidualG: 0,
      durationS: frame.stepS,
    };
  }
  const durationS = Math.min(pose.durationS + frame.stepS, REST_AVERAGING_TIME_S);
  const weight = frame.stepS / durationS;
  return {
    gravity: interpolateVector(pose.gravity, frame.gravity, weight),
    magnitudeG: pose.magnitudeG + (frame.magnitudeG - pose.magnitudeG) * weight,
    magnitudeResidualG: frame.magnitudeG - pose.magnitudeG,
    durationS,
  };
}

export function createRestTracker(): RestTracker {
  let currentPose: RestPose | null = null;
  let lastRest: RestPose | null = null;
  let restAgeS = 0;

  return {
    addFrame(frame) {
      currentPose = extendPose(currentPose, frame);
      restAgeS += frame.stepS;
      if (currentPose.durationS >= MIN_REST_DURATION_S) {
        lastRest = currentPose;
        restAgeS = 0;
      }
    },
    getCurrentPose: () => currentPose,
    getRecentRest: () => (restAgeS <= MAX_REST_AGE_S ? lastRest : null),
  };
}
