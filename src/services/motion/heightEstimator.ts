import {
  BIAS_DRIFT_G,
  JERK_ERROR_G_PER_SQUARED_JERK,
  MOVING_JERK_G_PER_S,
  MOVING_VELOCITY_M_PER_S,
  REST_SWAY_M_PER_S,
  RESTING_VELOCITY_M_PER_S,
  TILT_ERROR_G_PER_RAD,
  VELOCITY_DRIFT_M_PER_S,
} from '../../constants/motion';
import type { MotionFrame } from './motionFilter';
import type { RestPose } from './restTracker';

const GRAVITY_M_PER_S2 = 9.81;

const STATE_KEYS = ['height', 'velocity', 'bias', 'tiltError', 'jerkError'] as const;
type StateKey = (typeof STATE_KEYS)[number];
/** Height in m and velocity in m/s. The other three are coefficients of the magnitude's error. */
type State = Record<StateKey, number>;
type Covariance = Record<StateKey, State>;

interface HeightEstimator {
  /** Returns the height since `resetHeight` and the velocity. Positive is upward. */
  addFrame(frame: MotionFrame, tiltDeg: number): { heightM: number; velocityMPerS: number };
  resetHeight(): void;
}

function createState(values: Partial<State>): State {
  return { height: 0, velocity: 0, bias: 0, tiltError: 0, jerkError: 0, ...values };
}

function createCovariance(seatedPose: RestPose): Covariance {
  const biasErrorG = REST_SWAY_M_PER_S / seatedPose.durationS / GRAVITY_M_PER_S2;
  return {
    height: createState({}),
    velocity: createState({}),
    bias: createState({ bias: biasErrorG ** 2 + seatedPose.magnitudeResidualG ** 2 }),
    tiltError: createState({ tiltError: TILT_ERROR_G_PER_RAD ** 2 }),
    jerkError: createState({ jerkError: JERK_ERROR_G_PER_SQUARED_JERK ** 2 }),
  };
}

/** Multiplies `vector` by the state transition matrix F, in place. */
function applyTransition(vector: State, frame: MotionFrame, tiltDeg: number): void {
  const errorG =
    vector.bias +
    (vector.tiltError * tiltDeg * Math.PI) / 180 +
    vector.jerkError * frame.jerkGPerS ** 2;
  vector.height += vector.velocity * frame.stepS;
  vector.velocity -= errorG * GRAVITY_M_PER_S2 * frame.stepS;
}

function transposeCovariance(covariance: Covariance): void {
  for (const row of STATE_KEYS) {
    for (const column of STATE_KEYS) {
      if (column === row) break;
      const value = covariance[row][column];
      covariance[row][column] = covariance[column][row];
      covariance[column][row] = value;
    }
  }
}

/**
 * Kalman filter that integrates the acceleration magnitude twice. Its only measurement is that the
 * velocity is zero: almost exactly at rest, and on average in motion. From that it learns the
 * magnitude's error, and corrects the height already integrated.
 */
export function createHeightEstimator(seatedPose: RestPose): HeightEstimator {
  const state = createState({ bias: seatedPose.magnitudeG - 1 });
  const covariance = createCovariance(seatedPose);

  function predictState(frame: MotionFrame, tiltDeg: number): void {
    applyTransition(state, frame, tiltDeg);
    state.velocity += (frame.magnitudeG - 1) * GRAVITY_M_PER_S2 * frame.stepS;

    // P ← F P Fᵀ + Q. Applying F to each row of a matrix multiplies it by Fᵀ on the right.
    for (const row of STATE_KEYS) applyTransition(covariance[row], frame, tiltDeg);
    transposeCovariance(covariance);
    for (const row of STATE_KEYS) applyTransition(covariance[row], frame, tiltDeg);
    covariance.velocity.velocity += VELOCITY_DRIFT_M_PER_S ** 2 * frame.stepS;
    covariance.bias.bias += BIAS_DRIFT_G ** 2 * frame.stepS;
  }

  function observeZeroVelocity(frame: MotionFrame): void {
    const motionLevel = Math.min(1, (frame.jerkGPerS / MOVING_JERK_G_PER_S) ** 2);
    const deviationMPerS = RESTING_VELOCITY_M_PER_S + MOVING_VELOCITY_M_PER_S * motionLevel;
    const velocityCovariance = { ...covariance.velocity };
    const innovation = -state.velocity;
    // Dividing by stepS makes the correction per second independent of the sampling rate.
    const innovationVariance = velocityCovariance.velocity + deviationMPerS ** 2 / frame.stepS;

    for (const row of STATE_KEYS) {
      const gain = velocityCovariance[row] / innovationVariance;
      state[row] += gain * innovation;
      for (const column of STATE_KEYS) covariance[row][column] -= gain * velocityCovariance[column];
    }
  }

  return {
    addFrame(frame, tiltDeg) {
      predictState(frame, tiltDeg);
      observeZeroVelocity(frame);
      return { heightM: state.height, velocityMPerS: state.velocity };
    },
    resetHeight() {
      state.height = 0;
      for (const key of STATE_KEYS) {
        covariance.height[key] = 0;
        covariance[key].height = 0;
      }
    },
  };
}
