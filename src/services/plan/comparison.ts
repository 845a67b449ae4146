import { MIN_DETECTABLE_CHANGE } from '../../constants/limits';
import type { TestResult } from '../userData/schema';

type ComparedTest = Pick<TestResult, 'count' | 'completedFullTime' | 'usedHands'>;

export type Comparison =
  | { verdict: 'higher' | 'similar' | 'lower'; difference: number }
  | { verdict: 'baselineStoppedEarly' | 'handUseDiffers' };

export function compareTests(baseline: ComparedTest, retest: ComparedTest): Comparison {
  if (!baseline.completedFullTime) return { verdict: 'baselineStoppedEarly' };
  if (baseline.usedHands !== retest.usedHands) return { verdict: 'handUseDiffers' };
  const difference = retest.count - baseline.count;
  if (Math.abs(difference) < MIN_DETECTABLE_CHANGE) return { verdict: 'similar', difference };
  return { verdict: difference > 0 ? 'higher' : 'lower', difference };
}
