export interface Product {
  productId: string;
  period: 'month' | 'year';
  /** The store's formatted price for one period, with its currency. */
  localizedPrice: string;
}

export interface Entitlement {
  active: boolean;
  productId: string | null;
}

export interface PurchaseResult {
  status: 'purchased' | 'cancelled' | 'pending';
  productId: string;
}

/** Every method rejects with a `BillingError`. */
export interface BillingService {
  /** Resolves to the monthly and yearly products, in that order; never to an empty list. */
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Resolves to the active product id, or null. May prompt the user to sign in. */
  restore(): Promise<string | null>;
  getEntitlement(): Promise<Entitlement>;
  /** Reports purchases that change outside `purchase`. Returns the unsubscribe function. */
  subscribeToChanges(listener: () => void): () => void;
}
