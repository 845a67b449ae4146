import { simulateSample } from '../../dev/simulatedMotion';
import type { MotionSample } from '../../src/services/motion/types';
import { interpolateVector, type Vector } from '../../src/services/motion/vector';

const RESAMPLED_STEP_MS = 40;
const JITTER_MS = 15;
const LEAD_IN_STEP_MS = 20;
const HANDLING_MS = 10_000;
const COUNTDOWN_MS = 3000;
const SEATED_MEAN_MS = 500;

/** Linear congruential generator of values in [-1, 1), so that every run gives the same figures. */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 31 - 1;
  };
}

export function getMeanVector(vectors: Vector[]): Vector {
  return vectors.reduce((mean, vector, index) => interpolateVector(mean, vector, 1 / (index + 1)));
}

/** Returns the mean of the first SEATED_MEAN_MS. `samples` must not be empty. */
export function getSeatedGravity(samples: MotionSample[]): Vector {
  const startMs = samples[0]?.timeMs ?? 0;
  return getMeanVector(samples.filter((sample) => sample.timeMs < startMs + SEATED_MEAN_MS));
}

function rotatePair(first: number, second: number, angleRad: number): [number, number] {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return [first * cosine - second * sine, first * sine + second * cosine];
}

/** Rotates every sample about the z, x and y axes by the components of `anglesRad`. */
export function rotateSamples(samples: MotionSample[], anglesRad: Vector): MotionSample[] {
  return samples.map(({ timeMs, x, y, z }) => {
    [x, y] = rotatePair(x, y, anglesRad.z);
    [y, z] = rotatePair(y, z, anglesRad.x);
    [z, x] = rotatePair(z, x, anglesRad.y);
    return { timeMs, x, y, z };
  });
}

export function scaleSamples(samples: MotionSample[], factors: Vector): MotionSample[] {
  return samples.map(({ timeMs, x, y, z }) => ({
    timeMs,
    x: x * factors.x,
    y: y * factors.y,
    z: z * factors.z,
  }));
}

export function offsetSamples(samples: MotionSample[], offsetG: Vector): MotionSample[] {
  return samples.map(({ timeMs, x, y, z }) => ({
    timeMs,
    x: x + offsetG.x,
    y: y + offsetG.y,
    z: z + offsetG.z,
  }));
}

/** Interpolates to 25 Hz, each interval varied by up to JITTER_MS, with no anti-alias filter. */
export function resampleWithJitter(samples: MotionSample[], random: () => number): MotionSample[] {
  const resampled: MotionSample[] = [];
  let timeMs = samples[0]?.timeMs ?? 0;
  samples.forEach((next, index) => {
    const previous = samples[index - 1];
    while (previous !== undefined && timeMs < next.timeMs) {
      const fraction = (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
      resampled.push({ timeMs, ...interpolateVector(previous, next, fraction) });
      timeMs += RESAMPLED_STEP_MS + JITTER_MS * random();
    }
  });
  return resampled;
}

/** Returns simulated handling, then a countdown spent in the pose in which `samples` begin. */
export function createLeadIn(samples: MotionSample[]): MotionSample[] {
  const seatedGravity = getSeatedGravity(samples);
  const startMs = (samples[0]?.timeMs ?? 0) - HANDLING_MS - COUNTDOWN_MS;
  return Array.from({ length: (HANDLING_MS + COUNTDOWN_MS) / LEAD_IN_STEP_MS }, (_, index) => {
    const elapsedMs = index * LEAD_IN_STEP_MS;
    const handlingSample = simulateSample(elapsedMs, {
      placement: 'pocket',
      standCount: 0,
      startMs: 0,
      durationMs: 0,
      handlingEndMs: HANDLING_MS,
    });
    const reading = elapsedMs < HANDLING_MS ? handlingSample : seatedGravity;
    return { ...reading, timeMs: startMs + elapsedMs };
  });
}
