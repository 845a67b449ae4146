import { MAX_CHART_POINT_COUNT } from '../../constants/limits';
import type { TestResult } from '../userData/schema';

export function getRecentTests(tests: readonly TestResult[]): TestResult[] {
  return tests.slice(-MAX_CHART_POINT_COUNT);
}

/** Of the tests with the median count, takes the most central, so that markers stay apart. */
function findMedianTest(group: readonly TestResult[]): TestResult | undefined {
  const middleIndex = Math.floor((group.length - 1) / 2);
  const medianCount = group.map((test) => test.count).sort((first, second) => first - second)[
    middleIndex
  ];
  return group
    .map((test, index) => ({ test, distance: Math.abs(index - middleIndex) }))
    .sort((first, second) => first.distance - second.distance)
    .find(({ test }) => test.count === medianCount)?.test;
}

/**
 * Splits the full-length tests into consecutive groups and returns the median test of each, so
 * that an overview of any length plots only results that the user really had.
 */
export function getMedianTests(tests: readonly TestResult[]): TestResult[] {
  const fullTests = tests.filter((test) => test.completedFullTime);
  const groupCount = Math.min(MAX_CHART_POINT_COUNT, fullTests.length);
  const groups = Array.from({ length: groupCount }, (_, groupIndex) =>
    fullTests.slice(
      Math.floor((groupIndex * fullTests.length) / groupCount),
      Math.floor(((groupIndex + 1) * fullTests.length) / groupCount),
    ),
  );
  return groups.flatMap((group) => findMedianTest(group) ?? []);
}
