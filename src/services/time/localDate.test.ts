import { addDays, parseLocalDate, toLocalDate } from './localDate';

test.each([
  ['2026-06-11T06:59:59.999Z', '2026-06-10'],
  ['2026-06-11T07:00:00.000Z', '2026-06-11'],
  ['2027-01-01T07:59:59.999Z', '2026-12-31'],
  ['2027-01-01T08:00:00.000Z', '2027-01-01'],
])('in Los Angeles, %s is on %s', (timestamp, expectedDate) => {
  expect(toLocalDate(Date.parse(timestamp))).toBe(expectedDate);
});

test.each([
  ['2026-03-08', '2026-03-08T19:00:00.000Z'],
  ['2026-11-01', '2026-11-01T20:00:00.000Z'],
])('%s parses to local noon', (localDate, expectedTimestamp) => {
  expect(parseLocalDate(localDate).toISOString()).toBe(expectedTimestamp);
});

test.each([
  ['2026-03-07', 2, '2026-03-09'],
  ['2026-10-31', 2, '2026-11-02'],
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2026-03-01', -1, '2026-02-28'],
])('%s plus %i days is %s', (localDate, dayCount, expectedDate) => {
  expect(addDays(localDate, dayCount)).toBe(expectedDate);
});
