import { describeDifference, describeProgress } from './planText';

test.each([
  [0, 0, '0 of 30 days done — 0%'],
  [0, 1, '½ of 30 days done — 2%'],
  [12, 0, '12 of 30 days done — 40%'],
  [12, 1, '12½ of 30 days done — 42%'],
  [12, 2, '13 of 30 days done — 43%'],
])('%i done and %i partial days read "%s"', (doneCount, partialCount, expectedText) => {
  const days = [
    ...Array(doneCount).fill({ status: 'done' }),
    ...Array(partialCount).fill({ status: 'partial' }),
  ];

  expect(describeProgress(days)).toBe(expectedText);
});

test.each([
  [{ verdict: 'higher', difference: 4 }, '4 more stands'],
  [{ verdict: 'similar', difference: 1 }, '1 more stand'],
  [{ verdict: 'similar', difference: 0 }, 'The same number of stands'],
  [{ verdict: 'similar', difference: -1 }, '1 fewer stand'],
  [{ verdict: 'lower', difference: -3 }, '3 fewer stands'],
  [{ verdict: 'handUseDiffers' }, 'Not directly comparable'],
])('%j reads "%s"', (comparison, expectedText) => {
  expect(describeDifference(comparison)).toBe(expectedText);
});
