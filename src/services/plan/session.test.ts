import { calculateRestSecondsLeft, createSessionDay, isSessionStale } from './session';

const session = {
  dayNumber: 5,
  sets: 2,
  repsPerSet: 6,
  restSec: 75,
  support: 'thighs',
  repsDone: [6],
  startedOn: '2026-06-10',
  lastActiveAt: '2026-06-11T06:50:00.000Z',
};

describe('createSessionDay', () => {
  test.each([
    [[6, 6], 'done'],
    [[7, 6], 'done'],
    [[6, 5], 'partial'],
    [[12, 0], 'partial'],
    [[6], 'partial'],
    [[0, 1], 'partial'],
  ])('%j of 2 sets of 6 is %s', (repsDone, status) => {
    expect(createSessionDay({ ...session, repsDone })).toMatchObject({ repsDone, status });
  });

  test.each([[[]], [[0]], [[0, 0]]])('%j is not recorded', (repsDone) => {
    expect(createSessionDay({ ...session, repsDone })).toBeNull();
  });

  test('is dated by the start of the session', () => {
    expect(createSessionDay(session).completedOn).toBe('2026-06-10');
  });
});

test.each([
  ['2026-06-10', 600, false],
  ['2026-06-11', 29, false],
  ['2026-06-11', 30, true],
  ['2026-06-09', -1440, true],
])('on %s after %i idle minutes, stale is %s', (localDate, idleMinutes, expectedResult) => {
  const wallTimeMs = Date.parse(session.lastActiveAt) + idleMinutes * 60_000;

  expect(isSessionStale(session, localDate, wallTimeMs)).toBe(expectedResult);
});

test.each([
  [0, 75],
  [1, 75],
  [1000, 74],
  [74_999, 1],
  [75_000, 0],
  [120_000, 0],
  [-3_600_000, 0],
])('%i ms into a 75 s rest, %i s are left', (elapsedMs, expectedSeconds) => {
  const restEndsAt = '2026-06-10T17:01:15.000Z';
  const wallTimeMs = Date.parse('2026-06-10T17:00:00.000Z') + elapsedMs;

  expect(calculateRestSecondsLeft(restEndsAt, 75, wallTimeMs)).toBe(expectedSeconds);
});
