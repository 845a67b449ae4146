import { PLAN_DAY_COUNT } from '../../constants/limits';
import { findActivePlan, getNextDayNumber, isDateRecorded } from '../plan/schedule';
import type { Plan, UserData } from './schema';

export type Inconsistency =
  | 'duplicateId'
  | 'missingBaseline'
  | 'missingRetest'
  | 'missingPlan'
  | 'multipleActivePlans'
  | 'invalidDaySequence'
  | 'duplicateDate'
  | 'orphanedSession';

function hasDuplicates(values: readonly string[]): boolean {
  return new Set(values).size < values.length;
}

function hasValidDaySequence(plan: Plan): boolean {
  const isSequential = plan.days.every((day, index) => day.dayNumber === index + 1);
  const hasAllDays = plan.days.length === PLAN_DAY_COUNT;
  return isSequential && hasAllDays === (plan.status === 'finished');
}

function hasValidSession({ plans, sessionDraft }: UserData): boolean {
  if (!sessionDraft) return true;
  const plan = findActivePlan(plans);
  return (
    plan?.id === sessionDraft.planId &&
    sessionDraft.dayNumber === getNextDayNumber(plan) &&
    sessionDraft.dayNumber < PLAN_DAY_COUNT &&
    sessionDraft.repsDone.length < sessionDraft.sets &&
    !isDateRecorded(plans, sessionDraft.startedOn)
  );
}

/** Checks the invariants between records, which the schema cannot express. */
export function findInconsistency(data: UserData): Inconsistency | null {
  const { tests, plans, resultDraft } = data;
  const testIds = new Set(tests.map((test) => test.id));
  const planIds = new Set(plans.map((plan) => plan.id));
  const records = resultDraft ? [...tests, ...plans, resultDraft] : [...tests, ...plans];

  if (hasDuplicates(records.map((record) => record.id))) return 'duplicateId';
  if (plans.some((plan) => !testIds.has(plan.baselineTestId))) return 'missingBaseline';
  if (plans.some((plan) => plan.retestId && !testIds.has(plan.retestId))) return 'missingRetest';
  if (tests.some((test) => test.planId && !planIds.has(test.planId))) return 'missingPlan';
  if (plans.filter((plan) => plan.status === 'active').length > 1) return 'multipleActivePlans';
  if (!plans.every(hasValidDaySequence)) return 'invalidDaySequence';
  if (hasDuplicates(plans.flatMap((plan) => plan.days.map((day) => day.completedOn)))) {
    return 'duplicateDate';
  }
  if (!hasValidSession(data)) return 'orphanedSession';
  return null;
}
