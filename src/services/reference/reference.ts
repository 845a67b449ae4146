import referenceNorms from '../../constants/referenceNorms.json';
import type { TestResult } from '../userData/schema';

export type ReferenceNorm = (typeof referenceNorms)[number];

export interface ReferenceComparison {
  norm: ReferenceNorm;
  isBelow: boolean;
}

type ComparedTest = Pick<
  TestResult,
  'count' | 'completedFullTime' | 'usedHands' | 'ageAtTest' | 'sexAtTest'
>;

/** True when the test followed the protocol: the full time, with no push from the hands. */
export function isStandardTest(test: Pick<TestResult, 'completedFullTime' | 'usedHands'>): boolean {
  return test.completedFullTime && !test.usedHands;
}

/** Returns null unless the test followed the protocol and a norm covers the user's age and sex. */
export function compareWithReference(test: ComparedTest): ReferenceComparison | null {
  const { ageAtTest, sexAtTest } = test;
  if (!isStandardTest(test) || ageAtTest === null) return null;
  const norm = referenceNorms.find(
    ({ sex, ageMin, ageMax }) => sex === sexAtTest && ageAtTest >= ageMin && ageAtTest <= ageMax,
  );
  return norm ? { norm, isBelow: test.count < norm.belowAverageThreshold } : null;
}
