import type { PayloadAction } from '@reduxjs/toolkit';

import { PLAN_DAY_COUNT } from '../../constants/limits';
import { calculateStartLevel } from '../../services/plan/prescription';
import { findActivePlan, getNextDayNumber, isDateRecorded } from '../../services/plan/schedule';
import { createRetestDay } from '../../services/plan/session';
import { createTestResult, getCountSource, getPlanLink } from '../../services/standTest/testResult';
import type { Plan, ResultDraft, TestResult, UserData } from '../../services/userData/schema';

type TestEdit = Pick<TestResult, 'count' | 'usedHands'>;

/** Returns the plan whose last day `draft` completes, if any. */
function findPlanToFinish(plans: readonly Plan[], draft: ResultDraft): Plan | undefined {
  const plan = findActivePlan(plans);
  const isFinishedByDraft =
    plan?.id === draft.retestPlanId &&
    draft.completedFullTime &&
    getNextDayNumber(plan) === PLAN_DAY_COUNT &&
    !isDateRecorded(plans, draft.startedOn);
  return isFinishedByDraft ? plan : undefined;
}

export const testReducers = {
  resultDraftEdited(data: UserData, action: PayloadAction<Partial<TestEdit>>): void {
    if (data.resultDraft) Object.assign(data.resultDraft, action.payload);
  },

  resultDraftDiscarded(data: UserData): void {
    data.resultDraft = null;
  },

  resultDraftSaved(data: UserData): void {
    const draft = data.resultDraft;
    if (!draft) return;
    const test = createTestResult(draft, data.settings);
    const plan = findPlanToFinish(data.plans, draft);
    if (plan) {
      plan.days.push(createRetestDay(draft));
      plan.status = 'finished';
      plan.retestId = test.id;
      Object.assign(test, getPlanLink(test.id, [plan]));
    }
    data.tests.push(test);
    data.resultDraft = null;
  },

  testEdited(data: UserData, action: PayloadAction<TestEdit & { testId: string }>): void {
    const { testId, count, usedHands } = action.payload;
    const test = data.tests.findLast(({ id }) => id === testId);
    if (!test) return;
    test.count = count;
    test.usedHands = usedHands;
    test.countSource = getCountSource(count, test.sensorCount);
    for (const plan of data.plans) {
      if (plan.baselineTestId !== testId || plan.days.length > 0) continue;
      plan.startLevel = calculateStartLevel(test);
      // A session that was opened and left holds a copy of the old prescription.
      const session = data.sessionDraft;
      if (session?.planId === plan.id && session.repsDone.length === 0) data.sessionDraft = null;
    }
  },

  /** Also deletes every plan that started from the test. */
  testDeleted(data: UserData, action: PayloadAction<{ testId: string }>): void {
    const { testId } = action.payload;
    const deletedPlanIds = new Set(
      data.plans.filter((plan) => plan.baselineTestId === testId).map((plan) => plan.id),
    );
    data.tests = data.tests.filter((test) => test.id !== testId);
    data.plans = data.plans.filter((plan) => !deletedPlanIds.has(plan.id));

    for (const plan of data.plans) {
      if (plan.retestId === testId) plan.retestId = null;
    }
    for (const test of data.tests) {
      if (test.planId && deletedPlanIds.has(test.planId)) {
        Object.assign(test, getPlanLink(test.id, data.plans));
      }
    }
    if (data.sessionDraft && deletedPlanIds.has(data.sessionDraft.planId)) data.sessionDraft = null;
  },
};
