import * as z from 'zod/mini';

import { ENTITLEMENT_CACHE_TTL_MS } from '../../constants/durations';
import { FREE_DAY_COUNT } from '../../constants/limits';

export const entitlementCacheSchema = z.object({
  active: z.boolean(),
  productId: z.nullable(z.string()),
  checkedAt: z.iso.datetime(),
});

export type EntitlementCache = z.infer<typeof entitlementCacheSchema>;

/** `unverified`: the last store answer was active, but it is too old or dated in the future. */
export type SubscriptionStatus = 'active' | 'none' | 'unverified';

export function getSubscriptionStatus(
  cache: EntitlementCache | null,
  wallTimeMs: number,
): SubscriptionStatus {
  if (!cache?.active) return 'none';
  const ageMs = wallTimeMs - Date.parse(cache.checkedAt);
  return ageMs >= 0 && ageMs <= ENTITLEMENT_CACHE_TTL_MS ? 'active' : 'unverified';
}

export function isDayUnlocked(dayNumber: number, status: SubscriptionStatus): boolean {
  return dayNumber <= FREE_DAY_COUNT || status === 'active';
}
