import { createSelector } from '@reduxjs/toolkit';

import { getSubscriptionStatus } from '../../services/entitlement/entitlement';
import { selectWallTimeMs } from '../time/timeSlice';
import { selectEntitlementCache } from './subscriptionSlice';

export const selectSubscriptionStatus = createSelector(
  [selectEntitlementCache, selectWallTimeMs],
  getSubscriptionStatus,
);
