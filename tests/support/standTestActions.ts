import { screen } from '@testing-library/react-native';

import { press } from './gestures';
import { getControl } from './queries';
import { advanceTime } from './time';
import { tapElement } from './touchSurface';

export const COUNTDOWN_MS = 3000;
export const LEAD_IN_MS = 10_000;
export const TEST_MS = 30_000;
export const STOP_SCREEN_MS = 1500;
const TAP_INTERVAL_MS = 1000;

export function getCountButton() {
  return getControl('Count one stand');
}

export function getStopScreen() {
  return screen.getByRole('alert', { name: 'Stop. Sit down.' });
}

export async function openTestSetup() {
  await press(/^Take (the 30-second test|the test again|the retest|a practice test)$/);
}

/** From Home or the day 30 screen to "Go" of a manually counted test. */
export async function startTest() {
  await openTestSetup();
  await press('Start');
  await advanceTime(COUNTDOWN_MS);
}

/** Takes `tapCount` × `intervalMs`, and ends on the last tap. */
export async function tapCountButton(tapCount, intervalMs = TAP_INTERVAL_MS) {
  const countButton = getCountButton();
  for (let index = 0; index < tapCount; index += 1) {
    await advanceTime(intervalMs);
    await tapElement(countButton);
  }
}

/** Runs a full test, and ends on the unsaved result. */
export async function completeTest(standCount) {
  await startTest();
  await tapCountButton(standCount);
  await advanceTime(TEST_MS - standCount * TAP_INTERVAL_MS + STOP_SCREEN_MS);
}

/** Stops within a second after `elapsedSec`, and ends on the unsaved result. */
export async function stopTestEarly(standCount, elapsedSec) {
  await startTest();
  await tapCountButton(standCount);
  await advanceTime(elapsedSec * 1000 - standCount * TAP_INTERVAL_MS);
  await press('Stop early');
  await advanceTime(STOP_SCREEN_MS);
}

/** From Home to the start of the lead-in. */
export async function startSensorLeadIn() {
  await openTestSetup();
  await press('Let the phone count', 'switch');
  await press('Start');
}

/** From Home to "Go". */
export async function startSensorTest() {
  await startSensorLeadIn();
  await advanceTime(LEAD_IN_MS + COUNTDOWN_MS);
}

/** From Home to the unsaved result. */
export async function completeSensorTest() {
  await startSensorTest();
  await advanceTime(TEST_MS + STOP_SCREEN_MS);
  await press('See my result');
}
