import { PLAN_DAY_COUNT } from '../../constants/limits';
import { isDayUnlocked, type SubscriptionStatus } from '../entitlement/entitlement';
import type { Plan, Prescription, SessionDraft } from '../userData/schema';
import { calculatePrescription } from './prescription';

/** What the active plan offers on the current date. */
export type PlanStep = { plan: Plan; dayNumber: number } & (
  | { kind: 'doneForToday' }
  | { kind: 'locked' }
  | { kind: 'retest' }
  | { kind: 'session'; prescription: Prescription; confirmedSetCount: number }
);

export function findActivePlan(plans: readonly Plan[]): Plan | undefined {
  return plans.findLast((plan) => plan.status === 'active');
}

export function getNextDayNumber(plan: Plan): number {
  return plan.days.length + 1;
}

/** Compares by equality, so a day recorded under a wrong future date blocks only that date. */
export function isDateRecorded(plans: readonly Plan[], localDate: string): boolean {
  return plans.some((plan) => plan.days.some((day) => day.completedOn === localDate));
}

export function getPlanStep(
  plan: Plan,
  session: SessionDraft | null,
  isTodayRecorded: boolean,
  subscriptionStatus: SubscriptionStatus,
): PlanStep {
  const dayNumber = getNextDayNumber(plan);
  // A started session can always finish, whatever happened to the subscription since.
  if (session) {
    const { sets, repsPerSet, restSec, support, repsDone } = session;
    const prescription = { sets, repsPerSet, restSec, support };
    return { kind: 'session', plan, dayNumber, prescription, confirmedSetCount: repsDone.length };
  }
  if (isTodayRecorded) return { kind: 'doneForToday', plan, dayNumber };
  if (!isDayUnlocked(dayNumber, subscriptionStatus)) return { kind: 'locked', plan, dayNumber };
  if (dayNumber === PLAN_DAY_COUNT) return { kind: 'retest', plan, dayNumber };
  const prescription = calculatePrescription(plan.startLevel, dayNumber);
  return { kind: 'session', plan, dayNumber, prescription, confirmedSetCount: 0 };
}
