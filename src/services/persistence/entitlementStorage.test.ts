import { createTestDevice } from '../../../tests/support/testDevice';
import { ENTITLEMENT_KEY } from '../../constants/storageKeys';
import { loadEntitlementCache, saveEntitlementCache } from './entitlementStorage';

const cache = {
  active: true,
  productId: 'upstanding_yearly',
  checkedAt: '2026-06-10T17:00:00.000Z',
};

let storage;

beforeEach(() => {
  ({ storage } = createTestDevice());
});

test('a saved cache loads unchanged', async () => {
  await saveEntitlementCache(storage, cache);

  expect(await loadEntitlementCache(storage)).toEqual(cache);
});

test.each(['', '{"active":tr', '{"active":true}', JSON.stringify({ ...cache, checkedAt: 'now' })])(
  'the damaged cache %j counts as absent',
  async (text) => {
    storage.values.set(ENTITLEMENT_KEY, text);

    expect(await loadEntitlementCache(storage)).toBeNull();
  },
);

test('a failed read counts as absent', async () => {
  await saveEntitlementCache(storage, cache);
  storage.isReadFailing = true;

  expect(await loadEntitlementCache(storage)).toBeNull();
});

test('a failed write does not reject', async () => {
  storage.isWriteFailing = true;

  await expect(saveEntitlementCache(storage, cache)).resolves.toBeUndefined();
});
