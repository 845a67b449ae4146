import { compareTests } from './comparison';

const createTest = (count, overrides = {}) => ({
  count,
  completedFullTime: true,
  usedHands: false,
  ...overrides,
});

test.each([
  [7, 'lower', -3],
  [8, 'similar', -2],
  [10, 'similar', 0],
  [12, 'similar', 2],
  [13, 'higher', 3],
])('from 10 stands to %i is %s', (retestCount, verdict, difference) => {
  expect(compareTests(createTest(10), createTest(retestCount))).toEqual({ verdict, difference });
});

test('states no difference when the baseline stopped early', () => {
  const baseline = createTest(4, { completedFullTime: false });

  expect(compareTests(baseline, createTest(12))).toEqual({ verdict: 'baselineStoppedEarly' });
});

test.each([
  ['baseline', true, false],
  ['retest', false, true],
])('states no difference when only the %s used hands', (_name, inBaseline, inRetest) => {
  const baseline = createTest(8, { usedHands: inBaseline });
  const retest = createTest(12, { usedHands: inRetest });

  expect(compareTests(baseline, retest)).toEqual({ verdict: 'handUseDiffers' });
});

test('compares two tests that both used hands', () => {
  const baseline = createTest(8, { usedHands: true });
  const retest = createTest(12, { usedHands: true });

  expect(compareTests(baseline, retest)).toEqual({ verdict: 'higher', difference: 4 });
});
