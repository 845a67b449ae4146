import { getCountSource, getPlanLink } from './testResult';

test.each([
  [9, null, 'manual'],
  [9, 9, 'sensor'],
  [0, 0, 'sensor'],
  [11, 9, 'sensor_corrected'],
  [5, 0, 'sensor_corrected'],
])('a count of %i with the sensor count %s is %s', (count, sensorCount, expectedSource) => {
  expect(getCountSource(count, sensorCount)).toBe(expectedSource);
});

describe('getPlanLink', () => {
  const plans = [
    { id: 'plan1', baselineTestId: 'test1', retestId: null },
    { id: 'plan2', baselineTestId: 'test1', retestId: 'test2' },
    { id: 'plan3', baselineTestId: 'test2', retestId: null },
  ];

  test.each([
    ['a baseline of two plans belongs to the newer', 'test1', 'baseline', 'plan2'],
    ['a retest that starts a plan stays a retest', 'test2', 'retest', 'plan2'],
    ['any other test is ad hoc', 'test3', 'adhoc', null],
  ])('%s', (_name, testId, kind, planId) => {
    expect(getPlanLink(testId, plans)).toEqual({ kind, planId });
  });
});
