import { joinLastWords } from './lineBreaks';

const LINE_WIDTH_EM = 15;

test.each([
  ['Latest test, March 17', 'Latest test, March\u00A017'],
  ['12 of 30 days done — 40%', '12 of 30 days done\u00A0—\u00A040%'],
])('joins the last words of "%s"', (text, expectedText) => {
  expect(joinLastWords(text, LINE_WIDTH_EM)).toBe(expectedText);
});

test('leaves a long last word free to wrap', () => {
  expect(joinLastWords('Opens with a subscription', LINE_WIDTH_EM)).toBe(
    'Opens with a subscription',
  );
});

test('does not join a hyphenated word', () => {
  expect(joinLastWords('See the 30-day plan', LINE_WIDTH_EM)).toBe('See the 30-day plan');
});

test('leaves a short label free to wrap', () => {
  expect(joinLastWords('Start set 1', LINE_WIDTH_EM)).toBe('Start set 1');
});

test('leaves text on a narrow line free to wrap', () => {
  expect(joinLastWords('Latest test, March 17', 6.5)).toBe('Latest test, March 17');
});
