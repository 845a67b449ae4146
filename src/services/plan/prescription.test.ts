import {
  calculatePrescription,
  calculateStartLevel,
  estimateDurationMinutes,
} from './prescription';

describe('calculateStartLevel', () => {
  test.each([
    [0, 5, 1],
    [6, 8, 2],
    [9, 11, 3],
    [12, 14, 4],
    [15, 17, 5],
    [18, 20, 6],
    [21, 23, 7],
    [24, 26, 8],
    [27, 29, 9],
    [30, 99, 10],
  ])('%i to %i stands start at level %i', (minCount, maxCount, expectedLevel) => {
    expect(calculateStartLevel({ count: minCount, usedHands: false })).toBe(expectedLevel);
    expect(calculateStartLevel({ count: maxCount, usedHands: false })).toBe(expectedLevel);
  });

  test('a test with hands starts at level 1 whatever its count', () => {
    expect(calculateStartLevel({ count: 25, usedHands: true })).toBe(1);
  });
});

describe('calculatePrescription', () => {
  test.each([
    [1, 2, 4, 85, 'chair_hold'],
    [2, 2, 5, 80, 'chair_hold'],
    [3, 2, 6, 75, 'thighs'],
    [4, 3, 7, 70, 'thighs'],
    [5, 3, 8, 65, 'thighs'],
    [6, 3, 9, 60, 'arms_crossed'],
    [7, 3, 10, 55, 'arms_crossed'],
    [8, 3, 11, 50, 'arms_crossed'],
    [9, 3, 12, 45, 'arms_crossed'],
    [10, 3, 13, 45, 'arms_crossed'],
  ])('level %i is %i sets of %i, %i s rest, %s', (level, sets, repsPerSet, restSec, support) => {
    expect(calculatePrescription(level, 1)).toEqual({ sets, repsPerSet, restSec, support });
  });

  test.each([
    [1, 6, 1],
    [1, 7, 2],
    [1, 12, 2],
    [1, 13, 3],
    [1, 18, 3],
    [1, 19, 4],
    [1, 24, 4],
    [1, 25, 5],
    [1, 29, 5],
    [8, 13, 10],
    [8, 29, 10],
  ])('from level %i, day %i is at level %i', (startLevel, dayNumber, expectedLevel) => {
    expect(calculatePrescription(startLevel, dayNumber)).toEqual(
      calculatePrescription(expectedLevel, 1),
    );
  });
});

test.each([
  [{ sets: 2, repsPerSet: 4, restSec: 85 }, 2],
  [{ sets: 3, repsPerSet: 13, restSec: 45 }, 4],
])('%j takes about %i minutes', (prescription, expectedMinutes) => {
  expect(estimateDurationMinutes(prescription)).toBe(expectedMinutes);
});
