import type { ReferenceComparison, ReferenceNorm } from '../reference/reference';
import type { TestResult } from '../userData/schema';
import { formatQuantity, pluralizeNoun } from './quantities';

/** The words after the count, such as "stands in 30 seconds". */
export function describeCountUnit(test: Pick<TestResult, 'count' | 'elapsedSec'>): string {
  return `${pluralizeNoun(test.count, 'stand')} in ${formatQuantity(test.elapsedSec, 'second')}`;
}

/** Lists each way in which `test` differs from a full, hands-free, manually counted test. */
export function listTestConditions(test: TestResult): string[] {
  const conditions: string[] = [];
  if (!test.completedFullTime) conditions.push('Stopped early');
  if (test.usedHands) conditions.push('Hands used');
  if (test.countSource === 'sensor') conditions.push('Counted by phone');
  if (test.countSource === 'sensor_corrected') conditions.push('Counted by phone, then corrected');
  return conditions;
}

export const TEST_KIND_LABELS: Record<TestResult['kind'], string | null> = {
  baseline: 'Start of a plan',
  retest: 'Day 30 retest',
  adhoc: null,
};

export function describeReferenceResult({ norm, isBelow }: ReferenceComparison): string {
  return isBelow
    ? `Below the reference (${norm.belowAverageThreshold})`
    : 'At or above the reference';
}

export function describeReferenceGroup({ sex, ageMin, ageMax }: ReferenceNorm): string {
  return `${sex === 'female' ? 'women' : 'men'} aged ${ageMin} to ${ageMax}`;
}
