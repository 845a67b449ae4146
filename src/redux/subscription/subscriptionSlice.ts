import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EntitlementCache } from '../../services/entitlement/entitlement';

interface SubscriptionState {
  cache: EntitlementCache | null;
}

const initialState: SubscriptionState = { cache: null };

export const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState,
  reducers: {
    entitlementCacheLoaded(state, action: PayloadAction<EntitlementCache | null>) {
      state.cache ??= action.payload;
    },
    /** A store answer; the only action that writes the cache to storage. */
    entitlementReceived(state, action: PayloadAction<EntitlementCache>) {
      state.cache = action.payload;
    },
  },
  selectors: {
    selectEntitlementCache: (state) => state.cache,
  },
});

export const { entitlementCacheLoaded, entitlementReceived } = subscriptionSlice.actions;
export const { selectEntitlementCache } = subscriptionSlice.selectors;
