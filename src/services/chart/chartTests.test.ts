import { getMedianTests, getRecentTests } from './chartTests';

const createTests = (counts) => counts.map((count) => ({ count, completedFullTime: true }));
const createRange = (length, start = 0) => Array.from({ length }, (_, index) => start + index);

test('the recent tests are the last 12', () => {
  expect(getRecentTests(createTests(createRange(15)))).toEqual(createTests(createRange(12, 3)));
});

describe('getMedianTests', () => {
  test.each([3, 12])('keeps each of %i full tests', (testCount) => {
    const tests = createTests([9, 4, 7, 12, 5, 8, 11, 3, 10, 6, 14, 2].slice(0, testCount));

    expect(getMedianTests(tests)).toEqual(tests);
  });

  test('reduces more to the medians of 12 consecutive groups', () => {
    const counts = createRange(12, 10).flatMap((median) => [99, median, 0]);

    expect(getMedianTests(createTests(counts))).toEqual(createTests(createRange(12, 10)));
  });

  test('leaves out early stops', () => {
    expect(getMedianTests([{ count: 3, completedFullTime: false }])).toEqual([]);
  });
});
