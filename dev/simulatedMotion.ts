import type { MotionSample } from '../src/services/motion/types';

export interface SimulationOptions {
  placement: 'pocket' | 'chest';
  /** Number of evenly spaced sit-stand-sit cycles in `durationMs`. */
  standCount: number;
  startMs: number;
  durationMs: number;
  /** Fraction of the full rise that each cycle reaches. Default 1; 0 only leans the trunk. */
  riseFraction?: number;
  /** Amplitude of a 5 Hz hand tremor. Default 0. */
  tremorG?: number;
  /** Calibration error added to every axis. Default 0. */
  offsetG?: number;
  /** The phone is waved and turned until this time, and is in its placement afterwards. */
  handlingEndMs?: number;
}

/** Position of the phone in the sagittal plane, and its forward rotation. */
interface Pose {
  forwardM: number;
  upM: number;
  pitchRad: number;
}

const GRAVITY_M_PER_S2 = 9.81;
const THIGH_LENGTH_M = 0.42;
const KNEE_TO_POCKET_M = 0.28;
const HIP_TO_CHEST_M = 0.35;
/** Elevation of the seated thigh above the horizontal. */
const SEATED_THIGH_RAD = 0.15;
const THIGH_ROTATION_RAD = 1.35;
const TRUNK_LEAN_RAD = 0.7;
/** A rise of at least this duration uses no momentum, and so the full trunk lean. */
const SLOW_TRANSITION_MS = 1600;
/** Duration limit of a rise or a descent. Longer cycles spend the remainder at rest. */
const MAX_TRANSITION_MS = 3000;
const TRANSITION_CYCLE_FRACTION = 0.48;
/** Fraction of a slow rise spent leaning forward before the hips leave the seat. */
const SLOW_SEAT_OFF_FRACTION = 0.2;
const HANDLING_FADE_MS = 1000;
const TREMOR_HZ = 5;
const NOISE_G = 0.005;
const DIFFERENTIATION_STEP_MS = 10;

/** Eases from 0 to 1 with zero velocity at both ends. `progress` is clamped to [0, 1]. */
function easeProgress(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, progress)))) / 2;
}

function computeSine(timeMs: number, frequencyHz: number): number {
  return Math.sin((2 * Math.PI * frequencyHz * timeMs) / 1000);
}

/** Deterministic white noise in [-NOISE_G, NOISE_G]. */
function computeNoise(timeMs: number, axisIndex: number): number {
  const hash = Math.sin(timeMs * 12.9898 + axisIndex * 78.233) * 43758.5453;
  return (2 * (hash - Math.floor(hash)) - 1) * NOISE_G;
}

function getTransitionMs({ durationMs, standCount }: SimulationOptions): number {
  return Math.min(MAX_TRANSITION_MS, (TRANSITION_CYCLE_FRACTION * durationMs) / standCount);
}

/** Returns 0 when seated and 1 when upright. A descent starts halfway through its cycle. */
function computeRiseProgress(elapsedMs: number, options: SimulationOptions): number {
  const activeMs = elapsedMs - options.startMs;
  if (options.standCount === 0 || activeMs <= 0 || activeMs >= options.durationMs) return 0;
  const cycleMs = options.durationMs / options.standCount;
  const phaseMs = activeMs % cycleMs;
  const transitionMs = getTransitionMs(options);
  return phaseMs < cycleMs / 2
    ? Math.min(1, phaseMs / transitionMs)
    : Math.max(0, 1 - (phaseMs - cycleMs / 2) / transitionMs);
}

/** Two rigid segments: the thigh pivots on a fixed knee, and the trunk pivots on the hip. */
function computeBodyPose(elapsedMs: number, options: SimulationOptions): Pose {
  const progress = computeRiseProgress(elapsedMs, options);
  const slowness = Math.min(1, getTransitionMs(options) / SLOW_TRANSITION_MS);
  const seatOff = SLOW_SEAT_OFF_FRACTION * slowness ** 2;
  const extension =
    (options.riseFraction ?? 1) * easeProgress((progress - seatOff) / (1 - seatOff));
  const thighRad = SEATED_THIGH_RAD + THIGH_ROTATION_RAD * extension;
  if (options.placement === 'pocket') {
    return {
      forwardM: -KNEE_TO_POCKET_M * Math.cos(thighRad),
      upM: KNEE_TO_POCKET_M * Math.sin(thighRad),
      pitchRad: thighRad,
    };
  }
  // A slow stand leans from upright and back on each transition; a fast one sits already leaning.
  const swing = slowness ** 2 * Math.sin(Math.PI * progress) ** 2;
  const leanRad = TRUNK_LEAN_RAD * (swing + (1 - slowness) * (1 - extension));
  return {
    forwardM: -THIGH_LENGTH_M * Math.cos(thighRad) + HIP_TO_CHEST_M * Math.sin(leanRad),
    upM: THIGH_LENGTH_M * Math.sin(thighRad) + HIP_TO_CHEST_M * Math.cos(leanRad),
    pitchRad: leanRad,
  };
}

function computePhonePose(elapsedMs: number, options: SimulationOptions): Pose {
  const pose = computeBodyPose(elapsedMs, options);
  if (options.handlingEndMs === undefined) return pose;
  const handling = easeProgress((options.handlingEndMs - elapsedMs) / HANDLING_FADE_MS);
  return {
    forwardM: pose.forwardM + handling * 0.05 * computeSine(elapsedMs, 0.9),
    upM: pose.upM + handling * (0.25 + 0.1 * computeSine(elapsedMs, 0.5)),
    pitchRad: pose.pitchRad + handling * (1.5 + 0.6 * computeSine(elapsedMs, 0.7)),
  };
}

/** Returns what an accelerometer on the simulated person reads at `elapsedMs`. */
export function simulateSample(elapsedMs: number, options: SimulationOptions): MotionSample {
  const previous = computePhonePose(elapsedMs - DIFFERENTIATION_STEP_MS, options);
  const current = computePhonePose(elapsedMs, options);
  const next = computePhonePose(elapsedMs + DIFFERENTIATION_STEP_MS, options);
  const divisor = (DIFFERENTIATION_STEP_MS / 1000) ** 2 * GRAVITY_M_PER_S2;
  const forwardG = (previous.forwardM - 2 * current.forwardM + next.forwardM) / divisor;
  const upG = 1 + (previous.upM - 2 * current.upM + next.upM) / divisor;

  const cosine = Math.cos(current.pitchRad);
  const sine = Math.sin(current.pitchRad);
  const errorG =
    (options.offsetG ?? 0) + (options.tremorG ?? 0) * computeSine(elapsedMs, TREMOR_HZ);
  return {
    timeMs: elapsedMs,
    x: errorG + computeNoise(elapsedMs, 0),
    y: forwardG * sine + upG * cosine + errorG + computeNoise(elapsedMs, 1),
    z: forwardG * cosine - upG * sine + errorG + computeNoise(elapsedMs, 2),
  };
}
