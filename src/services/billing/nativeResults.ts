import type { NativeProduct, NativePurchase } from '../../../modules/store-billing/types';
import { PRODUCT_IDS } from '../../constants/products';
import { BillingError } from './BillingError';
import type { Product, PurchaseResult } from './types';

const ISO_DURATIONS = { month: 'P1M', year: 'P1Y' } as const;

/** Returns the monthly and yearly products. Throws `unreachable` unless the store listed both. */
export function toProducts(nativeProducts: NativeProduct[]): Product[] {
  return [toProduct(nativeProducts, 'month'), toProduct(nativeProducts, 'year')];
}

export function findActiveProductId(purchases: NativePurchase[]): string | null {
  return findProductId(purchases, 'purchased');
}

/** Returns the active subscription, or else the pending one, or else null. */
export function findPurchaseResult(purchases: NativePurchase[]): PurchaseResult | null {
  for (const status of ['purchased', 'pending'] as const) {
    const productId = findProductId(purchases, status);
    if (productId !== null) return { status, productId };
  }
  return null;
}

/** Requires the store's renewal period to match, so that no price is shown for the wrong period. */
function toProduct(nativeProducts: NativeProduct[], period: Product['period']): Product {
  const productId = PRODUCT_IDS[period];
  const billingPeriod = ISO_DURATIONS[period];
  const nativeProduct = nativeProducts.find(
    (candidate) => candidate.productId === productId && candidate.billingPeriod === billingPeriod,
  );
  if (!nativeProduct) {
    throw new BillingError(
      'unreachable',
      `The store listed no product ${productId} with billingPeriod ${billingPeriod}.`,
    );
  }
  return { productId, period, localizedPrice: nativeProduct.localizedPrice };
}

function findProductId(purchases: NativePurchase[], state: NativePurchase['state']): string | null {
  const knownProductIds: string[] = Object.values(PRODUCT_IDS);
  const purchase = purchases.find(
    (candidate) => candidate.state === state && knownProductIds.includes(candidate.productId),
  );
  return purchase?.productId ?? null;
}
