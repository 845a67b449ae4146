import { createSampleData, createSampleTest } from '../../../dev/sampleData';
import { createFaultyStorage, settleNextWrite } from '../../../tests/model/faultyStorage';
import {
  flushPromises,
  installFakeTimers,
  launchStore,
  launchStoreWithData,
} from '../../../tests/model/launchStore';
import { createTestDevice } from '../../../tests/support/testDevice';
import { ENTITLEMENT_KEY, USER_DATA_KEY } from '../../constants/storageKeys';
import { serializeDocument } from '../../services/userData/document';
import { EMPTY_USER_DATA } from '../../services/userData/emptyUserData';
import { settingsChanged } from '../userData/userDataSlice';
import { selectIsSaved, selectLoadStatus, selectWriteFailure } from './persistenceSlice';
import {
  deleteAllData,
  loadUserData,
  replaceUserData,
  resetInvalidData,
} from './persistenceThunks';

const currentData = createSampleData({ tests: [createSampleTest('2026-06-01')] });
const backupData = createSampleData({ tests: [createSampleTest('2025-01-01')] });

let device;
let storage;

beforeEach(() => {
  installFakeTimers(Date.parse('2026-06-10T09:00'));
  storage = createFaultyStorage();
  device = createTestDevice({ storage });
});

const readStoredData = () => JSON.parse(storage.values.get(USER_DATA_KEY)).data;

describe('after a failed load', () => {
  async function launchWithStoredText(text) {
    storage.values.set(USER_DATA_KEY, text);
    return (await launchStore(device)).store;
  }

  test.each([
    ['invalid', '{"app":"upst'],
    ['unsupportedVersion', '{"app":"upstanding","formatVersion":2}'],
  ])('with the status %s, no change overwrites the stored text', async (status, text) => {
    const store = await launchWithStoredText(text);
    store.dispatch(settingsChanged({ textScale: 'XL' }));
    await flushPromises();

    expect(selectLoadStatus(store.getState())).toBe(status);
    expect(storage.values.get(USER_DATA_KEY)).toBe(text);
  });

  test('a retry loads the data once it can be read', async () => {
    const readSpy = jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('Read failure'));
    const store = await launchWithStoredText(serializeDocument(currentData, 0));
    expect(selectLoadStatus(store.getState())).toBe('readFailed');

    readSpy.mockRestore();
    await store.dispatch(loadUserData());

    expect(store.getState().userData).toEqual(currentData);
  });

  test('starting again keeps a copy of the damaged text', async () => {
    const store = await launchWithStoredText('damaged');
    await store.dispatch(resetInvalidData());

    expect(readStoredData()).toEqual(EMPTY_USER_DATA);
    expect(storage.values.get(`upstanding/recovery/${Date.now()}`)).toBe('damaged');
  });

  test('starting again is refused when the copy cannot be written', async () => {
    const store = await launchWithStoredText('damaged');
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Write failure'));

    await expect(store.dispatch(resetInvalidData())).rejects.toThrow('Write failure');
    expect(storage.values.get(USER_DATA_KEY)).toBe('damaged');
  });
});

