import { formatDate, formatRecentDate, formatTimeOfDay } from './dates';

// The patterns match in any locale with Latin digits, because the formats follow the phone's.

test('a timestamp is formatted as its local date', () => {
  expect(formatDate('2027-01-01T04:00:00.000Z', 'longWithYear')).toMatch(/^(?=.*31)(?=.*2026)/);
});

test.each([
  [2026, false],
  [2027, true],
])('in %i, a date from 2026 shows its year: %s', (currentYear, hasYear) => {
  const text = formatRecentDate('2026-06-10T17:00:00.000Z', 'short', currentYear);

  expect(text.includes('2026')).toBe(hasYear);
});

test.each([
  [9, 5, /\b0?9\D05\b/],
  [23, 30, /\b(11|23)\D30\b/],
])('hour %i and minute %i are shown unshifted', (hour, minute, expectedPattern) => {
  expect(formatTimeOfDay(hour, minute)).toMatch(expectedPattern);
});
