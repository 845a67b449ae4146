import { createSampleData, createSampleTest, createTenYearsData } from '../../../dev/sampleData';
import { createFaultyStorage, settleNextWrite } from '../../../tests/model/faultyStorage';
import { flushPromises } from '../../../tests/model/launchStore';
import { USER_DATA_KEY } from '../../constants/storageKeys';
import { serializeDocument } from '../userData/document';
import { createUserDataRepository } from './userDataRepository';

const WALL_TIME_MS = 1_800_000_000_000;

const createData = (reminderHour) => createSampleData({}, { reminderHour });
const validText = serializeDocument(createData(1), WALL_TIME_MS);

let storage;
let repository;

beforeEach(() => {
  storage = createFaultyStorage();
  jest.spyOn(storage, 'setItem');
  repository = createUserDataRepository(storage, { getWallTimeMs: () => WALL_TIME_MS });
});

const listWrittenHours = () =>
  storage.setItem.mock.calls.map(([, json]) => JSON.parse(json).data.settings.reminderHour);

describe('load', () => {
  test('reports a fresh install as empty', async () => {
    expect(await repository.load()).toEqual({ status: 'empty' });
  });

  test('returns ten years of saved data unchanged', async () => {
    const data = createTenYearsData('2026-06-10');
    await repository.save(data);

    expect(await repository.load()).toEqual({ status: 'loaded', data });
  });

  test('reports a rejected read as readFailed, not as empty', async () => {
    jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('Simulated read failure'));

    expect(await repository.load()).toEqual({ status: 'readFailed' });
  });

  describe.each([
    ['an empty string', 'invalid', ''],
    ['truncated JSON', 'invalid', validText.slice(0, -10)],
    ['other JSON', 'invalid', '{}'],
    ['a value out of range', 'invalid', serializeDocument(createData(24), WALL_TIME_MS)],
    ['a newer version', 'unsupportedVersion', '{"app":"upstanding","formatVersion":2}'],
  ])('of %s', (_name, status, text) => {
    beforeEach(() => {
      storage.values.set(USER_DATA_KEY, text);
    });

    test(`reports ${status}`, async () => {
      expect(await repository.load()).toEqual({ status });
    });

    test('leaves the text in storage', async () => {
      await repository.load();

      expect(storage.values.get(USER_DATA_KEY)).toBe(text);
    });
  });
});

describe('save during a slow write', () => {
  let results;

  beforeEach(async () => {
    storage.isSlow = true;
    const firstResult = repository.save(createData(1));
    await flushPromises();
    results = [firstResult, repository.save(createData(2)), repository.save(createData(3))];
    await flushPromises();
  });

  test('starts no second write', () => {
    expect(listWrittenHours()).toEqual([1]);
  });

  test('writes only the newest snapshot next', async () => {
    await settleNextWrite(storage, 'succeeds');
    await settleNextWrite(storage, 'succeeds');

    expect(listWrittenHours()).toEqual([1, 3]);
  });

  test.each([
    ['succeeds', 'fails', ['saved', 'writeFailed', 'writeFailed']],
    ['fails', 'succeeds', ['writeFailed', 'saved', 'saved']],
  ])('when the first %s and the next %s, resolves to %j', async (first, next, expectedResults) => {
    await settleNextWrite(storage, first);
    await settleNextWrite(storage, next);

    expect(await Promise.all(results)).toEqual(expectedResults);
  });
});

test('save reports a rejected write as failed, although its value reads back', async () => {
  storage.writeOutcome = 'failsInMemory';

  expect(await repository.save(createData(1))).toBe('writeFailed');
});

describe('the size limit of 1,900,000 bytes', () => {
  const sampleTest = createSampleTest('2026-06-10');
  const createDataWithTests = (testCount) => ({
    ...createData(1),
    tests: Array(testCount).fill(sampleTest),
  });
  // Each test adds its JSON and a comma, except that the last has no comma.
  const maxTestCount = Math.floor(
    (1_900_000 - validText.length + 1) / (JSON.stringify(sampleTest).length + 1),
  );

  test('admits the largest document within it', async () => {
    expect(await repository.save(createDataWithTests(maxTestCount))).toBe('saved');
  });

  test('refuses one more test and keeps the stored data', async () => {
    storage.values.set(USER_DATA_KEY, validText);

    expect(await repository.save(createDataWithTests(maxTestCount + 1))).toBe('storageLimit');
    expect(storage.values.get(USER_DATA_KEY)).toBe(validText);
  });
});

describe('recovery copies', () => {
  beforeEach(() => {
    storage.values.set(USER_DATA_KEY, '{"damaged');
  });

  test('hold the stored text as it is', async () => {
    await repository.createRecoveryCopy();

    expect(storage.values.get('upstanding/recovery/1800000000000')).toBe('{"damaged');
  });

  test('reject when the copy cannot be written', async () => {
    storage.writeOutcome = 'fails';

    await expect(repository.createRecoveryCopy()).rejects.toThrow('upstanding/recovery/');
  });

  test('are deleted without any other key', async () => {
    storage.values.set('upstanding/recovery/1', 'first').set('upstanding/recovery/2', 'second');
    await repository.deleteRecoveryCopies();

    expect([...storage.values.keys()]).toEqual([USER_DATA_KEY]);
  });
});
