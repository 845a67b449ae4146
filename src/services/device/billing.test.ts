import { requireOptionalNativeModule } from 'expo';

import { PRODUCT_IDS } from '../../constants/products';
import { createDeviceBilling } from './billing';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const { month: MONTHLY_ID, year: YEARLY_ID } = PRODUCT_IDS;
const MONTHLY_PRODUCT = { productId: MONTHLY_ID, billingPeriod: 'P1M', localizedPrice: '4,99 €' };
const YEARLY_PRODUCT = { productId: YEARLY_ID, billingPeriod: 'P1Y', localizedPrice: '29,99 €' };

/** Every `BillingResponseCode` except OK. */
const PLAY_RESPONSE_CODES = [-3, -2, -1, 1, 2, 3, 4, 5, 6, 7, 8, 12];

function listPlayErrorCodes(step, excludedResponseCodes = []) {
  return PLAY_RESPONSE_CODES.filter((code) => !excludedResponseCodes.includes(code)).map(
    (code) => `ERR_PLAY_${step}_${code}`,
  );
}

/** Rows of native code and expected `BillingError` code. Any native call can reject with these. */
const COMMON_ERRORS = [
  ['ERR_STOREKIT_NOT_AVAILABLE_IN_STOREFRONT', 'unavailable'],
  ['ERR_STOREKIT_NOT_ENTITLED', 'unavailable'],
  ['ERR_STOREKIT_FAILED', 'unreachable'],
  ['ERR_PLAY_SETUP_-2', 'unavailable'],
  ['ERR_PLAY_SETUP_3', 'unavailable'],
  ...listPlayErrorCodes('SETUP', [-2, 3]).map((code) => [code, 'unreachable']),
  ...listPlayErrorCodes('QUERY').map((code) => [code, 'unreachable']),
  ['ERR_REACT_CONTEXT_LOST', 'unreachable'],
];

const PURCHASE_ERRORS = [
  ...COMMON_ERRORS,
  ['ERR_STOREKIT_PURCHASE_ERROR', 'refused'],
  ['ERR_PLAY_PURCHASE_3', 'refused'],
  ['ERR_PLAY_PURCHASE_4', 'refused'],
  ['ERR_PLAY_PURCHASE_-2', 'unavailable'],
  ...listPlayErrorCodes('PURCHASE', [-2, 1, 3, 4, 7]).map((code) => [code, 'unreachable']),
  ['ERR_PLAY_PRODUCT_NOT_FOUND', 'unreachable'],
  ['ERR_PLAY_FLOW_IN_PROGRESS', 'unreachable'],
  ['ERR_MISSING_ACTIVITY', 'unreachable'],
];

function createNativeError(code) {
  return Object.assign(new Error('Native failure'), { code });
}

function expectBillingError(promise, code) {
  return expect(promise).rejects.toMatchObject({ name: 'BillingError', code });
}

let nativeModule;
let billing;

