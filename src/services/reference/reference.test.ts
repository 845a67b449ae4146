import referenceNorms from '../../constants/referenceNorms.json';
import { compareWithReference } from './reference';

const eligibleTest = {
  count: 10,
  completedFullTime: true,
  usedHands: false,
  ageAtTest: 70,
  sexAtTest: 'female',
};

const PUBLISHED_NORMS = [
  ['male', 60, 64, 14],
  ['male', 65, 69, 12],
  ['male', 70, 74, 12],
  ['male', 75, 79, 11],
  ['male', 80, 84, 10],
  ['male', 85, 89, 8],
  ['male', 90, 94, 7],
  ['female', 60, 64, 12],
  ['female', 65, 69, 11],
  ['female', 70, 74, 10],
  ['female', 75, 79, 10],
  ['female', 80, 84, 9],
  ['female', 85, 89, 8],
  ['female', 90, 94, 4],
];

test('the app bundles no norm besides the published ones', () => {
  expect(referenceNorms).toHaveLength(PUBLISHED_NORMS.length);
});

describe.each(PUBLISHED_NORMS)('%s, %i to %i', (sex, ageMin, ageMax, threshold) => {
  test.each([ageMin, ageMax])(`at %i, only a count under ${threshold} is below`, (ageAtTest) => {
    const compareCount = (count) =>
      compareWithReference({ ...eligibleTest, sexAtTest: sex, ageAtTest, count });
    const norm = { sex, ageMin, ageMax, belowAverageThreshold: threshold };

    expect(compareCount(threshold - 1)).toEqual({ norm, isBelow: true });
    expect(compareCount(threshold)).toEqual({ norm, isBelow: false });
  });
});

describe.each(['female', 'male'])('the age range, %s', (sexAtTest) => {
  test.each([
    [59, false],
    [60, true],
    [94, true],
    [95, false],
  ])('at %i, compared is %s', (ageAtTest, isCompared) => {
    const comparison = compareWithReference({ ...eligibleTest, sexAtTest, ageAtTest });

    expect(comparison !== null).toBe(isCompared);
  });
});

test.each([
  { completedFullTime: false },
  { usedHands: true },
  { ageAtTest: null },
  { sexAtTest: null },
  { sexAtTest: 'unspecified' },
])('a test with %j has no comparison', (overrides) => {
  expect(compareWithReference({ ...eligibleTest, ...overrides })).toBeNull();
});
