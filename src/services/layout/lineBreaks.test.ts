import { joinLastWords } from './lineBreaks';

test.each([
  ['Latest test, March 17', 'Latest test, March\u00A017'],
  ['12 of 30 days done — 40%', '12 of 30 days done\u00A0—\u00A040%'],
])('joins the last words of "%s"', (text, expectedText) => {
  expect(joinLastWords(text)).toBe(expectedText);
});

test('leaves a long last word free to wrap', () => {
  expect(joinLastWords('Opens with a subscription')).toBe('Opens with a subscription');
});

test('leaves a short label free to wrap', () => {
  expect(joinLastWords('Start set 1')).toBe('Start set 1');
});
