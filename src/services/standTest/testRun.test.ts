import { calculateTickDelayMs, createResultDraft, isCounting } from './testRun';

/** "Go" was at 0 ms. */
const run = { phase: 'running', phaseEndsAtMs: 30_000, countingMode: 'manual', count: 7 };

test.each([
  ['countdown', 1000, false],
  ['running', 0, true],
  ['running', 29_999.9, true],
  ['running', 30_000, false],
  ['stop', 18_000, false],
])('in the phase %s at %d ms, counting is %s', (phase, nowMs, expectedResult) => {
  expect(isCounting({ ...run, phase }, nowMs)).toBe(expectedResult);
});

test.each([
  [0, 1000],
  [250, 750],
  [999.5, 1],
  [29_000, 1000],
  [30_000, 0],
  [33_000, 0],
])('at %d ms the next tick is %i ms away', (nowMs, expectedDelayMs) => {
  expect(calculateTickDelayMs(run, nowMs)).toBe(expectedDelayMs);
});

test.each([
  [0, 0, false],
  [999, 0, false],
  [18_000, 18, false],
  [18_999, 18, false],
  [29_999, 29, false],
  [30_000, 30, true],
  [33_000, 30, true],
])('a run ended at %i ms lasted %i s; full time is %s', (nowMs, elapsedSec, completedFullTime) => {
  expect(createResultDraft(run, nowMs, {})).toMatchObject({ elapsedSec, completedFullTime });
});
