import type { StandDetector } from './types';
import { getAngleDeg, getMagnitude, interpolateVector, type Vector } from './vector';

const GRAVITY_TIME_CONSTANT_S = 0.2;
const BASELINE_TIME_CONSTANT_S = 4;
const VELOCITY_TIME_CONSTANT_S = 1.5;
const UPRIGHT_TILT_DEG = 60;
const SEATED_TILT_DEG = 30;
const TRANSITION_HEIGHT_M = 0.17;

/** Counts a stand when the phone has either tilted with the thigh or risen with the trunk. */
export function createStandDetector(): StandDetector {
  let previousTimeMs = 0;
  let gravity: Vector | null = null;
  let seatedGravity: Vector | null = null;
  let baselineG = 1;
  let velocity = 0;
  let travelM = 0;
  let isCounting = false;
  let posture: 'seated' | 'tilted' | 'raised' = 'seated';

  return {
    addSample(sample) {
      if (!Number.isFinite(sample.timeMs + getMagnitude(sample))) return false;
      const stepS = Math.min(0.1, Math.max(0, (sample.timeMs - previousTimeMs) / 1000));
      previousTimeMs = sample.timeMs;
      gravity = interpolateVector(gravity ?? sample, sample, stepS / GRAVITY_TIME_CONSTANT_S);
      const accelerationG = getMagnitude(sample) - baselineG;
      baselineG += (accelerationG * stepS) / BASELINE_TIME_CONSTANT_S;
      velocity += (accelerationG * 9.81 - velocity / VELOCITY_TIME_CONSTANT_S) * stepS;
      travelM = velocity * travelM < 0 ? 0 : travelM + velocity * stepS;
      if (!isCounting) return false;

      seatedGravity ??= gravity;
      const tiltDeg = getAngleDeg(gravity, seatedGravity);
      if (posture === 'seated') {
        if (tiltDeg > UPRIGHT_TILT_DEG) posture = 'tilted';
        else if (travelM > TRANSITION_HEIGHT_M) posture = 'raised';
        return posture !== 'seated';
      }
      if (tiltDeg > UPRIGHT_TILT_DEG) posture = 'tilted';
      if (posture === 'tilted' ? tiltDeg < SEATED_TILT_DEG : travelM < -TRANSITION_HEIGHT_M) {
        posture = 'seated';
      }
      return false;
    },
    startCounting() {
      isCounting = true;
      seatedGravity = gravity;
      travelM = 0;
    },
    finishCounting() {
      isCounting = false;
      return posture === 'seated' && travelM > TRANSITION_HEIGHT_M / 2;
    },
  };
}
