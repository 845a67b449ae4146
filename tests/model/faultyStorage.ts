import { flushPromises } from './launchStore';

/**
 * Storage whose writes run in call order and can be slow or fail. `values` is the disk.
 *
 * `writeOutcome` is one of:
 * - `succeeds`
 * - `fails`
 * - `failsInMemory`: as on iOS, the write rejects, reads return the new value, and the next
 *   successful write of any key puts that value on disk.
 */
export function createFaultyStorage() {
  const unflushedValues = new Map();
  let queuedWrites = [];

  function applyWrite(key, value) {
    if (storage.writeOutcome === 'fails') return false;
    unflushedValues.set(key, value);
    if (storage.writeOutcome === 'failsInMemory') return false;
    unflushedValues.forEach((unflushedValue, unflushedKey) => {
      storage.values.set(unflushedKey, unflushedValue);
    });
    unflushedValues.clear();
    return true;
  }

  const storage = {
    values: new Map(),
    writeOutcome: 'succeeds',
    /** While true, each write waits for `finishNextWrite`. */
    isSlow: false,

    getItem: async (key) => unflushedValues.get(key) ?? storage.values.get(key) ?? null,
    getAllKeys: async () => [...storage.values.keys()],
    removeItem: async (key) => void storage.values.delete(key),
    setItem(key, value) {
      return new Promise((resolve, reject) => {
        queuedWrites.push({ key, value, resolve, reject });
        if (!storage.isSlow) storage.finishQueuedWrites();
      });
    },

    hasQueuedWrites: () => queuedWrites.length > 0,

    finishNextWrite() {
      const write = queuedWrites.shift();
      if (!write) return;
      if (applyWrite(write.key, write.value)) write.resolve();
      else write.reject(new Error(`Simulated failure writing "${write.key}"`));
    },

    finishQueuedWrites() {
      while (storage.hasQueuedWrites()) storage.finishNextWrite();
    },

    /** Queued writes never settle. The first one may still reach the disk. */
    killProcess({ appliesFirstWrite }) {
      const [firstWrite] = queuedWrites;
      if (firstWrite && appliesFirstWrite) applyWrite(firstWrite.key, firstWrite.value);
      queuedWrites = [];
      unflushedValues.clear();
    },
  };
  return storage;
}

/** Ends the next write of a slow `storage` with `writeOutcome`, and waits for its effects. */
export async function settleNextWrite(storage, writeOutcome) {
  await flushPromises();
  storage.writeOutcome = writeOutcome;
  storage.finishNextWrite();
  await flushPromises();
}
