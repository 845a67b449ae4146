import { PRODUCT_IDS } from '../src/constants/products';
import { BillingError } from '../src/services/billing/BillingError';
import type { BillingService, Product } from '../src/services/billing/types';

type Connection = 'online' | 'unreachable' | 'offlineCache';
type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'refused';

interface FakeBillingOptions {
  ownedProductId?: string | null;
  /** Called when the store account gains or loses its subscription. */
  onOwnershipChange?: (productId: string | null) => void;
}

export interface FakeBilling extends BillingService {
  /** Delays every later call by `delayMs`. 0 uses no timer; `Infinity` never settles. */
  setDelay(delayMs: number): void;
  /**
   * - `unreachable`: every call rejects as unreachable.
   * - `offlineCache`: the same, except that `getEntitlement` resolves as inactive.
   */
  setConnection(connection: Connection): void;
  /** Applies to one `purchase` call, after which the outcome is `purchased` again. */
  setNextPurchaseOutcome(outcome: PurchaseOutcome): void;
  /** Grants the pending purchase and emits the change event. Throws if none is pending. */
  approvePendingPurchase(): void;
  /** Ends the subscription and emits the change event. */
  expireSubscription(): void;
  /** The account keeps its purchase, but `getEntitlement` is inactive until `restore` succeeds. */
  simulateReinstall(): void;
  getPurchaseCallCount(): number;
}

const SAMPLE_PRODUCTS: readonly Product[] = [
  { productId: PRODUCT_IDS.month, period: 'month', localizedPrice: '$4.99' },
  { productId: PRODUCT_IDS.year, period: 'year', localizedPrice: '$29.99' },
];

/** An in-memory store account, for the dev entry and tests. */
export function createFakeBilling(options: FakeBillingOptions = {}): FakeBilling {
  const listeners = new Set<() => void>();
  let ownedProductId = options.ownedProductId ?? null;
  let pendingProductId: string | null = null;
  let needsRestore = false;
  let delayMs = 0;
  let connection: Connection = 'online';
  let nextPurchaseOutcome: PurchaseOutcome = 'purchased';
  let purchaseCallCount = 0;

  function waitForDelay(): Promise<void> {
    return new Promise((resolve) => {
      if (delayMs === 0) resolve();
      else if (delayMs !== Infinity) setTimeout(resolve, delayMs);
    });
  }

  function assertOnline(): void {
    if (connection !== 'online') {
      throw new BillingError('unreachable', `The fake store's connection is "${connection}".`);
    }
  }

  function setOwnedProductId(productId: string | null): void {
    ownedProductId = productId;
    pendingProductId = null;
    needsRestore = false;
    options.onOwnershipChange?.(productId);
  }

  function emitChange(): void {
    listeners.forEach((listener) => listener());
  }

  return {
    async getProducts() {
      await waitForDelay();
      assertOnline();
      return [...SAMPLE_PRODUCTS];
    },

    async purchase(productId) {
      const outcome = nextPurchaseOutcome;
      nextPurchaseOutcome = 'purchased';
      purchaseCallCount += 1;
      await waitForDelay();
      assertOnline();
      if (outcome === 'refused') {
        throw new BillingError('refused', `The fake store refused to sell ${productId}.`);
      }
      if (outcome === 'pending') pendingProductId = productId;
      if (outcome === 'purchased') setOwnedProductId(productId);
      return { status: outcome, productId };
    },

    async restore() {
      await waitForDelay();
      assertOnline();
      needsRestore = false;
      return ownedProductId;
    },

    async getEntitlement() {
      await waitForDelay();
      if (connection === 'offlineCache') return { active: false, productId: null };
      assertOnline();
      const productId = needsRestore ? null : ownedProductId;
      return { active: productId !== null, productId };
    },

    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    setDelay(newDelayMs) {
      delayMs = newDelayMs;
    },

    setConnection(newConnection) {
      connection = newConnection;
    },

    setNextPurchaseOutcome(outcome) {
      nextPurchaseOutcome = outcome;
    },

    approvePendingPurchase() {
      if (pendingProductId === null) {
        throw new Error('approvePendingPurchase requires a purchase with the outcome "pending".');
      }
      setOwnedProductId(pendingProductId);
      emitChange();
    },

    expireSubscription() {
      setOwnedProductId(null);
      emitChange();
    },

    simulateReinstall() {
      needsRestore = true;
    },

    getPurchaseCallCount() {
      return purchaseCallCount;
    },
  };
}
