import { createDeviceClock } from './clock';

const clock = createDeviceClock();

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-02T04:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('returns the local date when the UTC date is already the next day', () => {
  expect(clock.getLocalDate()).toBe('2026-03-01');
});

test('wall time follows a change of the system clock', () => {
  jest.setSystemTime(1000);

  expect(clock.getWallTimeMs()).toBe(1000);
});

test('monotonic time ignores a change of the system clock', () => {
  const startMs = clock.getMonotonicTimeMs();
  jest.setSystemTime(1000);
  jest.advanceTimersByTime(250);

  expect(clock.getMonotonicTimeMs() - startMs).toBe(250);
});
