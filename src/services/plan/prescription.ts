import { MAX_LEVEL } from '../../constants/limits';
import type { Prescription, Support, TestResult } from '../userData/schema';

const STANDS_PER_LEVEL = 3;
const DAYS_PER_LEVEL = 6;
const MIN_REST_SEC = 45;
const ESTIMATED_SECONDS_PER_STAND = 4;

export function calculateStartLevel(baseline: Pick<TestResult, 'count' | 'usedHands'>): number {
  if (baseline.usedHands) return 1;
  return Math.min(MAX_LEVEL, Math.max(1, Math.floor(baseline.count / STANDS_PER_LEVEL)));
}

function getSupport(level: number): Support {
  if (level <= 2) return 'chair_hold';
  return level <= 5 ? 'thighs' : 'arms_crossed';
}

export function calculatePrescription(startLevel: number, dayNumber: number): Prescription {
  const level = Math.min(MAX_LEVEL, startLevel + Math.floor((dayNumber - 1) / DAYS_PER_LEVEL));
  return {
    sets: level <= 3 ? 2 : 3,
    repsPerSet: 3 + level,
    restSec: Math.max(MIN_REST_SEC, 90 - 5 * level),
    support: getSupport(level),
  };
}

export function estimateDurationMinutes({ sets, repsPerSet, restSec }: Prescription): number {
  const durationSec = sets * repsPerSet * ESTIMATED_SECONDS_PER_STAND + (sets - 1) * restSec;
  return Math.round(durationSec / 60);
}
