import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Product } from '../../services/billing/types';
import { entitlementReceived } from '../subscription/subscriptionSlice';

export type StoreOperation = 'loading' | 'buying' | 'restoring';

export type StoreOutcome =
  | 'purchased'
  | 'cancelled'
  | 'refused'
  | 'pending'
  | 'restored'
  | 'nothingToRestore'
  | 'restoreCancelled'
  | 'unreachable'
  | 'unavailable';

interface PaywallState {
  /** Empty while the prices are unknown. */
  products: Product[];
  /** The call whose spinner is shown. Cancel clears it, and the call itself continues. */
  awaitedOperation: StoreOperation | null;
  /** Identifies the latest request for prices. */
  loadRequestId: number;
  isPurchaseInFlight: boolean;
  outcome: StoreOutcome | null;
}

const initialState: PaywallState = {
  products: [],
  awaitedOperation: null,
  loadRequestId: 0,
  isPurchaseInFlight: false,
  outcome: null,
};

function endWait(state: PaywallState, operation: StoreOperation): void {
  if (state.awaitedOperation === operation) state.awaitedOperation = null;
}

export const paywallSlice = createSlice({
  name: 'paywall',
  initialState,
  reducers: {
    operationStarted(state, { payload: operation }: PayloadAction<StoreOperation>) {
      state.awaitedOperation = operation;
      state.outcome = null;
      if (operation === 'loading') {
        state.products = [];
        state.loadRequestId += 1;
      }
      if (operation === 'buying') state.isPurchaseInFlight = true;
    },
    productsLoaded(state, action: PayloadAction<Product[]>) {
      endWait(state, 'loading');
      state.products = action.payload;
    },
    productsFailed(state, action: PayloadAction<{ isStoreUnavailable: boolean }>) {
      endWait(state, 'loading');
      if (action.payload.isStoreUnavailable) state.outcome = 'unavailable';
    },
    purchaseSettled(state, action: PayloadAction<StoreOutcome>) {
      endWait(state, 'buying');
      state.isPurchaseInFlight = false;
      state.outcome = action.payload;
    },
    restoreSettled(state, action: PayloadAction<StoreOutcome>) {
      endWait(state, 'restoring');
      state.outcome = action.payload;
    },
    waitCancelled(state) {
      state.awaitedOperation = null;
    },
    outcomeDismissed(state) {
      state.outcome = null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(entitlementReceived, (state, action) => {
      if (action.payload.active && state.outcome === 'pending') state.outcome = 'purchased';
    });
  },
  selectors: {
    selectPaywall: (state) => state,
    selectStoreOutcome: (state) => state.outcome,
  },
});

export const {
  operationStarted,
  productsLoaded,
  productsFailed,
  purchaseSettled,
  restoreSettled,
  waitCancelled,
  outcomeDismissed,
} = paywallSlice.actions;
export const { selectPaywall, selectStoreOutcome } = paywallSlice.selectors;
