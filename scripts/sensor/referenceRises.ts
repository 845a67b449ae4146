import type { MotionSample } from '../../src/services/motion/types';
import { getAngleDeg } from '../../src/services/motion/vector';
import type { Recording } from './recordings';
import { getMeanVector, getSeatedGravity } from './transforms';

const SMOOTHING_HALF_WIDTH_MS = 150;
const RISEN_TILT_DEG = 55;
const SEATED_TILT_DEG = 30;

/** Times at which the thigh passes fractions of its peak tilt in one rise. */
export interface ReferenceRise {
  quarterMs: number;
  threeQuartersMs: number;
  /** 95% of the peak tilt. */
  uprightMs: number;
}

interface TiltPoint {
  timeMs: number;
  tiltDeg: number;
}

/** Smooths with a centred window, which unlike the detector's filter adds no lag. */
function calculateTilts(samples: MotionSample[]): TiltPoint[] {
  const seatedGravity = getSeatedGravity(samples);
  return samples.map(({ timeMs }) => {
    const windowSamples = samples.filter(
      (sample) => Math.abs(sample.timeMs - timeMs) <= SMOOTHING_HALF_WIDTH_MS,
    );
    return { timeMs, tiltDeg: getAngleDeg(getMeanVector(windowSamples), seatedGravity) };
  });
}

/** Splits `points` at each return to the seat, and drops a remainder that has no rise. */
function splitCycles(points: TiltPoint[]): TiltPoint[][] {
  const cycles: TiltPoint[][] = [];
  let cycle: TiltPoint[] = [];
  let hasRisen = false;
  for (const point of points) {
    cycle.push(point);
    hasRisen ||= point.tiltDeg > RISEN_TILT_DEG;
    if (hasRisen && point.tiltDeg < SEATED_TILT_DEG) {
      cycles.push(cycle);
      cycle = [];
      hasRisen = false;
    }
  }
  return hasRisen ? [...cycles, cycle] : cycles;
}

function measureRise(cycle: TiltPoint[]): ReferenceRise {
  const peakDeg = Math.max(...cycle.map((point) => point.tiltDeg));
  const uprightIndex = cycle.findIndex((point) => point.tiltDeg >= 0.95 * peakDeg);
  const rise = cycle.slice(0, uprightIndex + 1);
  const findLastTimeMs = (fraction: number): number =>
    rise.findLast((point) => point.tiltDeg <= fraction * peakDeg)?.timeMs ?? NaN;
  return {
    quarterMs: findLastTimeMs(0.25),
    threeQuartersMs: findLastTimeMs(0.75),
    uprightMs: findLastTimeMs(1),
  };
}

/**
 * Returns the rises of `recording` as timed by the thigh sensor of the same trial. Returns none if
 * there is no such sensor, or if its number of rises differs from `expectedCount`.
 */
export function findReferenceRises(recording: Recording, recordings: Recording[]): ReferenceRise[] {
  if (!recording.trial || recording.expectedCount === 0) return [];
  const thighRecording = recordings.find(
    (other) =>
      other.placement === 'thigh' &&
      other.source === recording.source &&
      other.subject === recording.subject &&
      other.trial === recording.trial,
  );
  if (thighRecording === undefined) return [];
  const rises = splitCycles(calculateTilts(thighRecording.samples)).map(measureRise);
  return rises.length === recording.expectedCount ? rises : [];
}
