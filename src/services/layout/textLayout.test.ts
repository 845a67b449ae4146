import { calculateTextLayout } from './textLayout';

const SMALL_PHONE = { width: 320, height: 568 };
const PHONE = { width: 390, height: 844 };
const TABLET = { width: 820, height: 1180 };

test.each([
  ['a phone', 1, PHONE, 20],
  ['a phone', 1.25, PHONE, 25],
  ['a tablet', 1, TABLET, 24],
  ['a tablet', 1.25, TABLET, 30],
])('on %s, a scale of %d multiplies the body text', (_name, scale, window, expectedFontSize) => {
  expect(calculateTextLayout(scale, window).text.body.fontSize).toBe(expectedFontSize);
});

test('text stops growing when the longest word fills a card', () => {
  expect(calculateTextLayout(4, SMALL_PHONE).text.body.fontSize).toBe(39);
});

test('text never goes under its minimum size', () => {
  expect(calculateTextLayout(0.5, SMALL_PHONE).text.body.fontSize).toBe(20);
});

test.each([
  [1, false],
  [1.25, true],
])('on a small phone at a scale of %d, isStacked is %s', (scale, isStacked) => {
  expect(calculateTextLayout(scale, SMALL_PHONE).isStacked).toBe(isStacked);
});

test.each([
  [1, 'all'],
  [2, 'primary'],
  [2.5, 'none'],
])('on a phone at a scale of %d, the pinned actions are "%s"', (scale, pinnedActions) => {
  expect(calculateTextLayout(scale, PHONE).pinnedActions).toBe(pinnedActions);
});

test.each([
  [568, 0.75],
  [844, 1],
  [1366, 1.5],
])('a window %i high scales pictures by %d', (height, pictureScale) => {
  expect(calculateTextLayout(1, { ...PHONE, height }).pictureScale).toBe(pictureScale);
});
