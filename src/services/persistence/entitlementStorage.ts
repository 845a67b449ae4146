import { ENTITLEMENT_KEY } from '../../constants/storageKeys';
import { entitlementCacheSchema, type EntitlementCache } from '../entitlement/entitlement';
import type { StorageService } from '../types';

/** An unreadable cache counts as absent: the next store answer rebuilds it. */
export async function loadEntitlementCache(
  storage: StorageService,
): Promise<EntitlementCache | null> {
  try {
    const json = await storage.getItem(ENTITLEMENT_KEY);
    return json === null ? null : entitlementCacheSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export async function saveEntitlementCache(
  storage: StorageService,
  cache: EntitlementCache,
): Promise<void> {
  try {
    await storage.setItem(ENTITLEMENT_KEY, JSON.stringify(cache));
  } catch {
    // The store holds the purchase, and the next refresh writes the cache again.
  }
}
