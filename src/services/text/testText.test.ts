import { createSampleTest } from '../../../dev/sampleData';
import { describeCountUnit, describeReferenceResult, listTestConditions } from './testText';

test.each([
  [0, 30, 'stands in 30 seconds'],
  [1, 1, 'stand in 1 second'],
])('%i in %i s is followed by "%s"', (count, elapsedSec, expectedText) => {
  expect(describeCountUnit({ count, elapsedSec })).toBe(expectedText);
});

test.each([
  [{}, []],
  [{ completedFullTime: false, usedHands: true }, ['Stopped early', 'Hands used']],
  [{ countSource: 'sensor' }, ['Counted by phone']],
  [{ countSource: 'sensor_corrected' }, ['Counted by phone, then corrected']],
])('a test with %j is labelled %j', (overrides, expectedLabels) => {
  expect(listTestConditions(createSampleTest('2026-06-10', overrides))).toEqual(expectedLabels);
});

test.each([
  [true, 'Below the reference (11)'],
  [false, 'At or above the reference'],
])('isBelow %s reads "%s"', (isBelow, expectedText) => {
  const norm = { belowAverageThreshold: 11 };

  expect(describeReferenceResult({ norm, isBelow })).toBe(expectedText);
});
