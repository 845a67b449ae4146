import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createSampleData } from '../../dev/sampleData';
import { App } from '../../src/App';
import { ENTITLEMENT_KEY, USER_DATA_KEY } from '../../src/constants/storageKeys';
import { serializeDocument } from '../../src/services/userData/document';
import { installBackButton } from './androidBackButton';
import { createTestDevice } from './testDevice';
import { advanceTime, TODAY, toWallTimeMs } from './time';

function storeData(device, data) {
  device.storage.values.set(USER_DATA_KEY, serializeDocument(data, Date.now()));
}

async function launchApp(device) {
  render(<App services={device} />);
  await advanceTime(0);
}

/** A killed process runs no clean-up, so anything that unmounting writes is rolled back. */
async function killApp({ storage }) {
  const storedValues = new Map(storage.values);
  await act(async () => screen.unmount());
  jest.clearAllTimers();
  storage.values = storedValues;
}

/**
 * Launches the whole app on fake timers, and returns its device.
 *
 * By default `data` has the safety text acknowledged and nothing else; `null` stores nothing.
 */
export async function renderApp({
  device = createTestDevice(),
  data = createSampleData(),
  entitlementCache = null,
  nowMs = toWallTimeMs(TODAY, '09:00'),
} = {}) {
  jest.useFakeTimers({ now: nowMs });
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  installBackButton();
  if (data) storeData(device, data);
  if (entitlementCache) {
    device.storage.values.set(ENTITLEMENT_KEY, JSON.stringify(entitlementCache));
  }
  await launchApp(device);
  return device;
}

/** Simulates process death, then launches the app again at `nowMs`. */
export async function restartApp(device, nowMs = Date.now()) {
  await killApp(device);
  jest.setSystemTime(nowMs);
  await launchApp(device);
}

/** Erases the app's storage and its store receipts. `data` is then stored, as by a restore. */
export async function reinstallApp(device, data = null) {
  await killApp(device);
  device.storage.values.clear();
  if (data) storeData(device, data);
  device.billing.simulateReinstall();
  await launchApp(device);
}

export async function moveToBackground(device) {
  await act(async () => device.lifecycle.emit('background'));
}

/** While the device sleeps, the wall clock reaches `nowMs`; timers and the monotonic clock stop. */
export async function suspendAppUntil(device, nowMs) {
  await moveToBackground(device);
  jest.setSystemTime(nowMs);
  await act(async () => device.lifecycle.emit('active'));
}
