import { USER_DATA_KEY } from '../../src/constants/storageKeys';
import { createAppStore } from '../../src/redux/createAppStore';
import { startApp } from '../../src/redux/lifecycle/startApp';
import { serializeDocument } from '../../src/services/userData/document';
import { createTestDevice } from '../support/testDevice';

/** Leaves `setImmediate` real, because `flushPromises` waits on it. */
export function installFakeTimers(now = 0) {
  jest.useFakeTimers({ now, doNotFake: ['setImmediate', 'nextTick'] });
}

export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Starts the app without its screens, and waits for the stored data to load. */
export async function launchStore(device) {
  const store = createAppStore(device);
  const stopApp = store.dispatch(startApp());
  await flushPromises();
  return { store, stopApp };
}

export async function launchStoreWithData(data, device = createTestDevice()) {
  device.storage.values.set(USER_DATA_KEY, serializeDocument(data, Date.now()));
  const { store } = await launchStore(device);
  return { device, store, dispatch: store.dispatch, getData: () => store.getState().userData };
}