beforeEach(() => {
  nativeModule = {
    queryProducts: jest.fn().mockResolvedValue([YEARLY_PRODUCT, MONTHLY_PRODUCT]),
    queryPurchases: jest.fn().mockResolvedValue([]),
    purchase: jest.fn().mockResolvedValue([]),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  requireOptionalNativeModule.mockImplementation((name) =>
    name === 'StoreBilling' ? nativeModule : null,
  );
  billing = createDeviceBilling();
});

describe('without the native module', () => {
  beforeEach(() => {
    requireOptionalNativeModule.mockReturnValue(null);
    billing = createDeviceBilling();
  });

  test.each(['getProducts', 'purchase', 'restore', 'getEntitlement'])(
    'rejects %s as unavailable',
    async (methodName) => {
      await expectBillingError(billing[methodName](MONTHLY_ID), 'unavailable');
    },
  );

  test('accepts a change listener and never calls it', () => {
    const listener = jest.fn();

    const unsubscribe = billing.subscribeToChanges(listener);
    unsubscribe();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('getProducts', () => {
  test('queries both product ids', async () => {
    await billing.getProducts();

    expect(nativeModule.queryProducts).toHaveBeenCalledWith([MONTHLY_ID, YEARLY_ID]);
  });

  test("returns the store's prices with the monthly product first", async () => {
    expect(await billing.getProducts()).toEqual([
      { productId: MONTHLY_ID, period: 'month', localizedPrice: '4,99 €' },
      { productId: YEARLY_ID, period: 'year', localizedPrice: '29,99 €' },
    ]);
  });

  test.each([
    ['an empty list', []],
    ['a missing product', [MONTHLY_PRODUCT]],
    ['a wrong renewal period', [{ ...MONTHLY_PRODUCT, billingPeriod: 'P1W' }, YEARLY_PRODUCT]],
  ])('rejects %s as unreachable', async (_description, nativeProducts) => {
    nativeModule.queryProducts.mockResolvedValue(nativeProducts);

    await expectBillingError(billing.getProducts(), 'unreachable');
  });

  test.each(COMMON_ERRORS)('rejects %s as %s', async (nativeCode, expectedCode) => {
    nativeModule.queryProducts.mockRejectedValue(createNativeError(nativeCode));

    await expectBillingError(billing.getProducts(), expectedCode);
  });

  test.each([new Error('No code'), null, 'text'])('rejects %p as unreachable', async (error) => {
    nativeModule.queryProducts.mockRejectedValue(error);

    await expectBillingError(billing.getProducts(), 'unreachable');
  });

  test('keeps the native code and message in the error', async () => {
    nativeModule.queryProducts.mockRejectedValue(createNativeError('ERR_PLAY_QUERY_12'));

    await expect(billing.getProducts()).rejects.toThrow(/ERR_PLAY_QUERY_12.*Native failure/);
  });
});

describe('getEntitlement', () => {
  test.each([MONTHLY_ID, YEARLY_ID])('is active for a purchased %s', async (productId) => {
    nativeModule.queryPurchases.mockResolvedValue([{ productId, state: 'purchased' }]);

    expect(await billing.getEntitlement()).toEqual({ active: true, productId });
  });

  test.each([
    ['no purchase', []],
    ['a pending purchase', [{ productId: MONTHLY_ID, state: 'pending' }]],
    ['an unspecified state', [{ productId: MONTHLY_ID, state: 'unspecified' }]],
    ['an unknown product', [{ productId: 'other_product', state: 'purchased' }]],
  ])('is inactive for %s', async (_description, purchases) => {
    nativeModule.queryPurchases.mockResolvedValue(purchases);

    expect(await billing.getEntitlement()).toEqual({ active: false, productId: null });
  });

  test('does not prompt for sign-in', async () => {
    await billing.getEntitlement();

    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });

  test.each(COMMON_ERRORS)('rejects %s as %s', async (nativeCode, expectedCode) => {
    nativeModule.queryPurchases.mockRejectedValue(createNativeError(nativeCode));

    await expectBillingError(billing.getEntitlement(), expectedCode);
  });
});

describe('purchase', () => {
  test.each(['purchased', 'pending'])('returns a %s purchase', async (state) => {
    nativeModule.purchase.mockImplementation(async (productId) => [{ productId, state }]);

    expect(await billing.purchase(YEARLY_ID)).toEqual({ status: state, productId: YEARLY_ID });
  });

  test.each(['ERR_STOREKIT_USER_CANCELLED', 'ERR_PLAY_PURCHASE_1'])(
    'resolves %s as cancelled',
    async (nativeCode) => {
      nativeModule.purchase.mockRejectedValue(createNativeError(nativeCode));

      expect(await billing.purchase(MONTHLY_ID)).toEqual({
        status: 'cancelled',
        productId: MONTHLY_ID,
      });
    },
  );

  test.each(['purchased', 'pending'])(
    'returns an existing %s plan instead of selling the other one',
    async (state) => {
      nativeModule.queryPurchases.mockResolvedValue([{ productId: MONTHLY_ID, state }]);

      expect(await billing.purchase(YEARLY_ID)).toEqual({ status: state, productId: MONTHLY_ID });
      expect(nativeModule.purchase).not.toHaveBeenCalled();
    },
  );

  test('prefers an active subscription to a pending one', async () => {
    nativeModule.queryPurchases.mockResolvedValue([
      { productId: MONTHLY_ID, state: 'pending' },
      { productId: YEARLY_ID, state: 'purchased' },
    ]);

    expect(await billing.purchase(MONTHLY_ID)).toEqual({
      status: 'purchased',
      productId: YEARLY_ID,
    });
  });

  test('does not open the sheet when the ownership query fails', async () => {
    nativeModule.queryPurchases.mockRejectedValue(createNativeError('ERR_PLAY_QUERY_2'));

    await expectBillingError(billing.purchase(MONTHLY_ID), 'unreachable');
    expect(nativeModule.purchase).not.toHaveBeenCalled();
  });

  test('opens the sheet again after a pending result that the store does not list', async () => {
    nativeModule.purchase.mockResolvedValue([{ productId: MONTHLY_ID, state: 'pending' }]);

    await billing.purchase(MONTHLY_ID);
    await billing.purchase(MONTHLY_ID);

    expect(nativeModule.purchase).toHaveBeenCalledTimes(2);
  });

  describe.each([
    ['ITEM_ALREADY_OWNED', () => Promise.reject(createNativeError('ERR_PLAY_PURCHASE_7'))],
    ['an empty result', async () => []],
    ['an unspecified state', async (productId) => [{ productId, state: 'unspecified' }]],
  ])('after %s', (_description, nativePurchase) => {
    beforeEach(() => {
      nativeModule.purchase.mockImplementation(nativePurchase);
    });

    test('returns the purchase that a second query finds', async () => {
      nativeModule.queryPurchases
        .mockResolvedValueOnce([])
        .mockResolvedValueOnce([{ productId: MONTHLY_ID, state: 'purchased' }]);

      expect(await billing.purchase(MONTHLY_ID)).toEqual({
        status: 'purchased',
        productId: MONTHLY_ID,
      });
    });

    test('rejects as unreachable when a second query finds nothing', async () => {
      await expectBillingError(billing.purchase(MONTHLY_ID), 'unreachable');
    });
  });

  test.each(PURCHASE_ERRORS)('rejects %s as %s', async (nativeCode, expectedCode) => {
    nativeModule.purchase.mockRejectedValue(createNativeError(nativeCode));

    await expectBillingError(billing.purchase(MONTHLY_ID), expectedCode);
  });
});

describe('restore', () => {
  const YEARLY_PURCHASE = { productId: YEARLY_ID, state: 'purchased' };

  test('returns a purchase that the sync downloads', async () => {
    nativeModule.syncPurchases.mockImplementation(async () => {
      await Promise.resolve();
      nativeModule.queryPurchases.mockResolvedValue([YEARLY_PURCHASE]);
    });

    expect(await billing.restore()).toBe(YEARLY_ID);
  });

  test('returns a purchase on Android, which has no syncPurchases', async () => {
    delete nativeModule.syncPurchases;
    nativeModule.queryPurchases.mockResolvedValue([YEARLY_PURCHASE]);

    expect(await billing.restore()).toBe(YEARLY_ID);
  });

  test('returns a purchase while prices are unavailable', async () => {
    nativeModule.queryProducts.mockRejectedValue(createNativeError('ERR_PLAY_QUERY_12'));
    nativeModule.queryPurchases.mockResolvedValue([YEARLY_PURCHASE]);

    expect(await billing.restore()).toBe(YEARLY_ID);
  });

  test('returns null when the account has no purchase', async () => {
    expect(await billing.restore()).toBeNull();
  });

  test('returns null for a pending purchase', async () => {
    nativeModule.queryPurchases.mockResolvedValue([{ productId: YEARLY_ID, state: 'pending' }]);

    expect(await billing.restore()).toBeNull();
  });

  test('rejects as unreachable when an offline store reports no purchase', async () => {
    nativeModule.queryProducts.mockRejectedValue(createNativeError('ERR_PLAY_QUERY_12'));

    await expectBillingError(billing.restore(), 'unreachable');
  });

  test('rejects as unreachable when the purchase query fails', async () => {
    nativeModule.queryPurchases.mockRejectedValue(createNativeError('ERR_PLAY_QUERY_6'));

    await expectBillingError(billing.restore(), 'unreachable');
  });

  test.each([
    ['ERR_STOREKIT_USER_CANCELLED', 'cancelled'],
    ['ERR_STOREKIT_NOT_AVAILABLE_IN_STOREFRONT', 'unavailable'],
    ['ERR_STOREKIT_NOT_ENTITLED', 'unavailable'],
    ['ERR_STOREKIT_FAILED', 'unreachable'],
  ])('rejects %s from the sync as %s', async (nativeCode, expectedCode) => {
    nativeModule.syncPurchases.mockRejectedValue(createNativeError(nativeCode));

    await expectBillingError(billing.restore(), expectedCode);
  });
});

describe('subscribeToChanges', () => {
  test('listens to onPurchasesChanged', () => {
    billing.subscribeToChanges(jest.fn());

    expect(nativeModule.addListener.mock.calls).toEqual([
      ['onPurchasesChanged', expect.any(Function)],
    ]);
  });

  test('forwards the native event without its payload', () => {
    const listener = jest.fn();
    billing.subscribeToChanges(listener);
    const [, emitEvent] = nativeModule.addListener.mock.lastCall;

    emitEvent({});

    expect(listener.mock.calls).toEqual([[]]);
  });

  test('removes the native listener on unsubscribe', () => {
    const remove = jest.fn();
    nativeModule.addListener.mockReturnValue({ remove });
    const unsubscribe = billing.subscribeToChanges(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