describe('with loaded data', () => {
  let store;

  beforeEach(async () => {
    ({ store } = await launchStoreWithData(currentData, device));
  });

  const changeTextScale = () => store.dispatch(settingsChanged({ textScale: 'XL' }));

  describe('a change', () => {
    test('is reported saved only after its own write', async () => {
      storage.isSlow = true;
      store.dispatch(settingsChanged({ voiceOn: false }));
      await flushPromises();
      changeTextScale();

      await settleNextWrite(storage, 'succeeds');
      expect(selectIsSaved(store.getState())).toBe(false);
      await settleNextWrite(storage, 'succeeds');
      expect(selectIsSaved(store.getState())).toBe(true);
    });

    test('stays in memory, with the failure shown, when its write fails', async () => {
      storage.writeOutcome = 'fails';
      changeTextScale();
      await flushPromises();

      expect(selectWriteFailure(store.getState())).toBe('writeFailed');
      expect(store.getState().userData.settings.textScale).toBe('XL');
    });

    test('that failed is written again when the app leaves the foreground', async () => {
      storage.writeOutcome = 'fails';
      changeTextScale();
      await flushPromises();
      storage.writeOutcome = 'succeeds';
      device.lifecycle.emit('background');
      await flushPromises();

      expect(readStoredData().settings.textScale).toBe('XL');
      expect(selectWriteFailure(store.getState())).toBeNull();
    });

    test('survives a load that finishes after it', async () => {
      const loadResult = store.dispatch(loadUserData());
      changeTextScale();
      await loadResult;

      expect(store.getState().userData.settings.textScale).toBe('XL');
    });
  });

  describe('a restore', () => {
    test('changes the state only once it is stored', async () => {
      storage.isSlow = true;
      void store.dispatch(replaceUserData(backupData));
      await flushPromises();
      expect(store.getState().userData).toEqual(currentData);

      await settleNextWrite(storage, 'succeeds');
      expect(store.getState().userData).toEqual(backupData);
    });

    test('over the storage limit changes nothing', async () => {
      const oversizedData = { ...backupData, tests: Array(10_000).fill(backupData.tests[0]) };

      expect(await store.dispatch(replaceUserData(oversizedData))).toBe('storageLimit');
      expect(readStoredData()).toEqual(currentData);
    });

    test('that fails on iOS does not reach the disk with a later write', async () => {
      storage.writeOutcome = 'failsInMemory';
      expect(await store.dispatch(replaceUserData(backupData))).toBe('writeFailed');
      storage.writeOutcome = 'succeeds';
      await storage.setItem(ENTITLEMENT_KEY, '{}');

      expect(readStoredData()).toEqual(currentData);
    });

    describe('in flight', () => {
      beforeEach(async () => {
        storage.isSlow = true;
        void store.dispatch(replaceUserData(backupData));
        await flushPromises();
      });

      test('keeps a change from being reported saved', () => {
        changeTextScale();

        expect(selectIsSaved(store.getState())).toBe(false);
      });

      test('is not overwritten by a change', async () => {
        changeTextScale();
        await settleNextWrite(storage, 'succeeds');
        await settleNextWrite(storage, 'succeeds');

        expect(readStoredData()).toEqual(backupData);
      });

      test('is followed by the write of a change if it fails', async () => {
        changeTextScale();
        await settleNextWrite(storage, 'fails');
        await settleNextWrite(storage, 'succeeds');

        expect(readStoredData().settings.textScale).toBe('XL');
      });

      test('refuses a deletion, which the rollback of the restore would undo', async () => {
        const deletionResult = store.dispatch(deleteAllData()).catch((error) => error.message);
        await settleNextWrite(storage, 'fails');
        await settleNextWrite(storage, 'succeeds');
        await settleNextWrite(storage, 'succeeds');

        expect(readStoredData()).toEqual(currentData);
        expect(await deletionResult).toContain('writeFailed');
      });
    });
  });

  describe('deleting all data', () => {
    test('leaves only empty data and the entitlement in storage', async () => {
      storage.values.set('upstanding/recovery/1', 'damaged');
      await store.dispatch(deleteAllData());

      expect([...storage.values.keys()]).toEqual([USER_DATA_KEY, ENTITLEMENT_KEY]);
      expect(readStoredData()).toEqual(EMPTY_USER_DATA);
    });

    test('deletes temporary files', async () => {
      device.files.deleteTemporaryFiles.mockClear();
      await store.dispatch(deleteAllData());

      expect(device.files.deleteTemporaryFiles).toHaveBeenCalled();
    });

    test('rejects and keeps the data when the write fails', async () => {
      storage.writeOutcome = 'fails';

      await expect(store.dispatch(deleteAllData())).rejects.toThrow('writeFailed');
      expect(store.getState().userData).toEqual(currentData);
    });
  });
});
