import { PRODUCT_IDS } from '../src/constants/products';
import { createFakeBilling } from './fakeBilling';

const INACTIVE = { active: false, productId: null };
const MONTHLY = { active: true, productId: PRODUCT_IDS.month };
const UNREACHABLE = { name: 'BillingError', code: 'unreachable' };

describe('purchases', () => {
  test('lists the monthly product, then the yearly one', async () => {
    expect(await createFakeBilling().getProducts()).toEqual([
      { productId: PRODUCT_IDS.month, period: 'month', localizedPrice: '$4.99' },
      { productId: PRODUCT_IDS.year, period: 'year', localizedPrice: '$29.99' },
    ]);
  });

  test('grants a purchased product', async () => {
    const billing = createFakeBilling();

    const result = await billing.purchase(PRODUCT_IDS.month);

    expect(result).toEqual({ status: 'purchased', productId: PRODUCT_IDS.month });
    expect(await billing.getEntitlement()).toEqual(MONTHLY);
  });

  test.each(['cancelled', 'pending'])('grants nothing for a %s purchase', async (status) => {
    const billing = createFakeBilling();
    billing.setNextPurchaseOutcome(status);

    expect(await billing.purchase(PRODUCT_IDS.month)).toMatchObject({ status });
    expect(await billing.getEntitlement()).toEqual(INACTIVE);
  });

  test('applies the next outcome to one call only', async () => {
    const billing = createFakeBilling();
    billing.setNextPurchaseOutcome('refused');

    await expect(billing.purchase(PRODUCT_IDS.month)).rejects.toMatchObject({ code: 'refused' });
    expect(await billing.purchase(PRODUCT_IDS.month)).toMatchObject({ status: 'purchased' });
  });

  test('counts a purchase call before it settles', () => {
    const billing = createFakeBilling();
    billing.setDelay(Infinity);

    billing.purchase(PRODUCT_IDS.month);

    expect(billing.getPurchaseCallCount()).toBe(1);
  });

  describe('after a reinstall', () => {
    let billing;

    beforeEach(() => {
      billing = createFakeBilling({ ownedProductId: PRODUCT_IDS.month });
      billing.simulateReinstall();
    });

    test('the owned product is not granted', async () => {
      expect(await billing.getEntitlement()).toEqual(INACTIVE);
    });

    test('a restore grants the owned product', async () => {
      expect(await billing.restore()).toBe(PRODUCT_IDS.month);
      expect(await billing.getEntitlement()).toEqual(MONTHLY);
    });
  });
});

describe('approvePendingPurchase', () => {
  let billing;

  beforeEach(async () => {
    billing = createFakeBilling();
    billing.setNextPurchaseOutcome('pending');
    await billing.purchase(PRODUCT_IDS.month);
  });

  test('grants the product', async () => {
    billing.approvePendingPurchase();

    expect(await billing.getEntitlement()).toEqual(MONTHLY);
  });

  test('emits the change event', () => {
    const listener = jest.fn();
    billing.subscribeToChanges(listener);

    billing.approvePendingPurchase();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('throws with no pending purchase', () => {
    expect(() => createFakeBilling().approvePendingPurchase()).toThrow('pending');
  });
});

describe('expireSubscription', () => {
  let billing, listener, unsubscribe;

  beforeEach(() => {
    billing = createFakeBilling({ ownedProductId: PRODUCT_IDS.month });
    listener = jest.fn();
    unsubscribe = billing.subscribeToChanges(listener);
  });

  test('ends the entitlement', async () => {
    billing.expireSubscription();

    expect(await billing.getEntitlement()).toEqual(INACTIVE);
  });

  test('emits the change event', () => {
    billing.expireSubscription();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not call an unsubscribed listener', () => {
    unsubscribe();
    billing.expireSubscription();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('onOwnershipChange', () => {
  test('receives the product id on a purchase', async () => {
    const onOwnershipChange = jest.fn();

    await createFakeBilling({ onOwnershipChange }).purchase(PRODUCT_IDS.year);

    expect(onOwnershipChange.mock.calls).toEqual([[PRODUCT_IDS.year]]);
  });

  test('receives null on an expiry', () => {
    const onOwnershipChange = jest.fn();

    createFakeBilling({ ownedProductId: PRODUCT_IDS.year, onOwnershipChange }).expireSubscription();

    expect(onOwnershipChange.mock.calls).toEqual([[null]]);
  });

  test('is not called on a reinstall', () => {
    const onOwnershipChange = jest.fn();

    createFakeBilling({ ownedProductId: PRODUCT_IDS.year, onOwnershipChange }).simulateReinstall();

    expect(onOwnershipChange).not.toHaveBeenCalled();
  });
});

describe('connection', () => {
  describe.each(['unreachable', 'offlineCache'])('%s', (connection) => {
    test.each(['getProducts', 'purchase', 'restore'])('rejects %s', async (methodName) => {
      const billing = createFakeBilling();
      billing.setConnection(connection);

      await expect(billing[methodName](PRODUCT_IDS.month)).rejects.toMatchObject(UNREACHABLE);
    });
  });

  test('rejects getEntitlement when unreachable', async () => {
    const billing = createFakeBilling();
    billing.setConnection('unreachable');

    await expect(billing.getEntitlement()).rejects.toMatchObject(UNREACHABLE);
  });

  test('reports an owned subscription as inactive from the offline cache', async () => {
    const billing = createFakeBilling({ ownedProductId: PRODUCT_IDS.month });
    billing.setConnection('offlineCache');

    expect(await billing.getEntitlement()).toEqual(INACTIVE);
  });
});

describe('delay', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('settles without a timer by default', async () => {
    expect(await createFakeBilling().getEntitlement()).toEqual(INACTIVE);
  });

  test('grants a delayed purchase only when the delay has elapsed', async () => {
    const onOwnershipChange = jest.fn();
    const billing = createFakeBilling({ onOwnershipChange });
    billing.setDelay(15_000);
    billing.purchase(PRODUCT_IDS.month);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onOwnershipChange).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onOwnershipChange).toHaveBeenCalledWith(PRODUCT_IDS.month);
  });

  test('never settles with an infinite delay', async () => {
    const billing = createFakeBilling();
    const onSettled = jest.fn();
    billing.setDelay(Infinity);

    billing.getProducts().then(onSettled, onSettled);
    await jest.runAllTimersAsync();

    expect(onSettled).not.toHaveBeenCalled();
  });
});
