import { createProfileSnapshot } from '../reference/profile';
import type { Plan, Profile, ResultDraft, TestResult } from '../userData/schema';

export function getCountSource(
  count: number,
  sensorCount: number | null,
): TestResult['countSource'] {
  if (sensorCount === null) return 'manual';
  return count === sensorCount ? 'sensor' : 'sensor_corrected';
}

export function createTestResult(draft: ResultDraft, profile: Profile): TestResult {
  const { id, takenAt, count, completedFullTime, elapsedSec, usedHands, sensorCount } = draft;
  return {
    id,
    takenAt,
    count,
    completedFullTime,
    elapsedSec,
    usedHands,
    sensorCount,
    kind: 'adhoc',
    countSource: getCountSource(count, sensorCount),
    ...createProfileSnapshot(profile, takenAt),
    planId: null,
  };
}

/** A retest that also starts the next plan stays the retest of the plan that it finished. */
export function getPlanLink(
  testId: string,
  plans: readonly Plan[],
): Pick<TestResult, 'kind' | 'planId'> {
  const finishedPlan = plans.find((plan) => plan.retestId === testId);
  if (finishedPlan) return { kind: 'retest', planId: finishedPlan.id };
  const startedPlan = plans.findLast((plan) => plan.baselineTestId === testId);
  return startedPlan
    ? { kind: 'baseline', planId: startedPlan.id }
    : { kind: 'adhoc', planId: null };
}
