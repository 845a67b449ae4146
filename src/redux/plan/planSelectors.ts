import { createSelector } from '@reduxjs/toolkit';

import { findActivePlan, getPlanStep, isDateRecorded } from '../../services/plan/schedule';
import { selectSubscriptionStatus } from '../subscription/subscriptionSelectors';
import { selectLocalDate } from '../time/timeSlice';
import { selectPlans, selectSessionDraft } from '../userData/userDataSelectors';

export const selectActivePlan = createSelector([selectPlans], findActivePlan);

export const selectIsTodayRecorded = createSelector([selectPlans, selectLocalDate], isDateRecorded);

/** Null without an active plan. */
export const selectPlanStep = createSelector(
  [selectActivePlan, selectSessionDraft, selectIsTodayRecorded, selectSubscriptionStatus],
  (plan, session, isTodayRecorded, subscriptionStatus) =>
    plan ? getPlanStep(plan, session, isTodayRecorded, subscriptionStatus) : null,
);
