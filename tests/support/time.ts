import { act } from '@testing-library/react-native';

import { addDays } from '../../src/services/time/localDate';

/** Four days before daylight saving starts in Los Angeles. */
export const TODAY = '2027-03-10';
export const YESTERDAY = addDays(TODAY, -1);
export const TOMORROW = addDays(TODAY, 1);

/** Promises settle and React renders once per step, so a timer's effect is at most this late. */
const STEP_MS = 100;

/** `time` is `HH:mm` in the local time zone. */
export function toWallTimeMs(localDate, time) {
  return new Date(`${localDate}T${time}:00`).getTime();
}

export async function advanceTime(durationMs) {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(STEP_MS, remainingMs);
    await act(async () => jest.advanceTimersByTime(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

/** Runs every timer up to the given time in one step, for hours that pass with the app open. */
export async function advanceTimeTo(localDate, time) {
  await act(async () => jest.advanceTimersByTime(toWallTimeMs(localDate, time) - Date.now()));
}
