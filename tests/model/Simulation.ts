import { isDeepStrictEqual } from 'node:util';

import { createSampleId } from '../../dev/sampleData';
import { ENTITLEMENT_KEY } from '../../src/constants/storageKeys';
import { selectIsSaved } from '../../src/redux/persistence/persistenceSlice';
import { createUserDataRepository } from '../../src/services/persistence/userDataRepository';
import { EMPTY_USER_DATA } from '../../src/services/userData/emptyUserData';
import { createTestDevice } from '../support/testDevice';
import { createFaultyStorage } from './faultyStorage';
import { flushPromises, launchStore } from './launchStore';
import * as model from './model';
import { toModelData } from './toModelData';

const HOUR_MS = 3_600_000;

/** A sequence that completes a plan crosses New Year, which changes the user's age. */
const START_TIME_MS = Date.parse('2026-12-15T17:00:00Z');

/** A clock that moves only when a command moves it. */
function createManualClock() {
  const clock = {
    wallTimeMs: START_TIME_MS,
    monotonicTimeMs: 0,
    utcOffsetHours: -8,
    getWallTimeMs: () => clock.wallTimeMs,
    getMonotonicTimeMs: () => clock.monotonicTimeMs,
    getLocalDate: () =>
      new Date(clock.wallTimeMs + clock.utcOffsetHours * HOUR_MS).toISOString().slice(0, 10),
  };
  return clock;
}

/** The real store on a simulated phone, beside the model's view of the same history. */
export class Simulation {
  device = createTestDevice({
    application: { createUuid: () => (this.lastUuid = createSampleId()) },
    clock: createManualClock(),
    storage: createFaultyStorage(),
  });
  lastUuid = null;
  /** `{ json, modelData }` of each backup file that the user has saved. */
  backups = [];

  modelData = model.createEmptyData();
  account = { isOnline: true, isSubscribed: false };
  /** When the store last answered "active"; null after it answered "none". */
  confirmedActiveAtMs = null;
  /** What a restart may find: the state last reported saved, and each later one. */
  recoverableStates = [model.createEmptyData()];
  /** Restores and deletions whose result the app has not reported yet. */
  pendingReplacements = new Set();
  /** `planId/dayNumber` of each day that was unlocked when the user tried to start it. */
  unlockedDayKeys = new Set();
  /** The progress of each plan at the previous step. A restore or a process death clears it. */
  previousPercents = new Map();

  /** `onStep` is called with the simulation after every step. */
  constructor(onStep = async () => {}) {
    this.onStep = onStep;
  }

  get state() {
    return this.store.getState();
  }

  get now() {
    const { clock } = this.device;
    const { confirmedActiveAtMs } = this;
    return { wallTimeMs: clock.wallTimeMs, date: clock.getLocalDate(), confirmedActiveAtMs };
  }

  dispatch(action) {
    return this.store.dispatch(action);
  }

  async launch() {
    Object.assign(this, await launchStore(this.device));
    model.expireSession(this.modelData, this.now);
    this.refreshModelEntitlement();
  }

  refreshModelEntitlement() {
    if (!this.account.isOnline) return;
    this.confirmedActiveAtMs = this.account.isSubscribed ? this.now.wallTimeMs : null;
  }

  /** Records the model's current state as one that may reach the disk. */
  addRecoverableState() {
    this.recoverableStates.push(model.cloneData(this.modelData));
  }

  async finishStep() {
    await flushPromises();
    if (selectIsSaved(this.state)) this.recoverableStates = [];
    this.addRecoverableState();
    await this.onStep(this);
  }

  /** Applies `newData` to the model once `isReplacedPromise` resolves to true. */
  async trackReplacement(newData, isReplacedPromise) {
    const replacement = { data: model.cloneData(newData) };
    this.pendingReplacements.add(replacement);
    const isReplaced = await isReplacedPromise;
    this.pendingReplacements.delete(replacement);
    if (!isReplaced) return;
    this.recoverableStates = [model.cloneData(newData)];
    this.modelData = replacement.data;
    this.previousPercents.clear();
    model.expireSession(this.modelData, this.now);
  }

  /** Loads what is on disk as a new process would, in the model's shape. */
  async loadDiskData() {
    const { clock, storage } = this.device;
    const disk = { getItem: async (key) => storage.values.get(key) ?? null };
    const result = await createUserDataRepository(disk, clock).load();
    if (result.status === 'empty') return toModelData(EMPTY_USER_DATA);
    if (result.status === 'loaded') return toModelData(result.data);
    throw new Error(`Loading the stored data ended with "${result.status}"`);
  }

  isRecoverable(data) {
    const replacementStates = [...this.pendingReplacements].map((replacement) => replacement.data);
    return [...this.recoverableStates, ...replacementStates].some((state) =>
      isDeepStrictEqual(state, data),
    );
  }

  /** The model continues from the disk, which may lack changes that were not reported saved. */
  async restart({ appliesFirstWrite }) {
    const { storage } = this.device;
    this.stopApp();
    jest.clearAllTimers();
    storage.killProcess({ appliesFirstWrite });

    const diskData = await this.loadDiskData();
    if (!this.isRecoverable(diskData)) {
      // Fails, and prints the difference from the state last reported saved.
      expect(diskData).toStrictEqual(this.recoverableStates[0]);
    }
    this.modelData = model.cloneData(diskData);
    this.recoverableStates = [diskData];
    this.pendingReplacements.clear();
    this.previousPercents.clear();
    const cache = JSON.parse(storage.values.get(ENTITLEMENT_KEY) ?? 'null');
    this.confirmedActiveAtMs = cache?.active ? Date.parse(cache.checkedAt) : null;

    await this.launch();
  }
}
