import { requireOptionalNativeModule } from 'expo';

import type {
  NativeProduct,
  NativePurchase,
  StoreBillingModule,
} from '../../../modules/store-billing/types';
import { PRODUCT_IDS } from '../../constants/products';
import { BillingError } from '../billing/BillingError';
import {
  isAlreadyOwnedError,
  isPurchaseCancelledError,
  toBillingError,
} from '../billing/nativeErrors';
import { findActiveProductId, findPurchaseResult, toProducts } from '../billing/nativeResults';
import type { BillingService, PurchaseResult } from '../billing/types';

export function createDeviceBilling(): BillingService {
  const nativeModule = requireOptionalNativeModule<StoreBillingModule>('StoreBilling');
  if (nativeModule === null) return createUnavailableBilling();

  return {
    async getProducts() {
      return toProducts(await queryProducts(nativeModule));
    },

    async purchase(productId) {
      // Google Play would sell the second plan to an account that already has the first.
      const existingPurchase = findPurchaseResult(await queryPurchases(nativeModule));
      return existingPurchase ?? runPurchaseFlow(nativeModule, productId);
    },

    async restore() {
      await syncPurchases(nativeModule);
      const productId = findActiveProductId(await queryPurchases(nativeModule));
      // An offline store can report no purchases from an empty cache; the product query detects it.
      if (productId === null) await queryProducts(nativeModule);
      return productId;
    },

    async getEntitlement() {
      const productId = findActiveProductId(await queryPurchases(nativeModule));
      return { active: productId !== null, productId };
    },

    subscribeToChanges(listener) {
      const subscription = nativeModule.addListener('onPurchasesChanged', () => listener());
      return () => subscription.remove();
    },
  };
}

/** For a runtime without the native module, such as Expo Go. */
function createUnavailableBilling(): BillingService {
  const rejectAsUnavailable = (): Promise<never> =>
    Promise.reject(
      new BillingError('unavailable', 'The StoreBilling module is not in this build.'),
    );

  return {
    getProducts: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    getEntitlement: rejectAsUnavailable,
    subscribeToChanges: () => () => {},
  };
}

async function runPurchaseFlow(
  nativeModule: StoreBillingModule,
  productId: string,
): Promise<PurchaseResult> {
  let purchases: NativePurchase[] = [];
  try {
    purchases = await nativeModule.purchase(productId);
  } catch (error) {
    if (isPurchaseCancelledError(error)) return { status: 'cancelled', productId };
    if (!isAlreadyOwnedError(error)) throw toBillingError(error, 'purchase');
  }

  // Google Play returns no purchase with ITEM_ALREADY_OWNED, and may return none with OK.
  const result =
    findPurchaseResult(purchases) ?? findPurchaseResult(await queryPurchases(nativeModule));
  if (result === null) {
    throw new BillingError(
      'unreachable',
      `The store did not confirm the purchase of ${productId}.`,
    );
  }
  return result;
}

async function queryProducts(nativeModule: StoreBillingModule): Promise<NativeProduct[]> {
  try {
    return await nativeModule.queryProducts(Object.values(PRODUCT_IDS));
  } catch (error) {
    throw toBillingError(error, 'query');
  }
}

async function queryPurchases(nativeModule: StoreBillingModule): Promise<NativePurchase[]> {
  try {
    return await nativeModule.queryPurchases();
  } catch (error) {
    throw toBillingError(error, 'query');
  }
}

async function syncPurchases(nativeModule: StoreBillingModule): Promise<void> {
  try {
    await nativeModule.syncPurchases?.();
  } catch (error) {
    throw toBillingError(error, 'sync');
  }
}
