import { press } from './gestures';
import { queryControl } from './queries';

export async function openToday() {
  await press('Today’s session');
}

/** From Home to the first set. */
export async function startSession() {
  await openToday();
  await press('Start set 1');
}

/** From a set to the next one. */
export async function completeSet() {
  await press('Set done');
  await press('Skip rest');
}

/** From a set to the recorded day. */
export async function completeRemainingSets() {
  while (queryControl('Set done')) await completeSet();
  await press('Finish day');
}

/** From Home to the recorded day. */
export async function completeSession() {
  await startSession();
  await completeRemainingSets();
}
