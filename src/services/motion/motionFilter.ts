import {
  MAX_SAMPLE_MAGNITUDE_G,
  MAX_SAMPLE_STEP_S,
  SMOOTHING_TIME_CONSTANT_S,
} from '../../constants/motion';
import type { MotionSample } from './types';
import { getDistance, getMagnitude, interpolateVector, type Vector } from './vector';

/** Smoothed motion. Only `gravity` depends on the sensor's axes, and only its angles are used. */
export interface MotionFrame {
  /** Time since the previous frame. Always positive. */
  stepS: number;
  /** Approximately 1 plus the upward acceleration. Lags by one smoothing stage. */
  magnitudeG: number;
  /** Lags by two smoothing stages. */
  gravity: Vector;
  /** Rate of change of `gravity`. Near zero only when the phone neither turns nor changes pace. */
  jerkGPerS: number;
}

interface MotionFilter {
  /** Returns null for the first sample, an invalid sample, or one whose time did not advance. */
  addSample(sample: MotionSample): MotionFrame | null;
}

function isValidSample(sample: MotionSample): boolean {
  const magnitudeG = getMagnitude(sample);
  return Number.isFinite(sample.timeMs) && magnitudeG > 0 && magnitudeG <= MAX_SAMPLE_MAGNITUDE_G;
}

export function createMotionFilter(): MotionFilter {
  let previousTimeMs: number | null = null;
  let stages: { acceleration: Vector; gravity: Vector } | null = null;

  return {
    addSample(sample) {
      if (!isValidSample(sample)) return null;
      const intervalS = (sample.timeMs - (previousTimeMs ?? sample.timeMs)) / 1000;
      // A backward timestamp is adopted too, so that a clock reset loses only one sample.
      previousTimeMs = sample.timeMs;
      if (intervalS <= 0) return null;

      const stepS = Math.min(intervalS, MAX_SAMPLE_STEP_S);
      const weight = 1 - Math.exp(-stepS / SMOOTHING_TIME_CONSTANT_S);
      const acceleration = interpolateVector(stages?.acceleration ?? sample, sample, weight);
      const previousGravity = stages?.gravity ?? acceleration;
      const gravity = interpolateVector(previousGravity, acceleration, weight);
      stages = { acceleration, gravity };
      return {
        stepS,
        magnitudeG: getMagnitude(acceleration),
        gravity,
        jerkGPerS: getDistance(gravity, previousGravity) / stepS,
      };
    },
  };
}
