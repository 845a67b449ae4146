import { createSelector } from '@reduxjs/toolkit';

import { SESSION_KEEP_AWAKE_MS } from '../../constants/durations';
import { findActivePlan, getPlanStep, isDateRecorded } from '../../services/plan/schedule';
import { selectSubscriptionStatus } from '../subscription/subscriptionSelectors';
import { selectLocalDate, selectWallTimeMs } from '../time/timeSlice';
import { selectPlans, selectSessionDraft } from '../userData/userDataSelectors';

export const selectActivePlan = createSelector([selectPlans], findActivePlan);

export const selectIsTodayRecorded = createSelector([selectPlans, selectLocalDate], isDateRecorded);

/** Null without an active plan. */
export const selectPlanStep = createSelector(
  [selectActivePlan, selectSessionDraft, selectIsTodayRecorded, selectSubscriptionStatus],
  (plan, session, isTodayRecorded, subscriptionStatus) =>
    plan ? getPlanStep(plan, session, isTodayRecorded, subscriptionStatus) : null,
);

export const selectIsSessionRecentlyActive = createSelector(
  [selectSessionDraft, selectWallTimeMs],
  (session, wallTimeMs) =>
    session !== null && wallTimeMs - Date.parse(session.lastActiveAt) < SESSION_KEEP_AWAKE_MS,
);
