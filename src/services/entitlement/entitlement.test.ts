import { getSubscriptionStatus, isDayUnlocked } from './entitlement';

const DAY_MS = 86_400_000;
const checkedAt = '2026-06-10T17:00:00.000Z';
const checkedAtMs = Date.parse(checkedAt);

test.each([
  ['0 ms', 'active', 0],
  ['2 days', 'active', 2 * DAY_MS],
  ['exactly 7 days', 'active', 7 * DAY_MS],
  ['7 days and 1 ms', 'unverified', 7 * DAY_MS + 1],
  ['-1 ms', 'unverified', -1],
])('an active cache aged %s is %s', (_age, expectedStatus, ageMs) => {
  const cache = { active: true, productId: 'upstanding_monthly', checkedAt };

  expect(getSubscriptionStatus(cache, checkedAtMs + ageMs)).toBe(expectedStatus);
});

test.each([0, 8, -1])('an inactive cache aged %i days is none', (ageDays) => {
  const cache = { active: false, productId: null, checkedAt };

  expect(getSubscriptionStatus(cache, checkedAtMs + ageDays * DAY_MS)).toBe('none');
});

test('an absent cache is none', () => {
  expect(getSubscriptionStatus(null, checkedAtMs)).toBe('none');
});

test.each([
  [3, 'none', true],
  [3, 'unverified', true],
  [4, 'none', false],
  [4, 'unverified', false],
  [4, 'active', true],
  [30, 'none', false],
  [30, 'active', true],
])('day %i with the status %s: unlocked is %s', (dayNumber, status, expectedResult) => {
  expect(isDayUnlocked(dayNumber, status)).toBe(expectedResult);
});
