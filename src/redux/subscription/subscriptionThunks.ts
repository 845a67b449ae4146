import type { Entitlement } from '../../services/billing/types';
import { loadEntitlementCache } from '../../services/persistence/entitlementStorage';
import { refreshTime } from '../time/timeThunks';
import type { AppThunk } from '../types';
import {
  entitlementCacheLoaded,
  entitlementReceived,
  selectEntitlementCache,
} from './subscriptionSlice';

export function recordEntitlement({ active, productId }: Entitlement): AppThunk {
  return (dispatch) => {
    const { timestamp } = dispatch(refreshTime());
    dispatch(entitlementReceived({ active, productId, checkedAt: timestamp }));
  };
}

/** Asks the store for the entitlement. An error leaves the cache as it is. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing, storage }) => {
    // The read at launch may have failed, or may not have finished yet.
    if (!selectEntitlementCache(getState())) {
      dispatch(entitlementCacheLoaded(await loadEntitlementCache(storage)));
    }
    const cacheAtRequest = selectEntitlementCache(getState());
    try {
      const entitlement = await billing.getEntitlement();
      if (!entitlement.active) {
        // An offline store can answer "none" from an empty device cache. Prices prove that it is online.
        if (cacheAtRequest?.active) await billing.getProducts();
        const cache = selectEntitlementCache(getState());
        const wasActivatedSinceRequest = cache !== cacheAtRequest && cache?.active;
        if (wasActivatedSinceRequest) return;
      }
      dispatch(recordEntitlement(entitlement));
    } catch {
      // The cached answer stays in force until its age limit.
    }
  };
}
