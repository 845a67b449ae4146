import { getMedianTests, getRecentTests } from './chartTests';

const createTests = (counts) => counts.map((count) => ({ count, completedFullTime: true }));
const createRange = (length, start = 0) => Array.from({ length }, (_, index) => start + index);

test('the recent tests are the last 12', () => {
  expect(getRecentTests(createTests(createRange(15)))).toEqual(createTests(createRange(12, 3)));
});

describe('getMedianTests', () => {
  test('keeps each of up to 12 full tests', () => {
    expect(getMedianTests(createTests([9, 4, 7]))).toEqual(createTests([9, 4, 7]));
  });

  test('reduces more to the medians of 12 consecutive groups', () => {
    const counts = createRange(12, 10).flatMap((median) => [99, median, 0]);

    expect(getMedianTests(createTests(counts))).toEqual(createTests(createRange(12, 10)));
  });

  test('leaves out early stops', () => {
    expect(getMedianTests([{ count: 3, completedFullTime: false }])).toEqual([]);
  });
});
