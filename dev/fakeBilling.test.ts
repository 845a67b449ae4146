import { PRODUCT_IDS } from '../src/constants/products';
import { createFakeBilling } from './fakeBilling';

const INACTIVE = { active: false, productId: null };
const MONTHLY = { active: true, productId: PRODUCT_IDS.month };
const UNREACHABLE = { name: 'BillingError', code: 'unreachable' };

describe('purchases', () => {
  it('lists the monthly product, then the yearly one', async () => {
    expect(await createFakeBilling().getProducts()).toEqual([
      { productId: PRODUCT_IDS.month, period: 'month', localizedPrice: '$4.99' },
      { productId: PRODUCT_IDS.year, period: 'year', localizedPrice: '$29.99' },
    ]);
  });

  it('grants a purchased product', async () => {
    const billing = createFakeBilling();

    const result = await billing.purchase(PRODUCT_IDS.month);

    expect(result).toEqual({ status: 'purchased', productId: PRODUCT_IDS.month });
    expect(await billing.getEntitlement()).toEqual(MONTHLY);
  });

  it.each(['cancelled', 'pending'])('grants nothing for a %s purchase', async (status) => {
    const billing = createFakeBilling();
    billing.setNextPurchaseOutcome(status);

    expect(await billing.purchase(PRODUCT_IDS.month)).toMatchObject({ status });
    expect(await billing.getEntitlement()).toEqual(INACTIVE);
  });

  it('applies the next outcome to one call only', async () => {
    const billing = createFakeBilling();
    billing.setNextPurchaseOutcome('refused');

    await expect(billing.purchase(PRODUCT_IDS.month)).rejects.toMatchObject({ code: 'refused' });
    expect(await billing.purchase(PRODUCT_IDS.month)).toMatchObject({ status: 'purchased' });
  });

  it('counts a purchase call before it settles', () => {
    const billing = createFakeBilling();
    billing.setDelay(Infinity);

    billing.purchase(PRODUCT_IDS.month);

    expect(billing.getPurchaseCallCount()).toBe(1);
  });

  it('hides a purchase after a reinstall until it is restored', async () => {
    const billing = createFakeBilling({ ownedProductId: PRODUCT_IDS.month });
    billing.simulateReinstall();

    expect(await billing.getEntitlement()).toEqual(INACTIVE);
    expect(await billing.restore()).toBe(PRODUCT_IDS.month);
    expect(await billing.getEntitlement()).toEqual(MONTHLY);
  });
});

describe('changes', () => {
  it('grants an approved purchase and emits the change event', async () => {
    const billing = createFakeBilling();
    const listener = jest.fn();
    billing.subscribeToChanges(listener);
    billing.setNextPurchaseOutcome('pending');
    await billing.purchase(PRODUCT_IDS.month);

    billing.approvePendingPurchase();

    expect(listener).toHaveBeenCalledTimes(1);
    expect(await billing.getEntitlement()).toEqual(MONTHLY);
  });

  it('throws on an approval with no pending purchase', () => {
    expect(() => createFakeBilling().approvePendingPurchase()).toThrow('pending');
  });

  it('ends an expired subscription and emits the change event', async () => {
    const billing = createFakeBilling({ ownedProductId: PRODUCT_IDS.month });
    const listener = jest.fn();
    billing.subscribeToChanges(listener);

    billing.expireSubscription();

    expect(listener).toHaveBeenCalledTimes(1);
    expect(await billing.getEntitlement()).toEqual(INACTIVE);
  });

  it('does not call an unsubscribed listener', () => {
    const billing = createFakeBilling({ ownedProductId: PRODUCT_IDS.month });
    const listener = jest.fn();
    const unsubscribe = billing.subscribeToChanges(listener);

    unsubscribe();
    billing.expireSubscription();

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports a purchase and an expiry as ownership changes, but not a reinstall', async () => {
    const onOwnershipChange = jest.fn();
    const billing = createFakeBilling({ onOwnershipChange });

    await billing.purchase(PRODUCT_IDS.year);
    billing.simulateReinstall();
    billing.expireSubscription();

    expect(onOwnershipChange.mock.calls).toEqual([[PRODUCT_IDS.year], [null]]);
  });
});

describe('connection', () => {
  describe.each(['unreachable', 'offlineCache'])('%s', (connection) => {
    it.each(['getProducts', 'purchase', 'restore'])('rejects %s', async (methodName) => {
      const billing = createFakeBilling();
      billing.setConnection(connection);

      await expect(billing[methodName](PRODUCT_IDS.month)).rejects.toMatchObject(UNREACHABLE);
    });
  });

  it('rejects getEntitlement when unreachable', async () => {
    const billing = createFakeBilling();
    billing.setConnection('unreachable');

    await expect(billing.getEntitlement()).rejects.toMatchObject(UNREACHABLE);
  });

  it('reports an owned subscription as inactive from the offline cache', async () => {
    const billing = createFakeBilling({ ownedProductId: PRODUCT_IDS.month });
    billing.setConnection('offlineCache');

    expect(await billing.getEntitlement()).toEqual(INACTIVE);
  });
});

describe('delay', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('settles without a timer by default', async () => {
    expect(await createFakeBilling().getEntitlement()).toEqual(INACTIVE);
  });

  it('grants a delayed purchase only when the delay has elapsed', async () => {
    const onOwnershipChange = jest.fn();
    const billing = createFakeBilling({ onOwnershipChange });
    billing.setDelay(15_000);
    billing.purchase(PRODUCT_IDS.month);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onOwnershipChange).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onOwnershipChange).toHaveBeenCalledWith(PRODUCT_IDS.month);
  });

  it('never settles with an infinite delay', async () => {
    const billing = createFakeBilling();
    const onSettled = jest.fn();
    billing.setDelay(Infinity);

    billing.getProducts().then(onSettled, onSettled);
    await jest.runAllTimersAsync();

    expect(onSettled).not.toHaveBeenCalled();
  });
});
