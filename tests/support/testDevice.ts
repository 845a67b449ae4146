import { createFakeBilling } from '../../dev/fakeBilling';
import { createFakeMotion } from '../../dev/fakeMotion';
import { createFakeNotifications } from '../../dev/fakeNotifications';
import { createSampleId } from '../../dev/sampleData';
import { toLocalDate } from '../../src/services/time/localDate';

/** In-memory storage. `values` is what survives a process death. */
function createFakeStorage() {
  const storage = {
    values: new Map(),
    isReadFailing: false,
    isWriteFailing: false,
    writeCount: 0,
    async getItem(key) {
      if (storage.isReadFailing) throw new Error(`Simulated failure reading "${key}"`);
      return storage.values.get(key) ?? null;
    },
    async setItem(key, value) {
      if (storage.isWriteFailing) throw new Error(`Simulated failure writing "${key}"`);
      storage.writeCount += 1;
      storage.values.set(key, value);
    },
    async removeItem(key) {
      storage.values.delete(key);
    },
    getAllKeys: async () => [...storage.values.keys()],
  };
  return storage;
}

/** Follows Jest's fake timers. `stallMs` moves the monotonic clock without firing a timer. */
function createFakeClock() {
  const clock = {
    stallMs: 0,
    getWallTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => performance.now() + clock.stallMs,
    getLocalDate: () => toLocalDate(Date.now()),
  };
  return clock;
}

function createFakeLifecycle() {
  const listeners = new Set();
  return {
    emit: (appState) => listeners.forEach((listener) => listener(appState)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const createAsyncMock = () => jest.fn(async () => {});

/** A complete `Services` object. It outlives the app, as a phone outlives a process. */
export function createTestDevice(overrides = {}) {
  return {
    accessibility: {
      getFontScale: () => 1,
      subscribeToFontScale: () => () => {},
      focusView: jest.fn(),
      announce: jest.fn(),
    },
    application: { version: '1.0.0', createUuid: createSampleId, hideSplashScreen: jest.fn() },
    billing: createFakeBilling(),
    clock: createFakeClock(),
    files: {
      shareJson: createAsyncMock(),
      sharePdf: createAsyncMock(),
      pickTextFile: jest.fn(async () => ({ status: 'cancelled' })),
      deleteTemporaryFiles: createAsyncMock(),
    },
    haptics: { playPulse: createAsyncMock(), playAlert: createAsyncMock() },
    keepAwake: { setEnabled: createAsyncMock() },
    lifecycle: createFakeLifecycle(),
    links: {
      openUrl: createAsyncMock(),
      openSubscriptionSettings: createAsyncMock(),
      openAppSettings: createAsyncMock(),
    },
    motion: createFakeMotion(),
    notifications: createFakeNotifications(),
    speech: { prepare: createAsyncMock(), speak: createAsyncMock(), stop: createAsyncMock() },
    storage: createFakeStorage(),
    tone: { prepare: createAsyncMock(), play: createAsyncMock() },
    ...overrides,
  };
}
